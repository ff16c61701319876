import { matchIdOf, readOnlyReasonFor, unlessFormer, type Conversation, type WaitingOffer } from '@movematch/domain';
import type { AppContext } from '../../context';
import type { Member } from '../accounts';
import { loadHomeSummaries } from '../profile';
import { toMessage } from './messages';
import type { messages } from './tables';

export interface InboxRow extends Pick<Conversation, 'id' | 'lastSeq' | 'unreadCount' | 'readSeq' | 'otherReadSeq'> {
  lastMessageAt: Date;
  pinnedOwnerId: string | null;
  myHomeId: string | null;
  theirHomeId: string | null;
  other: Omit<Member, 'role' | 'notifications'> | null;
  lastMessage: typeof messages.$inferSelect | null;
  /** Stored as open, so the clock may have expired them. The other member's comes first. */
  openOffers: WaitingOffer[] | null;
}

function waitingOffer({ openOffers }: InboxRow, now: Date): WaitingOffer | null {
  const offer = openOffers?.find(({ expiresAt }) => new Date(expiresAt) > now);
  return offer ? { ...offer, expiresAt: new Date(offer.expiresAt).toISOString() } : null;
}

export async function describeConversations(
  ctx: AppContext,
  memberId: string,
  rows: InboxRow[],
): Promise<Conversation[]> {
  const homes = await loadHomeSummaries(
    ctx,
    rows.flatMap((row) => [row.myHomeId, row.theirHomeId]),
    memberId,
  );
  const now = ctx.clock.now();

  return rows.map((row) => {
    const other = unlessFormer(row.other);
    const myHome = homes.get(row.myHomeId) ?? null;
    const theirHome = (other && homes.get(row.theirHomeId)) ?? null;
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
      waitingOffer: waitingOffer(row, now),
      readOnlyReason: readOnlyReasonFor(row.other),
    };
  });
}
