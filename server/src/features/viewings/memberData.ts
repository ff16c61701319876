import { and } from 'drizzle-orm';
import type { Work } from '../../db/transaction';
import type { MemberData } from '../../memberData';
import { refreshScreens } from '../../realtime/announce';
import { cancelUpcoming } from './changes';
import { loadViewings, viewingsOf } from './reading';
import { cancelViewingsChangedSince } from './restoring';
import { viewings } from './tables';

const cancelAllOf = (work: Work, memberId: string): Promise<void> =>
  cancelUpcoming(work, viewingsOf(memberId), memberId);

/** The cards of earlier viewings name the member too. */
async function removeFromCards(work: Work, memberId: string): Promise<void> {
  await cancelAllOf(work, memberId);
  const rows = await work.db.select().from(viewings).where(viewingsOf(memberId));
  const members = new Set(rows.flatMap(({ ownerId, visitorId }) => [ownerId, visitorId]));
  if (members.size > 0) refreshScreens(work, [...members], 'viewings');
}

export const memberData: MemberData = {
  exportSections: { viewings: (ctx, memberId) => loadViewings(ctx, memberId) },
  onBlock: (work, [one, other]) => cancelUpcoming(work, and(viewingsOf(one), viewingsOf(other))),
  onSuspension: cancelAllOf,
  onDeletionRequest: removeFromCards,
  onMoveEnded: cancelAllOf,
  carryOver: cancelViewingsChangedSince,
};
