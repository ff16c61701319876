import { readFile } from 'node:fs/promises';
import { detailsRoutes, offerRoutes, safetyRoutes, teamRoutes, viewingRoutes } from '@movematch/domain';
import {
  addHomeowner,
  arrangeViewing,
  connectMembers,
  connectPair,
  offerInput,
  TEST_ADDRESS,
  viewingTime,
} from '@movematch/server/testing';
import { auditScreen } from '../support/audit';
import { openChatMenu } from '../support/chat';
import { button, checkbox, expect, field, goOffline, goOnline, radio, shown, test } from '../support/fixtures';
import { loseNextReply } from '../support/lostReply';
import { savedOnDevice } from '../support/storage';
import { arrangeViewingInApp, chooseTime, viewingCard } from '../support/viewings';

const IN_QUEENSLAND = { suburb: 'Noosaville', state: 'QLD', postcode: '4566' };

test('a viewing across two time zones, from proposal to calendar to cancellation', async ({ server, openApp }) => {
  const alex = await addHomeowner(server, { firstName: 'Alex' });
  const blair = await addHomeowner(server, { firstName: 'Blair', ownedProperty: IN_QUEENSLAND });
  const casey = await addHomeowner(server, { firstName: 'Casey' });
  const id = await connectMembers(server, alex.id, blair.id);
  const withCasey = { visitor: alex, owner: casey, conversationId: await connectMembers(server, alex.id, casey.id) };
  await arrangeViewing(withCasey, { when: viewingTime(7, '09:00') });
  const visitor = await openApp(alex, `/chat/${id}`);
  const owner = await openApp(blair, `/chat/${id}`, { timezoneId: 'Australia/Brisbane' });

  await button(visitor, 'Arrange a viewing').click();
  await chooseTime(visitor, viewingTime(-2));
  await button(visitor, 'Propose this time').click();
  await expect(shown(visitor, /That day has passed/)).toBeVisible();
  await chooseTime(visitor, viewingTime(7, '10:30'));
  await expect(shown(visitor, '8:30 am your time')).toBeVisible();
  await expect(shown(visitor, /You view Casey's home: .*9:00 am$/)).toBeVisible();
  await auditScreen(visitor, 'viewing-form');
  await loseNextReply(visitor, '**/conversations/*/viewings');
  await button(visitor, 'Propose this time').click();
  await expect(visitor).toHaveURL(`/chat/${id}`);
  await expect(viewingCard(visitor)).toContainText(/10:30 am Brisbane time8:30 am your time.*Waiting for Blair/);
  await expect(viewingCard(owner)).toContainText(/10:30 amAlex views your home/);
  await auditScreen(owner, 'viewing-proposed');

  // The time changes while the owner is typing the address.
  await button(owner, 'Accept this time').click();
  await field(owner, 'Your street address').fill('7 Invented Parade');
  await auditScreen(owner, 'viewing-confirm');
  await button(visitor, 'Suggest another time').click();
  await chooseTime(visitor, viewingTime(7, '15:00'));
  await button(visitor, 'Suggest this time').click();
  await expect(viewingCard(visitor)).toContainText('3:00 pm Brisbane time');
  await button(owner, 'Confirm and share address').click();
  await expect(shown(owner, /The time has just changed to .*3:00 pm/)).toBeVisible();

  // The reply is lost, and the screen finds out by itself that the viewing is confirmed.
  await owner.route('**/accept', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(owner, 'Confirm and share address').click();
  await expect(viewingCard(visitor)).toContainText('7 Invented Parade, Noosaville QLD 4566');
  await expect(owner).toHaveURL(`/chat/${id}`);
  await expect(viewingCard(owner)).toContainText('Viewing confirmed');
  await auditScreen(visitor, 'viewing-confirmed');

  const download = visitor.waitForEvent('download');
  await button(visitor, 'Add to calendar').click();
  const day = viewingTime(7).date.replaceAll('-', '');
  expect(await readFile(await (await download).path(), 'utf8')).toMatch(
    RegExp(`DTSTART:${day}T050000Z.*LOCATION:7 Invented Parade`, 's'),
  );

  await goOffline(owner);
  await button(owner, 'Cancel viewing').click();
  await button(owner, 'Yes, cancel it').click();
  await expect(shown(owner, /You're offline. Check your connection/)).toBeVisible();
  await goOnline(owner);
  await button(owner, 'Try again').click();
  await expect(viewingCard(visitor)).toContainText('Blair cancelled it.');
  await expect(viewingCard(visitor)).not.toContainText('Invented Parade');

  // Now Alex invites Blair, whose acceptance releases the address.
  await button(visitor, 'Propose a new time').click();
  await radio(visitor, /My home$/).click();
  await chooseTime(visitor, viewingTime(9));
  await field(visitor, 'Your street address').fill('3 Invented Lane');
  await button(visitor, 'Propose this time').click();
  await button(owner, 'Back').click();
  await button(owner, /^Alex T\..*Your home, Viewing time to answer/).click();
  const invitation = viewingCard(owner).filter({ hasText: "You view Alex's home" });
  await expect(invitation).toContainText('You get the address once the time is confirmed');
  await button(invitation, 'Accept this time').click();
  await expect(invitation).toContainText('3 Invented Lane');
  expect((await alex.call(viewingRoutes.upcoming)).items).toHaveLength(2);
});

test("shared details fill the agents' brief, and leave the other's device when taken back or blocked", async ({
  server,
  openApp,
}) => {
  const { a, b, conversationId: id } = await connectPair(server);
  const params = { id };
  await b.call(teamRoutes.saveAgent, { body: { name: 'Pat Lee', firm: 'Lee Settlements', licence: 'SA 1234' } });
  const buyer = await openApp(a, `/chat/${id}`, { permissions: ['clipboard-read', 'clipboard-write'] });
  const seller = await openApp(b, `/chat/${id}`);
  await arrangeViewingInApp(buyer, seller);

  await button(await openChatMenu(buyer), /Details and brief$/).click();
  await expect(shown(buyer, /^Once an offer in this chat is accepted/)).toBeVisible();
  for (const amountAud of [1_150_000, 1_200_000]) {
    const offer = await a.call(offerRoutes.make, { params, body: offerInput({ amountAud }) });
    await b.call(offerRoutes.accept, { params: offer });
  }
  await button(buyer, 'Read the brief').click();
  await expect(
    shown(buyer, /Indicative price: \$1,200,000.*From Blair: legal name, phone, settlement agent/s),
  ).toBeVisible();

  await button(await openChatMenu(seller), /Details and brief$/).click();
  await button(seller, 'Change what I share').click();
  for (const detail of [/legal name$/, /phone number$/, /settlement agent$/]) await checkbox(seller, detail).click();
  await field(seller, 'Legal name').fill('Blair Invented');
  await field(seller, 'Phone').fill('ring me');
  await button(seller, 'Save what I share').click();
  await expect(shown(seller, /Enter a phone number like/)).toBeVisible();
  await field(seller, 'Phone').fill('0491 570 006');
  await auditScreen(seller, 'details-form');
  await button(seller, 'Save what I share').click();
  await expect(button(seller, 'Take back: Phone')).toBeVisible();
  await auditScreen(seller, 'details-mine');

  await expect(shown(buyer, /Seller's phone/)).toBeVisible();
  await button(buyer, 'Share brief').click();
  await expect(shown(buyer, /Brief copied/)).toBeVisible();
  await auditScreen(buyer, 'details-brief');
  const brief = await buyer.evaluate(() => navigator.clipboard.readText());
  expect(brief).toMatch(
    /^NON-BINDING.*I am buying.*Address: 12 Invented Street.*Seller: Blair Invented.*0491 570 006.*Pat Lee.*From me: legal name.*No contract exists/s,
  );
  expect(brief).not.toMatch(/1,150,000|From Blair/);

  await button(seller, 'Take back: Phone').click();
  await expect(shown(buyer, /From Blair: phone/)).toHaveCount(2);

  // Shared again with its reply lost, and then unticked: it must not stay shared.
  await expect(button(seller, 'Take back: Phone')).toBeHidden();
  await button(seller, 'Change what I share').click();
  await checkbox(seller, /phone number$/).click();
  await field(seller, 'Phone').fill('0491 570 006');
  await loseNextReply(seller, '**/details');
  await button(seller, 'Save what I share').click();
  await expect(shown(seller, /^We didn't hear back/)).toBeVisible();
  await expect(shown(buyer, /Seller's phone/)).toBeVisible();
  await checkbox(seller, /phone number$/).click();
  await button(seller, 'Save what I share').click();
  await expect(shown(buyer, /0491/)).toHaveCount(0);
  await expect.poll(() => savedOnDevice(buyer)).toContain('Australia/Perth');
  expect(await savedOnDevice(buyer)).not.toMatch(/Invented Street|Blair Invented|0491 570|Pat Lee/);

  // The block comes while the buyer is offline, so no event tells their app of it.
  await goOffline(buyer);
  await b.call(safetyRoutes.blockConversation, { params });
  await goOnline(buyer);
  await expect(buyer.getByText(RegExp(`${TEST_ADDRESS}|Blair Invented`))).toHaveCount(0);
  expect((await a.refusal(detailsRoutes.read, { params })).code).toBe('conversation_blocked');
});

test('the worksheet starts from a home or an offer, and keeps my figures', async ({ server, openApp }) => {
  const alex = await addHomeowner(server, { ownedProperty: { estValueAud: 1_200_000 }, wantedAreas: [IN_QUEENSLAND] });
  const ownedProperty = { ...IN_QUEENSLAND, estValueAud: 950_000 };
  const blair = await addHomeowner(server, { firstName: 'Blair', ownedProperty });
  const page = await openApp(alex, `/chat/${await connectMembers(server, alex.id, blair.id)}`);
  const outcome = page.getByRole('status').filter({ hasText: /left over|to find/ });

  await button(page, /^Blair's home/).click();
  await button(page, 'Can I make it work?').click();
  await expect(outcome).toHaveText('$200,000 left overBefore loan owing, selling costs, stamp duty, fees and moving');
  await expect(page.getByRole('link', { name: 'Official QLD duty calculator' })).toBeVisible();
  const figures = { 'Loan owing': '180k', 'Selling costs': '5,000.00', 'Stamp duty': '30000', 'Fees and moving': '0' };
  for (const [label, typed] of Object.entries(figures)) await field(page, label).fill(typed);
  await expect(outcome).toHaveText('$15,000 to find');
  await button(page, /Bottom of range, \$900,000/).click();
  await expect(outcome).toHaveText('$85,000 left over');
  await auditScreen(page, 'worksheet');
  await button(page, 'Save my figures').click();
  await expect(shown(page, 'Figures saved.')).toBeVisible();

  await button(page, 'Make offer').click();
  await page
    .getByLabel(/amount/i)
    .filter({ visible: true })
    .fill('940000');
  await button(page, 'Can I make it work?').click();
  await expect(outcome).toHaveText('$45,000 left over');
  await button(page, 'Back').click();
  await expect(page.getByLabel(/amount/i).filter({ visible: true })).toHaveValue('$940,000');
});

test('a move across a border keeps an agent for each state', async ({ server, openApp }) => {
  const member = await addHomeowner(server, { wantedAreas: [IN_QUEENSLAND] });
  await member.call(teamRoutes.saveAgent, { body: { name: 'Pat Lee', firm: 'Lee Settlements', licence: 'SA 1234' } });
  const page = await openApp(member, '/team');
  await button(page, 'Find one for buying').click();
  await expect(shown(page, 'Finding your agent')).toBeVisible();

  await button(page, /I have my own instead/).click();
  for (const [label, text] of Object.entries({ Name: 'Sam Wu', Firm: 'Wu Legal', 'Licence number': '77' }))
    await field(page, label).fill(text);
  await button(page, 'Save agent').click();
  await button(page, 'Close request and save').click();
  await shown(page, 'Wu Legal').scrollIntoViewIfNeeded();
  await auditScreen(page, 'team-two-agents');
  expect(await member.call(teamRoutes.overview)).toMatchObject({
    agent: { name: 'Pat Lee' },
    buyingAgent: { name: 'Sam Wu' },
  });
});
