import { accountRoutes, chatRoutes, matchIdOf, safetyRoutes } from '@movematch/domain';
import { addHomeowner, connectPair } from '@movematch/server/testing';
import { auditScreen } from '../support/audit';
import { button, expect, field, shown, test } from '../support/fixtures';

test('a blocked member can still report, and staff read the chat, suspend and reinstate', async ({
  server,
  openApp,
}) => {
  const { a: alex, b: blair, conversationId } = await connectPair(server);
  const socket = await blair.openSocket();
  socket.io.emit('message.send', { clientId: '1', conversationId, text: 'Send me a $5,000 deposit today' });
  await socket.next('message.ack');
  socket.io.close();
  await blair.call(safetyRoutes.blockMember, { params: alex });

  const page = await openApp(alex, '/past-connections');
  await expect(button(page, 'Report Blair T.')).toBeVisible();
  await auditScreen(page, 'past-connections');
  await button(page, 'Report Blair T.').click();
  await page.getByRole('radio', { name: 'Asked for money' }).click();
  await field(page, 'What happened?').fill('Wanted a deposit, then blocked me.');
  await page.reload();
  await expect(field(page, 'What happened?')).toHaveValue('Wanted a deposit, then blocked me.');
  await auditScreen(page, 'report');
  await button(page, 'Send report').click();
  await expect(shown(page, 'Thank you for telling us')).toBeVisible();

  const blairPage = await openApp(blair, '/past-connections');
  const staffPage = await openApp(await server.addAdmin());
  await button(staffPage, /^Reports/).click();
  await button(staffPage, /^About Blair T\./).click();
  await expect(shown(staffPage, 'Wanted a deposit, then blocked me.')).toBeVisible();
  await expect(shown(staffPage, 'Send me a $5,000 deposit today')).toBeVisible();
  await auditScreen(staffPage, 'report-review');
  await button(staffPage, 'Suspend').click();
  await button(staffPage.getByRole('dialog'), 'Suspend').click();
  await expect(shown(blairPage, 'Your account is suspended')).toBeVisible();

  await button(staffPage, 'Close').click();
  await staffPage.getByRole('radio', { name: 'Actioned' }).click();
  await expect(button(staffPage, /^About Blair T\./)).toBeVisible();
  await auditScreen(staffPage, 'report-queue');
  await button(staffPage, /^About Blair T\./).click();
  await button(staffPage, 'Open member record').click();
  await button(staffPage, 'Reinstate').click();
  await button(staffPage.getByRole('dialog'), 'Reinstate').click();
  await expect(blairPage).toHaveURL(/\/matches$/);

  await staffPage.goto('/admin/audit');
  await expect(shown(staffPage, 'Suspended a member')).toBeVisible();
  await auditScreen(staffPage, 'audit-log');
});

test('a member can block straight after reporting', async ({ server, openApp }) => {
  const { a: alex, b: blair } = await connectPair(server);
  const page = await openApp(alex, `/report/${blair.id}?name=Blair`);
  await page.getByRole('radio', { name: 'Something else' }).click();
  await button(page, 'Send report').click();
  await expect(shown(page, 'Tell us what happened.')).toBeVisible();
  await field(page, 'What happened?').fill('Keeps asking for my street address.');
  await button(page, 'Send report').click();

  await expect(shown(page, 'Thank you for telling us')).toBeVisible();
  await auditScreen(page, 'report-sent');
  await button(page, 'Block Blair').click();
  await button(page.getByRole('dialog'), 'Block').click();
  await expect(shown(page, 'You have blocked Blair.')).toBeVisible();
  await expect(page).toHaveURL(/\/matches$/);
  expect((await blair.call(chatRoutes.list)).items).toEqual([]);
});

test('a reset code issued by staff sets a new password', async ({ server, openApp }) => {
  const member = await server.addMember();
  const page = await openApp(await server.addAdmin(), `/admin/members/${member.id}`);
  await button(page, 'Issue a password reset code').click();
  await button(page.getByRole('dialog'), 'Issue code').click();
  const code = await shown(page, /^\d{4} \d{4}$/).innerText();
  await auditScreen(page, 'member');

  const device = await openApp(null, '/forgot-password');
  await expect(shown(device, 'Our staff can give you a reset code.')).toBeVisible();
  await auditScreen(device, 'forgot-password');
  await button(device, 'I have a code').click();
  await field(device, 'Email').fill(member.email);
  await field(device, 'Reset code').fill(code);
  await field(device, 'New password').fill('a brand new password');
  await auditScreen(device, 'reset-password');
  await button(device, 'Set password and sign in').click();
  await expect(device).toHaveURL(/onboarding/);

  const body = { email: member.email, password: 'a brand new password' };
  expect(await server.anonymous.call(accountRoutes.signIn, { body })).toMatchObject({ user: { id: member.id } });
});

test('blocking from Property detail takes the match off both open screens', async ({ server, openApp }) => {
  const alex = await addHomeowner(server, { firstName: 'Alex' });
  const blair = await addHomeowner(server, { firstName: 'Blair' });
  const blairPage = await openApp(blair, '/matches');
  await expect(button(blairPage, /^Connect/)).toBeVisible();

  const page = await openApp(alex, `/property/${matchIdOf(alex.id, blair.id)}`);
  await button(page, /^Block/).click();
  await button(page.getByRole('dialog'), 'Block').click();
  for (const device of [page, blairPage]) await expect(shown(device, 'No matches yet')).toBeVisible();
});
