import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Db } from '../../db/database';
import { rowsOnlyIn } from '../../db/differences';
import { transact } from '../../db/transaction';
import { lockMembers } from '../accounts';
import { matchChoices } from './tables';

/** Hides are made again, and Connects that were withdrawn go. */
export async function carryOverChoices(ctx: AppContext, newer: Db): Promise<void> {
  const { userId, otherId, connectedAt, hiddenAt } = matchChoices;
  const hides = rowsOnlyIn(newer, ctx.db, (db, isInSlice) =>
    db
      .select({ userId, otherId, hiddenAt })
      .from(matchChoices)
      .where(and(isInSlice(userId), isNotNull(hiddenAt))),
  );
  for await (const hide of hides) {
    await transact(ctx, async (work) => {
      if ((await lockMembers(work, [hide.userId, hide.otherId])).length < 2) return;
      await work.db
        .insert(matchChoices)
        .values(hide)
        .onConflictDoUpdate({ target: [userId, otherId], set: hide });
    });
  }

  const withdrawn = rowsOnlyIn(ctx.db, newer, (db, isInSlice) =>
    db
      .select({ userId, otherId })
      .from(matchChoices)
      .where(and(isInSlice(userId), isNotNull(connectedAt))),
  );
  for await (const pair of withdrawn) {
    const choice = and(eq(userId, pair.userId), eq(otherId, pair.otherId));
    await ctx.db.delete(matchChoices).where(and(choice, isNull(hiddenAt)));
    await ctx.db.update(matchChoices).set({ connectedAt: null }).where(choice);
  }
}
