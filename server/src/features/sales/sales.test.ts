import {
  chatRoutes,
  DAY_MS,
  matchIdOf,
  matchRoutes,
  offerRoutes,
  plusDays,
  privacyRoutes,
  privacyStaffRoutes,
  profileRoutes,
  safetyRoutes,
  saleRoutes as routes,
  staffRoutes,
  todayIn,
  type Match,
  type SaleStep,
} from '@movematch/domain';
import { eq } from 'drizzle-orm';
import { afterEach, describe, expect, test } from 'vitest';
import {
  acceptOffer,
  addHomeowner,
  agreeSale,
  connectMembers,
  finishMove,
  offerInput,
  plainJpeg,
  profileInput,
  tables,
  type TestMember,
  type TestServer,
} from '../../testing';
import { serveSuite } from '../../testing/suite';

let server: TestServer;
let admin: TestMember;
serveSuite('embedded', (...started) => ([server, admin] = started));
afterEach(() => server.clock.set(new Date()));

type Terms = Parameters<typeof offerInput>[0];
const on = (id: string) => ({ params: { id } });
const make = (member: TestMember, id: string, terms?: Terms) =>
  member.call(offerRoutes.make, { ...on(id), body: offerInput(terms) });
const salesOf = async (member: TestMember) => (await member.call(routes.list)).items;
const chatOf = (member: TestMember, id: string) => member.call(chatRoutes.conversation, on(id));
const tick = (member: TestMember, id: string, step: SaleStep) => member.call(routes.tickStep, { params: { id, step } });
const untick = (member: TestMember, id: string, step: SaleStep) =>
  member.call(routes.untickStep, { params: { id, step } });

/** What the match index reads. */
async function stateOf({ id }: TestMember) {
  const [row] = await server.ctx.db.select().from(tables.profiles).where(eq(tables.profiles.userId, id));
  return `${row?.homeState}, ${row?.isLooking ? 'looking' : 'not looking'}`;
}

/** A sale to `buyer`, and an open offer from `backUp`. */
async function saleWithBackUp() {
  const seller = await addHomeowner(server, { firstName: 'Sue' });
  const buyer = await addHomeowner(server, { firstName: 'Bert' });
  const backUp = await addHomeowner(server, { firstName: 'Cleo' });
  const chat = await connectMembers(server, buyer.id, seller.id);
  const backUpChat = await connectMembers(server, backUp.id, seller.id);
  const backUpOffer = await make(backUp, backUpChat, { amountAud: 800_000 });
  const saleId = await agreeSale(buyer, seller, chat, { amountAud: 876_123 });
  return { seller, buyer, backUp, chat, backUpChat, backUpOffer, saleId };
}

describe('accepting', () => {
  test('starts a sale, and tells a back-up buyer only that the home is under offer', async () => {
    const { seller, buyer, backUp, chat, backUpChat, backUpOffer, saleId } = await saleWithBackUp();
    const sale = { id: saleId, status: 'active', conversationId: chat, terms: { amountAud: 876_123 }, steps: [] };
    expect(await salesOf(seller)).toMatchObject([{ ...sale, role: 'seller', other: { firstName: 'Bert' } }]);
    expect(await salesOf(buyer)).toMatchObject([{ ...sale, role: 'buyer', other: { firstName: 'Sue' } }]);
    expect([await stateOf(seller), await stateOf(buyer)]).toEqual(['underOffer, looking', 'forSale, not looking']);

    const seen = {
      offer: await backUp.call(offerRoutes.read, on(backUpOffer.id)),
      chat: await chatOf(backUp, backUpChat),
      offers: await backUp.call(routes.offers, { params: { half: 'buying' } }),
      sales: await salesOf(backUp),
    };
    expect(seen).toMatchObject({
      offer: { status: 'open', isBackUp: true },
      chat: { pinnedProperty: { homeState: 'underOffer' }, unreadCount: 1, lastMessage: { offerId: backUpOffer.id } },
      sales: [],
    });
    for (const secret of ['Bert', buyer.id, saleId, '876123']) expect(JSON.stringify(seen)).not.toContain(secret);
  });

  test('new terms replace the old in the same sale, which keeps its steps', async () => {
    const { seller, buyer, chat, saleId } = await saleWithBackUp();
    const { offerId: firstId } = await tick(buyer, saleId, 'viewed');
    expect(await agreeSale(buyer, seller, chat, { amountAud: 860_000 })).toBe(saleId);

    expect(await salesOf(seller)).toMatchObject([{ terms: { amountAud: 860_000 }, steps: [{ step: 'viewed' }] }]);
    expect(await buyer.call(offerRoutes.read, on(firstId))).toMatchObject({ status: 'accepted', sale: null });
    expect((await buyer.call(offerRoutes.list, on(chat))).standing).toMatchObject([{ amountAud: 860_000 }]);
  });

  test('another buyer only by calling off the first sale in the same step', async () => {
    const { seller, buyer, backUp, backUpOffer, saleId } = await saleWithBackUp();
    for (const body of [undefined, { replaceSaleId: backUpOffer.id }])
      expect(await seller.refusal(offerRoutes.accept, { ...on(backUpOffer.id), body })).toMatchObject({
        status: 409,
        code: 'home_under_offer',
        details: { saleId },
      });

    await acceptOffer(seller, backUpOffer, saleId);
    expect(await salesOf(buyer)).toMatchObject([{ status: 'calledOff', calledOffBy: 'seller' }]);
    expect(await salesOf(backUp)).toMatchObject([{ status: 'active' }]);
    expect([await stateOf(seller), await stateOf(buyer)]).toEqual(['underOffer, looking', 'forSale, looking']);
  });

  test("a buyer cannot set another's sale aside by accepting a counter, and is not given its id", async () => {
    const { seller, backUp, backUpOffer, saleId } = await saleWithBackUp();
    const counter = await seller.call(offerRoutes.counter, { ...on(backUpOffer.id), body: offerInput() });
    const refusal = await backUp.refusal(offerRoutes.accept, { ...on(counter.id), body: { replaceSaleId: saleId } });
    expect([refusal.code, refusal.details]).toEqual(['home_under_offer', undefined]);
    expect((await backUp.call(offerRoutes.read, on(counter.id))).status).toBe('open');
  });

  test('needs new terms once the settlement date has passed', async () => {
    const [buyer, seller] = [await addHomeowner(server), await addHomeowner(server)];
    const settlementDate = plusDays(todayIn('WA', new Date()), 1);
    const offer = await make(buyer, await connectMembers(server, buyer.id, seller.id), { settlementDate });
    server.clock.advance(2 * DAY_MS);
    for (const member of [buyer, seller]) await member.signInAgain();

    expect((await seller.refusal(offerRoutes.accept, on(offer.id))).code).toBe('offer_date_passed');
    const counter = await seller.call(offerRoutes.counter, { ...on(offer.id), body: offerInput() });
    expect((await acceptOffer(buyer, counter)).sale?.status).toBe('active');
  });

  test('a buyer with two purchases is looking again only when both are off', async () => {
    const { buyer, saleId } = await saleWithBackUp();
    const other = await addHomeowner(server);
    const secondId = await agreeSale(buyer, other, await connectMembers(server, buyer.id, other.id));
    expect((await buyer.call(routes.move)).buying.sales.map(({ id }) => id)).toEqual([saleId, secondId]);
    await buyer.call(routes.callOff, on(saleId));
    expect(await stateOf(buyer)).toBe('forSale, not looking');
    await other.call(routes.callOff, on(secondId));
    expect(await stateOf(buyer)).toBe('forSale, looking');
  });
});

test('a seller sees every offer on their home, and a buyer all of theirs', async () => {
  const { seller, buyer, backUp, backUpOffer, chat } = await saleWithBackUp();
  await seller.call(offerRoutes.counter, { ...on(backUpOffer.id), body: offerInput({ amountAud: 900_000 }) });
  await seller.call(offerRoutes.decline, on((await make(buyer, chat, { amountAud: 700_000 })).id));
  await make(seller, chat, { amountAud: 555_000 });
  const amounts = async (member: TestMember, half: 'selling' | 'buying') => {
    const { items, current } = await member.call(routes.offers, { params: { half } });
    return [items, current].map((offers) => offers.map((offer) => offer.amountAud));
  };

  expect(await amounts(seller, 'selling')).toEqual([
    [700_000, 900_000, 876_123],
    [900_000, 876_123],
  ]);
  expect(await amounts(seller, 'buying')).toEqual([[555_000], [555_000]]);
  expect(await amounts(backUp, 'buying')).toEqual([[900_000], [900_000]]);
  expect(await seller.call(routes.move)).toMatchObject({ selling: { openOffers: 1 }, buying: { openOffers: 1 } });
  await seller.call(safetyRoutes.blockMember, on(buyer.id));
  expect(await amounts(seller, 'selling')).toEqual([[900_000], [900_000]]);
});

describe('calling off', () => {
  test("withdraws the pair's open terms for that home, but not the other side of a swap or a later offer", async () => {
    const { seller, buyer, chat, saleId } = await saleWithBackUp();
    const statusOf = async ({ id }: { id: string }) => (await buyer.call(offerRoutes.read, on(id))).status;
    const [newTerms, otherSide] = [await make(buyer, chat), await make(seller, chat)];
    await buyer.call(routes.callOff, on(saleId));
    const later = await make(buyer, chat);
    await buyer.call(routes.callOff, on(saleId));
    expect(await Promise.all([newTerms, otherSide, later].map(statusOf))).toEqual(['withdrawn', 'open', 'open']);
  });

  test('either party can, a repeat changes nothing, and back-ups hear of it', async () => {
    const { seller, buyer, backUp, chat, backUpChat, backUpOffer, saleId } = await saleWithBackUp();
    const tooLong = await buyer.refusal(routes.callOff, { ...on(saleId), body: { reason: 'x'.repeat(301) } });
    expect(tooLong.fields).toHaveProperty('reason');

    const socket = await seller.openSocket();
    const first = await buyer.call(routes.callOff, { ...on(saleId), body: { reason: ' <b>No loan</b> ' } });
    expect(first).toMatchObject({ status: 'calledOff', calledOffBy: 'buyer', reason: '<b>No loan</b>' });
    expect(await socket.next('offer.updated', ({ id }) => id === first.offerId)).toMatchObject({
      status: 'accepted',
      sale: { status: 'calledOff' },
    });
    const { lastSeq, lastMessage } = await chatOf(seller, chat);
    expect(lastMessage).toMatchObject({ text: 'Sale called off', offerId: first.offerId });

    expect(await seller.call(routes.callOff, on(saleId))).toMatchObject({ calledOffBy: 'buyer', reason: first.reason });
    expect((await chatOf(seller, chat)).lastSeq).toBe(lastSeq);
    expect((await seller.call(routes.move)).selling).toMatchObject({ sales: [], calledOff: { id: saleId } });
    expect((await chatOf(backUp, backUpChat)).lastMessage?.text).toMatch(/for sale again/);
    expect((await acceptOffer(seller, backUpOffer)).sale?.status).toBe('active');
  });

  test.each(['block', 'suspension', 'deletion'] as const)('so does a %s, and no cause is given', async (event) => {
    const { seller, buyer, saleId } = await saleWithBackUp();
    if (event === 'block') await buyer.call(safetyRoutes.blockMember, on(seller.id));
    if (event === 'suspension') {
      const params = await seller.call(safetyRoutes.report, { body: { reportedId: buyer.id, reason: 'Rude' } });
      await admin.call(staffRoutes.suspendReported, { params });
    }
    if (event === 'deletion') await buyer.call(privacyRoutes.requestDeletion);

    const [sale] = await salesOf(seller);
    expect(sale).toMatchObject({ id: saleId, status: 'calledOff', calledOffBy: null });
    expect(sale?.other?.firstName).toBe(event === 'suspension' ? 'Bert' : undefined);
    expect([await stateOf(seller), await stateOf(buyer)]).toEqual(['forSale, looking', 'forSale, looking']);
  });

  test("a purge takes the member's reason and home, and leaves the other party's record", async () => {
    const { seller, buyer, saleId } = await saleWithBackUp();
    await seller.call(routes.callOff, { ...on(saleId), body: { reason: 'Staying put' } });
    expect(JSON.stringify(await buyer.call(privacyRoutes.exportData))).not.toContain('Staying put');
    await admin.call(privacyStaffRoutes.purgeNow, { params: await seller.call(privacyRoutes.requestDeletion) });
    expect(await salesOf(buyer)).toMatchObject([{ id: saleId, other: null, home: null, reason: null }]);
  });
});

describe('the tracker', () => {
  test('is shared, and the first tick of a step stands', async () => {
    const { seller, buyer, chat, saleId } = await saleWithBackUp();
    await tick(seller, saleId, 'contractSigned');
    const { steps } = await tick(buyer, saleId, 'viewed');
    expect(steps).toMatchObject([
      { step: 'viewed', tickedBy: 'buyer' },
      { step: 'contractSigned', tickedBy: 'seller' },
    ]);
    const { lastSeq } = await chatOf(buyer, chat);
    expect((await tick(seller, saleId, 'viewed')).steps).toEqual(steps);
    expect((await chatOf(buyer, chat)).lastSeq).toBe(lastSeq);

    for (const member of [buyer, seller])
      expect((await untick(member, saleId, 'contractSigned')).steps).toHaveLength(1);
    expect((await buyer.refusal(routes.tickStep, { params: { id: saleId, step: 'paid' } })).fields).toHaveProperty(
      'step',
    );
  });

  test('settling sells the home and withdraws back-ups, and a mistaken tick can be undone', async () => {
    const { seller, buyer, backUp, backUpChat, backUpOffer, saleId } = await saleWithBackUp();
    for (const member of [buyer, seller]) expect((await tick(member, saleId, 'settled')).status).toBe('settled');
    expect(await stateOf(seller)).toBe('sold, looking');
    expect((await backUp.call(offerRoutes.read, on(backUpOffer.id))).status).toBe('withdrawn');
    expect((await backUp.refusal(offerRoutes.make, { ...on(backUpChat), body: offerInput() })).code).toBe('home_sold');
    expect((await seller.refusal(routes.callOff, on(saleId))).details).toEqual({ saleId, status: 'settled' });

    expect(await untick(seller, saleId, 'settled')).toMatchObject({ status: 'active', endedAt: null });
    expect(await stateOf(seller)).toBe('underOffer, looking');
  });

  test('a buyer who ticks "settled" and then blocks cannot leave the home sold', async () => {
    const { seller, buyer, saleId } = await saleWithBackUp();
    await tick(buyer, saleId, 'settled');
    await buyer.call(safetyRoutes.blockMember, on(seller.id));
    expect(await salesOf(seller)).toMatchObject([{ status: 'settled', isBlocked: true, other: null, terms: null }]);
    expect((await untick(seller, saleId, 'settled')).status).toBe('calledOff');
    expect(await stateOf(seller)).toBe('forSale, looking');
  });
});

describe('my move', () => {
  const half = (name: 'selling' | 'buying') => ({ params: { half: name } });

  test('a home under offer stays in Matches, tagged, and a sold one leaves but still opens from its chat', async () => {
    const { seller, buyer, saleId } = await saleWithBackUp();
    const onlooker = await addHomeowner(server);
    const card = async () => {
      const { items } = await onlooker.call(matchRoutes.list, { query: { limit: 100 } });
      return (items as Match[]).find(({ owner }) => owner.id === seller.id);
    };
    expect((await card())?.property.underOffer).toBe(true);
    await tick(buyer, saleId, 'settled');
    expect(await card()).toBeUndefined();
    expect((await buyer.send(matchRoutes.detail, on(matchIdOf(buyer.id, seller.id)))).status).toBe(200);
  });

  test('either half can be done elsewhere, unless it has a sale here', async () => {
    const { seller, backUp, backUpOffer } = await saleWithBackUp();
    expect((await seller.refusal(routes.markDoneElsewhere, half('selling'))).code).toBe('sale_under_way');
    expect((await seller.refusal(routes.finishMove)).code).toBe('move_unfinished');

    await backUp.call(routes.markDoneElsewhere, half('buying'));
    expect(await stateOf(backUp)).toBe('forSale, not looking');
    expect((await seller.call(offerRoutes.read, on(backUpOffer.id))).status).toBe('withdrawn');
    const marked = await backUp.call(routes.markDoneElsewhere, half('selling'));
    expect(await backUp.call(routes.markDoneElsewhere, half('selling'))).toEqual(marked);
    await backUp.call(routes.unmarkDoneElsewhere, half('buying'));
    expect(await stateOf(backUp)).toBe('sold, looking');
  });

  test('a purchase here takes the place of one marked as done elsewhere', async () => {
    const [buyer, seller] = [await addHomeowner(server), await addHomeowner(server)];
    await buyer.call(routes.markDoneElsewhere, half('buying'));
    const saleId = await agreeSale(buyer, seller, await connectMembers(server, buyer.id, seller.id));
    await seller.call(routes.callOff, on(saleId));
    expect((await buyer.call(routes.move)).buying).toMatchObject({ doneElsewhereAt: null, calledOff: { id: saleId } });
    expect(await stateOf(buyer)).toBe('forSale, looking');
  });

  test('the next home of someone who has moved inherits no chat, offer, sale or photo', async () => {
    const { seller, buyer, backUp, chat, backUpChat, saleId } = await saleWithBackUp();
    await seller.call(profileRoutes.addPhoto, { files: { photo: await plainJpeg() } });
    const oldHomeId = seller.profile.ownedProperty.id;
    expect((await seller.refusal(routes.startNewMove)).code).toBe('move_unfinished');
    const asked = await addHomeowner(server);
    await seller.call(matchRoutes.connect, on(matchIdOf(seller.id, asked.id)));
    await tick(seller, saleId, 'settled');
    await finishMove(seller);
    expect((await seller.refusal(matchRoutes.connect, on(matchIdOf(seller.id, asked.id)))).code).toBe('not_matching');
    expect((await asked.call(matchRoutes.counts)).incoming).toBe(0);
    expect(await buyer.call(matchRoutes.detail, on(matchIdOf(buyer.id, seller.id)))).toMatchObject({
      status: 'connected',
    });
    expect((await seller.call(routes.finishMove)).movedAt).not.toBeNull();
    expect(await stateOf(seller)).toBe('sold, not looking');
    expect((await seller.refusal(routes.unmarkDoneElsewhere, half('buying'))).code).toBe('move_ended');

    const nextHome = { body: profileInput({ ownedProperty: { beds: 5 } }) };
    const nextPhoto = { files: { photo: await plainJpeg() } };
    expect((await seller.refusal(profileRoutes.save, nextHome)).code).toBe('move_ended');
    expect((await seller.refusal(profileRoutes.addPhoto, nextPhoto)).code).toBe('move_ended');

    for (let tap = 0; tap < 2; tap++) await seller.call(routes.startNewMove);
    const next = await seller.call(profileRoutes.save, nextHome);
    expect(next.ownedProperty.id).not.toBe(oldHomeId);
    expect(next.ownedProperty.photos).toEqual([]);
    expect(await stateOf(seller)).toBe('forSale, looking');
    const fresh = { sales: [], calledOff: null, doneElsewhereAt: null, openOffers: 0 };
    expect(await seller.call(routes.move)).toEqual({ selling: fresh, buying: fresh, movedAt: null });
    expect((await seller.call(routes.offers, half('selling'))).items).toEqual([]);

    const oldHome = { id: oldHomeId, beds: 3, homeState: 'sold', hasMovedOut: true, thumbUrl: null };
    expect((await chatOf(buyer, chat)).pinnedProperty).toMatchObject(oldHome);
    expect((await buyer.call(routes.move)).buying.sales).toMatchObject([{ status: 'settled', home: { beds: 3 } }]);
    const offering = { ...on(backUpChat), body: offerInput() };
    expect((await backUp.refusal(offerRoutes.make, offering)).code).toBe('home_sold');
    expect((await seller.refusal(offerRoutes.make, offering)).code).toBe('move_ended');

    expect(await connectMembers(server, backUp.id, seller.id)).toBe(backUpChat);
    expect((await make(backUp, backUpChat)).propertyId).toBe(next.ownedProperty.id);
  });
});
