import { MAX_SEQ, seqSchema, type Message, type MessagesQuery, type Page } from '@movematch/domain';
import { and, between, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context';
import { perDb } from '../../db/database';
import { decodeCursor, encodeCursor } from '../../http/cursors';
import { requireParticipant } from './access';
import { messages } from './tables';

const positionSchema = z.tuple([z.enum(['after', 'before']), seqSchema]);
type Position = z.output<typeof positionSchema>;

/** A purged member's message is a placeholder. */
export function toMessage(row: typeof messages.$inferSelect): Message {
  const erased = row.senderId === null && { text: null, clientId: null };
  return { ...row, ...erased, sentAt: row.sentAt.toISOString(), readAt: row.readAt?.toISOString() ?? null };
}

// Seqs have no gaps, so a page is a closed range and no plan can read more than the page.
const rangeQuery = perDb((db) =>
  db
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.conversationId, sql.placeholder('conversationId')),
        between(messages.seq, sql.placeholder('first'), sql.placeholder('last')),
      ),
    )
    .orderBy(messages.seq)
    .prepare('message-range'),
);

async function readRange(ctx: AppContext, conversationId: string, first: number, last: number): Promise<Message[]> {
  return first > last ? [] : (await rangeQuery(ctx.db).execute({ conversationId, first, last })).map(toMessage);
}

function positionOf({ cursor, after, before, latest }: MessagesQuery): Position {
  if (cursor !== undefined) return decodeCursor(positionSchema, cursor);
  return before !== undefined || latest ? ['before', before ?? MAX_SEQ] : ['after', after ?? 0];
}

export async function listMessages(
  ctx: AppContext,
  memberId: string,
  conversationId: string,
  query: MessagesQuery,
): Promise<Page<Message>> {
  const [direction, seq] = positionOf(query);
  const { lastSeq } = await requireParticipant(ctx, memberId, conversationId);
  const isForwards = direction === 'after';
  const last = Math.min(lastSeq, isForwards ? seq + query.limit : seq - 1);
  const first = isForwards ? seq + 1 : Math.max(1, last - query.limit + 1);
  const hasMore = isForwards ? last < lastSeq : first > 1;
  return {
    items: await readRange(ctx, conversationId, first, last),
    nextCursor: hasMore ? encodeCursor([direction, isForwards ? last : first]) : null,
  };
}
