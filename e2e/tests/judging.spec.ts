import { profileRoutes, safetyRoutes, staffRoutes, teamRoutes } from '@movematch/domain';
import { addHomeowner, connectPair, plainJpeg, submitIdentity } from '@movematch/server/testing';
import { auditScreen } from '../support/audit';
import { button, expect, field, radio, shown, test } from '../support/fixtures';

test('staff see the reported home, remove a photo with a reason that the member reads, and correct a name', async ({
  server,
  openApp,
}) => {
  const [{ a: alex, b: blair }, admin] = [await connectPair(server), await server.addAdmin()];
  for (const colour of ['tan', 'steelblue'])
    await blair.call(profileRoutes.addPhoto, { files: { photo: await plainJpeg(colour) } });
  const report = (reason: string) => alex.call(safetyRoutes.report, { body: { reportedId: blair.id, reason } });
  await admin.call(staffRoutes.suspendReported, { params: await report('Rude') });
  await report('The first photo shows my letterbox.');

  const desk = await openApp(admin);
  await expect(desk.getByRole('list', { name: 'Totals' })).toContainText(/2\s*Members.*1\s*Connections/);
  await auditScreen(desk, 'admin-totals');
  await button(desk, /^Reports/).click();
  await button(desk, /^About Blair T\./).click();
  await expect(shown(desk, 'Blair has been suspended since')).toBeVisible();
  await expect(button(desk, 'Uphold')).toBeVisible();
  const thumbnail = button(desk, 'Open photo 1').locator('img');
  await expect.poll(() => thumbnail.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBeGreaterThan(0);
  await auditScreen(desk, 'report-with-home');

  await button(desk, 'Open photo 1').click();
  await button(desk, 'Remove photo').click();
  await expect(shown(desk, 'Give a reason.')).toBeVisible();
  await radio(desk, 'Shows an address').click();
  await auditScreen(desk, 'remove-photo');
  await button(desk, 'Remove photo').click();
  await button(desk.getByRole('dialog'), 'Yes, remove it').click();
  await expect(button(desk, 'Open photo 1')).toBeVisible();
  await expect(button(desk, 'Open photo 2')).toBeHidden();

  await button(desk, 'Open member record').click();
  await button(desk, 'Correct the name').click();
  await field(desk, 'First name').fill('Blaire');
  await button(desk, 'Save name').click();
  await expect(desk.getByRole('heading', { name: 'Blaire T.' })).toBeVisible();
  await auditScreen(desk, 'member-with-home');
  await desk.goto('/admin/audit');
  await expect(shown(desk, 'Removed a photo')).toBeVisible();
  await expect(shown(desk, `By ${admin.email} about Blaire T.`)).toHaveCount(4);
  await auditScreen(desk, 'audit-staff');

  const page = await openApp(blair);
  await expect(shown(page, 'Your account is suspended')).toBeVisible();
  await expect(shown(page, 'It showed a street address')).toBeVisible();
  await admin.call(staffRoutes.reinstateMember, { params: blair });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(shown(page, 'It showed a street address')).toBeVisible();
  await auditScreen(page, 'photo-removed');
  await button(page, 'OK').click();
  await expect(shown(page, 'Our staff removed one of your photos')).toBeHidden();
});

test('staff cannot approve images that they have not seen, and are shown a note added while they assign', async ({
  server,
  openApp,
}) => {
  const member = await addHomeowner(server, { verified: false });
  const checkId = await submitIdentity(member);
  const desk = await openApp(await server.addAdmin());
  await desk.route('**/images/selfie', (route) =>
    route.fulfill({ status: 404, json: { code: 'not_found', message: '' } }),
  );
  await desk.goto(`/admin/verifications/${checkId}`);
  await expect(shown(desk, "A photo didn't load.")).toBeVisible();
  await expect(button(desk, 'Approve')).toBeDisabled();
  await desk.unroute('**/images/selfie');
  await button(desk, 'Try again').click();
  await expect(button(desk, 'Approve')).toBeEnabled();

  const { id } = await member.call(teamRoutes.submitRequest, { body: { kind: 'settlementFind' } });
  await desk.goto(`/admin/requests/${id}/assign`);
  await field(desk, 'Name').fill('Pat Lee');
  await member.call(teamRoutes.editRequest, { params: { id }, body: { note: 'Someone who speaks Greek, please' } });
  await expect(shown(desk, 'Alex has just changed their note')).toBeVisible();
  await expect(shown(desk, 'Someone who speaks Greek, please')).toBeVisible();
  await expect(field(desk, 'Name')).toHaveValue('Pat Lee');
  await auditScreen(desk, 'assign-with-note');
});
