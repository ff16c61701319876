import type { Conversation, Page, PageQuery } from '@movematch/domain';
import { and, eq, sql, sum, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { perDb, type Db } from '../../db/database';
import { keyset } from '../../db/keyset';
import { notFound } from '../../errors';
import { pageOf } from '../../http/cursors';
import { users } from '../accounts/tables';
import { offers } from '../offers/tables';
import { requireParticipant } from './access';
import { describeConversations, type InboxRow } from './describe';
import { partnerOf } from './pairs';
import { conversations, inboxEntries, messages } from './tables';

/** A badge shows "99+" at most, so the total need not visit more conversations than this. */
const MAX_UNREAD_CONVERSATIONS = 100;

const isMine = eq(inboxEntries.userId, sql.placeholder('memberId'));

interface InboxQuery {
  execute(values: { memberId: string; limit: number; id?: string }): Promise<InboxRow[]>;
  prepare(name: string): Pick<InboxQuery, 'execute'>;
}

/** The page is cut from the index before anything is joined to it. */
function inboxQuery(db: Db, filter?: SQL, cursor?: string): InboxQuery {
  const position = keyset('newest', inboxEntries.lastMessageAt, inboxEntries.conversationId, cursor);
  const page = db
    .select()
    .from(inboxEntries)
    .where(and(isMine, filter, position.where))
    .orderBy(...position.orderBy)
    .limit(sql.placeholder('limit'))
    .as('page');
  const { memberAId, homeAId, homeBId, pinnedOwnerId, lastSeq } = conversations;
  const { id, firstName, lastInitial, status, verificationStatus } = users;
  const { conversationId, lastMessageAt, unreadCount, readSeq, otherReadSeq } = page;
  return db
    .select({
      id: conversationId,
      lastMessageAt,
      unreadCount,
      readSeq,
      otherReadSeq,
      lastSeq,
      pinnedOwnerId,
      myHomeId: sql<string | null>`case ${memberAId} when ${page.userId} then ${homeAId} else ${homeBId} end`,
      theirHomeId: sql<string | null>`case ${memberAId} when ${page.userId} then ${homeBId} else ${homeAId} end`,
      openOffers: sql<InboxRow['openOffers']>`(
        select json_agg(json_build_object(
          'id', id, 'isForMe', to_user_id = ${page.userId}, 'amountAud', amount_aud, 'expiresAt', expires_at
        ) order by from_user_id = ${page.userId})
        from ${offers} where ${offers.conversationId} = ${conversations.id} and ${offers.status} = 'open'
      )`,
      other: { id, firstName, lastInitial, status, verificationStatus },
      lastMessage: messages,
    })
    .from(page)
    .innerJoin(conversations, eq(conversations.id, conversationId))
    .leftJoin(users, eq(id, partnerOf(page.userId)))
    .leftJoin(messages, and(eq(messages.conversationId, conversationId), eq(messages.seq, lastSeq)))
    .orderBy(sql`${lastMessageAt} desc, ${conversationId} desc`);
}

const firstPageQuery = perDb((db) => inboxQuery(db).prepare('inbox'));
const entryQuery = perDb((db) =>
  inboxQuery(db, eq(inboxEntries.conversationId, sql.placeholder('id'))).prepare('inbox-entry'),
);

const unreadQuery = perDb((db) => {
  const unread = db
    .select({ count: inboxEntries.unreadCount })
    .from(inboxEntries)
    .where(and(isMine, sql`${inboxEntries.unreadCount} > 0`))
    .limit(MAX_UNREAD_CONVERSATIONS)
    .as('unread');
  return db
    .select({ total: sum(unread.count) })
    .from(unread)
    .prepare('unread-total');
});

export async function listConversations(
  ctx: AppContext,
  memberId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<Conversation>> {
  const query = cursor === undefined ? firstPageQuery(ctx.db) : inboxQuery(ctx.db, undefined, cursor);
  const rows = await query.execute({ memberId, limit: limit + 1 });
  const { items, nextCursor } = pageOf(rows, limit, (row) => [row.lastMessageAt, row.id]);
  return { items: await describeConversations(ctx, memberId, items), nextCursor };
}

export async function readConversation(ctx: AppContext, memberId: string, id: string): Promise<Conversation> {
  const rows = await entryQuery(ctx.db).execute({ memberId, id, limit: 1 });
  const [conversation] = await describeConversations(ctx, memberId, rows);
  if (conversation) return conversation;
  // A blocked conversation has no entry either, and has its own refusal.
  await requireParticipant(ctx, memberId, id);
  throw notFound('conversation');
}

export async function countUnread(ctx: AppContext, memberId: string): Promise<number> {
  const [row] = await unreadQuery(ctx.db).execute({ memberId });
  return Number(row?.total ?? 0);
}
