import { plusDays, plusMonths, profileRoutes, todayIn } from '@movematch/domain';
import { findSuburb } from '@movematch/domain/suburbs';
import { auditScreen } from '../support/audit';
import { button, checkbox, expect, field, goOffline, goOnline, radio, shown, test } from '../support/fixtures';
import {
  chooseSuburb,
  completeOnboarding,
  drawnPhotos,
  fillWanted,
  nextStep,
  pickPhotos,
  reachTimeframeStep,
  USUAL_ANSWERS,
} from '../support/onboarding';

test('acceptance check 8: a latest date before the earliest shows an inline error, and the step cannot be saved', async ({
  server,
  openApp,
}) => {
  const member = await server.addMember({ verified: false });
  const page = await openApp(member);
  const today = todayIn('WA', server.clock.now());
  await reachTimeframeStep(page, { ...USUAL_ANSWERS, photos: 0 });

  await field(page, 'Earliest move date').fill(plusDays(today, 60));
  await field(page, 'Latest move date').fill(plusDays(today, 30));
  const error = shown(page, "Your latest date can't be before your earliest date.");
  await expect(error).toBeVisible();
  await button(page, 'Save my profile').click();
  await expect(shown(page, 'Please check the highlighted details.')).toBeVisible();
  await auditScreen(page, 'onboarding-timeframe');
  expect((await member.refusal(profileRoutes.read)).status).toBe(404);

  await field(page, 'Earliest move date').fill(plusDays(today, 10));
  await expect(error).toBeHidden();
  await goOffline(page);
  await button(page, 'Save my profile').click();
  await expect(shown(page, "You're offline. Check your connection")).toBeVisible();
  await goOnline(page);
  await expect(shown(page, "You're offline. Showing")).toBeHidden();
  await button(page, 'Save my profile').click();
  await expect(page).toHaveURL(/\/verify$/);
  expect((await member.call(profileRoutes.read)).timeframe).toEqual({
    earliest: plusDays(today, 10),
    latest: plusDays(today, 30),
  });
});

test('the onboarding draft survives a restart at any step, and every field reaches the server', async ({
  server,
  openApp,
}) => {
  const member = await server.addMember({ verified: false });
  const { lat, lng } = findSuburb({ suburb: 'Fremantle', state: 'WA', postcode: '6160' })!;
  const page = await openApp(member, '/', {
    permissions: ['geolocation'],
    geolocation: { latitude: lat, longitude: lng },
  });

  await button(page, 'Next').click();
  await expect(shown(page, 'Choose a suburb.')).toBeVisible();
  await radio(page, 'Villa').click();
  await field(page, 'Suburb').fill('Richmond');
  await radio(page, 'WA').click();
  await field(page, 'Postcode').pressSequentially('6a0119');
  await expect(field(page, 'Postcode')).toHaveValue('6011');
  await expect(shown(page, "don't go together")).toBeVisible();
  await auditScreen(page, 'onboarding-home');
  await chooseSuburb(page, 'Suburb', 'mosman pk', 'Mosman Park WA 6012');
  await expect(shown(page, "don't go together")).toBeHidden();
  await field(page, 'Bedrooms').fill('3');
  await button(page, 'Increase Bedrooms').click();
  await field(page, 'Bathrooms').fill('2');
  await button(page, 'Decrease Car spaces').click();
  await field(page, 'Land size').fill('1,012');
  await field(page, 'Estimated value').fill('1.2m');
  await pickPhotos(page, await drawnPhotos(2));
  await expect(button(page, 'Photo 2 of 2')).toBeVisible();
  await field(page, 'Description').fill('North-facing, with a lemon tree');

  await page.reload();
  await expect(field(page, 'Estimated value')).toHaveValue('$1,200,000');
  await expect(button(page, 'Photo 2 of 2')).toBeVisible();
  await nextStep(page, 2);
  await fillWanted(page, { ...USUAL_ANSWERS, bedsMax: 3 });
  await checkbox(page, 'Lift').click();
  await field(page, 'Other must-haves').fill('Room for a piano, a bath');

  await page.reload();
  await expect(shown(page, 'Downsizing from 4 bedrooms to 2-3')).toBeVisible();
  await expect(field(page, 'Other must-haves')).toHaveValue('Room for a piano, a bath');
  await auditScreen(page, 'onboarding-wanted');
  await nextStep(page, 3);
  await button(page, 'Next').click();
  await expect(shown(page, 'Add at least one suburb.')).toBeVisible();
  await button(page, 'Use my location').click();
  const nearby = page.getByRole('group', { name: 'Suburbs near you' });
  await expect(nearby.getByRole('button')).toHaveCount(3);
  await button(nearby, 'Fremantle WA 6160').click();
  await chooseSuburb(page, 'Suburb or postcode', '0820', 'Fannie Bay NT 0820');
  await auditScreen(page, 'onboarding-areas');
  await button(page, 'Back').click();
  await nextStep(page, 3);
  await nextStep(page, 4);
  await radio(page, 'In 6 to 12 months').click();
  await radio(page, 'Talk to partner broker').click();

  await page.reload();
  await button(page, 'Save my profile').click();
  await expect(page).toHaveURL(/\/verify$/);
  const today = todayIn('WA', server.clock.now());
  expect(await member.call(profileRoutes.read)).toMatchObject({
    ownedProperty: {
      type: 'villa',
      suburb: 'Mosman Park',
      postcode: '6012',
      beds: 4,
      baths: 2,
      cars: 0,
      landSqm: 1012,
      estValueAud: 1_200_000,
      description: 'North-facing, with a lemon tree',
      photos: [{}, {}],
    },
    wantedHome: {
      types: ['house', 'unit'],
      bedsMin: 2,
      bedsMax: 3,
      priceMinAud: 800_000,
      priceMaxAud: 1_400_000,
      mustHaves: ['Lift', 'Room for a piano', 'a bath'],
    },
    wantedAreas: [{ suburb: 'Fremantle' }, { suburb: 'Fannie Bay' }],
    timeframe: { earliest: plusMonths(today, 6), latest: plusMonths(today, 12) },
    finance: { mode: 'broker' },
  });
});

test('onboarding is not offered again once it is saved', async ({ server, openApp }) => {
  const page = await openApp(await server.addMember({ verified: false }));
  await completeOnboarding(page);
  await page.goto('/onboarding');
  await expect(page).toHaveURL(/\/matches$/);
});
