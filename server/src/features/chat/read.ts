import { idSchema, type ReadFrame } from '@movematch/domain';
import { and, eq, gt, max, sql } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { AppContext } from '../../context';
import { emitTo } from '../../realtime/announce';
import { transactAs } from '../accounts';
import { lockConversation } from './access';
import { CAN_CHAT } from './append';
import { inboxEntries, messages } from './tables';

interface ReadRow {
  otherId: string | null;
  upTo: number;
  /** Null if the marker was already there. */
  unreadCount: number | null;
}

/**
 * One statement, because there is a receipt for nearly every message. It locks the reader, the conversation and the
 * entry in that order. `seen` is not locked, so the marker never passes a message that this statement cannot see.
 */
const MARK_READ = new PgDialect().sqlToQuery(sql`
  with marker as materialized (
    select chat.other_id, entry.read_seq, least($3::int, seen.last_seq) as up_to
    from conversations as seen,
    lateral (select id from users where id = $2::uuid and ${CAN_CHAT} for share) as reader,
    lateral (
      select id, case member_a_id when reader.id then member_b_id else member_a_id end as other_id from conversations
      where id = seen.id and reader.id in (member_a_id, member_b_id) and blocked_at is null
      for no key update) as chat,
    lateral (
      select read_seq from inbox_entries where conversation_id = chat.id and user_id = reader.id
      for no key update) as entry
    where seen.id = $1::uuid
  ), newly_read as (
    update messages set read_at = $4::text::timestamptz
    where conversation_id = $1 and sender_id is distinct from $2
      and seq > (select read_seq from marker) and seq <= (select up_to from marker)
    returning seq
  ), mine as (
    update inbox_entries set read_seq = up_to, unread_count = unread_count - (select count(*) from newly_read)
    from marker where conversation_id = $1 and user_id = $2 and up_to > marker.read_seq
    returning unread_count
  ), theirs as (
    update inbox_entries set other_read_seq = up_to
    from marker where conversation_id = $1 and user_id <> $2 and up_to > marker.read_seq
  )
  select other_id as "otherId", up_to as "upTo", (select unread_count from mine) as "unreadCount" from marker`).sql;

/** The seq that a frame names. An id or a time is sought only past the marker, since messages are indexed by seq. */
async function seqNamedBy(ctx: AppContext, readerId: string, { conversationId, upTo }: ReadFrame): Promise<number> {
  if (typeof upTo === 'number') return upTo;
  const isNamed = idSchema.safeParse(upTo).success
    ? eq(messages.id, upTo)
    : sql`extract(epoch from ${messages.sentAt}) * 1000 <= ${Date.parse(upTo)}`;
  const marker = ctx.db
    .select({ seq: inboxEntries.readSeq })
    .from(inboxEntries)
    .where(and(eq(inboxEntries.conversationId, conversationId), eq(inboxEntries.userId, readerId)));
  const [found] = await ctx.db
    .select({ seq: max(messages.seq) })
    .from(messages)
    .where(and(eq(messages.conversationId, conversationId), gt(messages.seq, marker), isNamed));
  return found?.seq ?? 0;
}

/** Moves a member's read marker, never back or past the end. It touches only the messages newly read. */
export async function markRead(ctx: AppContext, readerId: string, frame: ReadFrame): Promise<void> {
  const { conversationId } = frame;
  const seq = await seqNamedBy(ctx, readerId, frame);
  const readAt = ctx.clock.now().toISOString();
  const [row] = await ctx.database.run<ReadRow>('mark-read', MARK_READ, [conversationId, readerId, seq, readAt]);
  if (!row) {
    // The usual checks throw the refusal that says why.
    await transactAs(ctx, { id: readerId, access: 'verified' }, (work) =>
      lockConversation(work, readerId, conversationId),
    );
    return;
  }
  const { otherId, upTo, unreadCount } = row;
  if (unreadCount === null) return;
  const receipt = { conversationId, readerId, upTo, readAt, unreadCount };
  emitTo(ctx, otherId ? [readerId, otherId] : [readerId], 'message.read', receipt);
}
