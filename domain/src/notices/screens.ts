import { matchIdOf } from '../matching/matchId';
import type { NoticeKind } from './kinds';
import type { WaitingKind } from './waiting';

interface Subject {
  userId: string;
  otherId: string | null;
  conversationId: string | null;
  recordId: string | null;
}

/** The path of the app's screen where a member can act on a notice, or on something that waits for them. */
export function screenFor(
  kind: NoticeKind | WaitingKind,
  { userId, otherId, conversationId, recordId }: Subject,
): string {
  switch (kind) {
    case 'passwordChanged':
    case 'emailChanged':
    case 'deletionRequested':
      return '/settings';
    case 'identityRejected':
      return '/verify';
    case 'contactAssigned':
      return '/team';
    case 'saleCalledOff':
    case 'saleStep':
    case 'chooseBuyer':
    case 'choosePurchase':
      return '/move';
    case 'circleInvited':
    case 'circleFormed':
    case 'circleBroken':
      return `/circles/${recordId}`;
    case 'circleLapsed':
    case 'newCircles':
      return '/circles';
    case 'connectRequested':
      return `/property/${matchIdOf(userId, String(otherId))}`;
    case 'datesLapsing':
    case 'datesLapsed':
      return '/edit-profile/timeframe';
    case 'newBuyers':
      return '/matches?view=buyers';
    case 'staffQueues':
      return '/admin';
    default:
      return conversationId ? `/chat/${conversationId}` : '/matches';
  }
}
