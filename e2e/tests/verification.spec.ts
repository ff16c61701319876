import { staffRoutes, verificationRoutes, verificationStaffRoutes } from '@movematch/domain';
import { addHomeowner, plainJpeg } from '@movematch/server/testing';
import { auditScreen } from '../support/audit';
import { button, expect, field, goOffline, goOnline, shown, test } from '../support/fixtures';
import {
  approveVerification,
  LEGAL_NAME,
  openVerification,
  queuedCheck,
  submitVerification,
  takeIdentityPhotos,
} from '../support/verification';

test('acceptance check 12: a member rejected with a reason sees Rejected with that reason and can resubmit', async ({
  server,
  openApp,
}) => {
  const admin = await server.addAdmin();
  const page = await openApp(await addHomeowner(server, { verified: false, firstName: 'Margaret' }), '/verify');
  const staffPage = await openApp(admin);
  await submitVerification(page);
  await auditScreen(page, 'verify-pending');
  await expect(shown(staffPage, '1 waiting')).toBeVisible();
  await auditScreen(staffPage, 'admin');

  await openVerification(staffPage);
  await auditScreen(staffPage, 'verification-review');
  await button(staffPage, 'Enlarge Photo ID').click();
  await button(staffPage, 'Zoom in').click();
  await expect(button(staffPage, 'Zoom out')).toBeVisible();
  await button(staffPage, 'Reject').click();
  await button(staffPage, 'Reject with this reason').click();
  await expect(shown(staffPage, 'Give a reason.')).toBeVisible();
  await staffPage.getByRole('radio', { name: 'Expired' }).click();
  await auditScreen(staffPage, 'verification-reject');
  await button(staffPage, 'Reject with this reason').click();

  await expect(shown(page, /^Rejected$/)).toBeVisible();
  await expect(shown(page, 'This ID has expired. Please use a current one.')).toBeVisible();
  await expect(field(page, 'Legal name')).toHaveValue(LEGAL_NAME);
  await auditScreen(page, 'verify-rejected');
  await submitVerification(page);

  await expect(queuedCheck(staffPage)).toBeVisible();
  await auditScreen(staffPage, 'verification-queue');
  await approveVerification(staffPage);
  await expect(shown(page, 'Your identity is verified')).toBeVisible();
  await auditScreen(page, 'verify-verified');
  await staffPage.getByRole('radio', { name: 'Verified' }).click();
  await queuedCheck(staffPage).click();
  await expect(shown(staffPage, 'Both photos were destroyed')).toBeVisible();
  await auditScreen(staffPage, 'verification-decided');
  await button(page, 'Go to Matches').click();
  await expect(page).toHaveURL(/\/matches$/);

  // Two visits: neither zooming nor a live update fetched an image again.
  const { items } = await admin.call(staffRoutes.auditLog);
  expect(items.filter(({ action }) => action === 'verification.viewId')).toHaveLength(2);
  for (const device of [page, staffPage]) {
    expect(await device.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Thompson|1953-04-18|data:image/);
  }
});

test('the form keeps what was entered through mistakes and going offline, and never queues', async ({
  server,
  openApp,
}) => {
  const member = await addHomeowner(server, { verified: false });
  const page = await openApp(member, '/verify');
  await expect(field(page, 'Legal name')).toBeVisible();
  await auditScreen(page, 'verify');

  await field(page, 'Legal name').fill(LEGAL_NAME);
  await field(page, 'Date of birth').fill(`${new Date().getFullYear() - 10}-04-18`);
  await button(page, 'Submit for review').click();
  await expect(shown(page, 'You must be 18 or over to join.')).toBeVisible();
  await expect(shown(page, 'Take a photo of your ID.')).toBeVisible();
  await field(page, 'Date of birth').fill('1953-04-18');
  await takeIdentityPhotos(page);

  await button(page, 'Do this later').click();
  await button(page.getByRole('dialog'), 'Keep going').click();
  await goOffline(page);
  await button(page, 'Submit for review').click();
  await expect(shown(page, "You're offline. Check your connection")).toBeVisible();
  await auditScreen(page, 'verify-offline');
  await goOnline(page);
  await expect(shown(page, "Showing what's saved")).toBeHidden();
  expect(await member.call(verificationRoutes.mine)).toMatchObject({ status: 'none' });

  await button(page, 'Submit for review').click();
  await expect(shown(page, "We're checking your details")).toBeVisible();
  expect(await member.call(verificationRoutes.mine)).toMatchObject({ legalName: LEGAL_NAME, dob: '1953-04-18' });
});

test('three rejections lock the form until staff unlock it from Members', async ({ server, openApp }) => {
  const admin = await server.addAdmin();
  const member = await addHomeowner(server, { verified: false, firstName: 'Margaret' });
  const files = { idImage: await plainJpeg(), selfie: await plainJpeg() };
  for (let attempt = 0; attempt < 3; attempt++) {
    const { id } = await member.call(verificationRoutes.submit, {
      body: { legalName: LEGAL_NAME, dob: '1953-04-18' },
      files,
    });
    await admin.call(verificationStaffRoutes.rejectVerification, { params: { id: id! }, body: { reason: 'Too dark' } });
  }
  const page = await openApp(member, '/verify');
  await expect(shown(page, 'a staff member needs to reopen your check')).toBeVisible();
  await auditScreen(page, 'verify-locked');

  const staffPage = await openApp(admin, '/admin/members');
  await field(staffPage, 'Find by name or email').fill('margaret thompson');
  await expect(button(staffPage, /^Staff T\./)).toBeHidden();
  await expect(button(staffPage, /^Margaret T\./)).toBeVisible();
  await auditScreen(staffPage, 'members');
  await button(staffPage, /^Margaret T\./).click();
  await button(staffPage, 'Unlock verification').click();
  await expect(shown(page, 'You have 3 attempts left.')).toBeVisible();

  await field(page, 'Legal name').fill('Margaret Thompson');
  await button(page, 'Do this later').click();
  await button(page.getByRole('dialog'), 'Leave').click();
  await expect(page).toHaveURL(/\/matches$/);
});
