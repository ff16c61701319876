import { purgeDate } from '@movematch/domain';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { transact } from '../../db/transaction';
import { Refusal } from '../../errors';
import { lockMembers, transactAs } from '../accounts';
import { recordStaffAction } from '../audit';
import { cleanUpIfDue } from './cleanUp';
import { completePurge, eraseFiles, eraseRecords } from './erase';
import { isHeld, readEntry, readQueue, type QueueEntry } from './queue';
import { beginDeletion } from './request';
import { deletions, type DeletionRow } from './tables';

const READ_AT_ONCE = 200;

/** Returns false while a report holds it. Reporting takes the member's lock too, so none slips in unseen. */
function eraseUnlessHeld(ctx: AppContext, { id, memberId, requestedAt }: DeletionRow): Promise<boolean> {
  return transact(ctx, async (work) => {
    await lockMembers(work, [memberId]);
    if (isHeld(work, await readEntry(work, id))) {
      // So that signing in never shows a date that has passed.
      await work.db
        .update(deletions)
        .set({ purgeAt: purgeDate(requestedAt, true) })
        .where(eq(deletions.id, id));
      return false;
    }
    await eraseRecords(work, memberId);
    return true;
  });
}

function closeRestoredAccount(ctx: AppContext, { memberId, requestedAt }: DeletionRow): Promise<void> {
  return transact(ctx, async (work) => {
    await lockMembers(work, [memberId]);
    await beginDeletion(work, memberId, requestedAt);
  });
}

async function advance(ctx: AppContext, { deletion, member, isAccountOpen }: QueueEntry): Promise<void> {
  if (isAccountOpen) await closeRestoredAccount(ctx, deletion);
  const isDue = purgeDate(deletion.requestedAt) <= ctx.clock.now();
  const isErased = !member || (isDue && (await eraseUnlessHeld(ctx, deletion)));
  if (isErased) await completePurge(ctx, deletion);
  // The request destroys the files itself, but its server may have died or found the photo store down.
  else if (!deletion.filesErasedAt) await eraseFiles(ctx, deletion);
}

/** Takes every waiting deletion as far as it can go now. One that fails holds up no other, and is tried again. */
export async function purgeDue(ctx: AppContext): Promise<void> {
  let cursor: string | undefined;
  do {
    const page = await readQueue(ctx, { status: 'waiting', limit: READ_AT_ONCE, cursor });
    for (const entry of page.items)
      await advance(ctx, entry).catch((err: unknown) => ctx.log.error({ err }, 'a deletion will be tried again'));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  await cleanUpIfDue(ctx);
}

export async function purgeNow(ctx: AppContext, staffId: string, id: string): Promise<DeletionRow> {
  const { deletion } = await readEntry(ctx, id);
  if (deletion.purgedAt) return deletion;
  await transactAs(ctx, { id: staffId, access: 'admin', withMember: deletion.memberId }, async (work) => {
    if (!work.other) return;
    if (isHeld(work, await readEntry(work, id)))
      throw new Refusal('purge_held', 'There is an open report about this member. Decide it first.');
    await eraseRecords(work, deletion.memberId);
    await recordStaffAction(work, { staffId, action: 'deletion.purge', memberId: null, recordId: id });
  });
  const receipt = await completePurge(ctx, deletion).catch((err: unknown) => {
    ctx.log.error({ err }, 'a deletion will be tried again');
    throw new Refusal('unavailable', "Their records are erased, but we can't reach photo storage. We'll keep trying.");
  });
  // On PostgreSQL it may have to wait for others, so it is left to the job.
  if (ctx.database.kind === 'embedded')
    await cleanUpIfDue(ctx).catch((err: unknown) => ctx.log.warn({ err }, 'the clean-up will be tried again'));
  return receipt;
}
