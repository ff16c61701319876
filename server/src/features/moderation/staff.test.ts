import { accountRoutes, offerRoutes, QUEUE_COUNT_CAP, safetyRoutes, staffRoutes as routes } from '@movematch/domain';
import { describe, expect, test } from 'vitest';
import { connectPair, DATABASE_KINDS, type TestMember, type TestServer } from '../../testing';
import { serveSuite } from '../../testing/suite';
import { reports } from './tables';

const offer = {
  amountAud: 900_000,
  settlementDate: '2099-01-01',
  conditions: 'Pay me today',
  acknowledgedNonBinding: true,
};

describe.each(DATABASE_KINDS)('staff on the %s database', (database) => {
  let server: TestServer;
  let admin: TestMember;
  serveSuite(database, (...started) => ([server, admin] = started));

  async function report(reporter: TestMember, reported: TestMember) {
    const { id } = await reporter.call(safetyRoutes.report, { body: { reportedId: reported.id, reason: 'A scam' } });
    return { id };
  }

  test('the conversation is evidence, even once blocked, until the report is dismissed', async () => {
    const { a, b, conversationId } = await connectPair(server);
    const socket = await b.openSocket();
    socket.io.emit('message.send', { clientId: '1', conversationId, text: 'Wire the deposit' });
    await socket.next('message.ack');
    socket.io.close();
    await b.call(offerRoutes.make, { params: { id: conversationId }, body: offer });
    await a.call(safetyRoutes.blockMember, { params: b });
    const params = await report(a, b);

    const newest = await admin.call(routes.reportEvidence, { params, query: { limit: 1 } });
    expect(newest.items).toMatchObject([{ senderId: b.id, offer: { conditions: 'Pay me today' } }]);
    const older = await admin.call(routes.reportEvidence, { params, query: { cursor: newest.nextCursor! } });
    expect(older).toMatchObject({ items: [{ text: 'Wire the deposit', offer: null }], nextCursor: null });

    expect(await admin.call(routes.dismissReport, { params })).toMatchObject({ status: 'dismissed' });
    expect(await admin.refusal(routes.reportEvidence, { params })).toMatchObject({ status: 403 });
    const { items } = await admin.call(routes.auditLog);
    expect(items.map(({ action }) => action)).toEqual(['report.dismiss', 'report.viewChat', 'report.viewChat']);
  });

  test("an answer to an offer does not put the offer's words under the answerer's name", async () => {
    const { a, b, conversationId } = await connectPair(server);
    const { id } = await a.call(offerRoutes.make, { params: { id: conversationId }, body: offer });
    await b.call(offerRoutes.decline, { params: { id } });

    expect((await admin.call(routes.reportEvidence, { params: await report(a, b) })).items).toMatchObject([
      { senderId: b.id, text: 'Offer declined', offer: null },
      { senderId: a.id, offer: { conditions: 'Pay me today' } },
    ]);
  });

  test('suspension stops messages and offers at once, and reinstating keeps a pause', async () => {
    const { a, b, conversationId } = await connectPair(server);
    const { id } = await b.call(offerRoutes.make, { params: { id: conversationId }, body: offer });
    await b.update({ paused: true });
    const socket = await b.openSocket();

    await admin.call(routes.suspendReported, { params: await report(a, b) });
    await socket.next('changed', ({ topics }) => topics.includes('account'));
    expect(await b.call(accountRoutes.me)).toMatchObject({ status: 'suspended' });
    expect(await a.call(offerRoutes.read, { params: { id } })).toMatchObject({ status: 'withdrawn' });
    socket.io.emit('message.send', { clientId: '1', conversationId, text: 'Still here' });
    expect(await socket.next('message.error')).toMatchObject({ code: 'suspended' });
    expect(await b.refusal(offerRoutes.make, { params: { id: conversationId }, body: offer })).toMatchObject({
      code: 'suspended',
    });

    expect(await admin.call(routes.reinstateMember, { params: b })).toMatchObject({ status: 'paused' });
    socket.io.emit('message.send', { clientId: '2', conversationId, text: 'Back again' });
    await socket.next('message.ack');
    socket.io.close();
  });

  test('of two staff deciding a report at once, one wins', async () => {
    const [reporter, reported, colleague] = [
      await server.addMember(),
      await server.addMember(),
      await server.addAdmin(),
    ];
    const params = await report(reporter, reported);
    const [suspension, dismissal] = await Promise.all([
      admin.send(routes.suspendReported, { params }),
      colleague.send(routes.dismissReport, { params }),
    ]);
    expect([suspension.status, dismissal.status].sort()).toEqual([200, 409]);
    expect(await reported.call(accountRoutes.me)).toMatchObject({ status: suspension.ok ? 'suspended' : 'active' });
  });

  test('staff cannot suspend or take over a colleague, or dismiss a report about themselves', async () => {
    const colleague = await server.addAdmin();
    const params = await report(await server.addMember(), colleague);
    expect(await admin.refusal(routes.suspendReported, { params })).toMatchObject({ status: 403 });
    expect(await admin.refusal(routes.issueResetCode, { params: colleague })).toMatchObject({ status: 403 });
    expect(await colleague.refusal(routes.dismissReport, { params })).toMatchObject({ status: 403 });
    expect(await admin.call(routes.report, { params })).toMatchObject({
      status: 'open',
      reported: { status: 'active' },
    });
  });

  test('a code from staff resets the password', async () => {
    const member = await server.addMember();
    const { code } = await admin.call(routes.issueResetCode, { params: member });
    const body = { email: member.email, code, password: 'a brand new password' };
    expect(await server.anonymous.call(accountRoutes.resetPassword, { body })).toMatchObject({
      user: { id: member.id },
    });
  });

  test('members are found by the start of their name or email, as staff type it', async () => {
    const zoe = await server.addMember({ firstName: 'Zoë', lastInitial: 'N' });
    const zoeAnne = await server.addMember({ firstName: 'Zoë Anne', lastInitial: 'B' });
    await zoe.update({ email: 'z_nguyen@example.com' });
    const find = async (search: string) =>
      (await admin.call(routes.members, { query: { search } })).items.map(({ id }) => id);

    expect(await find(' ZO')).toEqual([zoeAnne.id, zoe.id]);
    expect(await find('Zoë  Nguyen')).toEqual([zoe.id]);
    expect(await find('zoë anne b.')).toEqual([zoeAnne.id]);
    expect(await find('Z_Nguyen@Example.com ')).toEqual([zoe.id]);
    expect(await find('%')).toEqual([]);

    const { nextCursor } = await admin.call(routes.members, { query: { search: 'zo', limit: 1 } });
    const rest = await admin.call(routes.members, { query: { search: 'zo', cursor: nextCursor! } });
    expect(rest).toMatchObject({ items: [{ id: zoe.id }], nextCursor: null });
  });

  test('a queue is counted exactly up to the cap', async () => {
    const open = (await admin.call(routes.reports)).items.length;
    expect(await admin.call(routes.queueCounts)).toMatchObject({ reports: open, verifications: 0 });
    const flood = { reportedId: admin.id, status: 'open' as const, createdAt: server.clock.now() };
    await server.ctx.db.insert(reports).values(Array.from({ length: QUEUE_COUNT_CAP + 1 }, () => flood));
    expect(await admin.call(routes.queueCounts)).toMatchObject({ reports: QUEUE_COUNT_CAP });
  });
});
