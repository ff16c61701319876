import { chatRoutes, matchIdOf, matchRoutes, OVERVIEW_FITS, profileRoutes } from '@movematch/domain';
import { addHomeowner, fillMarket, plainJpeg, profileInput, reloadMarket, tables } from '@movematch/server/testing';
import type { Page } from '@playwright/test';
import { auditScreen } from '../support/audit';
import { button, checkbox, expect, goOffline, shown, tab, test } from '../support/fixtures';
import { loseNextReply } from '../support/lostReply';

const cards = (page: Page) => page.getByTestId('match-card').filter({ visible: true });
const cardOf = (page: Page, title: string) => cards(page).filter({ hasText: title });

const UNIT = { type: 'unit', beds: 2, landSqm: null } as const;
const RICHMOND = { suburb: 'Richmond', state: 'VIC', postcode: '3121' } as const;

test('acceptance check 1: an unverified member sees blurred matches, and Chats asks them to verify', async ({
  server,
  openApp,
}) => {
  await addHomeowner(server, { firstName: 'Blair' });
  await addHomeowner(server, { ownedProperty: UNIT });
  for (let home = 0; home < 2; home++) await addHomeowner(server, { ownedProperty: RICHMOND });
  const newcomer = await addHomeowner(server, { verified: false });
  const page = await openApp(newcomer);

  await expect(shown(page, '4 matches, 2 in your areas')).toBeVisible();
  for (const count of ['2 homes that fit', '4 buyers for my home', '2 swaps'])
    await expect(button(page, count)).toBeInViewport();
  await expect(page.getByTestId('locked-card')).toHaveCount(3);
  await expect(button(page, 'Filters')).toBeHidden();
  await expect(page.getByTestId('blur').first()).toHaveCSS('backdrop-filter', /blur/);
  await expect(page.locator('body')).not.toContainText(/Blair|Cottesloe/);
  await auditScreen(page, 'matches-locked');

  await tab(page, 'Chats').click();
  await expect(shown(page, /verify/i).first()).toBeVisible();
  await tab(page, 'Matches').click();
  await button(page, 'Verify my identity').click();
  await expect(page).toHaveURL(/verify/);

  for (const [verificationStatus, prompt] of [
    ['pending', "We're checking your ID"],
    ['rejected', "We couldn't verify your identity"],
  ] as const) {
    await newcomer.update({ verificationStatus });
    await page.goto('/matches');
    await expect(shown(page, prompt)).toBeVisible();
  }
});

test('acceptance check 2: a full fit scores 100 and is two-way', async ({ server, openApp }) => {
  const alex = await addHomeowner(server, { firstName: 'Alex', wantedHome: { types: ['unit'] } });
  const blair = await addHomeowner(server, { firstName: 'Blair', ownedProperty: UNIT });
  await blair.call(profileRoutes.addPhoto, { files: { photo: await plainJpeg() } });
  const page = await openApp(alex);

  const card = cardOf(page, 'Unit in Cottesloe');
  for (const fact of [
    'Score 100',
    'Two-way',
    '$1.2m to $1.3m',
    '2 beds',
    'Downsizing',
    'one of your areas',
    'Both can',
    'Swap',
    'Single level: not stated',
  ])
    await expect(card).toContainText(fact);
  await expect(card.locator('img')).toHaveAttribute('src', /\/thumb\?/);
  await auditScreen(page, 'matches');
});

test('acceptance check 3: there is no conversation until both have tapped Connect', async ({ server, openApp }) => {
  const alex = await addHomeowner(server, { firstName: 'Alex', wantedHome: { types: ['unit'] } });
  const blair = await addHomeowner(server, { firstName: 'Blair', ownedProperty: UNIT });
  const [page, blairsPage] = await Promise.all([openApp(alex), openApp(blair)]);
  const card = cardOf(page, 'Unit in Cottesloe');

  await button(card, 'Connect').click();
  await expect(tab(blairsPage, 'Matches, 1 new')).toBeVisible();
  await tab(page, 'Waiting, 1').click();
  await button(card, 'Withdraw').click();
  await expect(shown(page, "You're not waiting on anyone")).toBeVisible();
  await expect(tab(blairsPage, 'Matches')).toBeVisible();

  await button(page, 'See all matches').click();
  await button(card, 'Connect').click();
  await expect(card).toContainText('Waiting for Blair');
  await tab(blairsPage, 'Wants to connect, 1').click();
  await expect(cards(blairsPage)).toContainText('Alex wants to connect');
  await auditScreen(blairsPage, 'matches-incoming');
  expect((await alex.call(chatRoutes.list)).items).toEqual([]);

  await button(blairsPage, 'Connect').click();
  await expect(card).toContainText('Connected with Blair');
  const { items } = await alex.call(chatRoutes.list);
  expect(items).toHaveLength(1);
  await button(card, 'Chat').click();
  await expect(page).toHaveURL(`/chat/${items[0]?.id}`);
});

test('filters narrow the list from the sheet or in one tap, and are remembered', async ({ server, openApp }) => {
  const me = await addHomeowner(server, { wantedHome: { bedsMin: 2, bedsMax: 2 } });
  await addHomeowner(server, { ownedProperty: UNIT, wantedHome: { types: ['land'] }, wantedAreas: [RICHMOND] });
  await addHomeowner(server, { ownedProperty: { ...RICHMOND, beds: 2 } });
  const page = await openApp(me);
  const topCard = async () => {
    const tops = await cards(page).evaluateAll((all) =>
      all.map((card) => ({ top: card.getBoundingClientRect().top, text: card.textContent })),
    );
    return tops.sort((a, b) => a.top - b.top)[0]?.text;
  };

  await expect(shown(page, '2 matches, 1 in your areas')).toBeVisible();
  await expect.poll(topCard).toContain('House in Richmond');
  await checkbox(page, 'Best for me').click();
  await expect.poll(topCard).toContain('Unit in Cottesloe');
  await checkbox(page, 'In my areas').click();
  await expect(cards(page)).toHaveText([/Unit in Cottesloe/]);
  await checkbox(page, 'Downsizing').click();
  await button(page, 'Filters, 2 on').click();
  await checkbox(page, 'Has my must-haves').click();
  await button(page, 'Show 0 matches').click();
  await button(page, 'Clear filters').click();

  await button(page, 'Filters').click();
  await checkbox(page, 'House').click();
  await page.getByRole('radio', { name: '90 or more' }).click();
  await expect(button(page, 'Show 0 matches')).toBeVisible();
  await auditScreen(page, 'matches-filters');
  await button(page, 'Reset').click();
  await expect(button(page, 'Show 2 matches')).toBeVisible();
  await checkbox(page, 'House').click();
  await button(page, 'Show 1 match').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(cards(page)).toHaveText([/House in Richmond/]);

  await page.reload();
  await expect(button(page, 'Filters, 1 on')).toBeVisible();
  await expect(cards(page)).toHaveText([/House in Richmond/]);
  await expect(page.getByTestId('fit-card')).toHaveText([/2-bed unit, Cottesloe/]);
});

test('a downsizer reaches a nearby single-level home from a cold start in two taps', async ({ server, openApp }) => {
  const me = await addHomeowner(server, { ownedProperty: { beds: 4 }, wantedHome: { mustHaves: ['no stairs'] } });
  // These are all swaps, so they fill the rail and the top of the list.
  for (let home = 0; home < OVERVIEW_FITS; home++)
    await addHomeowner(server, { ownedProperty: { features: home ? { singleLevel: false } : {} } });
  const singleLevel = { ...UNIT, features: { singleLevel: true } };
  await addHomeowner(server, { ownedProperty: { ...singleLevel, ...RICHMOND } });
  await addHomeowner(server, { ownedProperty: singleLevel, wantedAreas: [RICHMOND] });

  const page = await openApp(me, '/delete-account');
  const asked = new Set<string>();
  // Only a short list asks for suggestions, which come at its end.
  page.on('request', (request) => /\/api\/matches(?!\/suggestions)/.test(request.url()) && asked.add(request.url()));
  await page.goto('/');
  await expect(button(page, '7 homes that fit')).toBeInViewport();
  await expect(page.getByTestId('fit-card').first()).toBeInViewport({ ratio: 1 });
  expect([...asked]).toEqual([`${server.url}/api/matches?overview=true`]);

  const shortcut = button(page, 'Only those with my must-haves');
  await expect(shortcut).toBeInViewport({ ratio: 1 });
  await shortcut.click();
  await expect(cards(page)).toHaveText([/Unit in Cottesloe.*Single level: yes/]);
  await auditScreen(page, 'fits');
  await shown(page, 'Unit in Cottesloe').click();
  await expect(page).toHaveURL(/property/);
  await expect(shown(page, 'Single level: yes')).toBeVisible();
  await expect(shown(page, /can suit a swap/)).toHaveCount(0);
  await expect(shown(page, 'Your suburb is outside their areas.')).toBeVisible();
});

test('a home that has joined since my last visit says so, for that visit', async ({ server, openApp }) => {
  await addHomeowner(server);
  const page = await openApp(await addHomeowner(server));
  await expect(cards(page)).toHaveCount(1);
  await page.goto('/delete-account');
  await addHomeowner(server, { ownedProperty: UNIT });

  await page.goto('/matches');
  await expect(cardOf(page, 'Unit in Cottesloe')).toContainText('New');
  await expect(cardOf(page, 'House in Cottesloe')).not.toContainText('New');
  await page.reload();
  await expect(cardOf(page, 'Unit in Cottesloe')).not.toContainText('New');
});

test('Hide answers before the server does, can be undone, and is taken back when it fails', async ({
  server,
  openApp,
}) => {
  const me = await addHomeowner(server);
  const other = await addHomeowner(server);
  const statusOnServer = async () =>
    (await me.call(matchRoutes.detail, { params: { id: matchIdOf(me.id, other.id) } })).status;
  const page = await openApp(me);

  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  await page.route('**/hide', (route) => held.then(() => route.continue()));
  await button(page, 'Hide').click();
  await expect(cards(page)).toHaveCount(0);
  await button(page, 'Undo').click();
  await expect(cards(page)).toHaveCount(1);
  release();
  await expect(shown(page, 'back in your matches')).toBeVisible();
  expect(await statusOnServer()).toBe('suggested');

  await button(page, 'Hide').click();
  await button(page, 'Close').click();
  await tab(page, 'Hidden, 1').click();
  await button(page, 'Unhide').click();
  await expect(shown(page, 'Nothing is hidden')).toBeVisible();
  await button(page, 'See all matches').click();
  await expect(cards(page)).toHaveCount(1);

  await page.unroute('**/hide');
  await goOffline(page);
  await button(page, 'Hide').click();
  await expect(shown(page, 'Check your connection')).toBeVisible();
  await expect(cards(page)).toHaveCount(1);
});

test('a thin market offers only changes that bring a fit, and an invitation', async ({ server, openApp }) => {
  const me = await addHomeowner(server, { wantedHome: { types: ['house'] }, finance: { mode: 'undecided' } });
  await addHomeowner(server, { ownedProperty: { ...RICHMOND, ...UNIT } });
  const page = await openApp(me, '/', { permissions: ['clipboard-read', 'clipboard-write'] });

  await expect(shown(page, 'No matches yet. Widening your areas or timeframe may help.')).toBeVisible();
  await auditScreen(page, 'matches-empty');
  await expect(button(page, 'Include units')).toHaveCount(0);
  await button(page, 'Invite a neighbour').click();
  await expect(shown(page, 'The invitation is copied.')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(server.url);

  await addHomeowner(server, { ownedProperty: UNIT });
  await page.reload();
  await button(page, 'See what would help').click();
  for (const text of ['No home fits your plans yet', '1 more home that fits', 'Your buyers would stay the same.'])
    await expect(shown(page, text)).toBeVisible();
  await auditScreen(page, 'fits-empty');
  await loseNextReply(page, /profile$/);
  await button(page, 'Include units').click();
  await expect(shown(page, 'Your profile is updated.')).toBeVisible();
  await expect(cards(page)).toHaveText([/Unit in Cottesloe/]);
  expect((await me.call(profileRoutes.read)).wantedHome.types).toEqual(['house', 'unit']);
});

test('an open list follows changes, and says why when I am paused or my dates have passed', async ({
  server,
  openApp,
}) => {
  const me = await addHomeowner(server);
  const other = await addHomeowner(server);
  const page = await openApp(me);
  await expect(cards(page)).toHaveText([/Score 100/]);

  await other.call(profileRoutes.save, { body: profileInput({ ownedProperty: { beds: 5 } }) });
  await expect(cards(page)).toHaveText([/5 beds.*Score 80/]);
  await other.call(profileRoutes.setPaused, { body: { paused: true } });
  await expect(shown(page, 'No matches yet.')).toBeVisible();
  await other.call(profileRoutes.setPaused, { body: { paused: false } });

  await me.call(profileRoutes.setPaused, { body: { paused: true } });
  await expect(shown(page, 'Matching is paused')).toBeVisible();
  await auditScreen(page, 'matches-paused');
  await button(page, 'Resume matching').click();
  await expect(cards(page)).toHaveCount(1);

  await server.ctx.db.update(tables.profiles).set({ earliest: '2020-01-01', latest: '2020-06-01' });
  await page.reload();
  await expect(shown(page, 'Your move dates have passed')).toBeVisible();
  await expect(shown(page, /dates have passed/)).toHaveCount(1);
  await button(page, 'Choose new dates').click();
  await expect(page).toHaveURL('/edit-profile/timeframe');
});

test('the list scrolls through every page to its end, and keeps its place behind a home or another view', async ({
  server,
  openApp,
}) => {
  const me = await addHomeowner(server);
  await fillMarket(server.ctx, 400);
  await reloadMarket(server.ctx);
  const page = await openApp(me);
  await expect(cards(page).first()).toBeVisible();
  const loaded = new Set<string | null>();
  page.on('request', (request) => loaded.add(new URL(request.url()).searchParams.get('cursor')));

  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 6000);
    await expect(shown(page, "That's every home")).toBeInViewport({ timeout: 300 });
  }).toPass({ timeout: 90_000 });
  loaded.delete(null);
  expect(loaded.size).toBeGreaterThan(0);

  await page.mouse.click(200, 400);
  await button(page, 'Back').click();
  await expect(shown(page, "That's every home")).toBeInViewport();

  await tab(page, 'Hidden').click();
  await expect(button(page, 'Connect')).toHaveCount(0);
  await button(page, 'See all matches').click();
  await expect(shown(page, "That's every home")).toBeInViewport();
});

test('matches and a home read after a cold start with no network', async ({ server, openApp }) => {
  const me = await addHomeowner(server);
  await addHomeowner(server, { firstName: 'Blair' });
  const page = await openApp(me);
  await expect(cards(page)).toHaveCount(1);
  await expect
    .poll(() => page.evaluate(() => Object.values(localStorage).join()))
    .toMatch(/(?=.*Blair)(?=.*Single level)/);

  await goOffline(page);
  await page.reload();
  await expect(shown(page, "You're offline")).toBeVisible();
  await shown(page, 'House in Cottesloe').click();
  await expect(shown(page, '100 out of 100')).toBeVisible();
  await expect(shown(page, 'Single level: not stated')).toBeVisible();
});
