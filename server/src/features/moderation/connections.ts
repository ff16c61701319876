import { personOf, unlessFormer, type Page, type PageQuery, type PastConnection } from '@movematch/domain';
import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { keyset } from '../../db/keyset';
import { notFound } from '../../errors';
import { pageOf } from '../../http/cursors';
import { users } from '../accounts/tables';
import { conversationsOf, isBetween, partnerOf } from '../chat';
import { conversations } from '../chat/tables';

/** The other member of one of my conversations. Unlike chat's own check, it sees through a block. */
export async function partnerIn(ctx: AppContext, memberId: string, conversationId: string): Promise<string> {
  const [pair] = await ctx.db
    .select({ partnerId: partnerOf(memberId) })
    .from(conversations)
    .where(and(eq(conversations.id, conversationId), conversationsOf(memberId)));
  if (!pair) throw notFound('conversation');
  if (!pair.partnerId) throw notFound('member');
  return pair.partnerId;
}

export async function conversationBetween(ctx: AppContext, oneId: string, otherId: string): Promise<string | null> {
  const [found] = await ctx.db
    .select({ id: conversations.id })
    .from(conversations)
    .where(isBetween([oneId, otherId]));
  return found?.id ?? null;
}

export async function listPastConnections(
  ctx: AppContext,
  memberId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<PastConnection>> {
  const page = keyset('newest', conversations.createdAt, conversations.id, cursor);
  const rows = await ctx.db
    .select({
      conversationId: conversations.id,
      createdAt: conversations.createdAt,
      partner: { ...personOf(users), status: users.status },
    })
    .from(conversations)
    .innerJoin(users, eq(users.id, partnerOf(memberId)))
    .where(and(conversationsOf(memberId), page.where))
    .orderBy(...page.orderBy)
    .limit(limit + 1);
  const connections = rows.map(({ conversationId, createdAt, partner }) => ({
    conversationId,
    memberId: partner.id,
    member: unlessFormer(partner),
    connectedAt: createdAt.toISOString(),
  }));
  return pageOf(connections, limit, (connection) => [connection.connectedAt, connection.conversationId]);
}
