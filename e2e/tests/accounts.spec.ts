import { accountRoutes } from '@movematch/domain';
import { addHomeowner } from '@movematch/server/testing';
import { auditScreen } from '../support/audit';
import { button, expect, field, goOffline, goOnline, shown, test } from '../support/fixtures';

test('joining shows errors beside their fields and keeps what was typed', async ({ server, openApp }) => {
  const taken = await server.addMember();
  const page = await openApp(null);
  await expect(button(page, 'Create an account')).toBeVisible();
  await auditScreen(page, 'welcome');
  await button(page, 'Create an account').click();

  await field(page, 'First name').fill('Margaret');
  await field(page, 'Email').fill(` ${taken.email.toUpperCase()} `);
  await field(page, 'Password').fill('short');
  await button(page, 'Create account').click();
  await expect(shown(page, 'Use at least 8 characters.')).toBeVisible();
  await expect(shown(page, 'Accept the terms to join.')).toBeVisible();
  await auditScreen(page, 'sign-up');

  await field(page, 'Last initial').fill('t');
  await field(page, 'Password').fill('a long password');
  await page.getByRole('checkbox').click();
  await button(page, 'Create account').click();
  await expect(shown(page, 'This email already has an account.')).toBeVisible();
  await expect(field(page, 'First name')).toHaveValue('Margaret');

  await field(page, 'Email').fill('margaret@example.com');
  await button(page, 'Create account').click();
  await expect(page).toHaveURL(/onboarding/);
});

test('signing in says when it is offline or wrong, then leads a returning member to Matches', async ({
  server,
  openApp,
}) => {
  const member = await addHomeowner(server);
  const page = await openApp(null, '/sign-in');
  await field(page, 'Email').fill(member.email);
  await field(page, 'Password').fill('not my password');
  await goOffline(page);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText("You're offline");

  await goOnline(page);
  await expect(shown(page, "Showing what's saved")).toBeHidden();
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText("don't match");
  await auditScreen(page, 'sign-in');

  await field(page, 'Password').fill(member.password);
  await button(page, 'Sign in').click();
  await expect(page).toHaveURL(/matches/);

  await goOffline(page);
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Matches' })).toBeVisible();
});

test('an address that does not exist offers a way back', async ({ openApp }) => {
  const page = await openApp(null, '/no-such-page');
  await expect(shown(page, "We couldn't find that page")).toBeVisible();
  await auditScreen(page, 'not-found');
  await button(page, 'Go to the start').click();
  await expect(page).toHaveURL(/welcome/);
});

test('staff screens are closed to members and open to staff', async ({ server, openApp }) => {
  const memberPage = await openApp(await addHomeowner(server), '/admin/verifications');
  await expect(memberPage).toHaveURL(/matches/);
  await expect(memberPage.getByRole('tablist').last().getByRole('tab')).toHaveText([
    /Matches/,
    /Chats/,
    /Move team/,
    /Profile/,
  ]);
  await expect(await openApp(await server.addAdmin())).toHaveURL(/admin$/);
});

test('an expired token renews unnoticed, a suspension shows at once, and an ended session wipes the device', async ({
  server,
  openApp,
}) => {
  const member = await addHomeowner(server);
  const page = await openApp(member);
  await expect.poll(() => server.ctx.connections.of(member.id)).toHaveLength(1);

  server.clock.advance(16 * 60_000);
  await member.update({ suspendedAt: server.clock.now() });
  await expect(shown(page, 'Your account is suspended')).toBeVisible();
  await auditScreen(page, 'suspended');

  server.clock.advance(91 * 24 * 60 * 60_000);
  await page.reload();
  await expect(page).toHaveURL(/welcome/);
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test('a member whose session is ended from elsewhere is told why they see Welcome', async ({ server, openApp }) => {
  const member = await addHomeowner(server);
  const page = await openApp(member);
  await expect.poll(() => server.ctx.connections.of(member.id)).toHaveLength(1);
  const body = { currentPassword: member.password, newPassword: 'a brand new password' };
  await member.call(accountRoutes.changePassword, { body });
  await expect(page.getByRole('alert')).toContainText('You have been signed out');
  await auditScreen(page, 'welcome-signed-out');
});

test('Sign in and Create account lead to each other, and Back leads to Welcome', async ({ openApp }) => {
  const page = await openApp(null);
  await button(page, 'Create an account').click();
  await button(page, 'Already a member? Sign in').click();
  await expect(page).toHaveURL('/sign-in');
  await button(page, 'New here? Create an account').click();
  await expect(page).toHaveURL('/sign-up');
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/welcome');
});
