import { accountRoutes, safetyRoutes, teamRoutes } from '@movematch/domain';
import { connectPair } from '@movematch/server/testing';
import type { Page } from '@playwright/test';
import { messageRow, openChatMenu, sendMessage } from '../support/chat';
import { button, expect, field, radio, shown, tab, test } from '../support/fixtures';
import { reachTimeframeStep, USUAL_ANSWERS } from '../support/onboarding';
import { holdChanges } from '../support/slowReply';
import { savedOnDevice } from '../support/storage';

const openTab = (page: Page, name: string) => tab(page, new RegExp(`^${name}`)).click();

async function openChat(page: Page) {
  await openTab(page, 'Chats');
  await button(page, /^Blair/).click();
  await expect(field(page, 'Message')).toBeVisible();
}

/** A message has to go to the server and back, so a stray Back would have happened by then. */
async function expectChatStaysOpen(page: Page, conversationId: string) {
  await sendMessage(page, 'Still here');
  await expect(messageRow(page, 'Still here')).toContainText('Sent');
  await expect(page).toHaveURL(`/chat/${conversationId}`);
}

test('a form that was left before its reply does not close the chat opened since', async ({ server, openApp }) => {
  const { a, conversationId } = await connectPair(server);
  const page = await openApp(a, '/team');
  await button(page, 'Find me one').click();
  await button(page, 'Add a note or phone number').click();
  await field(page, 'Note').fill('Mornings suit me');
  const release = await holdChanges(page, '**/me/team-requests/*');
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await openChat(page);

  release();
  await expect(page.getByRole('status').filter({ hasText: /saved/i })).toBeVisible();
  await expectChatStaysOpen(page, conversationId);
});

test('nor does a new password, once Settings has been left as well', async ({ server, openApp }) => {
  const { a, conversationId } = await connectPair(server);
  const page = await openApp(a, '/profile');
  await button(page, 'Settings').click();
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill(a.password);
  await field(page, 'New password').fill('a brand new password');
  const release = await holdChanges(page, '**/me/password');
  await button(page, 'Save new password').click();
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/settings');
  await button(page, 'Back').click();
  await openChat(page);

  release();
  await expect(shown(page, 'Your password has been changed.')).toBeVisible();
  await expectChatStaysOpen(page, conversationId);
});

test('a slow block leaves the member on the screen that they went on to', async ({ server, openApp }) => {
  const { a } = await connectPair(server);
  const page = await openApp(a, '/chats');
  await openChat(page);
  const release = await holdChanges(page, '**/block');
  await button(await openChatMenu(page), 'Block').click();
  await button(page.getByRole('dialog', { name: /^Block/ }), 'Block').click();
  await button(page, 'Back').click();
  await openTab(page, 'Profile');
  await button(page, 'Settings').click();

  release();
  await expect(shown(page, 'You have blocked Blair.')).toBeVisible();
  await button(page, 'Change password').click();
  await expect(page).toHaveURL('/settings/password');
});

test("a slow decision does not pull staff out of a member's record", async ({ server, openApp }) => {
  const { a, b } = await connectPair(server);
  const report = await a.call(safetyRoutes.report, { body: { reportedId: b.id, reason: 'Asked for a deposit' } });
  const page = await openApp(await server.addAdmin(), '/admin/reports');
  await button(page, /^About Blair T\./).click();
  await expect(page).toHaveURL(`/admin/reports/${report.id}`);
  const release = await holdChanges(page, '**/dismiss');
  await button(page, 'Dismiss').click();
  await button(page.getByRole('dialog'), 'Dismiss').click();
  await button(page, 'Open member record').click();

  release();
  await expect(shown(page, 'Report dismissed.')).toBeVisible();
  await button(page, 'Close').click();
  await expect(page).toHaveURL(`/admin/members/${b.id}`);
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/admin/reports');
});

test('onboarding that ends behind Settings leads on to Verify when the member returns', async ({ server, openApp }) => {
  const page = await openApp(await server.addMember(), '/onboarding');
  await reachTimeframeStep(page, { ...USUAL_ANSWERS, photos: 0 });
  await radio(page, USUAL_ANSWERS.timeframe).click();
  await radio(page, USUAL_ANSWERS.finance).click();
  const release = await holdChanges(page, '**/me/profile');
  await button(page, 'Save my profile').click();
  await button(page, 'Settings').click();

  release();
  await expect.poll(() => savedOnDevice(page)).not.toContain('onboarding');
  await page.getByRole('switch', { name: 'Offers' }).click();
  await expect(page).toHaveURL('/settings');
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/verify');
});

test('a question about another member does not outlast the session', async ({ server, openApp }) => {
  const { a } = await connectPair(server);
  const page = await openApp(a, '/chats');
  await openChat(page);
  await button(await openChatMenu(page), 'Block').click();
  await expect(page.getByRole('dialog', { name: /^Block Blair/ })).toBeVisible();

  await a.call(accountRoutes.changePassword, { body: { currentPassword: a.password, newPassword: 'a new password' } });
  await expect(page).toHaveURL('/welcome');
  await expect(page.getByText(/Blair/)).toHaveCount(0);
});

test('a slow question about replacing my agent does not open over a chat', async ({ server, openApp }) => {
  const { a, conversationId } = await connectPair(server);
  await a.call(teamRoutes.saveAgent, { body: { name: 'Pat Lee', firm: 'Lee Settlements', licence: 'SA 1234' } });
  const page = await openApp(a, '/team');
  const release = await holdChanges(page, '**/me/team-requests');
  await button(page, 'Find me one instead').click();
  await openChat(page);

  release();
  await expect(shown(page, /^Your settlement agent wasn't changed/)).toBeVisible();
  await expectChatStaysOpen(page, conversationId);
  expect((await a.call(teamRoutes.overview)).agent?.name).toBe('Pat Lee');
});
