import { accountRoutes, staffRoutes } from '@movematch/domain';
import { expect, onTestFinished, test } from 'vitest';
import { daysAgo, idOf, ROWS, serveFirstRelease } from '../../testing/firstRelease';

test("the first release's addresses are unconfirmed, its staff get IDs, and its lifted suspensions stay closed", async () => {
  // Sam is suspended now, and was once before.
  const [upheld] = ROWS.reports!;
  ROWS.reports!.push({ ...upheld, id: idOf('earlier report'), created_at: daysAgo(31) });
  const onSam = (action: string, days: number, record?: string) => ({
    staff_id: idOf('admin'),
    action,
    member_id: idOf('sam'),
    record_id: record ? idOf(record) : null,
    at: daysAgo(days),
  });
  ROWS.audit_log!.push(
    onSam('member.suspend', 30, 'earlier report'),
    onSam('member.reinstate', 20),
    onSam('member.suspend', 9, 'upheld report'),
  );
  const server = await serveFirstRelease();
  onTestFinished(() => server.close());

  expect((await (await server.signIn('margaret')).call(accountRoutes.me)).emailConfirmed).toBe(false);
  const admin = await server.signIn('admin');
  const statusOf = async (report: string) =>
    (await admin.send(staffRoutes.reportEvidence, { params: { id: idOf(report) } })).status;
  expect([await statusOf('earlier report'), await statusOf('upheld report')]).toEqual([403, 200]);

  const [newest, ...migrated] = (await admin.call(staffRoutes.auditLog)).items;
  expect(newest).toMatchObject({ action: 'report.viewChat', staffRef: expect.stringMatching(/^\w{6}$/) });
  expect(new Set(migrated.map(({ staffRef }) => staffRef))).toEqual(new Set([newest!.staffRef]));
});
