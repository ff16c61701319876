import { matchIdOf, matchRoutes, profileRoutes, type Match, type MatchFilterInput } from '@movematch/domain';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import {
  addHomeowner,
  DATABASE_KINDS,
  profileInput,
  reloadMarket,
  startTestServer,
  tables,
  type ProfileOverrides,
  type TestMember,
  type TestServer,
} from '../../testing';

const HOBART = { suburb: 'Sandy Bay', state: 'TAS', postcode: '7005' };
const SYDNEY = { suburb: 'Mosman', state: 'NSW', postcode: '2088' };
/** Scores 30 against a default profile, in both directions. */
const NO_FIT: ProfileOverrides = {
  ownedProperty: { type: 'apartment', ...HOBART },
  wantedHome: { types: ['apartment'] },
  wantedAreas: [HOBART],
};

const between = (a: TestMember, b: TestMember) => ({ params: { id: matchIdOf(a.id, b.id) } });
const cardsOf = async (member: TestMember, query: MatchFilterInput = {}) =>
  (await member.call(matchRoutes.list, { query })).items as Match[];
const ownersOf = async (member: TestMember, query: MatchFilterInput = {}) =>
  (await cardsOf(member, query)).map(({ owner }) => owner.id);

let server: TestServer;
const add = (overrides: Parameters<typeof addHomeowner>[1] = {}) => addHomeowner(server, overrides);
const edit = (member: TestMember, overrides: ProfileOverrides) =>
  member.call(profileRoutes.save, { body: profileInput(overrides, server.clock.now()) });

function useEmptyMarket(database: (typeof DATABASE_KINDS)[number]) {
  beforeAll(async () => void (server = await startTestServer({ database })));
  afterAll(() => server.close());
  beforeEach(async () => {
    await server.ctx.db.delete(tables.homes);
    await server.ctx.db.delete(tables.users);
    await reloadMarket(server.ctx);
  });
}

describe.each(DATABASE_KINDS)('races on %s', (database) => {
  useEmptyMarket(database);

  test('simultaneous Connects make exactly one conversation', async () => {
    const me = await add();
    for (let round = 0; round < 5; round++) {
      const other = await add();
      const taps = await Promise.all(
        [me, other, me, other].map((who) => who.call(matchRoutes.connect, between(me, other))),
      );
      expect(new Set(taps.flatMap((match) => match.conversationId ?? [])).size).toBe(1);
    }
    expect(await server.ctx.db.$count(tables.conversations)).toBe(5);
  });

  test('no change is lost when saves race with each other and with reloads', async () => {
    const [me, ...others] = await Promise.all([add(), add(), add(), add(), add()]);
    for (let round = 0; round < 6; round++) {
      const fits = (at: number) => (at + round) % 2 === 0;
      await Promise.all([
        reloadMarket(server.ctx),
        ...others.map((other, at) => edit(other, fits(at) ? {} : NO_FIT)),
        reloadMarket(server.ctx),
      ]);
      const expected = others.filter((_, at) => fits(at)).map(({ id }) => id);
      expect(await ownersOf(me)).toEqual(expected.sort());
      expect((await me.call(matchRoutes.counts)).total).toBe(expected.length);
    }
  });
});

describe('matches', () => {
  useEmptyMarket('embedded');

  test('a one-way match can connect, and pins the home that the first to tap was looking at', async () => {
    const a = await add({ firstName: 'Ada' });
    const b = await add({ wantedHome: { types: ['villa'] }, wantedAreas: [HOBART] });
    const socket = await b.openSocket();
    expect(await cardsOf(a)).toMatchObject([{ score: 100, twoWay: false, fitForThem: { level: 'weak' } }]);

    expect(await a.call(matchRoutes.connect, between(a, b))).toMatchObject({ status: 'suggested', iConnected: true });
    expect(await socket.next('notice')).toMatchObject({ kind: 'connect', fromName: 'Ada T.' });
    expect(await server.ctx.db.$count(tables.conversations, eq(tables.conversations.pinnedOwnerId, b.id))).toBe(0);
    expect([await ownersOf(b), await ownersOf(b, { view: 'incoming' })]).toEqual([[], [a.id]]);

    await a.call(matchRoutes.withdraw, between(a, b));
    expect(await ownersOf(b, { view: 'incoming' })).toEqual([]);

    await a.call(matchRoutes.connect, between(a, b));
    const { conversationId, status } = await b.call(matchRoutes.connect, between(a, b));
    expect(status).toBe('connected');
    expect(await server.ctx.db.$count(tables.conversations, eq(tables.conversations.pinnedOwnerId, b.id))).toBe(1);
    expect(await cardsOf(b)).toMatchObject([{ score: 30, conversationId }]);
    expect((await a.refusal(matchRoutes.withdraw, between(a, b))).code).toBe('already_connected');
    socket.io.close();
  });

  test('Hide is private, survives an edit and can be undone', async () => {
    const [a, b] = [await add(), await add()];
    const seenByB = await cardsOf(b);
    expect((await a.call(matchRoutes.hide, between(a, b))).status).toBe('hidden');
    expect(await cardsOf(b)).toEqual(seenByB);
    await edit(b, { ownedProperty: { beds: 4 } });
    expect([await ownersOf(a), await ownersOf(a, { view: 'hidden' })]).toEqual([[], [b.id]]);
    await a.call(matchRoutes.unhide, between(a, b));
    expect(await ownersOf(a)).toEqual([b.id]);
  });

  test('a profile opens only for those it was suggested to, and stays open to a connection', async () => {
    const [a, b, stranger] = [await add(), await add(), await add(NO_FIT)];
    for (const route of [matchRoutes.detail, matchRoutes.hide, matchRoutes.connect, matchRoutes.withdraw])
      for (const pair of [between(stranger, a), between(a, b), between(stranger, stranger)])
        expect((await stranger.refusal(route, pair)).status).toBe(404);

    for (const member of [a, b]) await member.call(matchRoutes.connect, between(a, b));
    await edit(b, NO_FIT);
    for (const member of [a, b]) await member.update({ paused: true });
    expect(await a.call(matchRoutes.list)).toEqual({ items: [], nextCursor: null, standing: 'paused' });
    expect(await a.call(matchRoutes.detail, between(a, b))).toMatchObject({ score: 30, status: 'connected' });
    await b.update({ deletionRequestedAt: new Date() });
    await a.update({ paused: false });
    expect((await a.refusal(matchRoutes.detail, between(a, b))).status).toBe(404);
  });

  test('a change of standing shows in the next read', async () => {
    const [a, b] = [await add(), await add()];
    const restored = {
      paused: false,
      suspendedAt: null,
      deletionRequestedAt: null,
      verificationStatus: 'verified',
    } as const;
    const now = new Date();
    for (const change of [
      { paused: true },
      { suspendedAt: now },
      { deletionRequestedAt: now },
      { verificationStatus: 'pending' } as const,
    ]) {
      await b.update(change);
      expect([await ownersOf(a), (await a.call(matchRoutes.counts)).total]).toEqual([[], 0]);
      await b.update(restored);
      expect(await ownersOf(a)).toEqual([b.id]);
    }
  });

  test('a stale index never shows a member who has left, and the page is still filled', async () => {
    const me = await add();
    const [gone, ...rest] = [await add(), await add(), await add()].map(({ id }) => id).sort();
    await server.ctx.db.update(tables.users).set({ paused: true }).where(eq(tables.users.id, gone!));
    const page = await me.call(matchRoutes.list, { query: { limit: 2 } });
    expect(page).toMatchObject({ items: rest.map((id) => ({ owner: { id } })), nextCursor: null });
  });

  test('no response holds a private field, and the unverified learn only how many and what kind', async () => {
    const owner = await add({
      firstName: 'Philippa',
      wantedAreas: [{ suburb: 'Swanbourne', state: 'WA', postcode: '6010' }, HOBART],
      ownedProperty: { estValueAud: 1_287_654 },
      wantedHome: { priceMinAud: 912_345, priceMaxAud: 1_398_765, mustHaves: ['Wine cellar'] },
    });
    const [verified, unverified] = [await add(), await add({ verified: false })];
    const secrets = [
      owner.email,
      '1287654',
      '912345',
      '1398765',
      'Swanbourne',
      'Sandy Bay',
      'Wine cellar',
      'theirScore',
    ];
    const { list, counts, suggestions, ...onOneMatch } = matchRoutes;
    const read = async (member: TestMember) => {
      let text = '';
      for (const route of [list, counts, suggestions]) text += JSON.stringify(await member.call(route));
      for (const route of Object.values(onOneMatch))
        text += await (await member.send(route, between(member, owner))).text();
      return text;
    };

    const [toVerified, toUnverified] = [await read(verified), await read(unverified)];
    expect(toVerified).toContain('Philippa');
    for (const secret of secrets) expect(toVerified).not.toContain(secret);
    for (const secret of [...secrets, 'Philippa', 'Cottesloe', '6011', owner.id, owner.profile.ownedProperty.id])
      expect(toUnverified).not.toContain(secret);
    expect(await unverified.call(counts)).toMatchObject({ standing: 'unverified', total: 2 });
    expect(await unverified.call(list, { query: { limit: 1, overview: true } })).toMatchObject({
      nextCursor: null,
      overview: { counts: { fits: 2, buyers: 2, swaps: 2 } },
    });
    const { items, overview } = await unverified.call(list, { query: { view: 'buyers', overview: true } });
    expect([...items, ...overview!.fits]).toEqual(Array(4).fill({ locked: true }));
    const { nextCursor } = await (await add()).call(list, { query: { limit: 1 } });
    expect(Buffer.from(nextCursor!, 'base64url').toString('latin1')).not.toMatch(
      new RegExp(`${owner.id}|${verified.id}`),
    );
  });

  test('a bad filter, cursor or id is refused by name', async () => {
    const [me] = [await add(), await add(), await add()];
    const { nextCursor: cursor } = await me.call(matchRoutes.list, { query: { limit: 1 } });
    const queries = {
      type: 'unit,castle',
      minScore: 101,
      near: 'maybe',
      direction: 'up',
      view: 'x',
      sort: 'x',
      cursor: 'x',
      colour: 'red',
    };
    for (const [name, value] of Object.entries(queries)) {
      const refusal = await me.refusal(matchRoutes.list, { query: { [name]: value } });
      expect([refusal.status, refusal.message]).toEqual([400, expect.stringContaining(name)]);
    }
    expect((await me.refusal(matchRoutes.list, { query: { cursor, sort: 'score' } })).fields).toHaveProperty('cursor');
    expect((await me.refusal(matchRoutes.detail, { params: { id: 'nonsense' } })).fields).toHaveProperty('id');
    expect(await ownersOf(me, { type: ' House, UNIT' })).toHaveLength(2);
  });

  test('open screens update for the members whom a change concerns, and for no others', async () => {
    const [watcher, unverified, bystander] = [await add(), await add({ verified: false }), await add(NO_FIT)];
    const sockets = await Promise.all([watcher, unverified, bystander].map((member) => member.openSocket()));
    const newcomer = await add();
    for (const socket of sockets.slice(0, 2)) expect(await socket.next('changed')).toEqual({ topics: ['matches'] });
    await newcomer.update({ paused: true });
    await sockets[0]!.next('changed');
    // The bystander's own change is the first thing that it hears of.
    await bystander.update({ paused: true });
    expect((await sockets[2]!.next('changed')).topics).toContain('account');
    for (const socket of sockets) socket.io.close();
  });

  test("a timeframe lapses at midnight in the home's state, whatever the day is in UTC", async () => {
    server.clock.set('2031-01-01T00:00:00Z');
    const timeframe = { earliest: '2031-01-02', latest: '2031-01-20' };
    const me = await add({ timeframe: { ...timeframe, latest: '2031-06-01' } });
    const [perth, sydney] = [await add({ timeframe }), await add({ timeframe, ownedProperty: SYDNEY })];
    const at = async (time: string) => {
      server.clock.set(time);
      await me.signInAgain();
      const owners = await ownersOf(me);
      expect((await me.call(matchRoutes.counts)).total).toBe(owners.length);
      return owners;
    };
    expect(await at('2031-01-20T12:55:00Z')).toEqual([perth.id, sydney.id]);
    expect(await at('2031-01-20T13:00:00Z')).toEqual([perth.id]);
    expect((await (await sydney.signInAgain()).call(matchRoutes.list)).standing).toBe('timeframeLapsed');
    expect(await at('2031-01-20T15:55:00Z')).toEqual([perth.id]);
    expect(await at('2031-01-20T16:00:00Z')).toEqual([]);
  });
});
