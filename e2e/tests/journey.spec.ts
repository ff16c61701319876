import { rmSync } from 'node:fs';
import { freePort, offerInput, runCommand, scratchFolder, startServerProcess } from '@movematch/server/testing';
import type { Page } from '@playwright/test';
import { messageRow, sendMessage } from '../support/chat';
import { button, expect, field, shown, test } from '../support/fixtures';
import { completeOnboarding } from '../support/onboarding';
import { approveVerification, submitVerification } from '../support/verification';

const PASSWORD = 'a long password';

async function join(page: Page, firstName: string, lastName: string) {
  await page.goto('/');
  await button(page, 'Create an account').click();
  await field(page, 'First name').fill(firstName);
  await field(page, 'Last initial').fill(lastName.charAt(0));
  await field(page, 'Email').fill(`${firstName}@example.com`);
  await field(page, 'Password').fill(PASSWORD);
  await page.getByRole('checkbox').click();
  await button(page, 'Create account').click();
  await completeOnboarding(page, { photos: 2 });
  await submitVerification(page, `${firstName} ${lastName}`);
  await button(page, 'Go to Matches').click();
}

async function signIn(page: Page, email: string, password: string) {
  await page.goto('/');
  await button(page, 'Sign in').click();
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

async function openChatWith(page: Page, name: string) {
  await page.getByRole('tab', { name: /^Chats/ }).click();
  await page.getByRole('button', { name }).click();
}

test('two homeowners go from sign-up to an accepted offer, and it is all there after a restart', async ({
  newDevice,
}) => {
  test.slow();
  const env = { DATA_DIR: scratchFolder(), PORT: String(await freePort()), RATE_LIMIT_SCALE: '1' };
  const created = await runCommand(['create-admin', 'staff@example.com'], env);
  let server = await startServerProcess(env);
  const device = () => newDevice({ baseURL: server.url });
  const [margaret, daniel, staff] = [await device(), await device(), await device()];

  await Promise.all([join(margaret, 'Margaret', 'Thompson'), join(daniel, 'Daniel', 'Nguyen')]);
  await signIn(staff, 'staff@example.com', created.output.trim().split('\n').at(-1)!);
  await approveVerification(staff, 'Margaret Thompson');
  await approveVerification(staff, 'Daniel Nguyen');

  for (const page of [margaret, daniel]) {
    await expect(shown(page, 'Two-way')).toBeVisible();
    await expect(shown(page, 'Score 100')).toBeVisible();
  }
  await button(margaret, 'Connect').click();
  await expect(daniel.getByRole('tab', { name: 'Matches, 1 new' })).toBeVisible();
  await button(daniel, 'Connect').click();

  await openChatWith(margaret, 'Daniel N.');
  await openChatWith(daniel, 'Margaret T.');
  await sendMessage(margaret, 'Hello Daniel, is the garden easy to keep?');
  await expect(messageRow(daniel, 'Hello Daniel, is the garden easy to keep?')).toBeVisible();
  await sendMessage(daniel, 'Very. Come and see it 🌿');
  await expect(messageRow(margaret, 'Very. Come and see it 🌿')).toBeVisible();

  await button(margaret, 'Make offer').click();
  await field(margaret, 'Amount (AUD)').fill('$1,180,000.00');
  await field(margaret, 'Proposed settlement date').fill(offerInput().settlementDate);
  await margaret.getByRole('checkbox', { name: 'I understand this offer is indicative and non-binding' }).click();
  await button(margaret, 'Send offer').click();
  await button(daniel, 'Respond').click();
  await button(daniel, 'Accept (non-binding)').click();
  await expect(margaret.getByRole('group', { name: 'Your offer' })).toContainText('Accepted (non-binding)');

  expect(await server.stop()).toBe(0);
  server = await startServerProcess(env);

  // A new device, so that nothing can come from a saved copy.
  const afterwards = await device();
  await signIn(afterwards, 'MARGARET@example.com', PASSWORD);
  await expect(shown(afterwards, 'Two-way')).toBeVisible();
  const photo = afterwards.locator('img[src*="/api/photos/"]').first();
  await expect.poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBeGreaterThan(0);
  await openChatWith(afterwards, 'Daniel N.');
  await expect(messageRow(afterwards, 'Very. Come and see it 🌿')).toBeAttached();
  await expect(afterwards.getByRole('group', { name: 'Your offer' })).toContainText(/\$1,180,000/);
  await expect(afterwards.getByRole('group', { name: 'Your offer' })).toContainText('Accepted (non-binding)');

  await sendMessage(daniel, 'Still here');
  await expect(messageRow(afterwards, 'Still here')).toBeVisible();
  await server.stop();
  rmSync(env.DATA_DIR, { recursive: true });
});
