import { eq, or, sql, type SQL } from 'drizzle-orm';
import type { Work } from '../../db/transaction';
import { refreshScreens, STAFF } from '../../realtime/announce';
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
  refreshScreens(work, partnerIds, 'conversations', 'offers', 'matches', 'team', 'safety');
  refreshScreens(work, [STAFF], 'admin');
  return chats.map((chat) => chat.id);
}
