import type { Message, MessageAck, SendFrame } from '@movematch/domain';
import { and, eq } from 'drizzle-orm';
import { perServer, type AppContext } from '../../context';
import { invalid, Refusal } from '../../errors';
import { emitTo } from '../../realtime/announce';
import { actInConversation } from './access';
import { appendMessage } from './append';
import { mayBeUnheard } from './broadcasts';
import { GroupCommit } from './groupCommit';
import { toMessage } from './messages';
import { messages } from './tables';

const groupCommitOf = perServer(() => new GroupCommit());

async function findOriginal(ctx: AppContext, senderId: string, frame: SendFrame): Promise<Message | undefined> {
  const [row] = await ctx.db
    .select()
    .from(messages)
    .where(and(eq(messages.senderId, senderId), eq(messages.clientId, frame.clientId)));
  if (row && row.conversationId !== frame.conversationId)
    throw invalid({ clientId: 'This clientId was already used in another conversation.' });
  return row && toMessage(row);
}

/** For a frame that the group commit passed over: waits for the locks, then repeats, stores or refuses it. */
async function sendAlone(ctx: AppContext, senderId: string, frame: SendFrame): Promise<Message> {
  try {
    return await actInConversation(ctx, senderId, frame.conversationId, async (work) => {
      const original = await findOriginal(work, senderId, frame);
      if (!original) return appendMessage(work, { kind: 'text', text: frame.text, clientId: frame.clientId });
      if (mayBeUnheard(work, original))
        work.afterCommit((committed) => emitTo(committed, [work.other.id, senderId], 'message.new', original));
      return original;
    });
  } catch (error) {
    // A message that was stored before the conversation closed was still sent.
    const original = error instanceof Refusal && (await findOriginal(ctx, senderId, frame));
    if (!original) throw error;
    return original;
  }
}

export async function sendText(ctx: AppContext, senderId: string, frame: SendFrame): Promise<MessageAck> {
  const stored = await groupCommitOf(ctx).add(ctx, { ...frame, senderId, kind: 'text' });
  const { id, conversationId, seq, sentAt } = stored ?? (await sendAlone(ctx, senderId, frame));
  return { clientId: frame.clientId, id, conversationId, seq, sentAt };
}
