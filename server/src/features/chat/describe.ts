import {
  matchIdOf,
  readOnlyReasonFor,
  type Conversation,
  type ConversationHome,
  type PublicProperty,
} from '@movematch/domain';
import type { AppContext } from '../../context';
import type { Member } from '../accounts';
import { loadPublicHomes } from '../profile';
import { toMessage } from './messages';
import type { messages } from './tables';

export interface InboxRow extends Pick<Conversation, 'id' | 'lastSeq' | 'unreadCount' | 'readSeq' | 'otherReadSeq'> {
  lastMessageAt: Date;
  pinnedOwnerId: string | null;
  other: Omit<Member, 'role' | 'notifications'> | null;
  lastMessage: typeof messages.$inferSelect | null;
}

/** From the moment a member asks for deletion, nothing of theirs is shown. */
const visibleOther = ({ other }: InboxRow): InboxRow['other'] =>
  readOnlyReasonFor(other) === 'formerMember' ? null : other;

function homeOf(homes: Map<string, PublicProperty>, ownerId: string | undefined): ConversationHome | null {
  const home = ownerId && homes.get(ownerId);
  return home ? { ...home, ownerId, thumbUrl: home.photos[0]?.thumbUrl ?? null } : null;
}

export async function describeConversations(
  ctx: AppContext,
  memberId: string,
  rows: InboxRow[],
): Promise<Conversation[]> {
  if (rows.length === 0) return [];
  const homes = await loadPublicHomes(ctx, [memberId, ...rows.flatMap((row) => visibleOther(row)?.id ?? [])], memberId);
  const myHome = homeOf(homes, memberId);

  return rows.map((row) => {
    const other = visibleOther(row);
    const theirHome = homeOf(homes, other?.id);
    const [pinnedProperty, otherProperty] = row.pinnedOwnerId === memberId ? [myHome, theirHome] : [theirHome, myHome];
    return {
      ...row,
      matchId: other && matchIdOf(memberId, other.id),
      participantIds: other ? [memberId, other.id].sort() : [memberId],
      other,
      pinnedPropertyId: pinnedProperty?.id ?? null,
      pinnedProperty,
      otherProperty,
      lastMessage: row.lastMessage && toMessage(row.lastMessage),
      lastMessageAt: row.lastMessageAt.toISOString(),
      readOnlyReason: readOnlyReasonFor(row.other),
    };
  });
}
