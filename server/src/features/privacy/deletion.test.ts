import {
  accountRoutes,
  chatRoutes,
  DAY_MS,
  matchRoutes,
  offerRoutes,
  privacyRoutes,
  privacyStaffRoutes,
  profileRoutes,
  safetyRoutes,
  staffRoutes,
  teamStaffRoutes,
  verificationRoutes,
} from '@movematch/domain';
import { eq } from 'drizzle-orm';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { MEDIA_AREAS, mediaKey } from '../../media/store';
import {
  addHomeowner,
  connectPair,
  DATABASE_KINDS,
  liveFullLife,
  offerInput,
  plainJpeg,
  sendText,
  submitIdentity,
  tables,
  trySend,
  type TestMember,
  type TestServer,
} from '../../testing';
import { serveSuite } from '../../testing/suite';
import { reapplyDeletions } from '.';

describe.each(DATABASE_KINDS)('on %s', (database) => {
  let server: TestServer;
  let admin: TestMember;
  serveSuite(database, (...started) => ([server, admin] = started));
  beforeEach(async () => {
    server.clock.set(new Date());
    await admin.signInAgain();
  });
  afterEach(() => void vi.restoreAllMocks());

  const isOnRecord = async ({ id }: TestMember) =>
    (await server.ctx.db.$count(tables.users, eq(tables.users.id, id))) > 0;
  const receiptOf = async ({ id }: TestMember) =>
    (await server.ctx.db.select().from(tables.deletions).where(eq(tables.deletions.memberId, id)))[0]!;
  const signInRefusal = ({ email, password }: TestMember) =>
    server.anonymous.refusal(accountRoutes.signIn, { body: { email, password } });
  const breakStore = () => vi.spyOn(server.ctx.media, 'deleteAll').mockRejectedValue(new Error('store is down'));
  const silenceErrors = () => vi.spyOn(server.ctx.log, 'error').mockReturnValue();

  async function countFiles({ id }: TestMember) {
    const lists = MEDIA_AREAS.map((area) => server.ctx.media.listAll(mediaKey(area, id), { recursive: true }));
    return (await Promise.all(lists)).flatMap(({ objects }) => [...objects]).length;
  }

  async function passDays(days: number, ...stillSignedIn: TestMember[]) {
    server.clock.advance(days * DAY_MS);
    await server.runJobs();
    for (const member of [admin, ...stillSignedIn]) await member.signInAgain();
  }

  test("a former member's home leaves the other party's export at once", async () => {
    const { a, b, conversationId: id } = await connectPair(server);
    await a.call(offerRoutes.make, { params: { id }, body: offerInput() });
    const exportedHome = async () => (await a.call(privacyRoutes.exportData)).offersMade[0]?.home;
    expect(await exportedHome()).toMatchObject({ id: b.profile.ownedProperty.id });
    const request = await b.call(privacyRoutes.requestDeletion);
    expect(await exportedHome()).toBeNull();
    await admin.call(privacyStaffRoutes.purgeNow, { params: { id: request.id } });
  });

  test('a request takes effect at once, and the purge follows after seven days', async () => {
    const { member, partner, conversationId, canaries } = await liveFullLife(server, admin);
    const params = { id: conversationId };
    const photo = (await member.call(profileRoutes.photos)).items[0]!;
    const [firstDevice, firstRefreshToken] = [await member.openSocket(), member.refreshToken];
    const secondDevice = await (await member.signInAgain()).openSocket();
    const watching = await partner.openSocket();
    const isListed = async () => JSON.stringify(await partner.call(matchRoutes.list)).includes(member.id);
    expect(await isListed()).toBe(true);

    const deletion = await member.call(privacyRoutes.requestDeletion);
    expect(Date.parse(deletion.purgeAt) - Date.parse(deletion.requestedAt)).toBe(7 * DAY_MS);
    await Promise.all([firstDevice.next('session.ended'), secondDevice.next('session.ended')]);
    expect((await member.refusal(accountRoutes.me)).status).toBe(401);
    const renewal = await member.refusal(accountRoutes.refresh, { body: { refreshToken: firstRefreshToken } });
    expect(renewal.code).toBe('session_ended');
    expect(await signInRefusal(member)).toMatchObject({
      code: 'deletion_pending',
      details: { purgeAt: deletion.purgeAt },
    });
    expect(await isListed()).toBe(false);
    expect(await countFiles(member)).toBe(0);
    expect((await fetch(server.url + photo.url)).status).toBe(404);
    expect(JSON.stringify(await admin.call(teamStaffRoutes.teamRequests))).not.toContain(member.id);

    await watching.next('changed', ({ topics }) => topics.includes('safety'));
    expect(await partner.call(chatRoutes.conversation, { params })).toMatchObject({
      other: null,
      pinnedProperty: null,
    });
    expect(await trySend(watching, conversationId, 'Are you there?')).toHaveProperty('code');
    const statuses = (await partner.call(offerRoutes.list, { params })).items.map(({ status }) => status);
    expect(statuses).toEqual(['withdrawn', 'accepted', 'accepted', 'countered']);

    await passDays(6.99);
    expect(await isOnRecord(member)).toBe(true);
    await passDays(0.02, partner);
    await watching.next('changed', ({ topics }) => topics.includes('safety'));
    expect((await partner.call(chatRoutes.messages, { params })).items.slice(0, 2)).toMatchObject([
      { seq: 1, senderId: null, text: null },
      { seq: 2, senderId: partner.id, text: "Partner's message" },
    ]);
    expect((await partner.call(offerRoutes.list, { params })).items).toMatchObject([
      { amountAud: null, conditions: null },
      { amountAud: null, conditions: null },
      { amountAud: null, swapNote: null, home: null },
      { amountAud: 850_000, conditions: "Partner's conditions", home: null },
    ]);

    const receipt = await receiptOf(member);
    await server.runJobs();
    expect(await receiptOf(member)).toEqual(receipt);
    const { items } = await admin.call(privacyStaffRoutes.deletions, { query: { status: 'purged' } });
    expect(items[0]).toEqual({
      ...deletion,
      purgedAt: receipt.purgedAt?.toISOString(),
      member: null,
      heldByReport: false,
    });

    const body = { email: canaries.email!, password: member.password, firstName: 'New', lastInitial: 'N' };
    const { user } = await server.anonymous.call(accountRoutes.signUp, { body: { ...body, acceptedTerms: true } });
    expect(user).toMatchObject({ hasProfile: false, verificationStatus: 'none' });
  });

  test.each([
    ['waiting for verification', { paused: false }],
    ['paused', { paused: true }],
    ['suspended', { suspendedAt: new Date() }],
  ])('a member who is %s can download their data and be deleted, once for a double tap', async (_, standing) => {
    const member = await server.addMember({ verified: false });
    await submitIdentity(member);
    await member.update(standing);
    expect((await member.call(privacyRoutes.exportData)).verifications).toMatchObject([{ dob: '1950-03-04' }]);
    const taps = await Promise.all([1, 2].map(() => member.send(privacyRoutes.requestDeletion)));
    expect(taps.map(({ status }) => status).sort()).toEqual([200, 401]);
    expect(await countFiles(member)).toBe(0);
    await passDays(7);
    expect(await isOnRecord(member)).toBe(false);
  });

  test.each(['photo', 'identity'])('an upload (%s) that a deletion overtakes leaves no file', async (kind) => {
    const member = await server.addMember({ verified: false });
    const photo = await plainJpeg();
    const put = server.ctx.media.put.bind(server.ctx.media);
    vi.spyOn(server.ctx.media, 'put').mockImplementationOnce(async (...file) => {
      await member.call(privacyRoutes.requestDeletion);
      await put(...file);
    });
    const identity = { body: { legalName: 'A B', dob: '1950-01-01' }, files: { idImage: photo, selfie: photo } };
    const refusal = await (kind === 'photo'
      ? member.refusal(profileRoutes.addPhoto, { files: { photo } })
      : member.refusal(verificationRoutes.submit, identity));
    expect(refusal.status).toBe(401);
    expect(await countFiles(member)).toBe(0);
  });

  test('messages that race a deletion are erased too, and a chat that both have left goes altogether', async () => {
    const { a, b, conversationId } = await connectPair(server);
    const socket = await a.openSocket();
    await sendText(socket, conversationId, 'First');
    for (let count = 0; count < 40; count++) void trySend(socket, conversationId, 'Racing');
    await admin.call(privacyStaffRoutes.purgeNow, { params: await a.call(privacyRoutes.requestDeletion) });
    const { items } = await b.call(chatRoutes.messages, { params: { id: conversationId } });
    expect(new Set(items.map(({ text }) => text))).toEqual(new Set([null]));

    await admin.call(privacyStaffRoutes.purgeNow, { params: await b.call(privacyRoutes.requestDeletion) });
    expect(await server.ctx.db.$count(tables.conversations, eq(tables.conversations.id, conversationId))).toBe(0);
  });

  test('an open report holds the purge until it is decided, or to day 21', async () => {
    const reporter = await server.addMember();
    const reported = async () => {
      const member = await server.addMember();
      const deletion = await member.call(privacyRoutes.requestDeletion);
      const report = await reporter.call(safetyRoutes.report, { body: { reportedId: member.id, reason: 'Rude' } });
      return { member, deletion, report };
    };
    const [decided, undecided] = [await reported(), await reported()];
    expect((await admin.refusal(privacyStaffRoutes.purgeNow, { params: decided.deletion })).code).toBe('purge_held');

    await passDays(8);
    const day21 = new Date(Date.parse(undecided.deletion.requestedAt) + 21 * DAY_MS).toISOString();
    const { items } = await admin.call(privacyStaffRoutes.deletions);
    expect(items).toMatchObject([{ heldByReport: true }, { heldByReport: true, purgeAt: day21 }]);
    expect((await signInRefusal(undecided.member)).details).toEqual({ purgeAt: day21 });

    await admin.call(staffRoutes.dismissReport, { params: decided.report });
    await passDays(12.9);
    expect([await isOnRecord(decided.member), await isOnRecord(undecided.member)]).toEqual([false, true]);
    await passDays(0.2);
    expect(await isOnRecord(undecided.member)).toBe(false);
  });

  test('staff page through the queue and purge early, with one audit entry however often they tap', async () => {
    const [one, two] = [await server.addMember({ firstName: 'One' }), await server.addMember({ firstName: 'Two' })];
    const params = await one.call(privacyRoutes.requestDeletion);
    await two.call(privacyRoutes.requestDeletion);
    const first = await admin.call(privacyStaffRoutes.deletions, { query: { limit: 1 } });
    const second = await admin.call(privacyStaffRoutes.deletions, { query: { cursor: first.nextCursor! } });
    expect([...first.items, ...second.items].map(({ member }) => member?.firstName)).toEqual(['One', 'Two']);

    const [receipt, repeat] = await Promise.all([1, 2].map(() => admin.call(privacyStaffRoutes.purgeNow, { params })));
    expect(repeat).toEqual(receipt);
    expect([await isOnRecord(one), await isOnRecord(two)]).toEqual([false, true]);
    const entries = (await admin.call(staffRoutes.auditLog)).items.filter(({ recordId }) => recordId === params.id);
    expect(entries).toMatchObject([{ action: 'deletion.purge', staff: { id: admin.id }, member: null }]);
  });

  test('the job gets through more requests than it reads at once', async () => {
    await server.ctx.db.execute(`insert into deletions (member_id, requested_at, purge_at)
      select gen_random_uuid(), '2001-01-01', '2001-01-08' from generate_series(1, 201)`);
    await server.runJobs();
    const rows = await server.ctx.db
      .delete(tables.deletions)
      .where(eq(tables.deletions.purgeAt, new Date('2001-01-08')))
      .returning();
    expect(rows.filter(({ purgedAt }) => purgedAt)).toHaveLength(201);
  });

  test('a failing photo store delays only the files and the receipt', async () => {
    const [early, late] = [await server.addMember(), await server.addMember()];
    for (const member of [early, late])
      await member.call(profileRoutes.addPhoto, { files: { photo: await plainJpeg() } });
    silenceErrors();
    let outage = breakStore();
    await early.call(privacyRoutes.requestDeletion);
    expect(await countFiles(early)).toBe(2);
    outage.mockRestore();
    await server.runJobs();
    expect(await countFiles(early)).toBe(0);

    outage = breakStore();
    const params = await late.call(privacyRoutes.requestDeletion);
    expect((await admin.refusal(privacyStaffRoutes.purgeNow, { params })).code).toBe('unavailable');
    await server.runJobs();
    expect([await isOnRecord(late), await countFiles(late), (await receiptOf(late)).purgedAt]).toEqual([
      false,
      2,
      null,
    ]);
    outage.mockRestore();
    await server.runJobs();
    expect([await countFiles(late), (await receiptOf(late)).purgedAt]).toEqual([0, expect.any(Date)]);
  });

  test('a purge that fails half-way changes nothing, holds up no other and finishes next time', async () => {
    const { a, b, conversationId } = await connectPair(server);
    const bystander = await server.addMember();
    await sendText(await a.openSocket(), conversationId, 'Hello');
    for (const member of [a, bystander]) await member.call(privacyRoutes.requestDeletion);
    const readText = async () => (await b.call(chatRoutes.messages, { params: { id: conversationId } })).items[0]?.text;
    silenceErrors();
    await server.ctx.db.execute(`create table obstacle as select '${a.id}'::uuid as id`);
    await server.ctx.db.execute('alter table obstacle add foreign key (id) references users');

    await passDays(7, b);
    expect([await readText(), await isOnRecord(a), await isOnRecord(bystander)]).toEqual(['Hello', true, false]);
    await server.ctx.db.execute('drop table obstacle');
    await server.runJobs();
    expect([await readText(), await isOnRecord(a)]).toEqual([null, false]);
  });

  test.each([
    ['go with the member who wrote them', 'a', null],
    ['stay when the purged member only carried them over', 'b', 'Subject to sale of 12 Smith St'],
  ] as const)('conditions that counters carried over %s', async (_, who, kept) => {
    const { a, b, conversationId } = await connectPair(server);
    const [leaver, stayer] = who === 'a' ? [a, b] : [b, a];
    const params = { id: conversationId };
    const body = offerInput({ conditions: 'Subject to sale of 12 Smith St' });
    let { id } = await a.call(offerRoutes.make, { params, body });
    for (const member of [b, a, b]) ({ id } = await member.call(offerRoutes.counter, { params: { id }, body }));
    await admin.call(privacyStaffRoutes.purgeNow, { params: await leaver.call(privacyRoutes.requestDeletion) });

    const { items } = await stayer.call(offerRoutes.list, { params });
    const own = { amountAud: body.amountAud, conditions: kept };
    expect(items.filter((offer) => offer.fromUserId === stayer.id)).toMatchObject([own, own]);
    expect(JSON.stringify(items).includes('Smith St')).toBe(kept !== null);
    expect(JSON.stringify(await stayer.call(privacyRoutes.exportData)).includes('Smith St')).toBe(kept !== null);
  });

  test('the job closes an account whose request was loaded into a restored database', async () => {
    const { a, b, conversationId } = await connectPair(server);
    const { id } = await a.call(offerRoutes.make, { params: { id: conversationId }, body: offerInput() });
    const requestedAt = server.clock.now();
    const purgeAt = new Date(requestedAt.getTime() + 7 * DAY_MS);
    await server.ctx.db.insert(tables.deletions).values({ memberId: a.id, requestedAt, purgeAt });
    await server.runJobs();

    expect(await b.call(offerRoutes.read, { params: { id } })).toMatchObject({ status: 'withdrawn', buyer: null });
    expect((await signInRefusal(a)).details).toEqual({ purgeAt: purgeAt.toISOString() });
  });

  test("a counter that added to a purged member's conditions keeps only what it added", async () => {
    const { a, b, conversationId } = await connectPair(server);
    const params = { id: conversationId };
    const conditions = 'Subject to sale of 12 Smith St.';
    const { id } = await a.call(offerRoutes.make, { params, body: offerInput({ conditions }) });
    await b.call(offerRoutes.counter, {
      params: { id },
      body: offerInput({ conditions: `${conditions} Shed stays.` }),
    });
    await admin.call(privacyStaffRoutes.purgeNow, { params: await a.call(privacyRoutes.requestDeletion) });

    const { items } = await b.call(offerRoutes.list, { params });
    expect(items.flatMap((offer) => offer.conditions ?? [])).toEqual(['… Shed stays.']);
  });

  test('a restored backup revives nobody', async () => {
    const [waiting, purged, purgedSince] = [
      await addHomeowner(server),
      await addHomeowner(server),
      await addHomeowner(server),
    ];
    await waiting.call(profileRoutes.addPhoto, { files: { photo: await plainJpeg() } });
    await purgedSince.call(privacyRoutes.requestDeletion);
    const known = await receiptOf(purgedSince);
    const purgedAt = server.clock.now();
    const receipts = [
      { ...known, id: crypto.randomUUID(), memberId: waiting.id },
      { ...known, id: crypto.randomUUID(), memberId: purged.id, purgedAt },
      { ...known, id: crypto.randomUUID(), memberId: crypto.randomUUID(), purgedAt },
      { ...known, purgedAt },
    ];
    for (let round = 0; round < 2; round++) await reapplyDeletions(server.ctx, receipts);

    expect((await waiting.refusal(accountRoutes.me)).status).toBe(401);
    expect((await signInRefusal(waiting)).details).toEqual({ purgeAt: known.purgeAt.toISOString() });
    expect(await countFiles(waiting)).toBe(0);
    for (const member of [purged, purgedSince])
      expect([await isOnRecord(member), (await receiptOf(member)).purgedAt]).toEqual([false, purgedAt]);
  });

  test.runIf(database === 'embedded')('a large database is cleaned at night, or after a day', async () => {
    await passDays(30);
    await server.ctx.db.execute(`insert into users (email, password_hash, first_name, last_initial, created_at)
      select n, repeat('x', 1700), '', '', now() from generate_series(1, 10000) n`);
    const purgeAtMidday = async () => {
      server.clock.set('2040-01-01T02:00:00Z');
      const member = await server.addMember();
      const params = await member.call(privacyRoutes.requestDeletion);
      await (await admin.signInAgain()).call(privacyStaffRoutes.purgeNow, { params });
      expect((await receiptOf(member)).cleanedAt).toBeNull();
      return member;
    };
    for (const later of ['2040-01-01T17:05:00Z', '2040-01-02T02:05:00Z']) {
      const member = await purgeAtMidday();
      server.clock.set(later);
      await server.runJobs();
      expect((await receiptOf(member)).cleanedAt).not.toBeNull();
    }
  });
});
