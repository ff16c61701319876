import { chatRoutes, matchRoutes, teamRoutes } from '@movematch/domain';
import { addHomeowner, connectPair } from '@movematch/server/testing';
import type { Page } from '@playwright/test';
import { openChatMenu } from '../support/chat';
import { button, expect, shown, tab, test } from '../support/fixtures';

/** Actions at this address fail until the member taps "Try again". Reads of it go through. */
async function failUntilRetried(page: Page, address: string, act: () => Promise<void>) {
  await page.route(address, (route) => {
    if (route.request().method() === 'GET') return route.fallback();
    return route.fulfill({ status: 502, body: '<h1>Bad gateway</h1>' });
  });
  await act();
  await expect(button(page, 'Try again')).toBeVisible();
  await page.unroute(address);
  await button(page, 'Try again').click();
}

test('Connect and Find me one can be tried again after a server fault', async ({ server, openApp }) => {
  const [member] = [await addHomeowner(server), await addHomeowner(server, { firstName: 'Blair' })];
  const page = await openApp(member, '/matches');
  await failUntilRetried(page, '**/connect', () => button(page, 'Connect').click());
  await expect(shown(page, 'Waiting for Blair to connect too')).toBeVisible();
  await expect.poll(async () => (await member.call(matchRoutes.counts)).waiting).toBe(1);

  await tab(page, 'Move team').click();
  await failUntilRetried(page, '**/me/team-requests', () => button(page, 'Find me one').click());
  await expect(button(page, 'Add a note or phone number')).toBeVisible();
  expect((await member.call(teamRoutes.overview)).latest.settlementFind?.status).toBe('submitted');
});

test('a block that is tried again still leaves the chat', async ({ server, openApp }) => {
  const { a, conversationId } = await connectPair(server);
  const page = await openApp(a, `/chat/${conversationId}`);
  await button(await openChatMenu(page), 'Block').click();
  await failUntilRetried(page, '**/block', () => button(page.getByRole('dialog', { name: /^Block/ }), 'Block').click());
  await expect(page).toHaveURL('/chats');
  expect((await a.call(chatRoutes.list)).items).toEqual([]);
});
