import { accountRoutes } from '@movematch/domain';
import { connectPair } from '@movematch/server/testing';
import { auditScreen } from '../support/audit';
import { button, expect, field, goOffline, refuseSocketsWhileOffline, shown, test } from '../support/fixtures';
import { savedOnDevice } from '../support/storage';

test('notification choices and a new password are kept on the server', async ({ server, openApp }) => {
  const member = await server.addMember();
  const page = await openApp(member, '/onboarding');
  await button(page, 'Settings').click();
  const offers = page.getByRole('switch', { name: 'Offers' });
  await offers.click();
  await expect
    .poll(async () => (await member.call(accountRoutes.me)).notifications)
    .toEqual({ message: true, offer: false, connect: true });
  await auditScreen(page, 'settings');

  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('not my password');
  await field(page, 'New password').fill('a brand new password');
  await button(page, 'Save new password').click();
  await expect(shown(page, "This isn't your current password.")).toBeVisible();
  await auditScreen(page, 'change-password');
  await field(page, 'Current password').fill(member.password);
  await button(page, 'Save new password').click();
  await expect(shown(page, 'Your password has been changed.')).toBeVisible();
  await server.anonymous.call(accountRoutes.signIn, {
    body: { email: member.email, password: 'a brand new password' },
  });

  await goOffline(page);
  await expect(shown(page, "You're offline. Showing")).toBeVisible();
  await offers.click();
  await expect(shown(page, "You're offline. Check your connection")).toBeVisible();
  await expect(offers).not.toBeChecked();
});

test('signing out always asks, and staying keeps an unfinished form', async ({ server, openApp }) => {
  const page = await openApp(await server.addMember(), '/onboarding');
  await field(page, 'Description').fill('Half a description');
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(shown(page, 'Any form you have not finished')).toBeVisible();
  await auditScreen(page, 'sign-out');
  await button(page, 'Stay signed in').click();
  expect(await savedOnDevice(page)).toContain('Half a description');

  await button(page, 'Sign out').click();
  await button(page, 'Yes, sign out').click();
  await expect(button(page, 'Create an account')).toBeVisible();
  await expect(shown(page, 'You have been signed out')).toBeHidden();
  expect(await savedOnDevice(page)).toBe('{}');
});

test('support details that could not be loaded can be asked for again', async ({ server, openApp }) => {
  const page = await openApp(await server.addMember(), '/onboarding');
  await page.route('**/api/service', (route) => route.fulfill({ status: 502, body: '' }));
  await button(page, 'Settings').click();
  await expect(shown(page, "We couldn't load the details")).toBeVisible();
  await page.unrouteAll();
  await button(page, /^Contact support/).click();
  await expect(shown(page, 'No contact details have been set up')).toBeVisible();
});

test('signing out warns of unsent messages, then leaves nothing on the device', async ({ server, openApp }) => {
  const { a: member, conversationId } = await connectPair(server);
  const page = await openApp(member, `/chat/${conversationId}`);
  await refuseSocketsWhileOffline(page);
  await field(page, 'Message').fill('Written in the tunnel');
  await goOffline(page);
  // Until the app has heard, its socket is still open and would take the message.
  await expect(shown(page, "You're offline. Showing")).toBeVisible();
  await button(page, 'Send').click();
  await expect(field(page, 'Message')).toHaveValue('');
  await field(page, 'Message').fill('Half a thought');
  await expect.poll(() => savedOnDevice(page)).toContain('Half a thought');
  await page.goto('/settings');

  await button(page, 'Sign out').click();
  await expect(shown(page, 'A message has not been sent')).toBeVisible();
  await auditScreen(page, 'sign-out-unsent');
  await button(page, 'Stay signed in').click();
  expect(await savedOnDevice(page)).toContain('Written in the tunnel');
  await button(page, 'Sign out').click();
  await button(page, 'Sign out anyway').click();
  await expect(button(page, 'Create an account')).toBeVisible();
  expect(await savedOnDevice(page)).toBe('{}');
});

test('anyone can read the terms, the privacy notice and the credits', async ({ openApp }) => {
  const page = await openApp(null);
  const pages = {
    terms: 'Offers are not contracts',
    privacy: 'erased after 7 days, or up to 21',
    credits: 'CC BY 4.0',
  };
  for (const [name, words] of Object.entries(pages)) {
    await page.goto(`/${name}`);
    await expect(shown(page, words)).toBeVisible();
    await expect(shown(page, '{{')).toHaveCount(0);
    await auditScreen(page, name);
  }
});
