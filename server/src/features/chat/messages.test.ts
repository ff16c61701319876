import { accountRoutes, chatRoutes, MAX_MESSAGE_LENGTH } from '@movematch/domain';
import { eq } from 'drizzle-orm';
import { describe, expect, test, vi } from 'vitest';
import { transact, type Work } from '../../db/transaction';
import { connectPair, DATABASE_KINDS, sendText, trySend, type TestMember, type TestServer } from '../../testing';
import { serveSuite } from '../../testing/suite';
import { lockMembers } from '../accounts';
import { users } from '../accounts/tables';
import { markBlocked } from './lifecycle';
import { messages } from './tables';

const upTo = (count: number) => Array.from({ length: count }, (_, index) => index + 1);
const seqsOf = (rows: { seq: number }[]) => rows.map(({ seq }) => seq);

describe.each(DATABASE_KINDS)('messages on %s', (database) => {
  let server: TestServer;
  serveSuite(database, (started) => (server = started));

  async function openChat() {
    const { a, b, conversationId: id } = await connectPair(server);
    return { a, b, id, fromA: await a.openSocket(), fromB: await b.openSocket() };
  }
  const page = (member: TestMember, id: string, query = {}) =>
    member.call(chatRoutes.messages, { params: { id }, query });
  const stored = (id: string, db = server.ctx.db) =>
    db.select().from(messages).where(eq(messages.conversationId, id)).orderBy(messages.seq);

  test('a message is acknowledged and reaches every device of both members exactly as typed', async () => {
    const { a, b, id, fromA, fromB } = await openChat();
    const secondDevice = await a.openSocket();
    const texts = [
      '  <b>"Hi"</b> & \\u0000 \'; --\r\n\t',
      '👨‍👩‍👧 مرحبا 你好 e\u0301',
      'null',
      '好'.repeat(MAX_MESSAGE_LENGTH),
    ];
    for (const [index, text] of texts.entries()) {
      const ack = await sendText(fromA, id, text);
      const unset = { offerId: null, viewingId: null, readAt: null };
      const message = { ...ack, seq: index + 1, senderId: a.id, kind: 'text', text, ...unset };
      for (const socket of [fromB, fromA, secondDevice]) expect(await socket.next('message.new')).toEqual(message);
      expect((await page(b, id, { after: index })).items).toEqual([message]);
    }
  });

  test('frames sent without waiting are stored in the order sent, with no gaps', async () => {
    const { id, fromA, fromB } = await openChat();
    await Promise.all(upTo(40).flatMap((n) => [sendText(fromA, id, `a${n}`), sendText(fromB, id, `b${n}`)]));
    const rows = await stored(id);
    expect(seqsOf(rows)).toEqual(upTo(80));
    for (const side of ['a', 'b'])
      expect(rows.map(({ text }) => text).filter((text) => text?.startsWith(side))).toEqual(
        upTo(40).map((n) => side + n),
      );
  });

  test('a repeat gets the first acknowledgement and is stored, broadcast and counted once', async () => {
    const { a, b, id, fromA, fromB } = await openChat();
    const sockets = [fromA, await a.openSocket(), await a.openSocket()];
    const acks = await Promise.all(sockets.map((socket) => sendText(socket, id, 'Hello', 'same')));
    expect(acks).toEqual([acks[0], acks[0], acks[0]]);

    expect(await sendText(fromB, id, 'My own ids are mine', 'same')).toMatchObject({ seq: 2 });
    expect(seqsOf(fromB.unclaimed('message.new'))).toEqual([1, 2]);
    expect(await b.call(chatRoutes.unread)).toEqual({ unreadCount: 1 });
    expect(fromB.unclaimed('notice')).toHaveLength(1);

    await transact(server.ctx, (work) => markBlocked(work, a.id, b.id));
    expect(await sendText(fromA, id, 'Hello', 'same')).toEqual(acks[0]);
    expect(await stored(id)).toHaveLength(2);
  });

  test.runIf(database === 'postgres')('a repeat delivers a message whose server died before broadcasting', async () => {
    const { id, fromA, fromB } = await openChat();
    const dead = vi.spyOn(server.ctx.bus, 'publish').mockReturnValue();
    const ack = await sendText(fromA, id, 'Hello', 'same');
    dead.mockRestore();
    expect(await sendText(fromA, id, 'Hello', 'same')).toEqual(ack);
    expect(await fromB.next('message.new')).toMatchObject(ack);
  });

  test('bad frames get a coded error that names the field, and change nothing', async () => {
    const { id, fromA } = await openChat();
    const good = { clientId: 'c', conversationId: id, text: 'Hi' };
    const frames: [string, unknown, string][] = [
      ['message.send', { ...good, text: '' }, 'text'],
      ['message.send', { ...good, text: ' \n ' }, 'text'],
      ['message.send', { ...good, text: 'x'.repeat(MAX_MESSAGE_LENGTH + 1) }, 'text'],
      ['message.send', { ...good, text: 'x'.repeat(100_000) }, 'text'],
      ['message.send', { ...good, text: 'a\u0000' }, 'text'],
      ['message.send', { ...good, text: '\ud83d' }, 'text'],
      ['message.send', { ...good, text: Buffer.from('Hi') }, 'text'],
      ['message.send', { ...good, clientId: 7 }, 'clientId'],
      ['message.send', { ...good, conversationId: 'nope' }, 'conversationId'],
      ['message.send', null, 'body'],
      ['message.send', 'Hi', 'body'],
      ['message.read', { conversationId: id, upTo: -1 }, 'upTo'],
      ['message.read', { conversationId: id, upTo: 1.5 }, 'upTo'],
      ['message.delete', good, 'event'],
    ];
    for (const [event, frame, field] of frames) {
      fromA.io.emit(event as 'message.send', frame as typeof good);
      const refusal = await fromA.next('message.error');
      expect([refusal.code, Object.keys(refusal.fields!)]).toEqual(['invalid_input', [field]]);
      if (field === 'text') expect(refusal).toMatchObject({ clientId: 'c', conversationId: id });
    }
    expect(await sendText(fromA, id, 'Hi', 'c')).toMatchObject({ seq: 1 });
  });

  test('standing is read for every frame, on a socket that is already open', async () => {
    const { a, b, id, fromA, fromB } = await openChat();
    const stranger = await (await server.addMember()).openSocket();
    expect(await trySend(stranger, id, 'Hi')).toMatchObject({ code: 'not_found' });
    stranger.io.emit('message.read', { conversationId: id, upTo: 1 });
    expect(await stranger.next('message.error', (refusal) => !refusal.clientId)).toMatchObject({ code: 'not_found' });

    const standings = [
      [{ verificationStatus: 'pending' }, 'verification_required', 'memberUnavailable'],
      [{ verificationStatus: 'verified', suspendedAt: new Date() }, 'suspended', 'memberUnavailable'],
      [{ suspendedAt: null, deletionRequestedAt: new Date() }, 'unauthenticated', 'formerMember'],
    ] as const;
    for (const [change, code, reason] of standings) {
      await a.update(change);
      expect(await trySend(fromA, id, 'Hi')).toMatchObject({ code });
      expect(await trySend(fromB, id, 'Hi')).toMatchObject({ code: 'conversation_read_only', details: { reason } });
    }

    await a.update({ deletionRequestedAt: null, paused: true });
    expect(await sendText(fromA, id, 'Paused members still chat')).toMatchObject({ seq: 1 });

    await transact(server.ctx, (work) => markBlocked(work, b.id, a.id));
    for (const socket of [fromA, fromB]) {
      expect(await socket.next('conversation.blocked')).toEqual({ conversationId: id });
      expect(await trySend(socket, id, 'Hi')).toMatchObject({ code: 'conversation_blocked' });
    }
    expect(await stored(id)).toHaveLength(1);
    expect(stranger.unclaimed('message.new')).toEqual([]);
  });

  const closings: Record<string, (work: Work, senderId: string, otherId: string) => Promise<unknown>> = {
    'a block': markBlocked,
    "the sender's suspension": (work, senderId) =>
      work.db.update(users).set({ suspendedAt: new Date() }).where(eq(users.id, senderId)),
    "the recipient's deletion": (work, _senderId, otherId) =>
      work.db.update(users).set({ deletionRequestedAt: new Date() }).where(eq(users.id, otherId)),
  };

  test.each(Object.entries(closings))('nothing is stored after %s that races with sends', async (_name, close) => {
    const { a, b, id, fromA, fromB } = await openChat();
    const sends = Promise.all(upTo(60).map((n) => trySend(fromA, id, `m${n}`)));
    await fromB.next('message.new');
    const seenByWinner = await transact(server.ctx, async (work) => {
      await close(work, a.id, b.id);
      const seen = await stored(id, work.db);
      // Holds the change uncommitted while more sends arrive.
      await new Promise((resolve) => setTimeout(resolve, 100));
      return seen;
    });
    const accepted = (await sends).flatMap((answer) => ('seq' in answer ? answer.seq : []));
    expect(await stored(id)).toEqual(seenByWinner);
    expect(accepted).toEqual(seqsOf(seenByWinner));
  });

  test.runIf(database === 'postgres')('a locked member delays only their own conversation', async () => {
    const [held, free] = [await openChat(), await openChat()];
    const { delayed } = await transact(server.ctx, async (work) => {
      await lockMembers(work, [held.b.id]);
      const delayed = sendText(held.fromA, held.id, 'Waits');
      await sendText(free.fromA, free.id, 'Goes');
      expect(await stored(held.id)).toEqual([]);
      return { delayed };
    });
    expect(await delayed).toMatchObject({ seq: 1 });
  });

  test('a read marker moves only forwards, stops at the end and stamps the messages read', async () => {
    const { a, b, id, fromA, fromB } = await openChat();
    for (const socket of [fromA, fromB, fromA, fromA]) await sendText(socket, id, 'Hi');
    for (const seq of [3, 1, 3]) fromB.io.emit('message.read', { conversationId: id, upTo: seq });
    const receipt = await fromA.next('message.read');
    expect(receipt).toMatchObject({ conversationId: id, readerId: b.id, upTo: 3, unreadCount: 1 });
    expect(await fromB.next('message.read')).toEqual(receipt);
    expect((await page(a, id)).items.map(({ readAt }) => readAt)).toEqual([receipt.readAt, null, receipt.readAt, null]);

    fromB.io.emit('message.read', { conversationId: id, upTo: 999 });
    expect(await fromA.next('message.read')).toMatchObject({ upTo: 4, unreadCount: 0 });
    await sendText(fromA, id, 'Still unread');
    const view = (member: TestMember) => member.call(chatRoutes.conversation, { params: { id } });
    expect(await view(a)).toMatchObject({ lastSeq: 5, readSeq: 0, otherReadSeq: 4, unreadCount: 1 });
    expect(await view(b)).toMatchObject({ lastSeq: 5, readSeq: 4, otherReadSeq: 0, unreadCount: 1 });
  });

  test('read markers from two devices that race with new messages keep the unread count true', async () => {
    const { b, id, fromA, fromB } = await openChat();
    const readers = [fromB, await b.openSocket()];
    for (let count = 0; count < 40; count++) {
      const sending = sendText(fromA, id, 'Hello');
      for (const { io } of readers) io.emit('message.read', { conversationId: id, upTo: 1000 });
      await sending;
    }
    for (const reader of readers) await sendText(reader, id, 'This follows my markers');
    const unread = (await stored(id)).filter(({ senderId, readAt }) => senderId !== b.id && !readAt);
    const { readSeq, unreadCount } = await b.call(chatRoutes.conversation, { params: { id } });
    expect(unreadCount).toBe(unread.length);
    expect(unread.filter(({ seq }) => seq <= readSeq)).toEqual([]);
    expect(readers.flatMap((reader) => reader.unclaimed('message.error'))).toEqual([]);
  });

  test("a read marker also takes a message's id or time, and passes over one that names nothing unread", async () => {
    const { id, fromA, fromB } = await openChat();
    const acks = [];
    for (const text of ['One', 'Two', 'Three']) {
      server.clock.advance(1000);
      acks.push(await sendText(fromA, id, text));
    }
    for (const marker of [id, '0000-01-01T00:00:00Z', acks[0]!.id, acks[0]!.id, acks[1]!.sentAt])
      fromB.io.emit('message.read', { conversationId: id, upTo: marker });
    expect(await fromA.next('message.read')).toMatchObject({ upTo: 1, unreadCount: 2 });
    expect(await fromA.next('message.read')).toMatchObject({ upTo: 2, unreadCount: 1 });
    expect(fromB.unclaimed('message.error')).toEqual([]);
  });

  test('history pages forwards and back, oldest first within each page', async () => {
    const { a, id, fromA } = await openChat();
    expect(await page(a, id, { latest: true })).toEqual({ items: [], nextCursor: null });
    await Promise.all(upTo(7).map(() => sendText(fromA, id, 'Hi')));
    async function walk(query: object): Promise<number[][]> {
      const { items, nextCursor } = await page(a, id, { ...query, limit: 3 });
      return [seqsOf(items), ...(nextCursor ? await walk({ ...query, cursor: nextCursor }) : [])];
    }
    expect(await walk({})).toEqual([[1, 2, 3], [4, 5, 6], [7]]);
    expect(await walk({ after: 4 })).toEqual([[5, 6, 7]]);
    expect(await walk({ after: 2 ** 31 - 1 })).toEqual([[]]);
    expect(await walk({ latest: true })).toEqual([[5, 6, 7], [2, 3, 4], [1]]);
    expect(await walk({ before: 4 })).toEqual([[1, 2, 3]]);
    expect(await walk({ before: 0 })).toEqual([[]]);
    for (const query of [{ after: 'x' }, { after: 2 ** 31 }, { after: 1, latest: true }, { cursor: 'x' }])
      expect(await a.refusal(chatRoutes.messages, { params: { id }, query })).toMatchObject({ status: 400 });
  });

  test("a notice names the sender and obeys the recipient's toggle", async () => {
    const { b, id, fromA, fromB } = await openChat();
    await sendText(fromA, id, 'One');
    expect(await fromB.next('notice')).toEqual({ kind: 'message', fromName: 'Alex T.', conversationId: id });
    await b.call(accountRoutes.saveNotifications, { body: { message: false } });
    await sendText(fromA, id, 'Two');
    await sendText(fromB, id, 'Three');
    expect(fromB.unclaimed('notice')).toEqual([]);
  });
});
