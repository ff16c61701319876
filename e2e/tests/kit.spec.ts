import { profileRoutes } from '@movematch/domain';
import { addHomeowner, plainJpeg } from '@movematch/server/testing';
import type { Locator } from '@playwright/test';
import { auditScreen } from '../support/audit';
import { button, expect, shown, test } from '../support/fixtures';

const edgesOf = (element: Locator) => element.evaluate((node) => node.getBoundingClientRect().toJSON() as DOMRect);

test('a sheet holds the focus, fits the window at 200% text and closes on Escape', async ({ server, openApp }) => {
  const page = await openApp(await addHomeowner(server));
  await addHomeowner(server);
  await page.evaluate(() => void (document.documentElement.style.fontSize = '200%'));
  await button(page, 'Filters').press('Enter');
  const sheet = page.getByRole('dialog', { name: 'Filters' });
  await expect(sheet).toBeFocused();

  await page.keyboard.press('Shift+Tab');
  await expect(button(sheet, /^Show/)).toBeFocused();
  await expect(async () => {
    await page.mouse.move(195, 500);
    await page.mouse.wheel(0, 2000);
    expect((await edgesOf(sheet)).bottom).toBeLessThanOrEqual(page.viewportSize()!.height + 1);
    const lastGroup = sheet.getByRole('group').last().locator('..');
    expect((await edgesOf(lastGroup)).bottom).toBeLessThan((await edgesOf(button(sheet, 'Reset'))).top);
  }).toPass({ timeout: 20_000 });
  await page.keyboard.press('Tab');
  await expect(button(sheet, 'Close')).toBeFocused();

  await page.keyboard.press('Escape');
  await expect(sheet).toBeHidden();
  await expect(button(page, 'Filters')).toBeFocused();
});

test('the filters keep Reset and Apply in sight on a small phone and at 200% text', async ({ server, openApp }) => {
  await addHomeowner(server);
  const page = await openApp(await addHomeowner(server), '/', { viewport: { width: 320, height: 640 } });
  for (const fontSize of ['100%', '200%']) {
    await page.evaluate((size) => void (document.documentElement.style.fontSize = size), fontSize);
    await button(page, 'Filters').click();
    for (const name of ['Close', 'Reset', 'Show 1 match'])
      await expect(button(page, name)).toBeInViewport({ ratio: 1 });
    await button(page, 'Show 1 match').click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
});

test('at 200% text a question keeps both answers in sight, and a footer leaves room to read', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await addHomeowner(server), '/settings', { viewport: { width: 320, height: 640 } });
  await page.evaluate(() => void (document.documentElement.style.fontSize = '200%'));
  await button(page, 'Sign out').click();
  for (const name of ['Yes, sign out', 'Stay signed in']) await expect(button(page, name)).toBeInViewport({ ratio: 1 });
  await button(page, 'Stay signed in').click();

  await page.goto('/team/agent');
  await page.evaluate(() => void (document.documentElement.style.fontSize = '200%'));
  await expect(shown(page, 'Save agent')).toHaveCSS('font-size', '24px');
  await expect(shown(page, /^These details are only for you/)).toHaveCSS('font-size', '32px');
});

test('a failure does not look like a confirmation', async ({ server, openApp }) => {
  await addHomeowner(server);
  const page = await openApp(await addHomeowner(server));
  const toastSaying = (text: string) => page.getByRole('status').filter({ hasText: text }).locator('> *');
  await button(page, 'Hide').click();
  await expect(toastSaying("won't be told")).toHaveCSS('background-color', 'rgb(23, 23, 23)');

  await page.route('**/api/matches/**', (route) => route.fulfill({ status: 502, body: '' }));
  await button(page, 'Undo').click();
  await expect(toastSaying("We didn't hear back")).toHaveCSS('background-color', 'rgb(254, 226, 226)');
  await auditScreen(page, 'toast-failure');
});

test('a toast rests just above the dock, clear of the top of the screen', async ({ server, openApp }) => {
  await addHomeowner(server);
  const page = await openApp(await addHomeowner(server));
  await button(page, 'Hide').click();
  const toast = await edgesOf(shown(page, /won't be told/));
  const gap = (await edgesOf(page.getByRole('tablist').last())).top - toast.bottom;
  expect(gap).toBeGreaterThan(0);
  expect(gap).toBeLessThan(80);
});

test('while the server fails, saved screens stay readable with a retry and no broken picture', async ({
  server,
  openApp,
}) => {
  const member = await addHomeowner(server);
  await member.call(profileRoutes.addPhoto, { files: { photo: await plainJpeg() } });
  const page = await openApp(member, '/team');
  await expect(button(page, 'Find me one')).toBeVisible();

  await page.route('**/api/photos/**', (route) => route.abort());
  const photoFailed = page.waitForEvent('requestfailed', (request) => request.url().includes('/api/photos/'));
  await page.getByRole('tab', { name: 'Profile' }).click();
  await photoFailed;
  await expect(page.locator('img[src*="/api/photos/"]')).toHaveCount(0);

  await page.route('**/api/**', (route) => route.fulfill({ status: 502, body: '<h1>Bad gateway</h1>' }));
  await page.getByRole('tab', { name: 'Move team' }).click();
  await expect(shown(page, "We couldn't check for updates.")).toBeVisible();
  await expect(button(page, 'Find me one')).toBeVisible();
  await auditScreen(page, 'not-updated');

  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(shown(page, "We couldn't check for updates.")).toBeHidden();
});
