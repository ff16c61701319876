import type { FormerMember, Page } from '@movematch/domain';
import { and, eq, isNotNull, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { keyset } from '../../db/keyset';
import type { Work } from '../../db/transaction';
import { pageOf } from '../../http/cursors';
import { refreshScreens, STAFF } from '../../realtime/announce';
import { users } from '../accounts/tables';
import { conversations } from '../chat/tables';

const { memberAId, memberBId } = conversations;

export const conversationsOf = (memberId: string): SQL | undefined =>
  or(eq(memberAId, memberId), eq(memberBId, memberId));

const partnerOf = (memberId: string): SQL<string | null> =>
  sql`case when ${eq(memberAId, memberId)} then ${memberBId} else ${memberAId} end`;

/** Locks the member's conversations and tells staff and the other parties, after commit. Returns their ids. */
export async function alertPartners(work: Work, memberId: string): Promise<string[]> {
  const chats = await work.db
    .select({ id: conversations.id, partnerId: partnerOf(memberId) })
    .from(conversations)
    .where(conversationsOf(memberId))
    .orderBy(conversations.id)
    .for('no key update');
  const partnerIds = chats.flatMap((chat) => chat.partnerId ?? []);
  refreshScreens(work, partnerIds, 'privacy', 'conversations', 'offers', 'matches', 'team', 'safety');
  refreshScreens(work, [STAFF], 'admin');
  return chats.map((chat) => chat.id);
}

/** State and not an event, so that a device that was offline for the deletion or the purge still learns of it. */
export async function listFormerMembers(
  ctx: AppContext,
  memberId: string,
  { limit, cursor }: { limit: number; cursor?: string },
): Promise<Page<FormerMember>> {
  const page = keyset('newest', conversations.createdAt, conversations.id, cursor);
  const hasLeft = or(isNull(users.id), isNotNull(users.deletionRequestedAt));
  const rows = await ctx.db
    .select({ conversationId: conversations.id, createdAt: conversations.createdAt, partnerId: users.id })
    .from(conversations)
    .leftJoin(users, eq(users.id, partnerOf(memberId)))
    .where(and(conversationsOf(memberId), hasLeft, page.where))
    .orderBy(...page.orderBy)
    .limit(limit + 1);
  const formerMembers = rows.map((row) => ({ ...row, isPurged: row.partnerId === null }));
  return pageOf(formerMembers, limit, (row) => [row.createdAt, row.conversationId]);
}
