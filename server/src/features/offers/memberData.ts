import { offerStatusAt, unlessFormer } from '@movematch/domain';
import { and, eq } from 'drizzle-orm';
import type { Work } from '../../db/transaction';
import type { ExportSection, MemberData } from '../../memberData';
import { users } from '../accounts/tables';
import { offersOf, withdrawWhere } from './closing';
import { eraseOffersOf } from './erasing';
import { closeOffersEndedSince } from './restoring';
import { offers } from './tables';

const offersWhere =
  (party: typeof offers.fromUserId | typeof offers.toUserId): ExportSection =>
  async ({ db, clock }, id) => {
    const rows = await db
      .select({ row: offers, seller: { status: users.status } })
      .from(offers)
      .leftJoin(users, eq(users.id, offers.sellerId))
      .where(eq(party, id))
      .orderBy(offers.createdAt);
    return rows.map(({ row, seller }) => ({
      ...row,
      home: unlessFormer(seller) && row.home,
      status: offerStatusAt(row, clock.now()),
    }));
  };

/** It gives no cause, since a suspension is private. A blocked conversation takes no line. */
const lineFrom = (senderId: string): { senderId: string; text: string } => ({
  senderId,
  text: 'Offer withdrawn automatically',
});

const withdrawAllOf = (work: Work, memberId: string): Promise<void> =>
  withdrawWhere(work, offersOf(memberId), lineFrom(memberId));

export const memberData: MemberData = {
  textTables: [offers],
  exportSections: { offersMade: offersWhere(offers.fromUserId), offersReceived: offersWhere(offers.toUserId) },
  onBlock: (work, [oneId, otherId]) => withdrawWhere(work, and(offersOf(oneId), offersOf(otherId)), lineFrom(oneId)),
  onHomeSold: (work, senderId) =>
    withdrawWhere(work, eq(offers.sellerId, senderId), { senderId, text: 'Offer withdrawn: the home is sold' }),
  onBoughtElsewhere: (work, senderId) =>
    withdrawWhere(work, eq(offers.buyerId, senderId), {
      senderId,
      text: 'Offer withdrawn: the buyer has found a home',
    }),
  onMoveEnded: withdrawAllOf,
  onSuspension: withdrawAllOf,
  onDeletionRequest: withdrawAllOf,
  onPurge: eraseOffersOf,
  carryOver: closeOffersEndedSince,
};
