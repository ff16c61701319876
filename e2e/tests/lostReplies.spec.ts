import { accountRoutes, profileRoutes, routeUrl, staffRoutes } from '@movematch/domain';
import { addHomeowner, plainJpeg } from '@movematch/server/testing';
import { auditScreen } from '../support/audit';
import { button, checkbox, expect, field, shown, test } from '../support/fixtures';
import { loseNextReply } from '../support/lostReply';
import { drawnPhotos, pickPhotos } from '../support/onboarding';

test('a reset and a deletion whose replies are lost both end as they really did', async ({ server, openApp }) => {
  const member = await addHomeowner(server);
  const staff = await server.addAdmin();
  const { code } = await staff.call(staffRoutes.issueResetCode, { params: { id: member.id } });
  const page = await openApp(null, '/forgot-password');
  await button(page, 'I have a code').click();
  await field(page, 'Email').fill(member.email);
  await field(page, 'Reset code').fill(code);
  await field(page, 'New password').fill('a new and long password');
  await loseNextReply(page, /\/api\/auth\/reset/);
  await button(page, 'Set password and sign in').click();
  await expect(page).toHaveURL('/matches');

  await page.goto('/delete-account');
  await loseNextReply(page, /\/api\/me\/deletion/);
  await page.route('**/api/deletions/*', (route) => route.abort());
  await button(page, 'Delete my account and data').click();
  await button(page, 'Yes, delete it').click();
  await expect(shown(page, 'Checking whether your request arrived')).toBeVisible();
  await page.unroute('**/api/deletions/*');
  await expect(shown(page, 'Your account is closed')).toBeVisible();
});

test('a sign-up and a change of password whose replies are lost both go ahead', async ({ server, openApp }) => {
  const [email, first, second] = ['margaret@example.com', 'a long password', 'a new and long password'];
  const page = await openApp(null, '/sign-up');
  await field(page, 'First name').fill('Margaret');
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(first);
  await checkbox(page, /terms/i).click();
  await loseNextReply(page, `**${routeUrl(accountRoutes.signUp)}`);
  const lostSignUp = page.waitForEvent('requestfailed');
  await button(page, 'Create account').click();
  await lostSignUp;
  await expect(page).toHaveURL('/onboarding');

  await page.goto('/settings/password');
  await field(page, 'Current password').fill(first);
  await field(page, 'New password').fill(second);
  await loseNextReply(page, `**${routeUrl(accountRoutes.changePassword)}`);
  const lostChange = page.waitForEvent('requestfailed', (sent) => sent.method() !== 'GET');
  await button(page, 'Save new password').click();
  await lostChange;
  await expect(shown(page, 'Your password has been changed.')).toBeVisible();
  await server.anonymous.call(accountRoutes.signIn, { body: { email, password: second } });
});

test('photos outlast the closing of the app, arrive once each and in order, and can be put back', async ({
  server,
  openApp,
}) => {
  const member = await addHomeowner(server);
  const savedIds = async () => (await member.call(profileRoutes.photos)).items.map(({ id }) => id);
  const page = await openApp(member, '/edit-profile/photos');

  // The first photo is stored and its reply withheld, so the rest are still waiting when the app closes.
  const UPLOADS = /\/api\/me\/photos\?id=/;
  await page.route(UPLOADS, async (route) => {
    const query = { id: new URL(route.request().url()).searchParams.get('id')! };
    await member.call(profileRoutes.addPhoto, { query, files: { photo: await plainJpeg() } });
  });
  await pickPhotos(page, await drawnPhotos(6));
  await expect.poll(savedIds).toHaveLength(1);
  await expect(shown(page, 'Sending photos: 6 to go.')).toBeVisible();
  await expect(button(page, 'Adding photo: Waiting')).toHaveCount(5);
  await auditScreen(page, 'photos-sending');

  const sentIds: string[] = [];
  page.on(
    'request',
    (sent) => sent.method() === 'POST' && sentIds.push(...new URL(sent.url()).searchParams.getAll('id')),
  );
  await page.goto('about:blank');
  await page.unroute(UPLOADS);
  await page.goto('/edit-profile/photos');
  await expect(button(page, 'Photo 6 of 6')).toBeVisible();
  await expect(shown(page, /^Sending/)).toBeHidden();
  expect(await savedIds()).toEqual(sentIds);

  await button(page, 'Photo 2 of 6').click();
  await button(page, 'Remove photo').click();
  await expect(button(page, 'Photo 5 of 5')).toBeVisible();
  await button(page, 'Undo').click();
  await button(page, 'Photo 1 of 6').click();
  await button(page, 'Remove photo').click();
  await page.reload();
  await expect.poll(savedIds).toEqual(sentIds.slice(1));
});
