import {
  MAX_PAGE_SIZE,
  MAX_SEQ,
  seqSchema,
  type Evidence,
  type Page,
  type PageQuery,
  type ReportedNote,
} from '@movematch/domain';
import { and, desc, eq, lt } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { Refusal } from '../../errors';
import { decodeCursor, pageOf } from '../../http/cursors';
import { recordStaffAction } from '../audit';
import { messages } from '../chat/tables';
import { connectNotes } from '../matching/tables';
import { offers } from '../offers/tables';
import { readReport } from './reportQueue';

/** The latest that came with a Connect, even one that was withdrawn since. */
async function readNotes(ctx: AppContext, senderId: string, recipientId: string): Promise<ReportedNote[]> {
  const notes = await ctx.db
    .select()
    .from(connectNotes)
    .where(and(eq(connectNotes.senderId, senderId), eq(connectNotes.recipientId, recipientId)))
    .orderBy(desc(connectNotes.sentAt))
    .limit(MAX_PAGE_SIZE);
  return notes.map(({ id, text, sentAt }) => ({ id, text, sentAt: sentAt.toISOString() }));
}

/** Pages back through the whole conversation, so that chatter cannot bury what was reported. */
export async function readEvidence(
  ctx: AppContext,
  staffId: string,
  reportId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<Evidence> & { connectNotes: ReportedNote[] }> {
  const before = cursor === undefined ? MAX_SEQ : decodeCursor(seqSchema, cursor);
  const { conversationId, hasEvidence, reportedId, reporterId } = await readReport(ctx, reportId);
  if (!conversationId && !hasEvidence) return { items: [], nextCursor: null, connectNotes: [] };
  if (!hasEvidence) throw new Refusal('forbidden', 'This report is closed, so its conversation is private again.');
  await recordStaffAction(ctx, { staffId, action: 'report.viewChat', memberId: reportedId, recordId: reportId });
  const notes = reporterId && cursor === undefined ? await readNotes(ctx, reportedId, reporterId) : [];
  if (!conversationId) return { items: [], nextCursor: null, connectNotes: notes };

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
  const evidence = rows.map((row) => ({ ...row, sentAt: row.sentAt.toISOString() }));
  return { ...pageOf(evidence, limit, (message) => message.seq), connectNotes: notes };
}
