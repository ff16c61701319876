import { chatRoutes, matchIdOf, matchRoutes, profileRoutes, saleRoutes } from '@movematch/domain';
import { addHomeowner, offerInput, plainJpeg, type TestServer } from '@movematch/server/testing';
import type { Page } from '@playwright/test';
import { auditScreen } from '../support/audit';
import { messageRow } from '../support/chat';
import { button, expect, field, shown, tab, test } from '../support/fixtures';

const RICHMOND = { suburb: 'Richmond', state: 'VIC', postcode: '3121' } as const;
const buyerCards = (page: Page) => page.getByTestId('buyer-card').filter({ visible: true });

/** Wants a house in Cottesloe, and owns a distant flat that its owners would never be shown. */
const addDistantBuyer = (server: TestServer, firstName: string) =>
  addHomeowner(server, { firstName, ownedProperty: { ...RICHMOND, type: 'apartment', beds: 1, landSqm: null } });

test('a seller finds a buyer whom their list never shows, connects and accepts an offer', async ({
  server,
  openApp,
}) => {
  const seller = await addHomeowner(server, { firstName: 'Margaret' });
  const buyer = await addDistantBuyer(server, 'Grace');
  const [page, buyersPage] = await Promise.all([openApp(seller), openApp(buyer)]);

  await expect(shown(page, 'No matches yet.')).toBeVisible();
  await button(page, '1 buyer for my home').click();
  const card = buyerCards(page);
  for (const fact of ['Grace T.', 'houses or units with 2 to 4 bedrooms', 'Both can move', 'Has decided on finance'])
    await expect(card).toContainText(fact);
  await expect(card).toContainText('Still needs a buyer for their own home');
  await expect(card).not.toContainText(/Richmond|Score/);
  await auditScreen(page, 'buyers');

  await button(card, 'Connect with a note').click();
  await field(page, 'Your note').fill('We could show you through on Saturday.');
  await page.reload();
  await expect(field(page, 'Your note')).toHaveValue('We could show you through on Saturday.');
  await auditScreen(page, 'connect-note');
  await button(page, 'Connect').click();
  await expect(shown(page, 'Waiting for Grace to connect too')).toBeVisible();

  await tab(buyersPage, 'Wants to connect, 1').click();
  await expect(shown(buyersPage, 'Margaret owns a home that fits you.')).toBeVisible();
  await expect(shown(buyersPage, '“We could show you through on Saturday.”')).toBeVisible();
  await button(buyersPage, 'Connect').click();
  // The note arrives as a message, whose toast can replace the one for connecting. Both open the chat.
  await button(buyersPage, /^Open( chat)?$/).click();
  await expect(messageRow(buyersPage, 'We could show you through on Saturday.')).toBeVisible();
  await expect(button(buyersPage, /^Margaret's home, /)).toBeVisible();
  await button(buyersPage, 'Make offer').click();
  await field(buyersPage, 'Amount (AUD)').fill('1.2m');
  await field(buyersPage, 'Proposed settlement date').fill(offerInput().settlementDate);
  await buyersPage.getByRole('checkbox', { name: /indicative and non-binding/ }).click();
  await button(buyersPage, 'Send offer').click();

  await button(page, /^An offer from Grace T\./).click();
  await button(page, 'Respond').click();
  await button(page, 'Accept (non-binding)').click();
  await expect(buyersPage.getByRole('group', { name: 'Your offer' })).toContainText('Accepted (non-binding)');
  expect((await seller.call(saleRoutes.list)).items).toMatchObject([{ role: 'seller', status: 'active' }]);

  // Neither is told that the market is thin, now that their lists are empty.
  await page.goto('/matches/buyers');
  await expect(shown(page, 'You have found your buyer')).toBeVisible();
  await buyersPage.goto('/matches/fits');
  await expect(shown(buyersPage, 'You have found your next home')).toBeVisible();
  await button(buyersPage, 'Back').click();
  await expect(shown(buyersPage, 'Your purchase from Margaret')).toBeVisible();
  await expect(button(buyersPage, 'See what would help')).toBeHidden();

  const onlooker = await openApp(await addHomeowner(server));
  await expect(onlooker.getByTestId('match-card')).toHaveText([/Under offer/]);
  await shown(onlooker, 'House in Cottesloe').click();
  await expect(shown(onlooker, 'Under offer')).toBeVisible();
});

test('a request says which kind it is, a buyer opens as a person, and mail can link to Buyers', async ({
  server,
  openApp,
}) => {
  const me = await addHomeowner(server);
  const [buyer, swapper] = [await addDistantBuyer(server, 'Grace'), await addHomeowner(server, { firstName: 'Blair' })];
  await swapper.call(profileRoutes.addPhoto, { files: { photo: await plainJpeg() } });
  for (const other of [buyer, swapper])
    await other.call(matchRoutes.connect, { params: { id: matchIdOf(me.id, other.id) } });
  const page = await openApp(me, '/matches?view=buyers');
  await expect(buyerCards(page)).toHaveText([/Blair T\..*Swap/, /Grace T\./]);
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/matches');

  // Under two requests, the first fit is still whole and clear of the dock.
  await expect(button(page, /T\. wants to connect$/)).toHaveCount(2);
  const fit = (await page.getByTestId('fit-card').boundingBox())!;
  expect(fit.y + fit.height).toBeLessThan((await page.getByRole('tablist').last().boundingBox())!.y);
  await auditScreen(page, 'matches-first-screen');

  await tab(page, 'Wants to connect, 2').click();
  await expect(shown(page, 'A swap: each of your homes fits the other.')).toBeVisible();
  await expect(buyerCards(page)).toHaveText([/Grace may want to buy your home\./]);
  await tab(page, 'All').click();

  await button(page, 'Grace T. wants to connect').click();
  await expect(page.getByRole('heading', { name: 'Grace may want to buy' })).toBeVisible();
  await expect(shown(page, /^Score/)).toHaveCount(0);
  await auditScreen(page, 'buyer');
  await button(page, /^See Grace's home/).click();
  await expect(shown(page, 'Score 30')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Connect').click();
  await button(page, 'Chat').click();
  await expect(page).toHaveURL(`/chat/${(await me.call(chatRoutes.list)).items[0]?.id}`);
});
