import { and } from 'drizzle-orm';
import type { Work } from '../../db/transaction';
import type { MemberData } from '../../memberData';
import { cancelUpcoming } from './changes';
import { loadViewings, viewingsOf } from './reading';

const cancelAllOf = (work: Work, memberId: string): Promise<void> =>
  cancelUpcoming(work, viewingsOf(memberId), memberId);

export const memberData: MemberData = {
  exportSections: { viewings: (ctx, memberId) => loadViewings(ctx, memberId) },
  onBlock: (work, [one, other]) => cancelUpcoming(work, and(viewingsOf(one), viewingsOf(other))),
  onSuspension: cancelAllOf,
  onDeletionRequest: cancelAllOf,
  onMoveEnded: cancelAllOf,
};
