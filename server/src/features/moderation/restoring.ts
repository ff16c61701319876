import { and, isNotNull } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Db } from '../../db/database';
import { rowsOnlyIn } from '../../db/differences';
import { transact } from '../../db/transaction';
import { lockMembers } from '../accounts';
import { users } from '../accounts/tables';
import { block } from './blocking';
import { suspend } from './standing';
import { blocks } from './tables';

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
