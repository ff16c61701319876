import {
  MATCH_SORTS,
  MATCH_VIEWS,
  matchRoutes,
  MOVE_DIRECTIONS,
  OVERVIEW_FITS,
  profileRoutes,
  PROPERTY_TYPES,
  widened,
  type Match,
  type MatchCard,
  type MatchFilterInput,
} from '@movematch/domain';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestMember, type TestServer } from '../../testing';
import { modelFit, modelScore, type ModelMember } from '../../testing/bruteForce';
import { EDIT_KINDS, ModelledMarket } from '../../testing/modelledMarket';
import { findNewFits, indexedPlanRow, type NewFits } from '../market';

const MARKET_SIZE = 700;
const ACTORS = 10;
let server: TestServer;
let market: ModelledMarket;
/** Members with a swap, since one picked at random seldom has. */
let actors: ModelMember[];

beforeAll(async () => {
  server = await startTestServer();
  market = await ModelledMarket.fill(server, MARKET_SIZE, 7);
  const { members } = market;
  actors = members.filter((me) => members.some((them) => modelFit(me, them) && modelFit(them, me))).slice(0, ACTORS);
});
afterAll(() => server.close());

const essentials = (cards: MatchCard[]) =>
  (cards as Match[]).map(({ owner: { id }, score, twoWay, inMyAreas, fitsMe, isBuyer, isSwap, property }) => {
    return { id, score, twoWay, inMyAreas, fitsMe, isBuyer, isSwap, underOffer: property.underOffer };
  });

async function wholeList(client: TestMember, filter: MatchFilterInput, limit: number) {
  const items: MatchCard[] = [];
  let cursor: string | undefined;
  do {
    const page = await client.call(matchRoutes.list, { query: { ...filter, limit, cursor } });
    expect(page.nextCursor === null || page.items.length === limit).toBe(true);
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  for (const { score, why, isBuyer, fitForThem } of items as Match[]) {
    expect(why.home.points + why.area.points + why.time.points + why.finance.points).toBe(score);
    if (isBuyer) expect(fitForThem).toMatchObject({ level: 'strong', misses: [] });
  }
  return essentials(items);
}

const rarely = fc.constantFrom(false, false, false, true);
const filters = fc.record(
  {
    view: fc.constantFrom(...MATCH_VIEWS),
    sort: fc.constantFrom(...MATCH_SORTS),
    type: fc.subarray([...PROPERTY_TYPES], { minLength: 1 }).map(String),
    minScore: fc.integer({ min: 30, max: 100 }),
    near: fc.boolean(),
    fit: rarely,
    swap: rarely,
    mustHaves: fc.boolean(),
    direction: fc.constantFrom(...MOVE_DIRECTIONS),
  },
  { requiredKeys: [] },
);
const edits = fc.record({
  kind: fc.constantFrom(...EDIT_KINDS, 'connect', 'connect', 'hide'),
  among: fc.constantFrom<MatchFilterInput>({}, {}, { fit: true }, { view: 'buyers' }, { view: 'hidden' }),
  pick: fc.nat(),
});

test('whole lists, fits, buyers, swaps and counts equal brute force, after random edits, sales and blocks', async () => {
  const compared = new Map<string, number>();
  const limits = fc.oneof(fc.integer({ min: 2, max: 5 }), fc.integer({ min: 40, max: 100 }));
  const rounds = fc.tuple(fc.array(edits, { minLength: 3, maxLength: 5 }), fc.nat(ACTORS - 1), filters, limits);
  for (const [changes, who, filter, limit] of fc.sample(rounds, { seed: 3, numRuns: 36, unbiased: true })) {
    const me = actors[who]!;
    for (const { kind, among, pick } of changes) {
      const listed = market.list(me, among);
      const isOwnEdit = pick % 12 === 0 && kind !== 'pause';
      await market.edit(
        kind,
        me,
        (isOwnEdit ? me : market.member(listed[pick % listed.length]?.id)) ?? market.members[0]!,
      );
    }
    const admirer = market.members.find((them, at) => at > limit && modelScore(them, me) >= 50);
    if (admirer) await market.edit('connect', admirer, me);

    const client = await market.clientOf(me);
    const { sort } = filter;
    const lists: Record<string, MatchFilterInput> = {
      ...Object.fromEntries(MATCH_VIEWS.map((view) => [view, { view, sort }])),
      fits: { fit: true, sort },
      swaps: { swap: true },
      mustHaves: { mustHaves: me.wantedHome.mustHaves.length > 0, near: true, minScore: 60 },
      filtered: filter,
      filteredAll: { ...filter, view: 'all', direction: undefined },
    };
    const expected = Object.fromEntries(Object.entries(lists).map(([name, query]) => [name, market.list(me, query)]));
    for (const [name, query] of Object.entries(lists)) {
      const pageSize = expected[name]!.length > 30 ? Math.max(40, limit) : limit;
      expect(await wholeList(client, query, pageSize), JSON.stringify(query)).toEqual(expected[name]);
      compared.set(name, (compared.get(name) ?? 0) + expected[name]!.length);
    }

    const { all, filtered, mustHaves, filteredAll, ...counted } = expected;
    const counts = await client.call(matchRoutes.counts, { query: filter });
    expect(counts).toMatchObject({
      total: filtered!.length,
      inMyAreas: filtered!.filter((card) => card.inMyAreas).length,
      ...Object.fromEntries(Object.entries(counted).map(([name, cards]) => [name, cards.length])),
    });
    expect((await client.call(matchRoutes.counts)).total).toBe(all!.length);
    expect((await client.call(matchRoutes.counts, { query: lists.mustHaves })).total).toBe(mustHaves!.length);
    const { overview } = await client.call(matchRoutes.list, { query: { ...filter, overview: true } });
    expect(overview!.counts).toEqual(counts);
    expect(essentials(overview!.fits)).toEqual(market.list(me, { fit: true, sort: 'swaps' }).slice(0, OVERVIEW_FITS));
  }
  // Guards against a market in which the lists were all empty.
  expect(compared.get('all')).toBeGreaterThan(2000);
  for (const [name, cards] of compared) expect(cards, name).toBeGreaterThan(5);
});

test('each suggestion can be saved, and then brings exactly what it promised', async () => {
  const kinds = new Set<string>();
  let buyersPromised = 0;
  for (const member of market.members.filter((member) => !actors.includes(member)).slice(100, 115)) {
    const client = await market.clientOf(member);
    const profile = await client.call(profileRoutes.read);
    const before = await client.call(matchRoutes.counts);
    const { items } = await client.call(matchRoutes.suggestions);
    expect(items.length).toBeLessThanOrEqual(3);
    for (const { change, moreFits, moreBuyers, moreMatches, moreInMyAreas } of items) {
      await client.call(profileRoutes.save, { body: widened(profile, change) });
      expect(moreFits + moreBuyers).toBeGreaterThan(0);
      expect(await client.call(matchRoutes.counts)).toMatchObject({
        fits: before.fits + moreFits,
        buyers: before.buyers + moreBuyers,
        total: before.total + moreMatches,
        inMyAreas: before.inMyAreas + moreInMyAreas,
      });
      kinds.add(change.kind);
      buyersPromised += moreBuyers;
    }
    await client.call(profileRoutes.save, { body: profile });
  }
  expect(kinds.size).toBeGreaterThanOrEqual(4);
  expect(buyersPromised).toBeGreaterThan(0);
});

test('those who hear of a new fit, buyer or circle after a day of changes are those whom brute force finds', async () => {
  const changed = market.members.filter((member) => !actors.includes(member)).slice(200, 240);
  for (const member of changed.slice(0, 10)) await market.edit('pause', member, member);
  const changes = changed.map(({ id }) => ({ memberId: id, before: indexedPlanRow(server.ctx, id) }));
  const earlier = new Map(changed.map((member) => [member.id, { ...member }]));
  for (const [at, member] of changed.entries()) {
    if (at < 30) await market.edit(at < 10 ? 'pause' : 'save', member, member);
    const buyer = market.member(market.list(member, { view: 'buyers' })[0]?.id);
    if (buyer && at % 2) await market.edit(at % 4 === 1 ? 'hide' : 'block', buyer, member);
  }
  const found = new Map<string, NewFits>();
  for await (const batch of findNewFits(server.ctx, JSON.parse(JSON.stringify(changes))))
    for (const news of batch) found.set(news.memberId, news);

  const didFit = (buyer?: ModelMember, seller?: ModelMember) =>
    !buyer!.isPaused && !seller!.isPaused && modelFit(buyer!, seller!);
  const told = { fitOwnerId: 0, buyerId: 0, circleMemberId: 0 };
  for (const me of market.members) {
    const isTouched = changed.some((them) => modelFit(me, them) || modelFit(them, me));
    const changedIn = (query: MatchFilterInput) =>
      isTouched ? market.list(me, query).flatMap(({ id }) => earlier.get(id) ?? []) : [];
    const sources = {
      fitOwnerId: changedIn({ fit: true }).filter((then) => !didFit(me, then)),
      buyerId: changedIn({ view: 'buyers' }).filter((then) => !didFit(then, me)),
    };
    const news = found.get(me.id);
    for (const kind of ['fitOwnerId', 'buyerId'] as const)
      expect(sources[kind].length > 0 ? sources[kind].map(({ id }) => id) : [undefined]).toContain(news?.[kind]);
    if (news?.circleMemberId) {
      expect(market.circles(me).flatMap(({ memberIds }) => memberIds)).toContain(news.circleMemberId);
      expect(changed.slice(0, 30).map(({ id }) => id)).toContain(news.circleMemberId);
    }
    for (const kind of Object.keys(told) as (keyof typeof told)[]) if (news?.[kind]) told[kind]++;
  }
  for (const [kind, members] of Object.entries(told)) expect(members, kind).toBeGreaterThan(10);
});
