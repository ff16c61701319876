import type { Sale, SaleRole } from '@movematch/domain';
import { and, eq, inArray, ne, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Work } from '../../db/transaction';
import { Refusal } from '../../errors';
import { appendLine } from '../chat';
import { recordNotice } from '../notices';
import { announceOffers, withdrawWhere } from '../offers';
import { offers } from '../offers/tables';
import { actOnSale, lockSales, saleClosed } from './access';
import { partiesTo, refreshHomeStates } from './homeStates';
import { sales, type SaleRow } from './tables';

export const isActive = eq(sales.status, 'active');

interface Cause {
  /** The member whose action, suspension or deletion ends the sale. */
  memberId: string;
  calledOffBy: SaleRole | null;
  reason?: string | null;
}

/** A contest is over when one sale is left in it. */
async function clearLastContested(work: Work, homeId: string): Promise<SaleRow[]> {
  const left = await lockSales(work, and(eq(sales.homeId, homeId), isActive));
  if (left.length !== 1) return [];
  return work.db
    .update(sales)
    .set({ isContested: false })
    .where(and(eq(sales.homeId, homeId), isActive))
    .returning();
}

/** Returns the members whose sales changed. The caller ends by refreshing their homes' states. */
export async function endSales(work: Work, where: SQL | undefined, cause: Cause): Promise<string[]> {
  const ended = await lockSales(work, and(isActive, where));
  if (ended.length === 0) return [];
  const { memberId, calledOffBy, reason } = cause;
  await work.db
    .update(sales)
    .set({ status: 'calledOff', isContested: false, endedAt: work.clock.now(), calledOffBy, reason: reason || null })
    .where(
      inArray(
        sales.id,
        ended.map(({ id }) => id),
      ),
    );
  await announceOffers(
    work,
    ended.map(({ offerId }) => offerId),
  );

  const changed = [...ended];
  for (const sale of ended) {
    const { id: recordId, conversationId, offerId, homeId, isContested } = sale;
    await appendLine(work, conversationId, { senderId: memberId, text: 'Sale called off', offerId });
    for (const id of partiesTo([sale]))
      if (id !== memberId) await recordNotice(work, id, 'saleCalledOff', { conversationId, recordId, isInChat: true });
    if (isContested && homeId) changed.push(...(await clearLastContested(work, homeId)));
  }
  return partiesTo(changed);
}

export async function callOffSales(work: Work, where: SQL | undefined, cause: Cause): Promise<void> {
  await refreshHomeStates(work, await endSales(work, where, cause));
}

/** A repeat, or the loser of a race to call it off, gets the sale as it is: `calledOffBy` says who was first. */
export function callOffSale(ctx: AppContext, memberId: string, saleId: string, reason?: string | null): Promise<Sale> {
  return actOnSale(ctx, memberId, saleId, async (work) => {
    const { sale, role } = work;
    if (sale.status === 'settled') throw saleClosed(sale);
    if (sale.status === 'calledOff' || !sale.homeId) return;
    // Accepting new terms that were left open would otherwise start the sale again.
    const newTerms = and(eq(offers.conversationId, sale.conversationId), eq(offers.homeId, sale.homeId));
    await withdrawWhere(work, newTerms, { senderId: memberId, text: 'Offer withdrawn: the sale is called off' });
    await callOffSales(work, eq(sales.id, saleId), { memberId, calledOffBy: role, reason });
  });
}

export function chooseSale(ctx: AppContext, memberId: string, saleId: string): Promise<Sale> {
  return actOnSale(ctx, memberId, saleId, async (work) => {
    const { sale, role } = work;
    if (role !== 'seller') throw new Refusal('forbidden', 'Only the seller can choose between buyers.');
    if (sale.status === 'calledOff' || !sale.homeId) throw saleClosed(sale);
    await callOffSales(work, and(eq(sales.homeId, sale.homeId), ne(sales.id, saleId)), { memberId, calledOffBy: role });
  });
}
