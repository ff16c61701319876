import { and, eq, isNotNull, or } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Db } from '../../db/database';
import { rowsOnlyIn } from '../../db/differences';
import { transact } from '../../db/transaction';
import { markHome } from '../profile';
import { homes } from '../profile/tables';
import { callOffSales, isActive } from './callingOff';
import { partiesTo, refreshHomeStates } from './homeStates';
import { sales, saleSteps } from './tables';

const isSettledTick = eq(saleSteps.step, 'settled');

async function callOffAgain(ctx: AppContext, newer: Db): Promise<void> {
  const calledOff = rowsOnlyIn(newer, ctx.db, (db, isInSlice) =>
    db
      .select({ id: sales.id, buyer: sales.buyerId, seller: sales.sellerId, calledOffBy: sales.calledOffBy })
      .from(sales)
      .where(and(isInSlice(sales.id), eq(sales.status, 'calledOff'))),
  );
  for await (const { id, calledOffBy, ...parties } of calledOff) {
    const memberId = parties[calledOffBy ?? 'seller'] ?? parties.buyer ?? parties.seller;
    if (!memberId) continue;
    await transact(ctx, async (work) => {
      // If the backup has it as settled, that tick was taken back first.
      await work.db.delete(saleSteps).where(and(eq(saleSteps.saleId, id), isSettledTick));
      await work.db
        .update(sales)
        .set({ status: 'active' })
        .where(and(eq(sales.id, id), eq(sales.status, 'settled')));
      await callOffSales(work, eq(sales.id, id), { memberId, calledOffBy });
    });
  }
}

async function settleAgain(ctx: AppContext, newer: Db): Promise<void> {
  const ticks = rowsOnlyIn(newer, ctx.db, (db, isInSlice) =>
    db
      .select()
      .from(saleSteps)
      .where(and(isInSlice(saleSteps.saleId), isSettledTick)),
  );
  for await (const tick of ticks) {
    await transact(ctx, async (work) => {
      const settled = await work.db
        .update(sales)
        .set({ status: 'settled', endedAt: tick.tickedAt })
        .where(and(eq(sales.id, tick.saleId), isActive))
        .returning();
      if (settled.length === 0) return;
      await work.db.insert(saleSteps).values(tick);
      await refreshHomeStates(work, partiesTo(settled));
    });
  }
}

async function markHomesAgain(ctx: AppContext, newer: Db): Promise<void> {
  const { id, ownerId, soldElsewhereAt, boughtElsewhereAt, movedOutAt } = homes;
  const marked = rowsOnlyIn(newer, ctx.db, (db, isInSlice) =>
    db
      .select({ id, ownerId, soldElsewhereAt, boughtElsewhereAt, movedOutAt })
      .from(homes)
      .where(and(isInSlice(id), or(...[soldElsewhereAt, boughtElsewhereAt, movedOutAt].map(isNotNull)))),
  );
  for await (const { id: homeId, ownerId: memberId, ...marks } of marked) {
    await transact(ctx, async (work) => {
      await markHome(work, eq(id, homeId), marks);
      await refreshHomeStates(work, [memberId]);
    });
  }
}

/** A restore must not tie anyone to a sale that was called off, or put a home that has gone back on the market. */
export async function carryOverEndings(ctx: AppContext, newer: Db): Promise<void> {
  await callOffAgain(ctx, newer);
  await settleAgain(ctx, newer);
  await markHomesAgain(ctx, newer);
}
