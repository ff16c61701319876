import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { transact } from '../../db/transaction';
import { lockMembers } from '../accounts';
import { completePurge, eraseFiles, eraseRecords } from './erase';
import { beginDeletion } from './request';
import { deletions, type DeletionRow } from './tables';

async function reapply(ctx: AppContext, receipt: DeletionRow): Promise<void> {
  const { id, memberId, requestedAt, purgeAt } = receipt;
  const [known] = await ctx.db.select().from(deletions).where(eq(deletions.memberId, memberId));
  const deletion = { ...receipt, id: known?.id ?? id };
  if (!known?.purgedAt) {
    await transact(ctx, async (work) => {
      const [member] = await lockMembers(work, [memberId]);
      if (!known) await work.db.insert(deletions).values({ id, memberId, requestedAt, purgeAt });
      if (member && !known) await beginDeletion(work, memberId, requestedAt);
      if (member && receipt.purgedAt) await eraseRecords(work, memberId);
    });
  }
  await (receipt.purgedAt ? completePurge : eraseFiles)(ctx, deletion);
}

/** Brings a restored backup in line with the `deletions` rows of newer data, so that it revives nobody. Safe to repeat. */
export async function reapplyDeletions(ctx: AppContext, receipts: DeletionRow[]): Promise<void> {
  for (const receipt of receipts) await reapply(ctx, receipt);
}
