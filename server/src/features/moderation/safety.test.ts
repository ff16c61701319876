import {
  chatRoutes,
  matchIdOf,
  matchRoutes,
  offerRoutes,
  safetyRoutes as routes,
  staffRoutes,
} from '@movematch/domain';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  addHomeowner,
  connectPair,
  DATABASE_KINDS,
  startTestServer,
  type TestMember,
  type TestServer,
} from '../../testing';
import { messages } from '../chat/tables';

const ROUNDS = 4;
const offer = { amountAud: 900_000, settlementDate: '2099-01-01', conditions: '', acknowledgedNonBinding: true };

describe.each(DATABASE_KINDS)('blocking and reporting on the %s database', (database) => {
  let server: TestServer;

  beforeAll(async () => {
    server = await startTestServer({ database });
  });
  afterAll(() => server.close());

  async function expectHiddenFromEachOther(a: TestMember, b: TestMember) {
    const id = matchIdOf(a.id, b.id);
    for (const member of [a, b]) {
      expect((await member.call(chatRoutes.list)).items).toEqual([]);
      const { items } = await member.call(matchRoutes.list, { query: { limit: 100 } });
      expect(items).not.toContainEqual(expect.objectContaining({ id }));
      expect((await member.send(matchRoutes.connect, { params: { id } })).ok).toBe(false);
    }
  }

  test('a block hides the pair, withdraws offers and reaches both sockets', async () => {
    const { a, b, conversationId } = await connectPair(server);
    const params = { id: conversationId };
    const { id } = await b.call(offerRoutes.make, { params, body: offer });
    const sockets = [await a.openSocket(), await b.openSocket()];

    await a.call(routes.blockConversation, { params });
    for (const socket of sockets) {
      expect(await socket.next('conversation.blocked')).toEqual({ conversationId });
      expect(await socket.next('offer.updated')).toMatchObject({ id, status: 'withdrawn' });
      await socket.next('changed', ({ topics }) => topics.includes('matches'));
      socket.io.emit('message.send', { clientId: 'late', conversationId, text: 'Hello?' });
      expect(await socket.next('message.error')).toMatchObject({ code: 'conversation_blocked' });
      socket.io.close();
    }
    await expectHiddenFromEachOther(a, b);
    expect(await a.call(routes.blockConversation, { params })).toEqual({ ok: true });
  });

  test('only a party can block or report a conversation, and nobody themselves', async () => {
    const { a, conversationId } = await connectPair(server);
    const stranger = await server.addMember();
    const reason = 'Rude';
    const statuses = await Promise.all([
      stranger.refusal(routes.blockConversation, { params: { id: conversationId } }),
      stranger.refusal(routes.report, { body: { conversationId, reportedId: a.id, reason } }),
      a.refusal(routes.blockMember, { params: { id: crypto.randomUUID() } }),
      a.refusal(routes.blockMember, { params: { id: a.id } }),
      a.refusal(routes.report, { body: { reportedId: a.id, reason } }),
      a.refusal(routes.report, { body: { conversationId, reportedId: stranger.id, reason } }),
      a.refusal(routes.report, { body: { reason } }),
      a.refusal(routes.report, { body: { conversationId, reason: ' ' } }),
    ]);
    expect(statuses.map(({ status }) => status)).toEqual([404, 404, 404, 400, 400, 400, 400, 400]);
    expect((await a.call(chatRoutes.list)).items).toHaveLength(1);
  });

  test('a message that races a block is either saved and acknowledged, or refused and absent', async () => {
    for (let round = 0; round < ROUNDS; round++) {
      const { a, b, conversationId } = await connectPair(server);
      const socket = await b.openSocket();
      const answer = new Promise<number>((resolve) =>
        socket.io.once('message.ack', () => resolve(1)).once('message.error', () => resolve(0)),
      );
      const saved = () => server.ctx.db.$count(messages, eq(messages.conversationId, conversationId));

      const block = a.call(routes.blockMember, { params: b }).then(saved);
      setTimeout(() => socket.io.emit('message.send', { clientId: 'race', conversationId, text: 'Hi' }), round * 4);
      const [savedWhenBlocked, acknowledged] = await Promise.all([block, answer]);
      expect([savedWhenBlocked, await saved()]).toEqual([acknowledged, acknowledged]);
      await expectHiddenFromEachOther(a, b);
      socket.io.close();
    }
  });

  test('a Connect that races a block never leaves an open conversation', async () => {
    for (let round = 0; round < ROUNDS; round++) {
      const [a, b] = [await addHomeowner(server), await addHomeowner(server)];
      const params = { id: matchIdOf(a.id, b.id) };
      await a.call(matchRoutes.connect, { params });
      const racers = [() => b.send(matchRoutes.connect, { params }), () => a.call(routes.blockMember, { params: b })];
      await Promise.all((round % 2 ? racers : racers.reverse()).map((race) => race()));
      await expectHiddenFromEachOther(a, b);
    }
  });

  test('someone who was blocked can still find and report the blocker, once', async () => {
    const { a, b, conversationId } = await connectPair(server);
    await a.call(routes.blockMember, { params: b });
    expect((await b.call(routes.pastConnections)).items).toEqual([
      {
        conversationId,
        memberId: a.id,
        member: { id: a.id, firstName: 'Alex', lastInitial: 'T' },
        connectedAt: expect.any(String),
      },
    ]);

    const reason = 'Asked me for a <b>deposit</b>';
    const [first, second] = await Promise.all([
      b.call(routes.report, { body: { reportedId: a.id, reason } }),
      b.call(routes.report, { body: { conversationId, reason } }),
    ]);
    expect(first).toMatchObject({ reporterId: b.id, reportedId: a.id, conversationId, reason, status: 'open' });
    expect(second).toEqual(first);
    const admin = await server.addAdmin();
    expect((await admin.call(staffRoutes.reports)).items).toMatchObject([{ id: first.id }]);
  });

  test('a member who is leaving can be reported, but is not named', async () => {
    const { a, b } = await connectPair(server);
    await a.update({ deletionRequestedAt: server.clock.now() });
    expect((await b.call(routes.pastConnections)).items).toMatchObject([{ memberId: a.id, member: null }]);
    expect(await b.call(routes.report, { body: { reportedId: a.id, reason: 'A scam' } })).toMatchObject({
      status: 'open',
    });
  });
});
