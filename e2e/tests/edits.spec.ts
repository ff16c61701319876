import { plusDays, profileRoutes, teamRoutes, teamStaffRoutes, todayIn } from '@movematch/domain';
import { addHomeowner, tables } from '@movematch/server/testing';
import { auditScreen } from '../support/audit';
import { button, expect, field, radio, shown, tab, test } from '../support/fixtures';
import { holdChanges } from '../support/slowReply';

const PAT = { name: 'Pat Lee', firm: 'Lee Settlements', licence: 'SA 1234', phone: '(08) 9123 4567' };
const SAM = { name: 'Sam Ng', firm: 'Ng Loans', licence: '77', phone: '0412 345 678' };

test('a profile form saves exactly what it says it has', async ({ server, openApp }) => {
  const member = await addHomeowner(server, { ownedProperty: { estValueAud: 1_250_000 } });
  const page = await openApp(member, '/profile');

  await test.step('an amount corrected in the middle, while another device changes other fields', async () => {
    await button(page, 'Edit my home').click();
    const value = field(page, 'Estimated value');
    await value.click();
    for (const key of ['Home', 'ArrowRight', 'ArrowRight', 'ArrowRight', 'Delete', '3']) await page.keyboard.press(key);
    await expect(value).toHaveValue('$1,350,000');
    await field(page, 'Description').fill('🏠🏠');
    await expect(shown(page, '2 of 1,000 characters')).toBeVisible();

    const ownedProperty = { ...member.profile.ownedProperty, cars: 4 };
    await member.call(profileRoutes.save, { body: { ...member.profile, ownedProperty } });
    const release = await holdChanges(page, '**/me/profile');
    await button(page, 'Save').click();
    await button(page, 'Back').click();
    await expect(shown(page, 'This is still being sent')).toBeVisible();
    await expect(button(page, 'Discard changes')).toBeHidden();
    await button(page, 'Wait').click();
    release();
    await expect(shown(page, 'Your changes are saved.')).toBeVisible();
    expect((await member.call(profileRoutes.read)).ownedProperty).toMatchObject({ estValueAud: 1_350_000, cars: 4 });
    await button(page, 'Close').click();
  });

  await test.step('a suburb that was typed and never chosen', async () => {
    await button(page, /^Areas/).click();
    await field(page, 'Suburb or postcode').fill('Fremantle');
    await button(page, 'Save').click();
    await expect(shown(page, /^Tap a suburb in the list/)).toBeVisible();
    await button(page, 'Fremantle WA 6160').click();
    await button(page, 'Save').click();
    await expect(button(page, /^Areas.*Cottesloe.*Fremantle/)).toBeVisible();
    await expect(page).toHaveURL('/profile');
  });

  await test.step('dates that have lapsed', async () => {
    const today = todayIn('WA', server.clock.now());
    await server.ctx.db.update(tables.profiles).set({ earliest: plusDays(today, -60), latest: plusDays(today, -1) });
    await page.reload();
    await button(page, 'Choose new dates').click();
    await button(page, 'Save').click();
    await expect(shown(page, 'Please check the highlighted details.')).toBeVisible();
    await expect(shown(page, /^This date is in the past/)).toHaveCount(1);
  });
});

test('Move team keeps edits from elsewhere, marks a draft, and loses no contact', async ({ server, openApp }) => {
  const member = await addHomeowner(server, { finance: { mode: 'broker' } });
  const staff = await server.addAdmin();
  const assign = async (contact: typeof SAM) => {
    const { id, version } = (await member.call(teamRoutes.overview)).latest.broker!;
    const body = { version, status: 'contactAssigned', contact };
    await staff.call(teamStaffRoutes.changeTeamRequest, { params: { id }, body });
  };
  await member.call(teamRoutes.saveAgent, { body: PAT });
  await assign(SAM);
  const page = await openApp(member, '/team');

  await test.step('an abandoned edit', async () => {
    await button(page, /^Edit/).first().click();
    await field(page, 'Phone').fill('0499 999 999');
    await button(page, 'Back').click();
    await button(page, /^Edit/).first().click();
    await expect(shown(page, /^This is a draft/)).toBeVisible();
    await auditScreen(page, 'draft');
    await button(page, 'Discard draft').click();
    await expect(field(page, 'Phone')).toHaveValue(PAT.phone);
    await expect(shown(page, /^This is a draft/)).toBeHidden();
  });

  await test.step('edits on two devices', async () => {
    await field(page, 'Email').fill('pat@example.com');
    await member.call(teamRoutes.saveAgent, { body: { ...PAT, phone: '(08) 9000 0000' } });
    await button(page, 'Save agent').click();
    await expect(shown(page, 'Agent saved.')).toBeVisible();
    expect(await member.call(teamRoutes.agent)).toMatchObject({ phone: '(08) 9000 0000', email: 'pat@example.com' });
    await button(page, 'Close').click();
  });

  await test.step('a request that staff edit while the form is open', async () => {
    await button(page, 'Ask for someone else').click();
    await assign({ ...SAM, name: 'Samuel Ng' });
    await expect(shown(page, /take Samuel Ng off/)).toBeVisible();
    await button(page, 'Send request').click();
    await expect(shown(page, "We'll look for someone else.")).toBeVisible();
    await button(page, 'Close').click();
  });

  await test.step('a switch to cash from Profile', async () => {
    await assign(SAM);
    await tab(page, 'Profile').click();
    await button(page, /^Timeframe and finance/).click();
    await radio(page, 'Cash buyer').click();
    await button(page, 'Save').click();
    await button(page, 'Close it and save').click();
    await tab(page, 'Move team').click();
    await expect(shown(page, 'People we introduced earlier')).toBeVisible();
    await button(page, 'Call Sam Ng').scrollIntoViewIfNeeded();
    await auditScreen(page, 'earlier-contacts');
  });
});
