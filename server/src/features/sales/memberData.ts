import { and, eq, or } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Work } from '../../db/transaction';
import type { MemberData } from '../../memberData';
import { refreshScreens } from '../../realtime/announce';
import { callOffSales } from './callingOff';
import { listSales, salesOf } from './reading';
import { carryOverEndings } from './restoring';
import { sales } from './tables';

const EXPORT_BATCH = 100;

async function* exportSales(ctx: AppContext, memberId: string): AsyncGenerator<unknown[]> {
  let cursor: string | undefined;
  do {
    const page = await listSales(ctx, memberId, { limit: EXPORT_BATCH, cursor });
    yield page.items.map((sale) => ({ ...sale, reason: sale.calledOffBy === sale.role ? sale.reason : null }));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

async function callOffBetween(work: Work, [oneId, otherId]: readonly [string, string]): Promise<void> {
  await callOffSales(work, and(salesOf(oneId), salesOf(otherId)), { memberId: oneId, calledOffBy: null });
  // A settled sale stays, and loses its details.
  refreshScreens(work, [oneId, otherId], 'sales');
}

const callOffAllOf = (work: Work, memberId: string): Promise<void> =>
  callOffSales(work, salesOf(memberId), { memberId, calledOffBy: null });

export const memberData: MemberData = {
  textTables: [sales],
  exportSections: { sales: exportSales },
  onBlock: callOffBetween,
  onSuspension: callOffAllOf,
  onDeletionRequest: callOffAllOf,
  carryOver: carryOverEndings,
  onPurge: ({ db }, memberId) =>
    db
      .update(sales)
      .set({ reason: null })
      .where(
        or(
          and(eq(sales.buyerId, memberId), eq(sales.calledOffBy, 'buyer')),
          and(eq(sales.sellerId, memberId), eq(sales.calledOffBy, 'seller')),
        ),
      ),
};
