import { DAY_MS, safetyRoutes, offerRoutes as routes, type ErrorBody } from '@movematch/domain';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  connectPair,
  DATABASE_KINDS,
  HEAD_STARTS,
  offerInput,
  race,
  startTestServer,
  tables,
  type TestServer,
} from '../../testing';
import { announceExpiredOffers } from './closing';

const errorOf = async (response: Response) => (await response.json()) as ErrorBody;

describe.each(DATABASE_KINDS)('races on the %s database', (database) => {
  let server: TestServer;
  beforeAll(async () => (server = await startTestServer({ database })));
  afterAll(() => server.close());

  const { offers } = tables;
  const stored = (conversationId: string) =>
    server.ctx.db.select().from(offers).where(eq(offers.conversationId, conversationId)).orderBy(offers.createdAt);
  const making = (id: string, clientId?: string) => ({ params: { id }, body: offerInput({ clientId }) });

  test('accept against withdraw: one wins, and the other is told which', async () => {
    const { a, b, conversationId } = await connectPair(server);
    for (const headStart of HEAD_STARTS) {
      const params = { id: (await a.call(routes.make, making(conversationId))).id };
      const [accept, withdraw] = await race(
        headStart,
        () => b.send(routes.accept, { params }),
        () => a.send(routes.withdraw, { params }),
      );
      const status = accept.ok ? 'accepted' : 'withdrawn';
      expect(await errorOf(accept.ok ? withdraw : accept)).toMatchObject({ code: 'offer_closed', details: { status } });
      expect((await a.call(routes.read, { params })).status).toBe(status);
    }
  });

  test('counter against expiry: a counter exists only if its parent was still open', async () => {
    for (const headStart of HEAD_STARTS) {
      const { a, b, conversationId } = await connectPair(server);
      const offer = await a.call(routes.make, making(conversationId));
      server.clock.advance(7 * DAY_MS - 60_000);
      await b.signInAgain();
      const expire = () => {
        server.clock.advance(60_000);
        return announceExpiredOffers(server.ctx);
      };

      const [counter] = await race(headStart, () => b.send(routes.counter, making(offer.id)), expire);
      await announceExpiredOffers(server.ctx);
      const statuses = (await stored(conversationId)).map((row) => row.status);
      expect(statuses).toEqual(counter.ok ? ['countered', 'open'] : ['expired']);
      if (!counter.ok) expect((await errorOf(counter)).details?.status).toBe('expired');
      server.clock.set(new Date());
    }
  });

  test('offers sent at once make one offer', async () => {
    const { a, b, conversationId } = await connectPair(server);
    const distinct = await Promise.all([1, 2, 3, 4].map(() => a.send(routes.make, making(conversationId))));
    expect(distinct.map((response) => response.status).sort()).toEqual([200, 409, 409, 409]);

    const retries = await Promise.all([1, 2, 3, 4].map(() => b.call(routes.make, making(conversationId, 'same'))));
    expect(new Set(retries.map((offer) => offer.id)).size).toBe(1);
    expect(await stored(conversationId)).toHaveLength(2);
  });

  test('offer against block: no open offer survives', async () => {
    for (const headStart of HEAD_STARTS) {
      const { a, b, conversationId } = await connectPair(server);
      const [offer] = await race(
        headStart,
        () => a.send(routes.make, making(conversationId)),
        () => b.call(safetyRoutes.blockConversation, { params: { id: conversationId } }),
      );
      expect((await stored(conversationId)).map((row) => row.status)).toEqual(offer.ok ? ['withdrawn'] : []);
      if (!offer.ok) expect((await errorOf(offer)).code).toBe('conversation_blocked');
    }
  });
});
