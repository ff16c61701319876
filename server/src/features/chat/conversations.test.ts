import { chatRoutes, matchIdOf, profileRoutes, safetyRoutes } from '@movematch/domain';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import {
  addHomeowner,
  connectMembers,
  connectPair,
  DATABASE_KINDS,
  profileInput,
  sendText,
  trySend,
  type TestMember,
  type TestServer,
} from '../../testing';
import { serveSuite } from '../../testing/suite';
import { users } from '../accounts/tables';
import { homes } from '../profile/tables';

describe.each(DATABASE_KINDS)('conversations on %s', (database) => {
  let server: TestServer;
  serveSuite(database, (started) => (server = started));

  const view = (member: TestMember, id: string) => member.call(chatRoutes.conversation, { params: { id } });
  const connect = (one: TestMember, other: TestMember) => connectMembers(server, one.id, other.id);

  test('both members see the same pinned home, and nothing private about each other', async () => {
    const { a, b, conversationId: id } = await connectPair(server);
    expect(await connect(b, a)).toBe(id);
    const [mine, theirs] = [await view(a, id), await view(b, id)];
    expect(mine.other).toEqual({ id: b.id, firstName: 'Blair', lastInitial: 'T' });
    for (const conversation of [mine, theirs])
      expect(conversation).toMatchObject({
        matchId: matchIdOf(a.id, b.id),
        participantIds: [a.id, b.id].sort(),
        pinnedPropertyId: b.profile.ownedProperty.id,
        pinnedProperty: { ownerId: b.id, suburb: 'Cottesloe' },
        otherProperty: { ownerId: a.id },
        lastMessage: null,
        readOnlyReason: null,
      });
    expect(JSON.stringify(mine)).not.toMatch(new RegExp(`${b.email}|estValue|status`));
    expect((await a.call(chatRoutes.list)).items).toEqual([mine]);
  });

  test('the list pages by latest activity, with unread counts, and drops a blocked conversation', async () => {
    const me = await addHomeowner(server);
    const chats = [];
    for (let count = 0; count < 3; count++) {
      const other = await addHomeowner(server);
      chats.push({ other, id: await connect(me, other), socket: await other.openSocket() });
    }
    for (const index of [2, 0, 1, 0]) {
      server.clock.advance(1000);
      await sendText(chats[index]!.socket, chats[index]!.id, `From ${index}`);
    }
    const first = await me.call(chatRoutes.list, { query: { limit: 2 } });
    const second = await me.call(chatRoutes.list, { query: { limit: 2, cursor: first.nextCursor! } });
    expect([...first.items, ...second.items].map((item) => [item.lastMessage?.text, item.unreadCount])).toEqual([
      ['From 0', 2],
      ['From 1', 1],
      ['From 2', 1],
    ]);
    expect(second.nextCursor).toBeNull();
    expect(await me.call(chatRoutes.unread)).toEqual({ unreadCount: 4 });

    const { other, id } = chats[0]!;
    await me.call(safetyRoutes.blockMember, { params: other });
    expect((await me.call(chatRoutes.list)).items).toHaveLength(2);
    expect((await other.call(chatRoutes.list)).items).toEqual([]);
    expect(await me.call(chatRoutes.unread)).toEqual({ unreadCount: 2 });
    for (const route of [chatRoutes.conversation, chatRoutes.messages])
      expect(await other.refusal(route, { params: { id } })).toMatchObject({ code: 'conversation_blocked' });
  });

  test('strangers and unverified members are refused, and a clientId belongs to one conversation', async () => {
    const { a, conversationId: id } = await connectPair(server);
    const [stranger, unverified] = [await server.addMember(), await server.addMember({ verified: false })];
    for (const route of [chatRoutes.conversation, chatRoutes.messages])
      expect(await stranger.refusal(route, { params: { id } })).toMatchObject({ code: 'not_found' });
    expect(await unverified.refusal(chatRoutes.list)).toMatchObject({ code: 'verification_required' });

    const socket = await a.openSocket();
    await sendText(socket, id, 'Hi', 'once');
    expect(await trySend(socket, await connect(a, stranger), 'Hi', 'once')).toMatchObject({ code: 'invalid_input' });
  });

  test("a partner's edit refreshes open screens", async () => {
    const { a, b, conversationId: id } = await connectPair(server);
    const socket = await a.openSocket();
    await b.call(profileRoutes.save, { body: profileInput({ ownedProperty: { beds: 5 } }) });
    await socket.next('changed', ({ topics }) => topics.includes('conversations'));
    expect((await view(a, id)).pinnedProperty?.beds).toBe(5);
  });

  test('a member who leaves is a former member at once, and the chat still reads after the purge', async () => {
    const { a, b, conversationId: id } = await connectPair(server);
    const [fromA, fromB] = [await a.openSocket(), await b.openSocket()];
    await sendText(fromA, id, 'Mine');
    fromB.io.emit('message.read', { conversationId: id, upTo: 1 });
    await sendText(fromB, id, 'Theirs');
    const texts = async () => (await a.call(chatRoutes.messages, { params: { id } })).items.map(({ text }) => text);
    const former = {
      other: null,
      matchId: null,
      participantIds: [a.id],
      pinnedProperty: null,
      pinnedPropertyId: null,
      otherProperty: { ownerId: a.id },
      otherReadSeq: 1,
      readOnlyReason: 'formerMember',
    };

    await b.update({ deletionRequestedAt: new Date() });
    expect(await view(a, id)).toMatchObject(former);
    expect(await texts()).toEqual(['Mine', 'Theirs']);

    await server.ctx.db.delete(homes).where(eq(homes.ownerId, b.id));
    await server.ctx.db.delete(users).where(eq(users.id, b.id));
    expect((await a.call(chatRoutes.list)).items).toMatchObject([
      { ...former, lastMessage: { senderId: null, text: null } },
    ]);
    expect(await texts()).toEqual(['Mine', null]);
    expect(await trySend(fromA, id, 'Hello?')).toMatchObject({ code: 'conversation_read_only' });
    fromA.io.emit('message.read', { conversationId: id, upTo: 2 });
    expect(await fromA.next('message.read', ({ readerId }) => readerId === a.id)).toMatchObject({ unreadCount: 0 });
  });
});
