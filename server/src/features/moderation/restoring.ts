import { and, eq, isNotNull, ne } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Db } from '../../db/database';
import { rowsOnlyIn } from '../../db/differences';
import { transact } from '../../db/transaction';
import { clearSuspension, lockMembers } from '../accounts';
import { users } from '../accounts/tables';
import { block } from './blocking';
import { suspend } from './standing';
import { blocks, reports } from './tables';

/** A closed report keeps its conversation private, and is the record of a suspension that was lifted. */
async function carryOverDecisions(ctx: AppContext, newer: Db): Promise<void> {
  const { id, reportedId, status, isSuspensionLifted } = reports;
  const decided = rowsOnlyIn(newer, ctx.db, (db, isInSlice) =>
    db
      .select({ id, reportedId, status, isSuspensionLifted })
      .from(reports)
      .where(and(isInSlice(reportedId), ne(status, 'open'))),
  );
  for await (const report of decided) {
    if (report.isSuspensionLifted) await transact(ctx, (work) => clearSuspension(work, report.reportedId));
    await ctx.db.update(reports).set(report).where(eq(id, report.id));
  }
}

/** Through the same steps as when they were made, so that chats close and offers are withdrawn. */
export async function carryOverBlocksAndSuspensions(ctx: AppContext, newer: Db): Promise<void> {
  const newBlocks = rowsOnlyIn(newer, ctx.db, (db, isInSlice) =>
    db.select().from(blocks).where(isInSlice(blocks.blockerId)),
  );
  for await (const row of newBlocks) {
    await transact(ctx, async (work) => {
      if ((await lockMembers(work, [row.blockerId, row.blockedId])).length === 2) await block(work, row);
    });
  }

  // First, so that someone who was reinstated and then suspended again ends up suspended.
  await carryOverDecisions(ctx, newer);
  const newlySuspended = rowsOnlyIn(newer, ctx.db, (db, isInSlice) =>
    db
      .select({ id: users.id })
      .from(users)
      .where(and(isInSlice(users.id), isNotNull(users.suspendedAt))),
  );
  for await (const { id } of newlySuspended) {
    await transact(ctx, async (work) => {
      for (const member of await lockMembers(work, [id])) await suspend(work, member);
    });
  }
}
