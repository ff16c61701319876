import type { ClosedOfferStatus, Offer } from '@movematch/domain';
import { and, eq, gt, inArray, lte, or, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { transact, type Work } from '../../db/transaction';
import { emitTo } from '../../realtime/announce';
import { loadOffers } from './reading';
import { offers } from './tables';

const EXPIRY_BATCH = 200;
const isStoredOpen = eq(offers.status, 'open');

/** Reads offers that have just been written, and sends them to both parties once the change commits. */
export async function announceOffers(work: Work, offerIds: string[]): Promise<Offer[]> {
  if (offerIds.length === 0) return [];
  const changed = await loadOffers(work, inArray(offers.id, offerIds), offerIds.length);
  work.afterCommit((ctx) => {
    for (const offer of changed) {
      const parties = [offer.fromUserId, offer.toUserId].filter((id) => id !== null);
      emitTo(ctx, parties, 'offer.updated', offer);
    }
  });
  return changed;
}

/** The only write to a status. It touches open offers alone, so nothing can reopen or overwrite an outcome. */
export async function closeOffers(work: Work, where: SQL | undefined, status: ClosedOfferStatus): Promise<Offer[]> {
  const closed = await work.db
    .update(offers)
    .set({ status, closedAt: status === 'expired' ? offers.expiresAt : work.clock.now() })
    .where(and(isStoredOpen, where))
    .returning({ id: offers.id });
  return announceOffers(
    work,
    closed.map((offer) => offer.id),
  );
}

/** Withdraws offers on their senders' behalf. One whose time has already run out stays expired. */
export async function withdrawWhere(work: Work, where: SQL | undefined): Promise<void> {
  await closeOffers(work, and(where, gt(offers.expiresAt, work.clock.now())), 'withdrawn');
}

/** For a block, a suspension or a deletion request. */
export async function withdrawOpenOffers(
  work: Work,
  scope: { memberId: string } | { conversationId: string },
): Promise<void> {
  const inScope =
    'memberId' in scope
      ? or(eq(offers.fromUserId, scope.memberId), eq(offers.toUserId, scope.memberId))
      : eq(offers.conversationId, scope.conversationId);
  await withdrawWhere(work, inScope);
}

/** Tells open screens of offers that the clock has expired. No rule waits for this to run. */
export async function announceExpiredOffers(ctx: AppContext): Promise<void> {
  const expireBatch = async (work: Work): Promise<number> => {
    // A locked offer is being acted on, and that action reads the clock for itself.
    const due = await work.db
      .select({ id: offers.id })
      .from(offers)
      .where(and(isStoredOpen, lte(offers.expiresAt, work.clock.now())))
      .limit(EXPIRY_BATCH)
      .for('update', { skipLocked: true });
    const dueIds = due.map((offer) => offer.id);
    if (dueIds.length > 0) await closeOffers(work, inArray(offers.id, dueIds), 'expired');
    return dueIds.length;
  };
  while ((await transact(ctx, expireBatch)) === EXPIRY_BATCH);
}
