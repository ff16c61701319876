import {
  accountRoutes,
  offerRoutes,
  privacyRoutes,
  privacyStaffRoutes,
  profileRoutes,
  safetyRoutes,
  staffRoutes as routes,
} from '@movematch/domain';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import {
  addHomeowner,
  connectMembers,
  DATABASE_KINDS,
  offerInput,
  plainJpeg,
  type TestMember,
  type TestServer,
} from '../../testing';
import { serveSuite } from '../../testing/suite';
import { users } from '../accounts/tables';
import { homes } from '../profile/tables';
import { MEMBERS_COUNTED_LIVE } from './totals';

describe.each(DATABASE_KINDS)('what staff can judge on the %s database', (database) => {
  let server: TestServer;
  let admin: TestMember;
  serveSuite(database, (...started) => ([server, admin] = started));

  const addPhoto = async (member: TestMember) =>
    member.call(profileRoutes.addPhoto, { files: { photo: await plainJpeg('grey', 300, 200) } });
  const report = (reporter: TestMember, reported: TestMember) =>
    reporter.call(safetyRoutes.report, { body: { reportedId: reported.id, reason: 'A scam' } });
  const statusOf = async (url: string) => (await fetch(server.url + url)).status;

  test('totals follow a move from joining to moving out, and leave out staff', async () => {
    const [buyer, seller] = [await addHomeowner(server), await addHomeowner(server)];
    await addHomeowner(server, { verified: false });
    await server.addMember({ verified: false });
    const params = { id: await connectMembers(server, buyer.id, seller.id) };
    await buyer.call(offerRoutes.withdraw, {
      params: await buyer.call(offerRoutes.make, { params, body: offerInput() }),
    });
    await seller.call(offerRoutes.accept, {
      params: await buyer.call(offerRoutes.make, { params, body: offerInput() }),
    });
    await server.ctx.db.update(homes).set({ movedOutAt: server.clock.now() }).where(eq(homes.ownerId, seller.id));

    expect(await admin.call(routes.totals)).toMatchObject({
      members: 4,
      profiles: 3,
      verified: 2,
      connections: 1,
      offers: 2,
      sales: 1,
      moves: 1,
    });
  });

  test('a report and a record show the home, its photos and a suspension, but no private figure', async () => {
    const [reported, first, second] = [await addHomeowner(server), await server.addMember(), await server.addMember()];
    const photo = await addPhoto(reported);
    const [upheld, later] = [await report(first, reported), await report(second, reported)];
    expect((await admin.call(routes.report, { params: later })).reported.suspendedAt).toBeNull();
    await admin.call(routes.suspendReported, { params: upheld });

    const suspended = { status: 'suspended', suspendedAt: expect.any(String) };
    const listing = { home: { valueBand: expect.any(Object), suburb: expect.any(String) }, photos: [{ id: photo.id }] };
    const record = await admin.call(routes.member, { params: reported });
    expect(await admin.call(routes.report, { params: later })).toMatchObject({ reported: suspended, ...listing });
    expect(record).toMatchObject({ ...suspended, ...listing });
    expect(record.home).not.toHaveProperty('estValueAud');
    expect(await statusOf(record.photos[0]!.url)).toBe(200);
    expect(await admin.call(routes.member, { params: first })).toMatchObject({ home: null, photos: [] });
  });

  test('a removed photo is gone at once, and its owner reads why until they say that they have', async () => {
    const [member, bystander] = [await addHomeowner(server), await addHomeowner(server)];
    const [removed, kept] = [await addPhoto(member), await addPhoto(member)];
    const params = { id: member.id, photoId: removed.id };
    const body = { reason: 'It shows a street number.' };
    const misaimed = { params: { ...params, id: bystander.id }, body };
    expect((await admin.refusal(routes.removeMemberPhoto, misaimed)).status).toBe(404);
    expect((await admin.refusal(routes.removeMemberPhoto, { params, body: { reason: ' ' } })).status).toBe(400);
    await Promise.all([1, 2].map(() => admin.call(routes.removeMemberPhoto, { params, body })));

    expect([await statusOf(removed.url), await statusOf(kept.url)]).toEqual([404, 200]);
    expect((await member.call(safetyRoutes.photoRemovals)).items).toMatchObject([body]);
    const entries = (await admin.call(routes.auditLog)).items.filter(({ recordId }) => recordId === removed.id);
    expect(entries).toMatchObject([{ action: 'photo.remove', member: { id: member.id } }]);
    for (let tap = 0; tap < 2; tap++)
      expect((await member.call(safetyRoutes.readPhotoRemoval, { params: removed })).items).toEqual([]);
  });

  test('a later suspension does not reopen the conversation of an earlier one', async () => {
    const [reported, first, second] = [
      await addHomeowner(server),
      await addHomeowner(server),
      await addHomeowner(server),
    ];
    for (const reporter of [first, second]) await connectMembers(server, reporter.id, reported.id);
    const earlier = await admin.call(routes.suspendReported, { params: await report(first, reported) });
    expect(earlier.hasEvidence).toBe(true);
    await admin.call(routes.reinstateMember, { params: reported });
    const later = await admin.call(routes.suspendReported, { params: await report(second, reported) });

    expect((await admin.send(routes.reportEvidence, { params: later })).status).toBe(200);
    expect((await admin.send(routes.reportEvidence, { params: earlier })).status).toBe(403);
  });

  test('a member corrects their name until they are verified, and staff after', async () => {
    const member = await server.addMember({ verified: false });
    const mine = await member.call(accountRoutes.correctName, { body: { firstName: ' Sukarno ' } });
    expect(mine).toMatchObject({ firstName: 'Sukarno', lastInitial: '' });

    await member.update({ verificationStatus: 'verified' });
    const body = { firstName: 'Soekarno', lastInitial: 'w.' };
    expect((await member.refusal(accountRoutes.correctName, { body })).code).toBe('name_verified');
    await admin.call(routes.correctMemberName, { params: member, body });
    expect(await member.call(accountRoutes.me)).toMatchObject({ firstName: 'Soekarno', lastInitial: 'W' });
    expect((await admin.call(routes.auditLog)).items[0]).toMatchObject({ action: 'member.correctName' });
  });

  test.each([
    ['Élodie', 'É', ['Elodie', 'ÉLODIE E', 'e\u0301lodie étienne']],
    ['Rene\u0301e', 'B', ['Renee', 'Renée B']],
    ['Đức', 'N', ['duc nguyen', 'Đức']],
    ['Søren', '', ['soren']],
    ['D’Arcy', 'M', ["d'arcy"]],
    ['Chloe', 'K', ['Chloë']],
  ])('%s is found however staff type the accents', async (firstName, lastInitial, searches) => {
    const { id } = await server.addMember({ firstName, lastInitial });
    for (const search of searches)
      expect((await admin.call(routes.members, { query: { search } })).items, search).toMatchObject([{ id }]);
  });

  test('the audit log tells staff of one name apart, also after their purge', async () => {
    const [member, leaver] = [await server.addMember(), await server.addAdmin()];
    for (const staff of [leaver, admin, leaver]) await staff.call(routes.issueResetCode, { params: member });
    const latest = async () =>
      (await admin.call(routes.auditLog)).items.filter((entry) => entry.member?.id === member.id);
    const before = await latest();
    expect(before.map(({ staff }) => staff?.email)).toEqual([leaver.email, admin.email, leaver.email]);
    expect(new Set(before.map(({ staffRef }) => staffRef)).size).toBe(2);

    await admin.call(privacyStaffRoutes.purgeNow, { params: await leaver.call(privacyRoutes.requestDeletion) });
    expect((await latest())[0]).toMatchObject({ staff: null, staffRef: before[0]!.staffRef });
  });

  test('a large market is answered from its last count, which is renewed behind the answer', async () => {
    const filler = { passwordHash: '', firstName: 'Filler', lastInitial: 'F', createdAt: server.clock.now() };
    const fillers = Array.from({ length: MEMBERS_COUNTED_LIVE }, (_, n) => ({ ...filler, email: `${n}@example.com` }));
    await server.ctx.db.insert(users).values(fillers);
    const counted = await admin.call(routes.totals);
    await server.addMember();
    expect(await admin.call(routes.totals)).toEqual(counted);

    server.clock.advance(10 * 60_000);
    const socket = await admin.openSocket();
    expect(await admin.call(routes.totals)).toEqual(counted);
    await socket.next('changed', ({ topics }) => topics.includes('admin'));
    expect((await admin.call(routes.totals)).members).toBe(counted.members + 1);
    socket.io.close();
  });
});
