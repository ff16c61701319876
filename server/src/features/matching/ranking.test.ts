import {
  MATCH_SORTS,
  MATCH_VIEWS,
  matchIdOf,
  matchRoutes,
  MOVE_DIRECTIONS,
  plusDays,
  profileRoutes,
  PROPERTY_TYPES,
  todayIn,
  widened,
  type Match,
  type MatchFilterInput,
} from '@movematch/domain';
import { distanceKm } from '@movematch/domain/suburbs';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { memberStore } from '../../demo/store';
import {
  inventMembers,
  profileInputOf,
  reloadMarket,
  signInAs,
  startTestServer,
  take,
  type InventedMember,
  type TestMember,
  type TestServer,
} from '../../testing';
import { blocks } from '../moderation/tables';

// The oracle below restates the specification from scratch. It shares no code with the server or the domain.

type Point = { lat: number; lng: number };

function kilometres(a: Point, b: Point) {
  const onSphere = ({ lat, lng }: Point) => {
    const [north, east] = [(lat * Math.PI) / 180, (lng * Math.PI) / 180];
    return [Math.cos(north) * Math.cos(east), Math.cos(north) * Math.sin(east), Math.sin(north)];
  };
  const [from, to] = [onSphere(a), onSphere(b)];
  return 2 * 6371.0088 * Math.asin(Math.hypot(...from.map((axis, at) => axis - to[at]!)) / 2);
}

const daysFrom = (first: string, last: string) => (+new Date(last) - +new Date(first)) / 864e5 + 1;
const isNear = (a: InventedMember, b: InventedMember) => a.areas.some((area) => kilometres(area, b.suburb) <= 10);

function score(a: InventedMember, b: InventedMember) {
  const { types, bedsMin, bedsMax, priceMinAud, priceMaxAud } = a.wantedHome;
  const { type, beds, estValueAud } = b.home;
  const bedsFit = type === 'land' || (beds >= bedsMin && beds <= bedsMax);
  const priceFits = estValueAud >= priceMinAud - priceMinAud / 10 && estValueAud <= priceMaxAud + priceMaxAud / 10;
  const [start, end] = [
    [a.timeframe.earliest, b.timeframe.earliest].sort()[1]!,
    [a.timeframe.latest, b.timeframe.latest].sort()[0]!,
  ];
  const shorter = Math.min(...[a, b].map(({ timeframe }) => daysFrom(timeframe.earliest, timeframe.latest)));
  return (
    (types.includes(type) ? (bedsFit && priceFits ? 40 : 20) : 0) +
    (isNear(a, b) ? 30 : 0) +
    Math.round((20 * Math.max(0, daysFrom(start, end))) / shorter) +
    (a.finance.mode !== 'undecided' && b.finance.mode !== 'undecided' ? 10 : 0)
  );
}

function direction({ home: from }: InventedMember, { home: to }: InventedMember) {
  if ((from.type === 'land') !== (to.type === 'land')) return to.type === 'land' ? 'homeToLand' : 'landToHome';
  return ['downsizing', 'similar', 'upsizing'][Math.sign(to.beds - from.beds) + 1];
}

const members: InventedMember[] = [];
const absent = new Set<string>();
const [connects, hides, blocked] = [new Set<string>(), new Set<string>(), new Set<string>()];
const from = (a: InventedMember, b: InventedMember) => `${a.id} ${b.id}`;

function expectedList(me: InventedMember, filter: MatchFilterInput) {
  if (absent.has(me.id)) return [];
  return members
    .filter((them) => them !== me && !absent.has(them.id))
    .filter((them) => !blocked.has(from(me, them)) && !blocked.has(from(them, me)))
    .map((them) => ({ them, mine: score(me, them), theirs: score(them, me) }))
    .filter(({ them, mine }) => {
      const [iAsked, theyAsked] = [connects.has(from(me, them)), connects.has(from(them, me))];
      if (hides.has(from(me, them))) return filter.view === 'hidden' && (mine >= 50 || iAsked || theyAsked);
      if (filter.view === 'incoming') return theyAsked && !iAsked;
      if (filter.view === 'waiting') return iAsked && !theyAsked;
      return filter.view !== 'hidden' && (mine >= 50 || iAsked);
    })
    .filter(({ them, mine }) => mine >= Number(filter.minScore ?? 0) && (!filter.near || isNear(me, them)))
    .filter(({ them }) => !filter.type || String(filter.type).split(',').includes(them.home.type))
    .filter(({ them }) => !filter.direction || direction(me, them) === filter.direction)
    .map((row) => ({ ...row, twoWay: row.mine >= 50 && row.theirs >= 50 }))
    .sort(
      (a, b) =>
        (filter.sort === 'score' ? 0 : +b.twoWay - +a.twoWay) ||
        b.mine - a.mine ||
        b.theirs - a.theirs ||
        (a.them.id < b.them.id ? -1 : 1),
    )
    .map(({ them, mine, twoWay }) => ({ id: them.id, score: mine, twoWay, inMyAreas: isNear(me, them) }));
}

const MARKET_SIZE = 500;
const ACTORS = 10;
let server: TestServer;
let clients: TestMember[];
let spareProfiles: InventedMember[];

beforeAll(async () => {
  server = await startTestServer();
  // Crowded into one state, so that areas overlap and ranks tie as they do in a large market.
  const invented = take(inventMembers(7, plusDays(todayIn('WA', server.clock.now()), 1)), 12_000);
  const perth = { lat: -31.95, lng: 115.86 };
  const western = invented.filter(({ suburb }, at) => distanceKm(suburb, perth) < 200 || at % 100 === 0);
  members.push(...western.slice(0, MARKET_SIZE));
  spareProfiles = western.slice(MARKET_SIZE);
  await (
    await memberStore(server.ctx)
  )(members);
  await reloadMarket(server.ctx);
  clients = await Promise.all(members.slice(0, ACTORS).map((member) => signInAs(server, member)));
});
afterAll(() => server.close());

async function wholeList(client: TestMember, filter: MatchFilterInput, limit: number) {
  const items: Match[] = [];
  let cursor: string | undefined;
  do {
    const page = await client.call(matchRoutes.list, { query: { ...filter, limit, cursor } });
    expect(page.nextCursor === null || page.items.length === limit).toBe(true);
    items.push(...(page.items as Match[]));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items.map(({ owner, score, twoWay, inMyAreas }) => ({ id: owner.id, score, twoWay, inMyAreas }));
}

const actor = fc.nat(ACTORS - 1);
const edits = fc.record({
  kind: fc.constantFrom(
    'save',
    'save',
    'pause',
    'connect',
    'connect',
    'connect',
    'withdraw',
    'hide',
    'unhide',
    'block',
  ),
  who: actor,
  whom: fc.oneof(actor, actor, fc.nat(MARKET_SIZE - 1)),
});
const filters = fc.record(
  {
    view: fc.constantFrom(...MATCH_VIEWS),
    sort: fc.constantFrom(...MATCH_SORTS),
    type: fc.subarray([...PROPERTY_TYPES], { minLength: 1 }).map(String),
    minScore: fc.integer({ min: 30, max: 100 }),
    near: fc.boolean(),
    direction: fc.constantFrom(...MOVE_DIRECTIONS),
  },
  { requiredKeys: [] },
);

async function applyEdit({ kind, who, whom }: { kind: string; who: number; whom: number }) {
  const [me, them] = [members[who]!, members[whom]!];
  const client = clients[who] ?? (await signInAs(server, me));
  if (kind === 'save') {
    Object.assign(me, spareProfiles.pop(), { id: me.id });
    await client.call(profileRoutes.save, { body: profileInputOf(me) });
  } else if (kind === 'pause') {
    const paused = !absent.has(them.id);
    await (await signInAs(server, them)).call(profileRoutes.setPaused, { body: { paused } });
    absent[paused ? 'add' : 'delete'](them.id);
  } else if (kind === 'block' && me !== them) {
    const block = { blockerId: me.id, blockedId: them.id, createdAt: new Date() };
    await server.ctx.db.insert(blocks).values(block).onConflictDoNothing();
    blocked.add(from(me, them));
  } else if (kind === 'connect' || kind === 'withdraw' || kind === 'hide' || kind === 'unhide') {
    const response = await client.send(matchRoutes[kind], { params: { id: matchIdOf(me.id, them.id) } });
    expect(response.status).toBeLessThan(500);
    if (!response.ok) return;
    if (kind === 'connect' && !connects.has(from(me, them))) hides.delete(from(me, them));
    const choices = kind.endsWith('hide') ? hides : connects;
    choices[kind === 'connect' || kind === 'hide' ? 'add' : 'delete'](from(me, them));
  }
}

test('whole lists and their counts equal a brute-force ranking, after random edits', async () => {
  const compared = new Map<string, number>();
  const rounds = fc.tuple(fc.array(edits, { minLength: 4 }), actor, filters, fc.integer({ min: 15, max: 100 }));
  for (const [changes, who, filter, limit] of fc.sample(rounds, { seed: 3, numRuns: 40, unbiased: true })) {
    // Also one on the reader's own list, since a member picked at random is seldom on it.
    const listed = expectedList(members[who]!, {});
    const target = members.findIndex(({ id }) => id === listed[limit % listed.length]?.id);
    const aimed = target < 0 ? [] : [{ kind: limit % 2 ? 'hide' : 'connect', who, whom: target }];
    const admirer = members.findIndex((them, at) => at > limit && score(them, members[who]!) >= 50);
    if (admirer >= 0) aimed.push({ kind: 'connect', who: admirer, whom: who });
    for (const edit of [...aimed, ...changes]) await applyEdit(edit);
    const views = MATCH_VIEWS.map((view) => ({ view, sort: filter.sort }));
    for (const query of [filter, { ...filter, view: 'all', direction: undefined }, ...views]) {
      const expected = expectedList(members[who]!, query);
      expect(await wholeList(clients[who]!, query, limit), JSON.stringify(query)).toEqual(expected);
      compared.set(query.view ?? 'all', (compared.get(query.view ?? 'all') ?? 0) + expected.length);
    }
    const expected = expectedList(members[who]!, filter);
    expect(await clients[who]!.call(matchRoutes.counts, { query: filter })).toMatchObject({
      total: expected.length,
      inMyAreas: expected.filter((row) => row.inMyAreas).length,
      incoming: expectedList(members[who]!, { view: 'incoming' }).length,
      waiting: expectedList(members[who]!, { view: 'waiting' }).length,
      hidden: expectedList(members[who]!, { view: 'hidden' }).length,
    });
  }
  // Guards against a market in which the lists were all empty.
  expect(compared.get('all')).toBeGreaterThan(2000);
  for (const view of MATCH_VIEWS) expect(compared.get(view), view).toBeGreaterThan(3);
});

test('each suggestion can be saved, and then brings exactly what it promised', async () => {
  const kinds = new Set<string>();
  for (const member of members.slice(ACTORS, ACTORS + 15)) {
    const client = await signInAs(server, member);
    const profile = await client.call(profileRoutes.read);
    const before = await client.call(matchRoutes.counts);
    const { items } = await client.call(matchRoutes.suggestions);
    expect(items.length).toBeLessThanOrEqual(3);
    for (const { change, moreMatches, moreInMyAreas } of items) {
      await client.call(profileRoutes.save, { body: widened(profile, change) });
      expect(moreMatches + moreInMyAreas).toBeGreaterThan(0);
      expect(await client.call(matchRoutes.counts)).toMatchObject({
        total: before.total + moreMatches,
        inMyAreas: before.inMyAreas + moreInMyAreas,
      });
      kinds.add(change.kind);
    }
    await client.call(profileRoutes.save, { body: profile });
  }
  expect(kinds.size).toBeGreaterThanOrEqual(4);
});
