import { offerStatusAt } from '@movematch/domain';
import { eq } from 'drizzle-orm';
import type { Work } from '../../db/transaction';
import type { ExportSection, MemberData } from '../../memberData';
import { users } from '../accounts/tables';
import { isBetween } from '../chat';
import { conversations } from '../chat/tables';
import { withdrawOpenOffers } from './closing';
import { eraseOffersOf } from './erasing';
import { offers } from './tables';

const offersWhere =
  (party: typeof offers.fromUserId | typeof offers.toUserId): ExportSection =>
  async ({ db, clock }, id) => {
    const rows = await db
      .select({ row: offers, sellerLeftAt: users.deletionRequestedAt })
      .from(offers)
      .leftJoin(users, eq(users.id, offers.sellerId))
      .where(eq(party, id))
      .orderBy(offers.createdAt);
    return rows.map(({ row, sellerLeftAt }) => ({
      ...row,
      home: sellerLeftAt ? null : row.home,
      status: offerStatusAt(row, clock.now()),
    }));
  };

async function withdrawBetween(work: Work, pair: readonly [string, string]): Promise<void> {
  const [chat] = await work.db.select({ conversationId: conversations.id }).from(conversations).where(isBetween(pair));
  if (chat) await withdrawOpenOffers(work, chat);
}

const withdrawAllOf = (work: Work, memberId: string): Promise<void> => withdrawOpenOffers(work, { memberId });

export const memberData: MemberData = {
  textTables: [offers],
  exportSections: { offersMade: offersWhere(offers.fromUserId), offersReceived: offersWhere(offers.toUserId) },
  onBlock: withdrawBetween,
  onSuspension: withdrawAllOf,
  onDeletionRequest: withdrawAllOf,
  onPurge: eraseOffersOf,
};
