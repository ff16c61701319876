import { matchIdOf, matchRoutes, plusDays, profileRoutes, safetyRoutes } from '@movematch/domain';
import { addHomeowner, plainJpeg } from '@movematch/server/testing';
import type { Page } from '@playwright/test';
import { auditScreen } from '../support/audit';
import { button, expect, shown, test } from '../support/fixtures';
import { savedOnDevice } from '../support/storage';

const scrollTo = (page: Page, heading: string) =>
  page.getByRole('heading', { name: heading }).evaluate((element) => element.scrollIntoView());

test('Property detail explains the score and the move, and unlocks offers once connected', async ({
  server,
  openApp,
}) => {
  const me = await addHomeowner(server, {
    ownedProperty: { beds: 4, estValueAud: 1_600_000 },
    wantedHome: {
      types: ['villa'],
      bedsMin: 3,
      bedsMax: 3,
      priceMaxAud: 1_200_000,
      mustHaves: ['Single level', 'A shed'],
    },
  });
  const { earliest } = me.profile.timeframe;
  const blair = await addHomeowner(server, {
    firstName: 'Blair',
    lastInitial: 'T',
    ownedProperty: {
      type: 'villa',
      beds: 2,
      features: { singleLevel: true, pool: false },
      strataQuarterlyAud: 620,
      description: 'Sunny rooms open to a paved courtyard. '.repeat(20),
    },
    wantedHome: { bedsMin: 4, bedsMax: 5, priceMaxAud: 1_700_000 },
    timeframe: { earliest: plusDays(earliest, 90), latest: plusDays(earliest, 400) },
  });
  for (const colour of ['steelblue', 'tan', 'seagreen'])
    await blair.call(profileRoutes.addPhoto, { files: { photo: await plainJpeg(colour) } });
  const page = await openApp(me);

  // The card alone must be enough to draw the screen.
  await page.route(/\/api\/matches\/\w{8}-/, () => undefined);
  await shown(page, 'Villa in Cottesloe').click();
  await expect(shown(page, '1 bedroom fewer than you want')).toBeVisible();
  await expect(shown(page, '20 of 40')).toBeHidden();
  await auditScreen(page, 'property');
  await button(page, 'How the score adds up').click();
  for (const text of [
    '70 out of 100',
    '20 of 40',
    '1 bedroom fewer than you want',
    'In Cottesloe, one of your areas',
    '91 shared days',
    "You're downsizing, they're upsizing",
    'Frees up about $300k to $400k',
    'before loans, duty and selling costs',
    'A strong fit',
    'Single level: yes',
    'Pool: no',
    'Strata fee: $620 a quarter',
    'A shed',
    'within the 10% leeway',
    'Measured against your timeframe',
    'Are there stairs',
    'strata fees',
    'Cottesloe WA 6011',
    'Blair T.',
    'Identity verified',
    "You can make an offer once you've both connected.",
  ])
    await expect(shown(page, text).first()).toBeVisible();
  await expect(shown(page, /swap/i)).toHaveCount(0);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await expect(page.getByRole('group', { name: 'Beds: yours 4, theirs 2' })).toBeVisible();
  await expect(button(page, 'Make offer')).toBeDisabled();

  await button(page, 'Next photo').click();
  await button(page, 'Open photo 2 of 3').click();
  const gallery = page.getByRole('dialog');
  await button(gallery, 'Zoom in').click();
  await expect(button(gallery, 'Zoom out')).toBeVisible();
  const zoomed = await gallery.getByRole('img', { name: 'Photo 2 of 3' }).last().elementHandle();
  await button(gallery, 'Next photo').click();
  await expect(shown(page, 'Photo 3 of 3')).toBeVisible();
  // The same element at its own size: one that was built afresh would flash in mid-swipe.
  await expect.poll(async () => (await zoomed?.boundingBox())?.width).toBe(page.viewportSize()!.width);
  await expect(gallery.getByRole('img', { name: 'Photo 3 of 3' }).last()).toBeInViewport();
  await expect(button(gallery, 'Zoom in')).toBeVisible();
  await auditScreen(page, 'property-gallery');
  await button(gallery, 'Close').click();
  await expect(shown(page, '2 of 3')).toBeVisible();

  await button(page, 'Read more').click();
  await expect(button(page, 'Show less')).toBeVisible();
  await scrollTo(page, 'Why this match');
  await auditScreen(page, 'property-scrolled');

  await page.reload();
  await button(page, 'Connect').click();
  await expect(shown(page, 'once Blair connects too')).toBeVisible();
  await blair.call(matchRoutes.connect, { params: { id: matchIdOf(me.id, blair.id) } });
  await expect(button(page, 'Chat')).toBeVisible();
  await button(page, 'Make offer').click();
  await expect(page).toHaveURL(/\/chat\/.+\/offer$/);
});

test('a home that has gone says so, and its copy leaves the device', async ({ server, openApp }) => {
  const alex = await addHomeowner(server);
  const blair = await addHomeowner(server, { ownedProperty: { description: 'Lemon tree at the back.' } });
  const page = await openApp(alex);
  await shown(page, 'House in Cottesloe').click();
  await expect.poll(() => savedOnDevice(page)).toContain('Lemon tree');

  await blair.call(safetyRoutes.blockMember, { params: { id: alex.id } });
  await expect(shown(page, 'This home is no longer available')).toBeVisible();
  await expect.poll(() => savedOnDevice(page)).not.toContain('Lemon tree');
  await auditScreen(page, 'property-gone');
  await button(page, 'Back to matches').click();
  await expect(shown(page, 'No matches yet.')).toBeVisible();
});

test('an owner can be reported and blocked from their home', async ({ server, openApp }) => {
  const me = await addHomeowner(server);
  const blair = await addHomeowner(server, { firstName: 'Blair' });
  const page = await openApp(me, `/property/${matchIdOf(me.id, blair.id)}`);

  await button(page, 'Report Blair').click();
  await expect(page).toHaveURL(new RegExp(`/report/${blair.id}`));
  await button(page, 'Back').click();
  await button(page, 'Block Blair').click();
  await button(page, 'Block').click();
  await expect(shown(page, 'No matches yet.')).toBeVisible();
  expect((await blair.call(matchRoutes.list)).items).toEqual([]);
});

test('my own home is shown as others see it, with a band and no estimate', async ({ server, openApp }) => {
  const page = await openApp(await addHomeowner(server), '/property/mine');
  await expect(shown(page, '$1.2m to $1.3m')).toBeVisible();
  await expect(page.locator('body')).not.toContainText('1,234,000');
  await expect(button(page, 'Read more')).toBeHidden();
  await auditScreen(page, 'property-mine');
});
