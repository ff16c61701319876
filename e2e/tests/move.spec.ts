import { offerRoutes, plusDays, profileRoutes, safetyRoutes, saleRoutes, teamRoutes } from '@movematch/domain';
import {
  addHomeowner,
  agreeSale,
  connectMembers,
  offerInput,
  plainJpeg,
  type TestMember,
  type TestServer,
} from '@movematch/server/testing';
import type { Locator, Page } from '@playwright/test';
import { auditScreen } from '../support/audit';
import { button, checkbox, expect, field, goOffline, goOnline, shown, tab, test } from '../support/fixtures';
import { loseNextReply } from '../support/lostReply';
import { savedOnDevice } from '../support/storage';
import { arrangeViewingInApp } from '../support/viewings';

const SETTLES = offerInput().settlementDate;

const group = (within: Page | Locator, name: string) => within.getByRole('group', { name, exact: true });
const step = (half: Locator, name: string) => checkbox(half, new RegExp(`^.?${name}`));
const confirm = (page: Page, label: string) => button(page.getByRole('dialog'), label).click();
const make = (member: TestMember, id: string, terms?: Parameters<typeof offerInput>[0]) =>
  member.call(offerRoutes.make, { params: { id }, body: offerInput(terms) });

/** Sue's home is pinned in her chats with Bert and with Cleo. */
async function sellerAndTwoBuyers(server: TestServer) {
  const sue = await addHomeowner(server, { firstName: 'Sue' });
  const bert = await addHomeowner(server, { firstName: 'Bert' });
  const cleo = await addHomeowner(server, { firstName: 'Cleo' });
  await sue.call(profileRoutes.addPhoto, { files: { photo: await plainJpeg('tan') } });
  const [bertsChat, cleosChat] = [
    await connectMembers(server, bert.id, sue.id),
    await connectMembers(server, cleo.id, sue.id),
  ];
  return { sue, bert, cleo, bertsChat, cleosChat };
}

test("two members go from a viewing to We've moved, with a third as back-up buyer", async ({ server, openApp }) => {
  test.slow();
  const { sue, bert, cleo, bertsChat, cleosChat } = await sellerAndTwoBuyers(server);
  const [seller, buyer] = [await openApp(sue, `/chat/${bertsChat}`), await openApp(bert, `/chat/${bertsChat}`)];
  await expect(shown(seller, 'for their home')).toBeVisible();
  await arrangeViewingInApp(buyer, seller);

  await make(cleo, cleosChat, { amountAud: 1_150_000, conditions: 'Subject to finance' });
  await button(buyer, 'Make offer').click();
  await field(buyer, 'Amount (AUD)').fill('1.2m');
  await field(buyer, 'Proposed settlement date').fill(SETTLES);
  await checkbox(buyer, /I understand this offer/).click();
  await button(buyer, 'Send offer').click();
  await expect(group(buyer, 'Your offer')).toBeVisible();

  await test.step('the seller compares both offers and accepts one', async () => {
    await seller.goto('/chats');
    await expect(shown(seller, '$1,150,000 offer to answer')).toBeVisible();
    await auditScreen(seller, 'move-chats');
    await seller.getByRole('tab', { name: 'Move team' }).click();
    await button(seller, /^My move/).click();
    await button(seller, 'Compare offers').click();
    const [berts, cleos] = [group(seller, 'Bert T.'), group(seller, 'Cleo T.')];
    await expect(cleos).toContainText('Subject to finance');
    expect((await berts.boundingBox())?.y).toBe((await cleos.boundingBox())?.y);
    await button(berts, 'Respond').click();
    await button(seller, 'Accept (non-binding)').click();
    await expect(cleos).toContainText('Back-up');
    await expect(berts).toContainText('Accepted (non-binding)');
    await auditScreen(seller, 'move-compare');
    await button(seller, 'Back').click();
  });

  const backUp = await openApp(cleo, `/chat/${cleosChat}`);
  await expect(shown(backUp, "Sue's home, under offer")).toBeVisible();
  await expect(group(backUp, 'Your offer')).toContainText('This offer is a back-up');
  await auditScreen(backUp, 'move-back-up');
  expect(await savedOnDevice(backUp)).not.toContain(bert.id);

  await expect(shown(buyer, 'Your offer: $1,200,000 for the house in Cottesloe')).toBeVisible();
  await button(group(buyer, 'Your offer'), /My move$/).click();
  const [selling, buying] = [group(seller, 'Selling my home'), group(buyer, 'Buying my next home')];

  await test.step('each ticks steps, and sees who ticked the others', async () => {
    await expect(group(buyer, 'Next')).toContainText('View the home');
    await step(buying, 'Viewed').dblclick();
    await expect(step(selling, 'Viewed')).toContainText('Bert T.');
    await expect(step(buying, 'Viewed')).toContainText('You');
    await expect(button(seller, 'Choose your settlement agent')).toBeVisible();
    await sue.call(teamRoutes.saveAgent, { body: { name: 'Pat Lee', firm: 'Lee Settlements', licence: 'SA 1234' } });
    await expect(group(seller, 'Next')).toContainText('You have yours. Bert needs one too.');
    await loseNextReply(seller, '**/steps/*');
    await button(seller, 'We both have one').click();
    await expect(button(seller, 'It is signed')).toBeEnabled();
    await expect(button(seller, 'Try again')).toBeHidden();
    await expect(group(buyer, 'Next')).toContainText('Sign the contract for your purchase');

    await goOffline(buyer);
    await step(buying, 'Contract signed').click();
    await expect(shown(buyer, "You're offline. Check your connection")).toBeVisible();
    await expect(step(buying, 'Contract signed')).not.toBeChecked();
    await goOnline(buyer);
    await step(buying, 'Contract signed').click();
    await expect(step(selling, 'Contract signed')).toBeChecked();
  });

  await test.step('her own purchase settles nine days later', async () => {
    const dora = await addHomeowner(server, { firstName: 'Dora', ownedProperty: { type: 'unit' } });
    const chat = await connectMembers(server, sue.id, dora.id);
    const id = await agreeSale(sue, dora, chat, { settlementDate: plusDays(SETTLES, 9) });
    await expect(shown(seller, 'No home for 9 days')).toBeVisible();
    await group(seller, 'Next').scrollIntoViewIfNeeded();
    await auditScreen(seller, 'move-top');
    await step(selling, 'Settled').scrollIntoViewIfNeeded();
    await auditScreen(seller, 'move-tracker');
    await dora.call(saleRoutes.tickStep, { params: { id, step: 'settled' } });
  });

  await step(buying, 'Inspections and finance').click();
  await button(buyer, 'Mark as settled').click();
  await confirm(buyer, 'Yes, it has settled');
  await expect(shown(backUp, 'Offer withdrawn: the home is sold')).toBeVisible();
  await expect(button(backUp, 'Make offer')).toBeHidden();

  await button(buyer, /I've sold elsewhere$/).click();
  await confirm(buyer, 'Yes, mark as done');
  await seller.goto('/matches');
  await expect(shown(seller, 'Your sale and purchase are done')).toBeVisible();
  await button(seller, 'Go to My move').click();
  for (const page of [seller, buyer]) {
    await button(page, "We've moved").click();
    await confirm(page, 'Yes, finish my move');
    await expect(button(page, 'Start a new move')).toBeVisible();
  }
  await auditScreen(buyer, 'move-moved');
  await button(buyer, 'Request data deletion').click();
  await expect(buyer).toHaveURL(/delete-account/);

  await seller.goto('/matches');
  await expect(shown(seller, 'To see matches again, start a new move.')).toBeVisible();
  await tab(seller, 'Profile').click();
  await expect(shown(seller, 'To describe your new home, start a new move.')).toBeVisible();
  await expect(button(seller, 'Edit my home')).toBeHidden();
  await button(seller, 'Go to My move').click();
  await button(seller, 'Start a new move').click();
  await confirm(seller, 'Yes, start again');
  await expect(shown(seller, 'Step 1 of 4')).toBeVisible();
  await expect(button(seller, /^Photo 1/)).toBeHidden();
});

test('a sale falls through, and the back-up succeeds', async ({ server, openApp }) => {
  test.slow();
  const { sue, bert, cleo, bertsChat, cleosChat } = await sellerAndTwoBuyers(server);
  await agreeSale(bert, sue, bertsChat, { amountAud: 1_200_000 });

  const backUp = await openApp(cleo, `/chat/${cleosChat}/offer`);
  await expect(shown(backUp, /You can still make a back-up offer/)).toBeVisible();
  await make(cleo, cleosChat, { amountAud: 1_150_000 });
  await backUp.goto(`/chat/${cleosChat}`);

  const seller = await openApp(sue, `/chat/${cleosChat}`);
  await button(seller, 'Respond').click();
  await expect(seller.getByRole('dialog')).toContainText('Your home is under offer to Bert T. Accepting');
  await expect(button(seller, 'Call off that sale and accept')).toBeInViewport();
  await auditScreen(seller, 'move-replace');

  await test.step('the first buyer calls it off, and his first reply is lost', async () => {
    const buyer = await openApp(bert, '/team');
    await expect(button(buyer, /^My move/)).toContainText('Next: View the home');
    await auditScreen(buyer, 'move-summary');
    await button(buyer, /^My move/).click();
    await button(buyer, "This isn't going ahead").click();
    await field(buyer, 'Reason').fill('Our loan was refused');
    await auditScreen(buyer, 'move-call-off');
    await loseNextReply(buyer, '**/call-off');
    await button(buyer, 'Call off the sale').click();
    await expect(shown(buyer, 'The sale is called off.')).toBeVisible();
    await expect(group(buyer, 'Buying my next home')).toContainText('You called it off');
    await auditScreen(buyer, 'move-called-off');
    await buyer.goto(`/chat/${bertsChat}`);
    await expect(group(buyer, 'Your offer')).toContainText('Accepted, then called off');
  });

  await expect(shown(backUp, /The home is for sale again/)).toBeVisible();
  await button(seller, 'Accept (non-binding)').click();
  await button(group(backUp, 'Your offer'), /My move$/).click();
  await expect(group(backUp, 'Buying my next home')).toContainText('$1,150,000');

  await test.step('a second purchase is flagged at once', async () => {
    const dora = await addHomeowner(server, { firstName: 'Dora' });
    await agreeSale(cleo, dora, await connectMembers(server, cleo.id, dora.id));
    await expect(group(backUp, 'Next')).toContainText('Choose one home');
    await dora.call(safetyRoutes.blockMember, { params: cleo });
    await expect(group(backUp, 'Next')).toContainText('View the home');
    await expect.poll(() => savedOnDevice(backUp)).not.toContain('Dora');
  });

  await step(group(backUp, 'Buying my next home'), 'Settled').click();
  await confirm(backUp, 'Yes, it has settled');
  await expect(group(seller, 'Offer from Cleo T.')).toContainText('Settled');
  expect((await sue.call(saleRoutes.list)).items.map(({ status }) => status)).toEqual(['settled', 'calledOff']);
});

test('a seller moves to a better offer by calling the first sale off in the same step', async ({ server, openApp }) => {
  const { sue, bert, cleo, bertsChat, cleosChat } = await sellerAndTwoBuyers(server);
  await agreeSale(bert, sue, bertsChat);
  await make(cleo, cleosChat, { amountAud: 1_300_000 });
  const [seller, buyer] = [await openApp(sue, '/move/offers/selling'), await openApp(bert, '/move')];
  await button(seller, 'Respond').click();
  await button(seller, 'Call off that sale and accept').click();
  await expect(group(seller, 'Cleo T.')).toContainText('Accepted (non-binding)');
  await expect(shown(seller, /^Accepted, then called off/)).toBeVisible();
  await expect(group(buyer, 'Buying my next home')).toContainText('Sue T. called it off');
});
