import { accountRoutes, plusDays, profileRoutes, todayIn } from '@movematch/domain';
import { addHomeowner, tables } from '@movematch/server/testing';
import { auditScreen } from '../support/audit';
import { button, checkbox, expect, field, goOffline, goOnline, radio, shown, test } from '../support/fixtures';
import { chooseSuburb, drawnPhotos, pickPhotos } from '../support/onboarding';

test('My profile edits each part, asks before losing a change, pauses matching and reads offline', async ({
  server,
  openApp,
}) => {
  const member = await addHomeowner(server, { firstName: 'Margaret', ownedProperty: { beds: 5 } });
  const page = await openApp(member, '/profile');
  await expect(shown(page, 'Identity verified')).toBeVisible();
  await expect(shown(page, 'Downsizing from 5 bedrooms to 2-4')).toBeVisible();
  await auditScreen(page, 'profile');

  await button(page, 'Edit my home').click();
  await field(page, 'Bedrooms').fill('1');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await radio(page, 'Land').click();
  await field(page, 'Land size').fill('');
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter the size of your land.')).toBeVisible();
  await auditScreen(page, 'edit-home');
  await radio(page, 'Unit').click();
  await expect(shown(page, 'Enter the size of your land.')).toBeHidden();
  await button(page, 'Save').click();
  await expect(shown(page, 'Upsizing from 1 bedroom to 2-4')).toBeVisible();

  await button(page, /^Home I want/).click();
  await checkbox(page, 'Villa').click();
  await button(page, 'Back').click();
  await button(page, 'Discard changes').click();

  await button(page, /^Areas/).click();
  await button(page, 'Use my location').click();
  await expect(shown(page, 'Type a suburb or postcode instead.')).toBeVisible();
  await chooseSuburb(page, 'Suburb or postcode', 'saint kilda', 'St Kilda VIC 3182');
  await button(page, 'Remove Cottesloe WA 6011').click();
  await button(page, 'Save').click();
  await expect(button(page, /^Areas St Kilda VIC 3182$/)).toBeVisible();
  expect(await member.call(profileRoutes.read)).toMatchObject({
    ownedProperty: { type: 'unit', beds: 1, landSqm: null },
    wantedHome: member.profile.wantedHome,
  });

  await page.getByRole('switch').click();
  await expect.poll(async () => (await member.call(accountRoutes.me)).status).toBe('paused');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('St Kilda');
  await goOffline(page);
  await page.reload();
  await expect(shown(page, 'St Kilda VIC 3182')).toBeVisible();
  await expect(page.getByRole('switch')).toBeChecked();
});

test('photos wait for a connection, can be reordered and removed, and stop at ten', async ({ server, openApp }) => {
  const member = await addHomeowner(server);
  const savedIds = async () => (await member.call(profileRoutes.photos)).items.map(({ id }) => id);
  const page = await openApp(member, '/profile');
  await button(page, /^Photos/).click();

  await goOffline(page);
  await pickPhotos(page, await drawnPhotos(2));
  await expect(shown(page, "2 changes to your photos haven't been sent yet")).toBeVisible();
  await goOnline(page);
  await expect(button(page, 'Photo 2 of 2')).toBeVisible();

  await pickPhotos(page, [{ name: 'list.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('A shopping list') }]);
  await expect(shown(page, "A photo wasn't added")).toBeVisible();
  await auditScreen(page, 'photos');
  await button(page, 'Dismiss').click();

  await pickPhotos(page, await drawnPhotos(9));
  await expect(shown(page, '1 was left out')).toBeVisible();
  await expect(button(page, 'Photo 10 of 10')).toBeVisible();
  await expect(button(page, 'Add photos')).toBeHidden();

  const [, second, third, ...rest] = await savedIds();
  await button(page, 'Photo 3 of 10').click();
  await expect(button(page, 'Remove photo')).toBeInViewport();
  await auditScreen(page, 'photo-sheet');
  await button(page, 'Make this the cover').click();
  await expect(button(page, 'Photo 1 of 10').locator(`img[src*="${third}"]`)).toBeVisible();
  await button(page, 'Photo 2 of 10').click();
  await button(page, 'Remove photo').click();
  await expect(button(page, 'Photo 9 of 9')).toBeVisible();
  await expect.poll(savedIds).toEqual([third, second, ...rest]);
  await button(page, 'Done').click();
  await expect(shown(page, '9 photos')).toBeVisible();
});

test('a lapsed timeframe asks for new dates', async ({ server, openApp }) => {
  const member = await addHomeowner(server);
  const today = todayIn('WA', server.clock.now());
  await server.ctx.db.update(tables.profiles).set({ earliest: plusDays(today, -60), latest: plusDays(today, -1) });
  const page = await openApp(member, '/profile');

  await button(page, 'Choose new dates').click();
  await radio(page, 'In 3 to 6 months').click();
  await button(page, 'Save').click();
  await expect(button(page, /^Timeframe and finance/)).toBeVisible();
  await expect(shown(page, 'Your move dates have passed')).toBeHidden();
});
