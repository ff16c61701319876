import type { ClosedOfferStatus, Offer } from '@movematch/domain';
import { and, eq, gt, inArray, lte, or, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { transact, type Work } from '../../db/transaction';
import { emitTo, refreshScreens } from '../../realtime/announce';
import { appendLine } from '../chat';
import { conversations } from '../chat/tables';
import { recordNotice } from '../notices';
import { loadOffers } from './reading';
import { offers } from './tables';

const EXPIRY_BATCH = 50;
const isStoredOpen = eq(offers.status, 'open');

export const isOpenNow = (ctx: AppContext): SQL | undefined => and(isStoredOpen, gt(offers.expiresAt, ctx.clock.now()));

export const offersOf = (memberId: string): SQL | undefined =>
  or(eq(offers.buyerId, memberId), eq(offers.sellerId, memberId));

/** Reads offers that have just changed, and sends them to both parties once the change commits. */
export async function announceOffers(work: Work, offerIds: string[]): Promise<Offer[]> {
  if (offerIds.length === 0) return [];
  const changed = await loadOffers(work, inArray(offers.id, offerIds), offerIds.length);
  const partiesTo = (offer: Offer): string[] => [offer.fromUserId, offer.toUserId].filter((id) => id !== null);
  work.afterCommit((ctx) => {
    for (const offer of changed) emitTo(ctx, partiesTo(offer), 'offer.updated', offer);
  });
  refreshScreens(work, [...new Set(changed.flatMap(partiesTo))], 'conversations', 'sales');
  return changed;
}

/** The only write to a status. It touches open offers alone, so nothing can reopen or overwrite an outcome. */
export function closeOffers(
  work: Work,
  where: SQL | undefined,
  status: ClosedOfferStatus,
): Promise<Pick<typeof offers.$inferSelect, 'id' | 'conversationId' | 'fromUserId' | 'toUserId'>[]> {
  return work.db
    .update(offers)
    .set({ status, closedAt: status === 'expired' ? offers.expiresAt : work.clock.now() })
    .where(and(isStoredOpen, where))
    .returning({
      id: offers.id,
      conversationId: offers.conversationId,
      fromUserId: offers.fromUserId,
      toUserId: offers.toUserId,
    });
}

/** The open offers that match, with their conversations locked, as they must be before an offer is written to. */
export function lockOpenOffers(work: Work, where: SQL | undefined): Promise<{ id: string; conversationId: string }[]> {
  return work.db
    .select({ id: offers.id, conversationId: offers.conversationId })
    .from(offers)
    .innerJoin(conversations, eq(conversations.id, offers.conversationId))
    .where(and(isOpenNow(work), where))
    .orderBy(conversations.id)
    .for('no key update', { of: conversations });
}

const idsOf = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);

/**
 * Withdraws offers on their senders' behalf, each with a line from the member whose action caused it.
 * One whose time has already run out stays expired.
 */
export async function withdrawWhere(
  work: Work,
  where: SQL | undefined,
  line: { senderId: string; text: string },
): Promise<void> {
  const open = await lockOpenOffers(work, where);
  if (open.length === 0) return;
  const closed = await closeOffers(work, inArray(offers.id, idsOf(open)), 'withdrawn');
  await announceOffers(work, idsOf(closed));
  for (const { id, conversationId } of closed) await appendLine(work, conversationId, { ...line, offerId: id });
}

/** Stores what the clock has expired, in conversations already locked. The line is unread for each offer's sender. */
export async function expireWhere(work: Work, where: SQL | undefined): Promise<void> {
  const closed = await closeOffers(work, and(where, lte(offers.expiresAt, work.clock.now())), 'expired');
  await announceOffers(work, idsOf(closed));
  for (const { id, conversationId, fromUserId, toUserId } of closed) {
    if (toUserId) await appendLine(work, conversationId, { senderId: toUserId, text: 'Offer expired', offerId: id });
    // It names nobody, since either may have blocked the other or left after the time ran out.
    for (const userId of [fromUserId, toUserId])
      if (userId) await recordNotice(work, userId, 'offerExpired', { conversationId, recordId: id });
  }
}

/** Tells both members of offers that the clock has expired. No rule waits for this to run. */
export async function announceExpiredOffers(ctx: AppContext): Promise<void> {
  const expireBatch = async (work: Work): Promise<number> => {
    // A locked conversation is being acted in, and that action reads the clock for itself.
    const due = await work.db
      .select({ id: offers.id })
      .from(offers)
      .innerJoin(conversations, eq(conversations.id, offers.conversationId))
      .where(and(isStoredOpen, lte(offers.expiresAt, work.clock.now())))
      .limit(EXPIRY_BATCH)
      .for('no key update', { of: conversations, skipLocked: true });
    if (due.length > 0) await expireWhere(work, inArray(offers.id, idsOf(due)));
    return due.length;
  };
  while ((await transact(ctx, expireBatch)) === EXPIRY_BATCH);
}
