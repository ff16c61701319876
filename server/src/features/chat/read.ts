import { idSchema, type ReadFrame } from '@movematch/domain';
import { and, between, eq, gt, max, ne, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { theRow } from '../../errors';
import { emitTo } from '../../realtime/announce';
import { transactAs } from '../accounts';
import { lockConversation } from './access';
import { inboxEntries, messages } from './tables';

/** The seq that a frame names. An id or a time is sought only past the marker, since messages are indexed by seq. */
async function seqNamedBy(ctx: AppContext, { conversationId, upTo }: ReadFrame, readSeq: number): Promise<number> {
  if (typeof upTo === 'number') return upTo;
  const isNamed = idSchema.safeParse(upTo).success
    ? eq(messages.id, upTo)
    : sql`extract(epoch from ${messages.sentAt}) * 1000 <= ${Date.parse(upTo)}`;
  const [found] = await ctx.db
    .select({ seq: max(messages.seq) })
    .from(messages)
    .where(and(eq(messages.conversationId, conversationId), gt(messages.seq, readSeq), isNamed));
  return found?.seq ?? readSeq;
}

/** Moves a member's read marker, never back or past the end. It touches only the messages newly read. */
export function markRead(ctx: AppContext, readerId: string, frame: ReadFrame): Promise<void> {
  const { conversationId } = frame;
  const inConversation = eq(inboxEntries.conversationId, conversationId);
  const mine = and(inConversation, eq(inboxEntries.userId, readerId));

  return transactAs(ctx, { id: readerId, access: 'verified' }, async (work) => {
    const { lastSeq, otherId } = await lockConversation(work, readerId, conversationId);
    const entry = theRow(await work.db.select().from(inboxEntries).where(mine));
    const upTo = Math.min(await seqNamedBy(work, frame, entry.readSeq), lastSeq);
    if (upTo <= entry.readSeq) return;

    const readAt = work.clock.now();
    const newlyRead = await work.db
      .update(messages)
      .set({ readAt })
      .where(
        and(
          eq(messages.conversationId, conversationId),
          between(messages.seq, entry.readSeq + 1, upTo),
          sql`${messages.senderId} is distinct from ${readerId}`,
        ),
      )
      .returning({ seq: messages.seq });
    const unreadCount = entry.unreadCount - newlyRead.length;
    await work.db.update(inboxEntries).set({ readSeq: upTo, unreadCount }).where(mine);
    await work.db
      .update(inboxEntries)
      .set({ otherReadSeq: upTo })
      .where(and(inConversation, ne(inboxEntries.userId, readerId)));

    const receipt = { conversationId, readerId, upTo, readAt: readAt.toISOString(), unreadCount };
    const members = otherId ? [readerId, otherId] : [readerId];
    work.afterCommit((committed) => emitTo(committed, members, 'message.read', receipt));
  });
}
