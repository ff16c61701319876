import {
  chatRoutes,
  DAY_MS,
  noticeRoutes,
  offerRoutes as routes,
  privacyRoutes,
  privacyStaffRoutes,
  plusDays,
  todayIn,
  type Offer,
} from '@movematch/domain';
import { eq } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { connectPair, offerInput, startTestServer, tables, type TestMember, type TestServer } from '../../testing';
import { announceExpiredOffers } from './closing';
import { acceptedOffersOf } from './index';

let server: TestServer;
beforeAll(async () => (server = await startTestServer()));
afterEach(() => server.clock.set(new Date()));
afterAll(() => server.close());

type Terms = Parameters<typeof offerInput>[0];
const on = (target: { id: string }) => ({ params: { id: target.id } });
const make = (member: TestMember, id: string, terms?: Terms) =>
  member.call(routes.make, { params: { id }, body: offerInput(terms) });
const counter = (member: TestMember, offer: Offer, terms?: Terms) =>
  member.call(routes.counter, { ...on(offer), body: offerInput(terms) });
const statuses = async (member: TestMember, id: string) =>
  (await member.call(routes.list, { params: { id } })).items.map((offer) => offer.status);

async function negotiation(terms?: Terms) {
  const pair = await connectPair(server);
  return { ...pair, id: pair.conversationId, offer: await make(pair.a, pair.conversationId, terms) };
}

async function passDays(days: number, ...members: TestMember[]) {
  server.clock.advance(days * DAY_MS);
  for (const member of members) await member.signInAgain();
}

describe('making an offer', () => {
  test('it is for the other home, reaches both members and posts a card', async () => {
    const { a, b, conversationId: id } = await connectPair(server);
    const [mine, theirs] = [await a.openSocket(), await b.openSocket()];
    const conditions = 'Subject to finance 🏡\n<b>& 检查</b>';
    const offer = await make(a, id, { amountAud: '$1.2m', conditions, swapNote: ' Same day? ' });

    expect(offer).toMatchObject({ fromUserId: a.id, toUserId: b.id, status: 'open', parentOfferId: null });
    expect(offer).toMatchObject({ amountAud: 1_200_000, conditions, swapNote: 'Same day?' });
    expect(offer).toMatchObject({ buyer: { firstName: 'Alex' }, seller: { firstName: 'Blair' } });
    expect(offer.propertyId).toBe((await a.call(chatRoutes.conversation, on({ id }))).pinnedPropertyId);
    expect(Date.parse(offer.expiresAt) - Date.parse(offer.createdAt)).toBe(168 * 3_600_000);
    expect([await mine.next('offer.updated'), await theirs.next('offer.updated')]).toEqual([offer, offer]);
    expect(await theirs.next('message.new')).toMatchObject({ kind: 'offer', offerId: offer.id, seq: 1 });
    expect(await theirs.next('notice')).toEqual({ kind: 'offer', fromName: 'Alex T.', conversationId: id });
  });

  test('it keeps the home as it was, with a band and never the value', async () => {
    const { a, b, conversationId: id } = await connectPair(server);
    const edit = (change: object) =>
      server.ctx.db.update(tables.profiles).set(change).where(eq(tables.profiles.userId, b.id));
    await edit({ estValueAud: 876_543, beds: 4 });
    const offer = await make(a, id);
    await edit({ estValueAud: 2_000_000, beds: 1 });

    expect(offer.home).toMatchObject({ beds: 4, valueBand: { minAud: 800_000, maxAud: 900_000 } });
    expect((await counter(b, offer)).home).toEqual(offer.home);
    expect(JSON.stringify(await server.ctx.db.select().from(tables.offers))).not.toContain('876543');
  });

  test('bad input names its field and makes nothing', async () => {
    const { a, conversationId: id } = await connectPair(server);
    const cases: [string, unknown[]][] = [
      ['amountAud', [9_999, 50_000_001, 850_000.5, '850000.50', 'lots', null, undefined]],
      ['settlementDate', ['2020-01-01', '2031-02-30', 'soon', 7, undefined]],
      ['conditions', ['x'.repeat(501), 'a\0b', 5]],
      ['swapNote', ['x'.repeat(501)]],
      ['acknowledgedNonBinding', [false, 'true', undefined]],
    ];
    for (const [field, values] of cases)
      for (const value of values) {
        const refusal = await a.refusal(routes.make, { params: { id }, body: { ...offerInput(), [field]: value } });
        expect([refusal.status, Object.keys(refusal.fields ?? {})], `${field}: ${value}`).toEqual([400, [field]]);
      }
    expect(await statuses(a, id)).toEqual([]);
  });

  test("a date is past by the sender's own calendar, and one outside their timeframe is allowed", async () => {
    const { a, b, conversationId: id } = await connectPair(server);
    const { state } = (await make(b, id, { settlementDate: '2099-01-01' })).home!;
    server.clock.set(`${plusDays(todayIn(state, new Date()), 1)}T20:00:00Z`);
    await a.signInAgain();
    const utcToday = server.clock.now().toISOString().slice(0, 10);

    const refusal = await a.refusal(routes.make, { params: { id }, body: offerInput({ settlementDate: utcToday }) });
    expect(refusal.fields).toEqual({ settlementDate: expect.stringMatching(/has passed/) });
    expect((await make(a, id, { settlementDate: plusDays(utcToday, 1) })).status).toBe('open');
  });

  test('a retry gets the first offer back, and a second offer is refused', async () => {
    const { a, b, id, offer } = await negotiation({ clientId: 'first' });
    const again = (terms: Terms) => a.refusal(routes.make, { params: { id }, body: offerInput(terms) });

    expect(await make(a, id, { clientId: 'first' })).toEqual(offer);
    expect(await again({})).toMatchObject({ status: 409, code: 'offer_already_open', details: { offerId: offer.id } });
    expect((await again({ clientId: 'first', amountAud: 1e6 })).fields).toHaveProperty('clientId');

    const reply = await counter(b, offer, { clientId: 'first' });
    expect(await counter(b, offer, { clientId: 'first' })).toEqual(reply);
    expect(await make(a, id, { clientId: 'first' })).toMatchObject({ id: offer.id, status: 'countered' });
    expect((await a.call(chatRoutes.messages, on({ id }))).items).toHaveLength(2);
  });

  test('the database itself refuses a second open offer', async () => {
    const { offer } = await negotiation();
    const [row] = await server.ctx.db.select().from(tables.offers).where(eq(tables.offers.id, offer.id));
    await expect(server.ctx.db.insert(tables.offers).values({ ...row!, id: undefined })).rejects.toMatchObject({
      cause: { constraint: 'offers_one_open_per_sender' },
    });
  });
});

describe('answering', () => {
  test.each([
    ['accept', 'b', 'accepted'],
    ['decline', 'b', 'declined'],
    ['withdraw', 'a', 'withdrawn'],
  ] as const)('%s belongs to one party and happens once', async (action, party, status) => {
    const { a, b, id, offer } = await negotiation();
    const [actor, other] = party === 'a' ? [a, b] : [b, a];
    const socket = await other.openSocket();

    expect(await other.refusal(routes[action], on(offer))).toMatchObject({ status: 403, code: 'offer_wrong_party' });
    expect(await actor.call(routes[action], on(offer))).toMatchObject({ status, closedAt: expect.any(String) });
    expect(await socket.next('offer.updated')).toMatchObject({ id: offer.id, status });
    expect(await socket.next('message.new')).toMatchObject({ kind: 'system', text: expect.stringContaining(status) });
    expect(await actor.refusal(routes[action], on(offer))).toMatchObject({ code: 'offer_closed', details: { status } });
    expect((await make(a, id)).status).toBe('open');
  });

  test('accepting withdraws the other open offer on that home, and tells both members', async () => {
    const { a, b, id, offer } = await negotiation({ amountAud: 800_000 });
    const stale = await counter(b, offer, { amountAud: 850_000 });
    const fresh = await make(a, id, { amountAud: 820_000 });
    const sockets = [await a.openSocket(), await b.openSocket()];
    await b.call(routes.accept, on(fresh));

    expect(await statuses(a, id)).toEqual(['accepted', 'withdrawn', 'countered']);
    for (const socket of sockets)
      expect(await socket.next('offer.updated', (each) => each.id === stale.id)).toMatchObject({ status: 'withdrawn' });
    expect((await a.refusal(routes.accept, on(stale))).code).toBe('offer_closed');
  });

  test('a counter keeps the home, buyer and seller, and needs the tick too', async () => {
    const { a, b, id, offer } = await negotiation();
    const unticked = offerInput({ acknowledgedNonBinding: false });
    expect((await b.refusal(routes.counter, { ...on(offer), body: unticked })).status).toBe(400);
    expect((await a.refusal(routes.counter, { ...on(offer), body: offerInput() })).code).toBe('offer_wrong_party');

    expect(await counter(b, offer, { amountAud: 900_000 })).toMatchObject({
      fromUserId: b.id,
      toUserId: a.id,
      buyer: offer.buyer,
      seller: offer.seller,
      propertyId: offer.propertyId,
      parentOfferId: offer.id,
      parentTerms: { amountAud: 850_000 },
    });
    expect(await statuses(a, id)).toEqual(['open', 'countered']);
  });

  test('"withdraw mine and counter" happens wholly or not at all', async () => {
    const { b, id, offer } = await negotiation();
    const mine = await make(b, id);
    const refused = (terms: Terms) => b.refusal(routes.counter, { ...on(offer), body: offerInput(terms) });

    expect(await refused({})).toMatchObject({ code: 'offer_already_open', details: { offerId: mine.id } });
    expect((await refused({ withdrawOfferId: mine.id, settlementDate: '2020-01-01' })).status).toBe(400);
    const elsewhere = await negotiation();
    expect((await refused({ withdrawOfferId: elsewhere.offer.id })).status).toBe(404);
    expect(await statuses(b, id)).toEqual(['open', 'open']);

    await counter(b, offer, { withdrawOfferId: mine.id });
    expect(await statuses(b, id)).toEqual(['open', 'withdrawn', 'countered']);
  });

  test('a member is told when the offer they meant to withdraw has just been accepted', async () => {
    const { a, b, id, offer } = await negotiation();
    const mine = await a.call(routes.accept, on(await make(b, id)));
    const refusal = await b.refusal(routes.counter, { ...on(offer), body: offerInput({ withdrawOfferId: mine.id }) });
    expect(refusal.details).toEqual({ offerId: mine.id, status: 'accepted' });
    expect(await statuses(b, id)).toEqual(['accepted', 'open']);
  });

  test('strangers find nothing, and unverified members are refused', async () => {
    const { id, offer } = await negotiation();
    const [stranger, unverified] = [await server.addMember(), await server.addMember({ verified: false })];
    for (const route of Object.values(routes)) {
      const params = { id: route.path.startsWith('/offers') ? offer.id : id };
      const input = { params, body: 'body' in route ? offerInput() : undefined };
      expect((await stranger.refusal(route, input)).code).toBe('not_found');
      expect((await unverified.refusal(route, input)).code).toBe('verification_required');
    }
  });
});

describe('expiry', () => {
  test('the clock expires an offer without any job, and the sender can make another', async () => {
    const { a, b, id, offer } = await negotiation();
    await passDays(6.99, a);
    expect(await statuses(a, id)).toEqual(['open']);

    await passDays(0.01, a, b);
    expect(await a.call(routes.read, on(offer))).toMatchObject({ status: 'expired', closedAt: offer.expiresAt });
    expect((await b.refusal(routes.accept, on(offer))).details).toMatchObject({ status: 'expired' });
    await make(a, id);
    expect(await statuses(a, id)).toEqual(['open', 'expired']);
  });

  test('the job tells open screens, leaves one unread line for the sender, and one update for each', async () => {
    const { a, b, id, offer } = await negotiation();
    await passDays(8, a, b);
    expect((await b.call(chatRoutes.conversation, on({ id }))).waitingOffer).toBeNull();
    const socket = await b.openSocket();
    await announceExpiredOffers(server.ctx);
    expect(await socket.next('offer.updated')).toMatchObject({ id: offer.id, status: 'expired' });

    await announceExpiredOffers(server.ctx);
    expect(await a.call(chatRoutes.conversation, on({ id }))).toMatchObject({
      lastMessage: { kind: 'system', text: 'Offer expired', offerId: offer.id, seq: 2 },
      unreadCount: 1,
    });
    for (const member of [a, b]) {
      const expiries = (await member.call(noticeRoutes.updates)).items.filter(({ kind }) => kind === 'offerExpired');
      expect(expiries).toMatchObject([{ screen: `/chat/${id}`, isSeen: false }]);
    }
  });
});

test('a chat row shows the offer that waits for me, before my own', async () => {
  const { a, b, id, offer } = await negotiation({ amountAud: 810_000 });
  const waitingFor = async (member: TestMember) => (await member.call(chatRoutes.list)).items[0]!.waitingOffer;
  expect(await waitingFor(a)).toEqual({ id: offer.id, isForMe: false, amountAud: 810_000, expiresAt: offer.expiresAt });
  await make(b, id, { amountAud: 640_000 });
  expect([await waitingFor(a), await waitingFor(b)]).toMatchObject([
    { isForMe: true, amountAud: 640_000 },
    { isForMe: true, amountAud: 810_000 },
  ]);
});

test('a counter carries the swap note, unless its sender changes or clears it', async () => {
  const { a, b, offer } = await negotiation({ swapNote: 'Same day?' });
  const carried = await counter(b, offer, { clientId: 'once' });
  expect(carried.swapNote).toBe('Same day?');
  expect(await counter(b, offer, { clientId: 'once' })).toEqual(carried);
  expect((await counter(a, carried, { swapNote: '' })).swapNote).toBeNull();
});

test('pages cover every offer once, and standing offers come with each page', async () => {
  const { a, b, id, offer } = await negotiation();
  await b.call(routes.accept, on(offer));
  const made = [offer, await make(b, id)];
  for (let count = 0; count < 4; count++) made.push(await a.call(routes.withdraw, on(await make(a, id))));

  const first = await a.call(routes.list, { params: { id }, query: { limit: 3 } });
  const second = await a.call(routes.list, { params: { id }, query: { limit: 3, cursor: first.nextCursor! } });
  expect([...first.items, ...second.items].map((each) => each.id)).toEqual(made.map((each) => each.id).reverse());
  expect(second.nextCursor).toBeNull();
  expect(first.standing.map((each) => each.id)).toEqual([made[1]!.id, offer.id]);
  expect((await acceptedOffersOf(server.ctx, [a.id])).map((each) => each.id)).toEqual([offer.id]);
});

describe('when a member leaves', () => {
  test('offers to and from them are withdrawn, but an expired one stays expired', async () => {
    const { a, b, id } = await negotiation();
    await passDays(4, b);
    await make(b, id);
    await passDays(4, a);
    await b.signInAgain();
    await a.call(privacyRoutes.requestDeletion);
    expect(await statuses(b, id)).toEqual(['withdrawn', 'expired']);
    expect((await b.call(chatRoutes.conversation, on({ id }))).lastMessage?.text).toBe('Offer withdrawn automatically');
  });

  test('their name and home go at once, their words at the purge, and the rest still reads', async () => {
    const { a, b, id, offer } = await negotiation({ conditions: 'From Alex' });
    const reply = await counter(b, offer, { conditions: 'From Blair', swapNote: 'From Blair' });
    await counter(a, reply, { amountAud: 860_000 });
    const read = async () => (await a.call(routes.list, on({ id }))).items;

    const params = await b.call(privacyRoutes.requestDeletion);
    expect((await read())[1]).toMatchObject({ fromUserId: null, seller: null, home: null, amountAud: 850_000 });
    expect(JSON.stringify(await read())).not.toContain(b.id);

    await (await server.addAdmin()).call(privacyStaffRoutes.purgeNow, { params });
    expect(await read()).toMatchObject([
      { amountAud: 860_000, parentTerms: null, buyer: { id: a.id }, seller: null },
      { amountAud: null, settlementDate: null, conditions: null, swapNote: null, status: 'countered' },
      { conditions: 'From Alex', home: null, propertyId: null },
    ]);
    const stored = await server.ctx.db.select().from(tables.offers).where(eq(tables.offers.conversationId, id));
    expect(JSON.stringify(stored)).not.toMatch(new RegExp(`Blair|${offer.home!.suburb}`));
    expect((await a.refusal(routes.make, { params: { id }, body: offerInput() })).code).toBe('conversation_read_only');
  });
});
