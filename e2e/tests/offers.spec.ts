import { DAY_MS, formatDate, offerRoutes, plusDays, privacyRoutes, privacyStaffRoutes } from '@movematch/domain';
import { connectPair, offerInput, sendText, type TestMember } from '@movematch/server/testing';
import type { Page } from '@playwright/test';
import { auditScreen } from '../support/audit';
import { button, expect, field, goOffline, goOnline, shown, test } from '../support/fixtures';
import { loseNextReply } from '../support/lostReply';
import { savedOnDevice } from '../support/storage';

const SETTLES = offerInput().settlementDate;

const make = (member: TestMember, id: string, terms?: Parameters<typeof offerInput>[0]) =>
  member.call(offerRoutes.make, { params: { id }, body: offerInput(terms) });
const storedOffers = async (member: TestMember, id: string) =>
  (await member.call(offerRoutes.list, { params: { id } })).items;

const card = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const tickBox = (page: Page) =>
  page.getByRole('checkbox', { name: 'I understand this offer is indicative and non-binding', exact: true });

async function fillOffer(page: Page, amount: string) {
  await field(page, 'Amount (AUD)').fill(amount);
  await field(page, 'Proposed settlement date').fill(SETTLES);
}

test('acceptance check 5: submit is disabled until the non-binding box is ticked', async ({ server, openApp }) => {
  const { a, conversationId } = await connectPair(server);
  const page = await openApp(a, `/chat/${conversationId}`);
  await button(page, 'Make offer').click();

  await fillOffer(page, '85,000.00');
  await expect(field(page, 'Amount (AUD)')).toHaveValue('$85,000');
  await expect(page.getByText(formatDate(SETTLES), { exact: true })).toBeVisible();
  await expect(shown(page, /Check the zeros/)).toBeVisible();
  await field(page, 'Amount (AUD)').fill('1.2m');
  await field(page, 'Proposed settlement date').fill(plusDays(a.profile.timeframe.latest, 1));
  await expect(shown(page, /after your timeframe ends/)).toBeVisible();
  await field(page, 'Conditions').fill('Subject to a building inspection');
  await expect(button(page, 'Send offer')).toBeDisabled();
  await auditScreen(page, 'offer-form');

  await tickBox(page).click();
  await auditScreen(page, 'offer-form-ticked');
  await button(page, 'Send offer').click();
  for (const text of ['$1,200,000', 'House in Cottesloe', 'Blair T.', '7 days left', 'non-binding', 'inspection'])
    await expect(card(page, 'Your offer')).toContainText(text);
});

test('acceptance check 6: a counter marks its parent Countered and posts a new open card', async ({
  server,
  openApp,
}) => {
  const { a, b, conversationId } = await connectPair(server);
  await make(a, conversationId, { amountAud: 1_150_000 });
  const buyer = await openApp(a, `/chat/${conversationId}`);
  const seller = await openApp(b, `/chat/${conversationId}`);

  await button(seller, 'Respond').click();
  await expect(button(seller, 'Decline')).toBeInViewport();
  await auditScreen(seller, 'offer-sheet');
  await button(seller, 'Counter').click();
  await field(seller, 'Amount (AUD)').fill('1,225,000');
  await expect(shown(seller, 'You are asking for')).toBeVisible();
  await tickBox(seller).click();
  await button(seller, 'Send counter-offer').click();

  await expect(card(seller, 'Offer from Alex T.')).toContainText('Countered');
  await expect(card(buyer, 'Your offer')).toContainText('Countered');
  const counter = card(buyer, 'Counter-offer from Blair T.');
  await expect(counter).toContainText('Open');
  await expect(counter).toContainText('$75,000 more than $1,150,000');
  await auditScreen(buyer, 'offer-cards');

  await button(buyer, 'Respond').click();
  await button(buyer, 'Accept (non-binding)').click();
  await expect(card(seller, 'Your counter-offer')).toContainText('Accepted (non-binding)');
  await expect(counter).toContainText('No contract exists, and no money should be paid');
  await auditScreen(seller, 'offer-accepted');

  await expect(button(seller, 'Pause matching')).toBeHidden();
  await button(seller, 'Choose your settlement agent').click();
  await expect(button(seller, 'Find me one')).toBeVisible();
  await expect(button(seller, 'I have my own')).toBeVisible();
});

test('acceptance check 7: after eight days an offer shows Expired and a new one can be made', async ({
  server,
  openApp,
}) => {
  const { a, conversationId } = await connectPair(server);
  await make(a, conversationId);
  server.clock.advance(8 * DAY_MS);
  const page = await openApp(a, `/chat/${conversationId}`);

  await expect(card(page, 'Your offer')).toContainText('Expired');
  await button(page, 'Make a new offer').click();
  await fillOffer(page, '900k');
  await tickBox(page).click();
  await button(page, 'Send offer').click();
  await expect(card(page, 'Your offer').filter({ hasText: '$900,000' })).toContainText('Open');
});

test('a device whose clock is fast still lets an open offer be answered', async ({ server, openApp }) => {
  const { a, b, conversationId } = await connectPair(server);
  await make(b, conversationId);
  const page = await openApp(a, '/terms');
  await page.clock.setSystemTime(Date.now() + 9 * DAY_MS);
  await page.goto(`/chat/${conversationId}`);

  await expect(card(page, 'Offer from Blair T.')).toContainText('7 days left');
  await button(page, 'Respond').click();
  await button(page, 'Accept (non-binding)').click();
  await expect(card(page, 'Offer from Blair T.')).toContainText('No contract exists');
});

test("an unsent counter does not keep a purged member's conditions", async ({ server, openApp }) => {
  const { a, b, conversationId } = await connectPair(server);
  const offer = await make(b, conversationId, { conditions: 'Private conditions' });
  const page = await openApp(a, `/chat/${conversationId}/offer?counter=${offer.id}`);
  await field(page, 'Amount (AUD)').fill('900k');
  await expect(field(page, 'Conditions')).toHaveValue('Private conditions');

  await b.call(privacyRoutes.requestDeletion);
  const admin = await server.addAdmin();
  const [deletion] = (await admin.call(privacyStaffRoutes.deletions)).items;
  await admin.call(privacyStaffRoutes.purgeNow, { params: { id: deletion!.id } });
  await expect(field(page, 'Conditions')).toHaveValue('');
  await expect.poll(() => savedOnDevice(page)).not.toContain('Private conditions');
});

test('with no socket and lost replies, an offer and an acceptance each show as done, once', async ({
  server,
  openApp,
}) => {
  const { a, b, conversationId } = await connectPair(server);
  const page = await openApp(a, '/terms');
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.goto(`/chat/${conversationId}`);
  await button(page, 'Make offer').click();
  await loseNextReply(page, '**/offers');
  await fillOffer(page, '1.2m');
  await tickBox(page).click();
  await button(page, 'Send offer').click();
  await expect(card(page, 'Your offer')).toContainText('Open');
  const [sent, ...repeats] = await storedOffers(a, conversationId);
  expect(repeats).toEqual([]);

  await b.call(offerRoutes.counter, { params: sent!, body: offerInput() });
  const socket = await b.openSocket();
  for (const text of ['One', 'Two', 'Three', 'Four']) await sendText(socket, conversationId, text);
  await page.reload();
  await button(page, /\$850,000 offer to answer/).click();
  await button(page, 'Respond').click();
  await loseNextReply(page, '**/accept');
  await button(page, 'Accept (non-binding)').click();
  await expect(shown(page, 'You accepted the offer.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'Under offer to you')).toBeVisible();
  await expect(shown(page, /offer to answer/)).toBeHidden();
});

test('a swap shows who pays and whether the dates line up, and ends with "Withdraw mine and counter"', async ({
  server,
  openApp,
}) => {
  const { a, b, conversationId } = await connectPair(server);
  await make(a, conversationId, { amountAud: 1_300_000, swapNote: 'Happy to swap keys on the day.' });
  const page = await openApp(a, `/chat/${conversationId}`);
  await expect(card(page, 'Your offer')).toBeVisible();
  await make(b, conversationId, { amountAud: 1_100_000, settlementDate: plusDays(SETTLES, 14) });

  await button(page, /Swap: you would pay \$200,000/).click();
  await expect(page.getByRole('dialog')).toContainText('Your purchase settles 14 days before your sale');
  await auditScreen(page, 'swap');
  await page.goto(`/chat/${conversationId}/offers`);
  await expect(shown(page, 'Your swap')).toBeVisible();
  await auditScreen(page, 'offer-history');

  await button(page, 'Respond').click();
  await button(page, 'Counter').click();
  await expect(shown(page, 'You already have an open offer')).toBeVisible();
  await auditScreen(page, 'counter-form');
  await tickBox(page).click();
  await button(page, 'Withdraw mine and counter').click();
  await expect(card(page, 'Your counter-offer')).toContainText('Open');
  expect((await storedOffers(a, conversationId)).map(({ status }) => status)).toEqual([
    'open',
    'countered',
    'withdrawn',
  ]);
  await expect(shown(page, 'Your swap')).toBeHidden();
});

test('offline, offers can be read and drafted but are never queued', async ({ server, openApp }) => {
  const { a, b, conversationId } = await connectPair(server);
  await make(b, conversationId);
  const page = await openApp(a, `/chat/${conversationId}`);
  await expect(card(page, 'Offer from Blair T.')).toBeVisible();
  await goOffline(page);

  await button(page, 'Respond').click();
  await expect(page.getByRole('dialog')).toContainText("You're offline");
  await button(page, 'Close').click();
  await button(page, 'Make offer').click();
  await fillOffer(page, '1250000');
  await tickBox(page).click();
  await button(page, 'Send offer').click();
  await expect(page.getByRole('alert')).toContainText("You're offline");

  await page.reload();
  await expect(field(page, 'Amount (AUD)')).toHaveValue('$1,250,000');
  await expect(tickBox(page)).not.toBeChecked();
  await page.goto(`/chat/${conversationId}`);
  await expect(card(page, 'Offer from Blair T.')).toContainText('$850,000');
  await goOnline(page);
  await expect(shown(page, "You're offline")).toBeHidden();
  expect(await storedOffers(a, conversationId)).toHaveLength(1);
});

test('an offer beyond the first page is still found, with its own status', async ({ server, openApp }) => {
  const { a, b, conversationId: id } = await connectPair(server);
  const oldest = await make(b, id, { amountAud: 777_000 });
  for (let count = 0; count < 51; count++)
    await a.call(offerRoutes.withdraw, { params: { id: (await make(a, id)).id } });
  await a.call(offerRoutes.decline, { params: { id: oldest.id } });

  const page = await openApp(a, `/chat/${id}/offer?counter=${oldest.id}`);
  await expect(shown(page, /Blair T\. proposed \$777,000/)).toBeVisible();
  await expect(shown(page, /Its status is: Declined/)).toBeVisible();
});
