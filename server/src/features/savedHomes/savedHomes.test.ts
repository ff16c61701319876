import {
  matchIdOf,
  matchRoutes,
  MAX_SAVED_HOMES,
  privacyRoutes,
  profileRoutes,
  safetyRoutes,
  saleRoutes,
  savedHomeRoutes as routes,
} from '@movematch/domain';
import { eq, or } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { addHomeowner, fillMarket, finishMove, tables, type TestMember, type TestServer } from '../../testing';
import { serveSuite } from '../../testing/suite';

let server: TestServer;
serveSuite('embedded', (started) => (server = started));

async function savedPair() {
  const [me, owner] = [await addHomeowner(server), await addHomeowner(server)];
  const params = { id: matchIdOf(me.id, owner.id) };
  await me.call(routes.saveHome, { params, body: { note: ' Ask about the roof ' } });
  return { me, owner, params };
}
const listOf = async (member: TestMember) => (await member.call(routes.savedHomes)).items;

test('a note is kept by a repeated save, shows only on my own card, and goes with the home', async () => {
  const { me, owner, params } = await savedPair();
  await me.call(routes.saveHome, { params });
  const saved = { note: 'Ask about the roof' };
  expect(await listOf(me)).toMatchObject([{ ...params, ...saved, match: { saved } }]);
  expect((await me.call(matchRoutes.detail, { params })).saved).toEqual(saved);
  expect((await owner.call(matchRoutes.detail, { params })).saved).toBeNull();
  expect(await listOf(owner)).toEqual([]);
  expect((await me.refusal(routes.saveHome, { params, body: { note: 'x'.repeat(501) } })).fields).toHaveProperty(
    'note',
  );

  await owner.call(routes.unsaveHome, { params });
  expect(await listOf(me)).toHaveLength(1);
  for (let tap = 0; tap < 2; tap++) await me.call(routes.unsaveHome, { params });
  expect(await listOf(me)).toEqual([]);
});

test('saving gives no right to see a home, and my note waits for its return', async () => {
  const { me, owner, params } = await savedPair();
  const stranger = await addHomeowner(server);
  await owner.call(profileRoutes.setPaused, { body: { paused: true } });
  await me.call(routes.saveHome, { params, body: { note: 'Gone quiet' } });
  expect(await listOf(me)).toEqual([{ ...params, note: 'Gone quiet', match: null }]);
  const unseen = { params: { id: matchIdOf(stranger.id, owner.id) } };
  expect((await stranger.refusal(routes.saveHome, unseen)).code).toBe('not_found');

  await owner.call(profileRoutes.setPaused, { body: { paused: false } });
  expect(await listOf(me)).toMatchObject([{ note: 'Gone quiet', match: { owner: { id: owner.id } } }]);
});

const startAgain = (member: TestMember) => finishMove(member).then(() => member.call(saleRoutes.startNewMove));
type Ending = (me: TestMember, owner: TestMember) => Promise<unknown>;

test.each<[string, Ending]>([
  ['my block', (me, owner) => me.call(safetyRoutes.blockMember, { params: { id: owner.id } })],
  ['their block', (me, owner) => owner.call(safetyRoutes.blockMember, { params: { id: me.id } })],
  ['their request for deletion', (_, owner) => owner.call(privacyRoutes.requestDeletion)],
  ['their new move', (_, owner) => startAgain(owner)],
  ['my new move', (me) => startAgain(me)],
])('%s removes the saved home and its note', async (_, end) => {
  const { me, owner } = await savedPair();
  const { userId, ownerId } = tables.savedHomes;
  const stored = () => server.ctx.db.$count(tables.savedHomes, or(eq(userId, me.id), eq(ownerId, owner.id)));
  expect(await stored()).toBe(1);
  await end(me, owner);
  expect(await stored()).toBe(0);
});

test('a full list refuses one more and says why, and its notes can still be changed', async () => {
  const { me, params } = await savedPair();
  await fillMarket(server.ctx, MAX_SAVED_HOMES);
  const { db, clock } = server.ctx;
  const everyone = await db.select({ id: tables.users.id }).from(tables.users);
  const others = everyone.filter(({ id }) => !params.id.includes(id)).slice(0, MAX_SAVED_HOMES - 1);
  await db
    .insert(tables.savedHomes)
    .values(others.map(({ id }) => ({ userId: me.id, ownerId: id, savedAt: clock.now() })));

  const oneMore = { params: { id: matchIdOf(me.id, (await addHomeowner(server)).id) } };
  expect(await me.refusal(routes.saveHome, oneMore)).toMatchObject({ status: 409, code: 'saved_homes_full' });
  await me.call(routes.saveHome, { params, body: { note: 'Still the best' } });
  expect((await listOf(me)).map(({ note }) => note)).toContain('Still the best');
});
