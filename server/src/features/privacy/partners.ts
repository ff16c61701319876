import type { Work } from '../../db/transaction';
import { refreshScreens, STAFF } from '../../realtime/announce';
import { conversationsOf, partnerOf } from '../chat';
import { conversations } from '../chat/tables';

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
