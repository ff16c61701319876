import { accountRoutes, isRetryable, MAX_MESSAGE_LENGTH, type FrameRefusal } from '@movematch/domain';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { sessions } from '../features/accounts/tables';
import {
  connectPair,
  createScratchDatabase,
  RecordingSocket,
  sendText,
  signInAs,
  startTestServer,
  TEST_POSTGRES_URL,
  trySend,
  type TestServer,
} from '../testing';

describe('one server', () => {
  let server: TestServer;
  beforeAll(async () => void (server = await startTestServer({ env: { RATE_LIMIT_SCALE: '0.1' } })));
  afterAll(() => server.close());

  test('a flood is refused on all of a member’s sockets until its minute is up, and stores nothing more', async () => {
    const { a, b, conversationId } = await connectPair(server);
    const socket = await a.openSocket();
    const answers = await Promise.all(Array.from({ length: 40 }, () => trySend(socket, conversationId, 'Hi')));
    expect(answers.map((answer) => 'code' in answer && answer.code)).toEqual([
      ...Array(30).fill(false),
      ...Array(10).fill('rate_limited'),
    ]);
    const refusal = (await trySend(await a.openSocket(), conversationId, 'Hi')) as FrameRefusal;
    expect(isRetryable(refusal)).toBe(true);
    expect(await sendText(await b.openSocket(), conversationId, 'Not held up')).toMatchObject({ seq: 31 });

    server.clock.advance(Number(refusal.details?.retryAfterSeconds) * 1000);
    expect(await sendText(socket, conversationId, 'Hi', refusal.clientId)).toMatchObject({ seq: 32 });
  });

  test('a session that keeps reconnecting waits out its minute, and holds up no other', async () => {
    const member = await server.addMember();
    for (let turn = 0; turn < 30; turn++) (await member.openSocket()).io.disconnect();
    await expect(member.openSocket()).rejects.toMatchObject({ data: { code: 'rate_limited' } });
    expect((await (await signInAs(server, member)).openSocket()).io.connected).toBe(true);

    server.clock.advance(60_000);
    expect((await member.openSocket()).io.connected).toBe(true);
  });

  test.each([{ toString: 1 }, 7, null])('a handshake with the token %j is refused', async (token) => {
    await expect(RecordingSocket.open(server.url, token as never)).rejects.toMatchObject({
      data: { code: 'unauthenticated' },
    });
  });

  test.each(['error', 7, 'message.send'])(
    'a malformed %j frame is refused, and the socket carries on',
    async (event) => {
      const { a, conversationId } = await connectPair(server);
      const socket = await a.openSocket();
      socket.io.emit(event as 'message.send', { toString: 1, clientId: { toString: 1 }, conversationId: [] } as never);
      expect((await socket.next('message.error')).code).toBe('invalid_input');
      await sendText(socket, conversationId, 'Still here');
    },
  );

  test('a socket whose session ends during the handshake is closed', async () => {
    const member = await server.addMember();
    const { connections, db } = server.ctx;
    const add = connections.add.bind(connections);
    // The session goes after the token was checked, with no announcement that this socket could have heard.
    vi.spyOn(connections, 'add').mockImplementationOnce((socket) => {
      void db.delete(sessions).where(eq(sessions.userId, member.id)).execute();
      add(socket);
    });
    const socket = await member.openSocket();
    await socket.next('session.ended');
    expect(connections.of(member.id)).toEqual([]);
  });
});

test.runIf(TEST_POSTGRES_URL)('two servers share one order of messages, and one end to a session', async () => {
  const scratch = await createScratchDatabase();
  const env = { DATABASE_URL: scratch.url, SECRET_KEY: 'ab'.repeat(32) };
  const [one, two] = [await startTestServer({ env }), await startTestServer({ env })];
  onTestFinished(async () => void (await Promise.all([one.close(), two.close()]).then(scratch.drop)));

  const { a, b, conversationId } = await connectPair(one);
  const sockets = [await a.openSocket(), await RecordingSocket.open(two.url, b.token)];
  const text = '好'.repeat(MAX_MESSAGE_LENGTH);
  const seqs = Array.from({ length: 40 }, (_, index) => index + 1);
  const acks = await Promise.all(seqs.map((seq) => sendText(sockets[seq % 2]!, conversationId, text)));
  expect(acks.map(({ seq }) => seq).sort((x, y) => x - y)).toEqual(seqs);
  for (const socket of sockets)
    for (const ack of acks)
      expect(await socket.next('message.new', ({ id }) => id === ack.id)).toMatchObject({ ...ack, text });

  await b.call(accountRoutes.signOut, { body: { refreshToken: b.refreshToken } });
  await sockets[1]!.next('session.ended');
});
