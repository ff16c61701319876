import { DAY_MS, plusDays, profileRoutes, safetyRoutes, todayIn } from '@movematch/domain';
import { addHomeowner, connectPair, sendText } from '@movematch/server/testing';
import { auditScreen } from '../support/audit';
import { goBack } from '../support/back';
import { openChatMenu } from '../support/chat';
import { button, checkbox, expect, field, goOffline, goOnline, shown, test } from '../support/fixtures';
import { savedOnDevice } from '../support/storage';

test('the newest copy of a home is the one shown, and is kept until the server replaces it', async ({
  server,
  openApp,
}) => {
  const blair = await addHomeowner(server, { firstName: 'Blair' });
  const page = await openApp(await addHomeowner(server), '/matches');
  const card = page.getByTestId('match-card').filter({ visible: true }).first();
  await card.getByText('House in Cottesloe').click();
  await expect(shown(page, 'House in Cottesloe, WA')).toBeVisible();
  await goBack(page);

  const ownedProperty = { ...blair.profile.ownedProperty, estValueAud: 1_350_000, baths: 1 };
  await blair.call(profileRoutes.save, { body: { ...blair.profile, ownedProperty } });
  await page.reload();
  await expect(card).toContainText('$1.3m to $1.4m');
  await goOffline(page);
  await card.getByText('House in Cottesloe').click();
  await expect(shown(page, 'Bath').first()).toHaveText('Bath');
  await expect(shown(page, '$1.3m to $1.4m').first()).toBeVisible();
  await expect(shown(page, '$1.2m to $1.3m')).toHaveCount(0);
  await goOnline(page);

  await page.goto('/matches');
  await button(page, 'In my areas')
    .or(page.getByRole('checkbox', { name: 'In my areas' }))
    .click();
  await expect.poll(() => savedOnDevice(page)).toMatch(/list\W+pages\W+query\W+near/);
  await page.route('**/api/**', (route) => route.abort());
  await page.clock.setSystemTime(Date.now() + 2 * DAY_MS);
  await page.reload();
  await expect(shown(page, "We couldn't check for updates.")).toBeVisible();
  await button(page, 'In my areas')
    .or(page.getByRole('checkbox', { name: 'In my areas' }))
    .click();
  await expect(card).toContainText('$1.3m to $1.4m');
});

test('a form stops saying "offline" on reconnecting, and a link in chat asks before it leaves', async ({
  server,
  openApp,
}) => {
  const { a, b, conversationId } = await connectPair(server);
  const page = await openApp(a, '/edit-profile/home');
  await field(page, 'Car spaces').fill('3');
  await goOffline(page);
  await button(page, 'Save').click();
  await expect(shown(page, "You're offline. Check")).toBeVisible();
  await goOnline(page);
  await expect(shown(page, 'is back now')).toBeVisible();
  await expect(shown(page, "You're offline")).toHaveCount(0);
  await button(page, 'Save').click();
  await expect(shown(page, 'Your changes are saved.')).toBeVisible();

  await sendText(await b.openSocket(), conversationId, 'Ring 0412 345 678 or see example.com/plans.');
  await page.goto(`/chat/${conversationId}`);
  await expect(page.getByRole('link', { name: 'example.com/plans', exact: true })).toBeVisible();
  await auditScreen(page, 'chat-links');
  await page.getByRole('link', { name: '0412 345 678' }).click();
  await expect(shown(page, 'Call 0412 345 678?')).toBeVisible();
});

test('a toast leaves the pinned home in sight, and a block ends the offer history without a retry', async ({
  server,
  openApp,
}) => {
  const { a, b, conversationId } = await connectPair(server);
  const page = await openApp(a, `/chat/${conversationId}`);
  await button(page, 'Make offer').click();
  await field(page, 'Amount (AUD)').fill('1.2m');
  await field(page, 'Proposed settlement date').fill(plusDays(todayIn('WA', server.clock.now()), 60));
  await checkbox(page, /^I understand/).click();
  await button(page, 'Send offer').click();
  const pinned = (await button(page, 'Make offer').boundingBox())!;
  await expect
    .poll(async () => (await shown(page, 'Offer sent.').boundingBox())?.y)
    .toBeGreaterThan(pinned.y + pinned.height);
  await auditScreen(page, 'chat-toast');

  await button(await openChatMenu(page), 'Offer history').click();
  await expect(shown(page, '$1,200,000').first()).toBeVisible();
  await b.call(safetyRoutes.blockMember, { params: { id: a.id } });
  await expect(shown(page, 'This chat is no longer available')).toBeVisible();
  await expect(button(page, 'Try again')).toBeHidden();
});
