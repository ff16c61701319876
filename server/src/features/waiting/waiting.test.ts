import {
  DAY_MS,
  mailRoutes,
  matchIdOf,
  matchRoutes,
  noticeRoutes,
  offerRoutes,
  plusDays,
  safetyRoutes,
  saleRoutes,
  todayIn,
} from '@movematch/domain';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  addHomeowner,
  agreeSale,
  askToView,
  connectMembers,
  connectPair,
  DATABASE_KINDS,
  offerInput,
  startTestServer,
  viewingTime,
  type TestMember,
  type TestServer,
} from '../../testing';

describe.each(DATABASE_KINDS)('with no mail, on the %s database', (database) => {
  let server: TestServer;
  beforeAll(async () => void (server = await startTestServer({ database })));
  afterAll(() => server.close());

  const waiting = async (member: TestMember) => (await member.call(noticeRoutes.waiting)).items;
  const kinds = async (member: TestMember) => (await waiting(member)).map(({ kind }) => kind);

  test('the soonest deadline comes first, and what is answered or blocked leaves', async () => {
    const { a: buyer, b: seller, conversationId: id } = await connectPair(server);
    const [hidden, blocked] = [await addHomeowner(server), await addHomeowner(server, { firstName: 'Casey' })];
    const match = (other: TestMember) => ({ params: { id: matchIdOf(other.id, seller.id) } });
    for (const other of [hidden, blocked]) await other.call(matchRoutes.connect, match(other));
    await seller.call(matchRoutes.hide, match(hidden));
    const offer = await buyer.call(offerRoutes.make, { params: { id }, body: offerInput() });
    await askToView(buyer, id, viewingTime(3));

    expect(await waiting(seller)).toMatchObject([
      { kind: 'viewing', name: 'Alex T.', screen: `/chat/${id}` },
      { kind: 'offer', id: offer.id, dueAt: offer.expiresAt },
      { kind: 'connectRequested', name: 'Casey T.', screen: `/property/${match(blocked).params.id}` },
    ]);
    expect(await waiting(buyer)).toEqual([]);
    expect(await seller.call(mailRoutes.mailStatus)).toEqual({ status: 'off' });

    await seller.call(offerRoutes.decline, { params: offer });
    await blocked.call(safetyRoutes.blockMember, { params: seller });
    expect(await kinds(seller)).toEqual(['viewing']);
  });

  test("a sale's next step, a second purchase and a rejected check wait too", async () => {
    const { a: buyer, b: seller, conversationId } = await connectPair(server);
    const id = await agreeSale(buyer, seller, conversationId);
    await buyer.call(saleRoutes.tickStep, { params: { id, step: 'viewed' } });
    expect(await waiting(seller)).toMatchObject([
      { id, sale: { role: 'seller', step: 'agentsAppointed' }, screen: '/move' },
    ]);
    await buyer.call(saleRoutes.tickStep, { params: { id, step: 'contractSigned' } });
    expect(await waiting(seller)).toMatchObject([{ sale: { step: 'inspectionsAndFinance' } }]);

    const second = await addHomeowner(server);
    await agreeSale(buyer, second, await connectMembers(server, buyer.id, second.id));
    expect(await kinds(buyer)).toEqual(['choosePurchase', 'saleStep', 'saleStep']);
    await seller.call(saleRoutes.tickStep, { params: { id, step: 'settled' } });
    expect(await kinds(buyer)).toEqual(['choosePurchase', 'saleStep']);

    const rejected = await addHomeowner(server, { verified: false });
    await rejected.update({ verificationStatus: 'rejected' });
    expect(await kinds(rejected)).toEqual(['identityRejected']);
  });

  test('a Connect waits only while its sender takes part', async () => {
    const today = todayIn('NSW', server.clock.now());
    const asker = await addHomeowner(server, { timeframe: { earliest: today, latest: plusDays(today, 15) } });
    const member = await addHomeowner(server);
    await asker.call(matchRoutes.connect, { params: { id: matchIdOf(asker.id, member.id) } });
    expect(await kinds(member)).toEqual(['connectRequested']);
    server.clock.advance(17 * DAY_MS);
    expect(await kinds(await member.signInAgain())).toEqual([]);
  });

  test('the clock alone ends an offer and brings up lapsing dates', async () => {
    const today = plusDays(todayIn('WA', server.clock.now()), 1);
    server.clock.set(`${today}T12:00:00+08:00`);
    const member = await addHomeowner(server, { timeframe: { earliest: today, latest: plusDays(today, 15) } });
    const buyer = await addHomeowner(server);
    const params = { id: await connectMembers(server, buyer.id, member.id) };
    await buyer.call(offerRoutes.make, { params, body: offerInput() });
    const seen = [];
    for (const days of [6, 1.001, 1, 7, 1]) {
      server.clock.advance(days * DAY_MS);
      seen.push(await kinds(await member.signInAgain()));
    }
    expect(seen).toEqual([['offer'], [], ['datesLapsing'], ['datesLapsing'], ['datesLapsed']]);
  });
});
