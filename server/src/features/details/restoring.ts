import type { AppContext } from '../../context';
import type { Db } from '../../db/database';
import { rowsOnlyIn } from '../../db/differences';
import { transact } from '../../db/transaction';
import { dropShares, goes } from './shares';
import { sharedDetails } from './tables';

/** Whatever has changed since may have been taken back, so it goes, and can be shared again. */
export async function dropSharesChangedSince(ctx: AppContext, newer: Db): Promise<void> {
  const changed = rowsOnlyIn(ctx.db, newer, (db, isInSlice) =>
    db.select().from(sharedDetails).where(isInSlice(sharedDetails.userId)),
  );
  for await (const share of changed) await transact(ctx, (work) => dropShares(work, goes(share)));
}
