import { matchIdOf, profileRoutes, savedHomeRoutes } from '@movematch/domain';
import { addHomeowner, plainJpeg } from '@movematch/server/testing';
import { auditScreen } from '../support/audit';
import { goBack } from '../support/back';
import { button, checkbox, expect, field, goOffline, shown, test } from '../support/fixtures';
import { loseNextReply } from '../support/lostReply';

test('homes are saved with a private note, and three are compared beside my own', async ({ server, openApp }) => {
  const me = await addHomeowner(server, {
    ownedProperty: { estValueAud: 1_400_000, features: { singleLevel: false } },
  });
  const unit = await addHomeowner(server, {
    ownedProperty: {
      type: 'unit',
      beds: 2,
      landSqm: null,
      estValueAud: 950_000,
      features: { singleLevel: true, lift: false },
      strataQuarterlyAud: 820,
    },
  });
  await unit.call(profileRoutes.addPhoto, { files: { photo: await plainJpeg() } });
  const page = await openApp(me);
  await loseNextReply(page, /saved-homes/);
  await checkbox(page, 'Save').click();
  await button(page, 'Add a note').click();
  await field(page, 'Your note').fill('Ask about the roof');
  await button(page, 'Save').click();
  await expect(checkbox(page, 'Saved')).toBeChecked();

  for (let home = 0; home < 3; home++) {
    const owner = await addHomeowner(server);
    await me.call(savedHomeRoutes.saveHome, { params: { id: matchIdOf(me.id, owner.id) } });
  }
  await button(page, 'Saved').click();
  const rows = page.getByTestId('saved-home');
  await expect(rows).toHaveCount(4);
  await expect(rows.last()).toContainText('Ask about the roof');
  await checkbox(rows.last(), 'Compare').click();
  await expect(shown(page, 'You can compare 3 at a time.')).toBeVisible();
  await button(page, 'Close').click();
  await checkbox(rows.first(), 'Compare').click();
  await checkbox(rows.last(), 'Compare').click();
  await auditScreen(page, 'saved-homes');

  await button(page, 'Compare 3 homes with mine').click();
  for (const name of [
    'Your home, Estimate: $1,400,000',
    'Your home, Single level (must-have): No',
    'Unit in Cottesloe, Money gap: Frees up about $400k to $500k',
    'Unit in Cottesloe, Single level (must-have): Yes',
    'Unit in Cottesloe, Lift: No',
    'Unit in Cottesloe, Strata fee a quarter: $820',
    'Unit in Cottesloe, Your note: Ask about the roof',
  ])
    await expect(page.getByRole('group', { name })).toBeAttached();
  await expect(page.getByRole('group', { name: /^House in Cottesloe, Single level.*Not stated$/ })).toHaveCount(2);
  await expect(shown(page, 'before loans, duty and selling costs')).toBeInViewport();
  await auditScreen(page, 'compare');

  await goBack(page);
  await unit.call(profileRoutes.setPaused, { body: { paused: true } });
  await page.reload();
  await expect(rows.last()).toContainText(/No longer among your matches.*Ask about the roof/);
  await button(rows.last(), 'Remove').click();
  await button(page.getByRole('dialog'), 'Remove').click();
  await expect.poll(async () => (await me.call(savedHomeRoutes.savedHomes)).items).toHaveLength(3);

  await goOffline(page);
  await button(rows.first(), 'Remove').click();
  await expect(shown(page, 'Check your connection')).toBeVisible();
  await expect(rows).toHaveCount(3);
});
