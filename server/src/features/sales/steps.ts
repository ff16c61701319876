import { readOnlyReasonFor, type Sale, type SaleStep } from '@movematch/domain';
import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { Refusal } from '../../errors';
import { refreshScreens } from '../../realtime/announce';
import { spend, type Limit } from '../../security/limits';
import { appendLine } from '../chat';
import { announceOffers } from '../offers';
import { homes } from '../profile/tables';
import { actOnSale, saleClosed, type SaleWork } from './access';
import { callOffSales } from './callingOff';
import { partiesTo, refreshHomeStates } from './homeStates';
import { readSale } from './reading';
import { sales, saleSteps } from './tables';

const STEP_CHANGES: Limit = { what: 'changes to steps', max: 60, minutes: 60 };

const STEP_NAMES: Record<SaleStep, string> = {
  viewed: 'Viewed',
  agentsAppointed: 'Agents appointed',
  contractSigned: 'Contract signed',
  inspectionsAndFinance: 'Inspections and finance',
  settled: 'Settled',
};

async function announceStep(work: SaleWork, text: string): Promise<void> {
  const { sale, me } = work;
  await spend(work, STEP_CHANGES, me.id);
  await appendLine(work, sale.conversationId, { senderId: me.id, text, offerId: sale.offerId });
  refreshScreens(work, partiesTo([sale]), 'sales');
}

async function setStatus(work: SaleWork, status: 'active' | 'settled'): Promise<void> {
  const endedAt = status === 'settled' ? work.clock.now() : null;
  await work.db.update(sales).set({ status, endedAt }).where(eq(sales.id, work.sale.id));
  await announceOffers(work, [work.sale.offerId]);
}

/** The first tick of a step stands, so a repeat changes nothing. */
export function tickStep(ctx: AppContext, memberId: string, saleId: string, step: SaleStep): Promise<Sale> {
  return actOnSale(ctx, memberId, saleId, async (work) => {
    const { sale, role } = work;
    if (sale.status === 'calledOff') throw saleClosed(sale);
    if (sale.isContested)
      throw new Refusal('sale_contested', 'The seller has accepted several offers, and must choose one first.');
    const ticked = await work.db
      .insert(saleSteps)
      .values({ saleId, step, tickedBy: role, tickedAt: work.clock.now() })
      .onConflictDoNothing()
      .returning();
    if (ticked.length === 0) return;
    if (sale.status === 'settled') throw saleClosed(sale);
    await announceStep(work, `Step ticked: ${STEP_NAMES[step]}`);
    if (step !== 'settled') return;
    await setStatus(work, 'settled');
    await refreshHomeStates(work, partiesTo([sale]));
  });
}

/**
 * One party's tick must not leave the other's home sold for good, so each can undo "settled" until their own move
 * has ended. If the other can no longer take part, the sale is then called off.
 */
async function unsettle(work: SaleWork): Promise<void> {
  const { sale, me, other, role } = work;
  const homeIds = [sale.homeId, sale.buyerHomeId].filter((id) => id !== null);
  const movedOut = await work.db
    .select({ ownerId: homes.ownerId })
    .from(homes)
    .where(and(inArray(homes.id, homeIds), isNotNull(homes.movedOutAt)));
  if (movedOut.some(({ ownerId }) => ownerId === me.id))
    throw new Refusal('move_ended', 'This sale is from a move that has ended.');

  const { isBlocked } = await readSale(work, me.id, sale.id);
  await setStatus(work, 'active');
  if (isBlocked || movedOut.length > 0 || readOnlyReasonFor(other))
    await callOffSales(work, eq(sales.id, sale.id), { memberId: me.id, calledOffBy: role });
  else await refreshHomeStates(work, partiesTo([sale]));
}

export function untickStep(ctx: AppContext, memberId: string, saleId: string, step: SaleStep): Promise<Sale> {
  return actOnSale(ctx, memberId, saleId, async (work) => {
    const unticked = await work.db
      .delete(saleSteps)
      .where(and(eq(saleSteps.saleId, saleId), eq(saleSteps.step, step)))
      .returning();
    if (unticked.length === 0) return;
    if (work.sale.status !== 'active' && step !== 'settled') throw saleClosed(work.sale);
    await announceStep(work, `Tick removed: ${STEP_NAMES[step]}`);
    if (step === 'settled') await unsettle(work);
  });
}
