import { circleRoutes, dayNumber, matchRoutes, MAX_CIRCLES, plusDays, safetyRoutes, todayIn } from '@movematch/domain';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addHomeowner, startTestServer, type TestServer } from '../../testing';
import type { ModelMember } from '../../testing/bruteForce';
import { EDIT_KINDS, ModelledMarket, setProgress } from '../../testing/modelledMarket';
import { readCandidates, readViewer } from '../matching';
import { circleAmong, findCircles } from './circles';

const MARKET_SIZE = 1500;
let server: TestServer;
let market: ModelledMarket;

beforeAll(async () => {
  server = await startTestServer();
  market = await ModelledMarket.fill(server, MARKET_SIZE, 11);
});
afterAll(() => server.close());

async function circlesOf(me: { id: string }, options?: Parameters<typeof findCircles>[2]) {
  const found = await findCircles(server.ctx, (await readViewer(server.ctx, me))!, options);
  return found.map(({ memberIds, weakestScore, shared }) => ({ memberIds, weakestScore, days: shared.days }));
}

async function expectAgreement(me: ModelMember, all = market.circles(me)) {
  const best = all.slice(0, MAX_CIRCLES);
  expect(await circlesOf(me)).toEqual(best);
  const client = await market.clientOf(me);
  expect((await client.call(matchRoutes.counts)).circles).toBe(best.length);

  const { items } = await client.call(circleRoutes.circles);
  const unnamed = (ids: string[]) => ids.map((id, place) => (ids.length === 4 && place === 2 ? undefined : id));
  expect(
    items.map(({ members, shared }) => [
      members.map(({ id }) => id),
      dayNumber(shared.to) - dayNumber(shared.from) + 1,
    ]),
  ).toEqual(best.map(({ memberIds, days }) => [unnamed(memberIds), days]));
  expect(new Set(items.map(({ id }) => id)).size).toBe(best.length);
  return all;
}

test('whole ranked lists and their counts equal brute force, after random edits, blocks, hides and sales', async () => {
  const seen = { none: 0, onlyThrees: 0, mixed: 0, cutShort: 0, tiedAtTheCut: 0, changedByEdit: 0 };
  const rounds = fc.tuple(fc.nat(MARKET_SIZE - 1), fc.constantFrom(...EDIT_KINDS, 'block', 'hide'), fc.nat(), fc.nat());
  for (const [who, kind, pickOne, pickOther] of fc.sample(rounds, { seed: 5, numRuns: 120, unbiased: true })) {
    const me = market.members[who]!;
    if (me.isPaused) continue;
    const all = await expectAgreement(me);
    const [last, next] = [all[MAX_CIRCLES - 1], all[MAX_CIRCLES]];
    if (all.length === 0) seen.none++;
    if (last?.memberIds.length === 3) seen.onlyThrees++;
    if (all[0]?.memberIds.length === 3 && last?.memberIds.length === 4) seen.mixed++;
    if (next) seen.cutShort++;
    if (next && next.days === last!.days && next.weakestScore === last!.weakestScore) seen.tiedAtTheCut++;

    // Between two members of one of my best circles, since an edit anywhere else would seldom matter.
    const ids = all[pickOne % Math.min(all.length, MAX_CIRCLES)]?.memberIds;
    if (!ids) continue;
    const actor = kind === 'hide' && pickOne % 3 > 0 ? me : market.member(ids[pickOne % ids.length])!;
    await market.edit(kind, actor, market.member(ids[1 + (pickOther % (ids.length - 1))])!);
    if ((await expectAgreement(me)).length !== all.length) seen.changedByEdit++;
  }
  for (const [name, times] of Object.entries(seen)) expect(times, name).toBeGreaterThan(3);
});

test('circles that keep most of the given members come first', async () => {
  let keptBoth = 0;
  for (const me of market.members.slice(0, 40).filter(({ isPaused }) => !isPaused)) {
    const broken = market.circles(me).at(-1);
    if (!broken) continue;
    const others = broken.memberIds.slice(1);
    others.splice(broken.days % others.length, 1);
    const expected = market.circles(me, others);
    expect(await circlesOf(me, { keep: others })).toEqual(expected.slice(0, MAX_CIRCLES));
    if (others.length === 2 && others.every((id) => expected[0]?.memberIds.includes(id))) keptBoth++;
  }
  expect(keptBoth).toBeGreaterThan(5);
});

test('a circle that has broken leaves the list and the count, and the next best takes its place', async () => {
  const sized = (isWanted: (count: number) => boolean) =>
    market.members.findLast((member) => isWanted(market.circles(member).length))!;
  for (const me of [sized((count) => count === 1), sized((count) => count > MAX_CIRCLES)]) {
    const client = await market.clientOf(me);
    const [params] = (await client.call(circleRoutes.circles)).items;
    await client.call(circleRoutes.joinCircle, { params });
    await client.call(circleRoutes.leaveCircle, { params });
    await expectAgreement(me, market.circles(me).slice(1));
  }
});

const ALICE_SPRINGS = { suburb: 'Alice Springs', state: 'NT', postcode: '0870' };

/** Each wants the number of bedrooms that the next one has, far from the invented market. */
async function addRing(firstBeds: number, timeframes: [from: number, to: number][]) {
  const today = todayIn('NT', server.clock.now());
  const ring = [];
  for (const [at, [from, to]] of timeframes.entries()) {
    const wantedBeds = firstBeds + ((at + 1) % timeframes.length);
    ring.push(
      await addHomeowner(server, {
        ownedProperty: { ...ALICE_SPRINGS, beds: firstBeds + at },
        wantedHome: { bedsMin: wantedBeds, bedsMax: wantedBeds },
        wantedAreas: [ALICE_SPRINGS],
        timeframe: { earliest: plusDays(today, from), latest: plusDays(today, to) },
      }),
    );
  }
  return ring;
}

async function recheck([me, ...others]: { id: string }[]) {
  const viewer = (await readViewer(server.ctx, me!))!;
  const candidates = await readCandidates(
    server.ctx,
    viewer,
    others.map(({ id }) => id),
  );
  return circleAmong(viewer.outlook.market, [viewer.outlook.me, ...candidates.map(({ them }) => them)]);
}

test('four whose neighbours all overlap make no circle unless all share a day', async () => {
  const apart = await addRing(7, [
    [10, 30],
    [10, 60],
    [31, 60],
    [10, 60],
  ]);
  expect([await circlesOf(apart[0]!), await circlesOf(apart[1]!), await recheck(apart)]).toEqual([[], [], undefined]);

  const together = await addRing(11, [
    [10, 30],
    [10, 60],
    [30, 60],
    [10, 60],
  ]);
  const memberIds = together.map(({ id }) => id);
  expect(await circlesOf(together[0]!)).toEqual([{ memberIds, weakestScore: 100, days: 1 }]);
  expect(await recheck(together)).toMatchObject({ weakestScore: 100, shared: { days: 1 } });
  expect(await recheck(together.toReversed())).toBeUndefined();

  await setProgress(server, memberIds[2]!, { joinsCircles: false });
  expect([await circlesOf(together[0]!), await recheck(together)]).toEqual([[], undefined]);
});

test('a block between members who are not neighbours removes the circle for all four', async () => {
  const ring = await addRing(15, Array(4).fill([10, 60]));
  const sizes = async () => (await Promise.all(ring.map((member) => circlesOf(member)))).map((found) => found.length);
  expect(await sizes()).toEqual([1, 1, 1, 1]);
  await ring[1]!.call(safetyRoutes.blockMember, { params: { id: ring[3]!.id } });
  expect(await sizes()).toEqual([0, 0, 0, 0]);
});
