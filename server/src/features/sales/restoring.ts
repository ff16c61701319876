import { and, eq, isNotNull, or } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Db } from '../../db/database';
import { rowsOnlyIn } from '../../db/differences';
import { transact } from '../../db/transaction';
import { markHome } from '../profile';
import { homes } from '../profile/tables';
import { callOffSales } from './callingOff';
import { refreshHomeStates } from './homeStates';
import { sales } from './tables';

/** A restore must not tie anyone to a sale that was called off, or put a home that has gone back on the market. */
export async function carryOverEndings(ctx: AppContext, newer: Db): Promise<void> {
  const calledOff = rowsOnlyIn(newer, ctx.db, (db, isInSlice) =>
    db
      .select({ id: sales.id, buyer: sales.buyerId, seller: sales.sellerId, calledOffBy: sales.calledOffBy })
      .from(sales)
      .where(and(isInSlice(sales.id), eq(sales.status, 'calledOff'))),
  );
  for await (const { id, calledOffBy, ...parties } of calledOff) {
    const memberId = parties[calledOffBy ?? 'seller'] ?? parties.buyer ?? parties.seller;
    if (memberId) await transact(ctx, (work) => callOffSales(work, eq(sales.id, id), { memberId, calledOffBy }));
  }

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
