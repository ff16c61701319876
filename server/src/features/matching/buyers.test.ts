import {
  chatRoutes,
  isNewSince,
  matchIdOf,
  matchRoutes,
  profileRoutes,
  safetyRoutes,
  saleRoutes,
  staffRoutes,
  type Match,
  type MatchFilterInput,
} from '@movematch/domain';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import {
  addHomeowner,
  agreeSale,
  connectMembers,
  finishMove,
  profileInput,
  reloadMarket,
  startTestServer,
  tables,
  type TestMember,
  type TestServer,
} from '../../testing';
import { setProgress } from '../../testing/modelledMarket';

const HOBART = { suburb: 'Sandy Bay', state: 'TAS', postcode: '7005' };

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  await server.ctx.db.delete(tables.homes);
  await server.ctx.db.delete(tables.users);
  await reloadMarket(server.ctx);
});

const add = (overrides: Parameters<typeof addHomeowner>[1] = {}) => addHomeowner(server, overrides);
/** Wants a default home, and owns one that scores 30 for a default member. */
const addDistantBuyer = () => add({ ownedProperty: { type: 'apartment', ...HOBART } });
const between = (a: TestMember, b: TestMember) => ({ params: { id: matchIdOf(a.id, b.id) } });
const cardsOf = async (member: TestMember, query: MatchFilterInput = {}) =>
  (await member.call(matchRoutes.list, { query })).items as Match[];

async function pinnedOwnerOf(conversationId = '') {
  const { conversations } = tables;
  return (await server.ctx.db.select().from(conversations).where(eq(conversations.id, conversationId)))[0]!
    .pinnedOwnerId;
}

test("a seller reaches a buyer whom their list never shows, and the chat pins the seller's home", async () => {
  const [seller, buyer] = [await add(), await addDistantBuyer()];
  expect(await cardsOf(seller)).toEqual([]);
  expect(await cardsOf(seller, { view: 'buyers' })).toMatchObject([{ score: 30, isBuyer: true, isSwap: false }]);

  const note = 'Our house may suit you.\nCome and look.';
  const asked = await seller.call(matchRoutes.connect, { ...between(seller, buyer), body: { note: ` ${note} ` } });
  expect(asked.request).toEqual({ about: 'myHome', note });
  expect(await cardsOf(seller, { view: 'waiting' })).toEqual([asked]);
  expect(await cardsOf(buyer, { view: 'incoming' })).toMatchObject([
    { fitsMe: true, isBuyer: false, request: { about: 'theirHome', note } },
  ]);

  const answer = { ...between(seller, buyer), body: { note: 'Gladly.', about: 'myHome' } };
  const { conversationId, request } = await buyer.call(matchRoutes.connect, answer);
  await buyer.call(matchRoutes.connect, answer);
  expect([await pinnedOwnerOf(conversationId), request]).toEqual([seller.id, null]);
  const { items } = await buyer.call(chatRoutes.messages, { params: { id: conversationId! } });
  expect(items.toSorted((a, b) => a.seq - b.seq)).toMatchObject([
    { senderId: seller.id, text: note },
    { senderId: buyer.id, text: 'Gladly.' },
  ]);
});

test('between a swap, the first Connect says which home is pinned', async () => {
  const me = await add();
  for (const about of ['myHome', 'theirHome', undefined]) {
    const other = await add();
    await me.call(matchRoutes.connect, { ...between(me, other), body: { about } });
    const { conversationId } = await other.call(matchRoutes.connect, between(me, other));
    expect(await pinnedOwnerOf(conversationId)).toBe(about === 'myHome' ? me.id : other.id);
  }
});

test('staff read a reported note even after it is withdrawn, until they decide', async () => {
  const [pest, member, admin] = [await add(), await add(), await server.addAdmin()];
  const pair = between(pest, member);
  const { fields } = await pest.refusal(matchRoutes.connect, { ...pair, body: { note: 'x'.repeat(301) } });
  expect(fields).toHaveProperty('note');
  await pest.call(matchRoutes.connect, { ...pair, body: { note: 'Send me your bank details' } });
  await pest.call(matchRoutes.withdraw, pair);
  await pest.call(matchRoutes.connect, pair);
  expect((await member.call(matchRoutes.detail, pair)).request).toEqual({ about: 'myHome', note: null });

  const params = await member.call(safetyRoutes.report, { body: { reportedId: pest.id, reason: 'A scam' } });
  expect((await admin.call(staffRoutes.report, { params })).hasEvidence).toBe(true);
  expect((await admin.call(staffRoutes.reportEvidence, { params })).connectNotes).toMatchObject([
    { text: 'Send me your bank details' },
  ]);
  await admin.call(staffRoutes.dismissReport, { params });
  expect((await admin.call(staffRoutes.reportEvidence, { params })).connectNotes).toEqual([]);
});

test('after a sale each goes on with the other half of their move, and a sold home leaves the list', async () => {
  const [seller, buyer, onlooker] = [await add(), await add(), await add()];
  await agreeSale(buyer, seller, await connectMembers(server, buyer.id, seller.id));
  const cardOf = (them: TestMember) => onlooker.call(matchRoutes.detail, between(onlooker, them));
  expect(await cardOf(seller)).toMatchObject({
    score: 100,
    property: { underOffer: true },
    fitsMe: false,
    isBuyer: true,
  });
  expect(await cardOf(buyer)).toMatchObject({ theirProgress: { isLooking: false }, fitsMe: true, isBuyer: false });
  expect(await onlooker.call(matchRoutes.counts)).toMatchObject({ total: 2, fits: 1, buyers: 1, swaps: 0 });
  expect(await seller.call(matchRoutes.counts)).toMatchObject({ fits: 2, buyers: 0 });
  expect(await buyer.call(matchRoutes.counts)).toMatchObject({ fits: 0, buyers: 2 });

  await setProgress(server, seller.id, { homeState: 'sold' });
  expect(await cardsOf(onlooker)).toMatchObject([{ owner: { id: buyer.id } }]);
  expect(await cardsOf(onlooker, { view: 'buyers' })).toMatchObject([{ theirProgress: { homeState: 'sold' } }]);
});

test('a new move inherits no Connect, and keeps a Hide', async () => {
  const [mover, partner, admirer, hidden] = [await add(), await add(), await add(), await add()];
  const conversationId = await connectMembers(server, mover.id, partner.id);
  await admirer.call(matchRoutes.connect, between(admirer, mover));
  await mover.call(matchRoutes.hide, between(mover, hidden));
  await finishMove(mover);
  await mover.call(saleRoutes.startNewMove);
  await mover.call(profileRoutes.save, { body: profileInput({}, server.clock.now()) });
  expect(await mover.call(matchRoutes.counts)).toMatchObject({ incoming: 0, hidden: 1 });
  expect(await partner.call(matchRoutes.detail, between(mover, partner))).toMatchObject({ status: 'suggested' });

  await mover.call(matchRoutes.connect, between(mover, partner));
  expect((await partner.call(matchRoutes.connect, between(mover, partner))).conversationId).toBe(conversationId);
});

test('each listed must-have is answered, and the filter keeps only homes with a yes to all', async () => {
  const me = await add({ wantedHome: { mustHaves: ['no stairs', 'Garden', 'A sea view'] } });
  const all = await add({ ownedProperty: { features: { singleLevel: true, garden: true } } });
  const some = await add({ ownedProperty: { features: { singleLevel: false } } });
  expect((await me.call(matchRoutes.detail, between(me, some))).mustHaves).toEqual([
    { feature: 'singleLevel', answer: 'no' },
    { feature: 'garden', answer: 'notStated' },
  ]);
  expect(await cardsOf(me, { mustHaves: true })).toMatchObject([{ owner: { id: all.id } }]);
});

test('a card is new when its home came after my last visit, and an edit does not make it new again', async () => {
  const [me, old] = [await add(), await add()];
  server.clock.advance(1000);
  const first = await me.call(matchRoutes.list, { query: { overview: true } });
  const visit = { at: first.overview!.asOf, seenIds: (first.items as Match[]).map(({ id }) => id) };
  server.clock.advance(1000);
  await old.call(profileRoutes.save, { body: profileInput({ ownedProperty: { cars: 2 } }, server.clock.now()) });
  const newcomer = await add();
  const marked = (await cardsOf(me)).filter((card) => isNewSince(visit, card));
  expect(marked.map(({ owner }) => owner.id)).toEqual([newcomer.id]);
});
