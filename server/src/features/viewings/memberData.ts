import { and, eq, sql } from 'drizzle-orm';
import type { Work } from '../../db/transaction';
import type { MemberData } from '../../memberData';
import { refreshScreens } from '../../realtime/announce';
import { sales } from '../sales/tables';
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

/** The buyer of a home may want to see it again before moving in. */
const isNotItsBuyer = sql`not exists (
  select from ${sales}
  where ${sales.homeId} = ${viewings.homeId} and ${sales.buyerId} = ${viewings.visitorId} and ${sales.status} = 'settled')`;

export const memberData: MemberData = {
  exportSections: { viewings: (ctx, memberId) => loadViewings(ctx, memberId) },
  onBlock: (work, [one, other]) => cancelUpcoming(work, and(viewingsOf(one), viewingsOf(other))),
  onSuspension: cancelAllOf,
  onDeletionRequest: removeFromCards,
  onHomeSold: (work, id) => cancelUpcoming(work, and(eq(viewings.ownerId, id), isNotItsBuyer), id),
  onBoughtElsewhere: (work, id) => cancelUpcoming(work, eq(viewings.visitorId, id), id),
  onMoveEnded: cancelAllOf,
  carryOver: cancelViewingsChangedSince,
};
