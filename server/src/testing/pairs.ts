import { randomUUID } from 'node:crypto';
import type { FrameRefusal, MessageAck } from '@movematch/domain';
import { matchChoices } from '../db/schema';
import { transact } from '../db/transaction';
import { openConversation } from '../features/chat';
import type { MemberHost } from './members';
import { addHomeowner, type TestHomeowner } from './profiles';
import type { RecordingSocket } from './socket';

export interface ConnectedPair {
  /** Connected first, so the conversation pins `b`'s home. */
  a: TestHomeowner;
  b: TestHomeowner;
  conversationId: string;
}

/** Two verified homeowners, Alex and Blair, in a new conversation. */
export async function connectPair(host: MemberHost): Promise<ConnectedPair> {
  const a = await addHomeowner(host, { firstName: 'Alex' });
  const b = await addHomeowner(host, { firstName: 'Blair' });
  return { a, b, conversationId: await connectMembers(host, a.id, b.id) };
}

/** Connects two members directly, as if each had tapped Connect. The conversation pins the second one's home. */
export function connectMembers({ ctx }: MemberHost, firstId: string, secondId: string): Promise<string> {
  return transact(ctx, async (work) => {
    const connectedAt = work.clock.now();
    const choices = [
      { userId: firstId, otherId: secondId, connectedAt },
      { userId: secondId, otherId: firstId, connectedAt },
    ];
    await work.db.insert(matchChoices).values(choices).onConflictDoNothing();
    return openConversation(work, { memberIds: [firstId, secondId], pinnedOwnerId: secondId });
  });
}

/** Sends text and waits for the server's answer, whichever it is. */
export function trySend(
  socket: RecordingSocket,
  conversationId: string,
  text: string,
  clientId: string = randomUUID(),
): Promise<MessageAck | FrameRefusal> {
  return new Promise((resolve) => {
    const hear = (answer: MessageAck | FrameRefusal): void => {
      if (answer.clientId !== clientId) return;
      socket.io.off('message.ack', hear).off('message.error', hear);
      resolve(answer);
    };
    socket.io.on('message.ack', hear).on('message.error', hear);
    socket.io.emit('message.send', { clientId, conversationId, text });
  });
}

/** Sends text that must be accepted. */
export async function sendText(...send: Parameters<typeof trySend>): Promise<MessageAck> {
  const answer = await trySend(...send);
  if ('code' in answer) throw new Error(`The message was refused: ${answer.code}`);
  return answer;
}
