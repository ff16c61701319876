import { MAX_SEQ, seqSchema, type Evidence, type Page } from '@movematch/domain';
import { and, desc, eq, lt } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { Refusal } from '../../errors';
import { decodeCursor, pageOf } from '../../http/cursors';
import { recordStaffAction } from '../audit';
import { messages } from '../chat/tables';
import { offers } from '../offers/tables';
import { readReport } from './reportQueue';

/** Pages back through the whole conversation, so that chatter cannot bury what was reported. */
export async function readEvidence(
  ctx: AppContext,
  staffId: string,
  reportId: string,
  { limit, cursor }: { limit: number; cursor?: string },
): Promise<Page<Evidence>> {
  const before = cursor === undefined ? MAX_SEQ : decodeCursor(seqSchema, cursor);
  const { conversationId, hasEvidence, reportedId } = await readReport(ctx, reportId);
  if (!conversationId) return { items: [], nextCursor: null };
  if (!hasEvidence) throw new Refusal('forbidden', 'This report is closed, so its conversation is private again.');

  const { id, amountAud, conditions, swapNote } = offers;
  const { seq, senderId, text, sentAt } = messages;
  const rows = await ctx.db
    .select({ seq, senderId, text, sentAt, offer: { id, amountAud, conditions, swapNote } })
    .from(messages)
    // An answer to an offer names it too, but its sender may not have written it.
    .leftJoin(offers, and(eq(offers.id, messages.offerId), eq(messages.kind, 'offer')))
    .where(and(eq(messages.conversationId, conversationId), lt(seq, before)))
    .orderBy(desc(seq))
    .limit(limit + 1);
  await recordStaffAction(ctx, { staffId, action: 'report.viewChat', memberId: reportedId, recordId: reportId });
  const evidence = rows.map((row) => ({ ...row, sentAt: row.sentAt.toISOString() }));
  return pageOf(evidence, limit, (message) => message.seq);
}
