import { eq, or } from 'drizzle-orm';
import type { Work } from '../../db/transaction';
import type { MemberData } from '../../memberData';
import { dropSharesChangedSince } from './restoring';
import { dropShares, goes, loadShares } from './shares';
import { sharedDetails } from './tables';

const { userId, recipientId } = sharedDetails;

/** Both ways: nobody meant to leave their address with a member who has been suspended. */
const dropAllOf = (work: Work, memberId: string): Promise<void> =>
  dropShares(work, or(eq(userId, memberId), eq(recipientId, memberId)));

export const memberData: MemberData = {
  textTables: [sharedDetails],
  exportSections: { sharedDetails: (ctx, memberId) => loadShares(ctx, eq(userId, memberId)) },
  onBlock: (work, [one, other]) =>
    dropShares(work, or(goes({ userId: one, recipientId: other }), goes({ userId: other, recipientId: one }))),
  onSuspension: dropAllOf,
  onDeletionRequest: dropAllOf,
  onNewMove: (work, memberId) => dropShares(work, eq(userId, memberId)),
  carryOver: dropSharesChangedSince,
  onKeyLost: ({ db }) => db.delete(sharedDetails),
};
