import { and, eq, ne } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Db } from '../../db/database';
import { rowsOnlyIn } from '../../db/differences';
import { transact } from '../../db/transaction';
import { cancelUpcoming } from './changes';
import { viewings } from './tables';

/** Nobody must set out for a viewing that was cancelled, or moved to another time. */
export async function cancelViewingsChangedSince(ctx: AppContext, newer: Db): Promise<void> {
  const { id, startsAt, status } = viewings;
  const changed = rowsOnlyIn(ctx.db, newer, (db, isInSlice) =>
    db
      .select({ id, startsAt })
      .from(viewings)
      .where(and(isInSlice(id), ne(status, 'cancelled'))),
  );
  for await (const viewing of changed) await transact(ctx, (work) => cancelUpcoming(work, eq(id, viewing.id)));
}
