import { accountRoutes } from '@movematch/domain';
import {
  addHomeowner,
  startSmtpServer,
  startTestServer,
  submitIdentity,
  TEST_PASSWORD,
  type TestSmtpServer,
} from '@movematch/server/testing';
import { auditScreen } from '../support/audit';
import { button, expect, field, shown, test as base } from '../support/fixtures';

const test = base.extend<{ smtp: TestSmtpServer }>({
  smtp: async ({}, provide) => {
    const smtp = await startSmtpServer();
    await provide(smtp);
    await smtp.close();
  },
  server: async ({ smtp }, provide) => {
    const env = { ...smtp.env, SUPPORT_CONTACT: 'help@example.com', RATE_LIMIT_SCALE: '1' };
    const server = await startTestServer({ env });
    await provide(server);
    await server.close();
  },
});

test('a member with one name and a mistyped email corrects both, and confirms the address', async ({
  smtp,
  openApp,
}) => {
  const page = await openApp(null, '/sign-up');
  await field(page, 'First name').fill('Sukarmo');
  await field(page, 'Email').fill('sukarmo@example.com');
  await field(page, 'Password').fill(TEST_PASSWORD);
  await page.getByRole('checkbox').click();
  await button(page, 'Create account').click();
  await expect(page).toHaveURL(/onboarding/);

  await page.goto('/settings');
  await button(page, /^Name/).click();
  await field(page, 'First name').fill('Sukarno');
  await auditScreen(page, 'name');
  await button(page, 'Save name').click();
  await expect(button(page, /^Name\s*Sukarno$/)).toBeVisible();
  await auditScreen(page, 'settings-unconfirmed');

  await button(page, /^Email \(not confirmed\)/).click();
  await button(page, 'Use a different address').click();
  await field(page, 'Email').fill('sukarno@example.com');
  await field(page, 'Your password').fill('not my password');
  await button(page, 'Save email').click();
  await expect(shown(page, "This isn't your current password.")).toBeVisible();
  await auditScreen(page, 'change-email');
  await field(page, 'Your password').fill(TEST_PASSWORD);
  await button(page, 'Save email').click();

  await field(page, 'Confirmation code').fill(await smtp.nextCode('sukarmo@example.com'));
  await button(page, 'Confirm').click();
  await expect(shown(page, 'This code is wrong or has expired.')).toBeVisible();
  const code = await smtp.nextCode('sukarno@example.com');
  smtp.behaviour = 'refuseForNow';
  await button(page, 'Send me a code').click();
  await expect(shown(page, "We can't send email just now.")).toBeVisible();
  smtp.behaviour = 'accept';
  await button(page, 'Send me a code').click();
  await expect(shown(page, 'A code is on its way.')).toBeVisible();
  await field(page, 'Confirmation code').fill(code);
  await auditScreen(page, 'confirm-email');
  await button(page, 'Confirm').click();
  await expect(button(page, /^Email\s*sukarno@example\.com$/)).toBeVisible();
});

test('a reset through an unconfirmed address asks for the birth date, and says when mail is down', async ({
  server,
  smtp,
  openApp,
}) => {
  const member = await addHomeowner(server, { verified: false });
  await submitIdentity(member);
  const page = await openApp(null, '/forgot-password');
  await field(page, 'Email').fill(member.email);
  smtp.behaviour = 'refuseConnections';
  await button(page, 'Send me a code').click();
  await expect(shown(page, "We can't send email just now.")).toBeVisible();
  await expect(shown(page, 'help@example.com')).toBeVisible();
  await expect(shown(page, 'a code is on its way')).toBeHidden();

  smtp.behaviour = 'accept';
  await button(page, 'Send me a code').click();
  await field(page, 'Reset code').fill(await smtp.nextCode(member.email));
  await field(page, 'New password').fill('a brand new password');
  await button(page, 'Set password and sign in').click();
  await expect(shown(page, 'also enter the date of birth that you gave with your ID.')).toBeVisible();
  await auditScreen(page, 'reset-birth-date');
  await field(page, 'Date of birth').fill('1950-03-04');
  await button(page, 'Set password and sign in').click();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(button(page, /^Confirm your email/)).toContainText(member.email);
  await auditScreen(page, 'profile-unconfirmed');
});

test('a device that has signed in before gets in, whatever others guess on its network', async ({
  server,
  openApp,
}) => {
  const { email } = await addHomeowner(server);
  const [own, unknown] = [await openApp(null, '/sign-in'), await openApp(null, '/sign-in')];
  const signIn = async (page: typeof own) => {
    await field(page, 'Email').fill(email);
    await field(page, 'Password').fill(TEST_PASSWORD);
    await button(page, 'Sign in').click();
  };
  await signIn(own);
  await expect(own).toHaveURL(/matches/);
  await own.goto('/settings');
  await button(own, 'Sign out').click();
  await button(own.getByRole('dialog'), 'Yes, sign out').click();
  await button(own, 'Sign in').click();

  for (let guess = 0; guess < 10; guess++)
    await server.anonymous.refusal(accountRoutes.signIn, { body: { email, password: 'a guess' } });
  await signIn(unknown);
  await expect(shown(unknown, 'Too many wrong passwords.')).toBeVisible();
  await signIn(own);
  await expect(own).toHaveURL(/matches/);
});
