import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Db } from '../../db/database';
import { rowsOnlyIn } from '../../db/differences';
import { teamRequests } from './tables';

/** Staff must not pass on the details of a member who has cancelled. */
export async function closeRequestsClosedSince(ctx: AppContext, newer: Db): Promise<void> {
  const { id, status, contact, timeline, version } = teamRequests;
  const closed = rowsOnlyIn(newer, ctx.db, (db, isInSlice) =>
    db
      .select({ id, status, contact, timeline, version })
      .from(teamRequests)
      .where(and(isInSlice(id), eq(status, 'closed'))),
  );
  for await (const request of closed) await ctx.db.update(teamRequests).set(request).where(eq(id, request.id));
}
