import { purgeDate } from '@movematch/domain';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Work } from '../../db/transaction';
import { invalid, notFound, theRow } from '../../errors';
import { forEachFeature } from '../../memberData';
import { refreshScreens, STAFF } from '../../realtime/announce';
import { closeAccount, requireAnotherAdmin, transactAs } from '../accounts';
import { recordNotice } from '../notices';
import { deletions, type DeletionRow } from './tables';

/** Every immediate effect of a deletion. The member's row must already be locked. */
export async function beginDeletion(work: Work, memberId: string, requestedAt: Date): Promise<void> {
  await closeAccount(work, memberId, requestedAt);
  await forEachFeature(work, ({ onDeletionRequest }) => onDeletionRequest?.(work, memberId));
  refreshScreens(work, [STAFF], 'admin');
  await forEachFeature(work, ({ destroyFiles }) => destroyFiles?.(work, memberId));
}

async function findDeletion(ctx: AppContext, id: string): Promise<DeletionRow | undefined> {
  const [deletion] = await ctx.db.select().from(deletions).where(eq(deletions.id, id));
  return deletion;
}

/** For a member who never got the reply to their request, and has no session left to ask with. */
export async function readReceipt(ctx: AppContext, id: string): Promise<DeletionRow> {
  const deletion = await findDeletion(ctx, id);
  if (!deletion) throw notFound('deletion');
  return deletion;
}

/** Every write of a member's takes the same lock, so each comes wholly before this or is refused. */
export function requestDeletion(ctx: AppContext, memberId: string, id?: string): Promise<DeletionRow> {
  return transactAs(ctx, { id: memberId, access: 'account' }, async (work) => {
    if (work.me.role === 'admin') await requireAnotherAdmin(work, memberId);
    if (id && (await findDeletion(work, id))) throw invalid({ id: 'This id is in use. Make a new one.' });
    const requestedAt = work.clock.now();
    await beginDeletion(work, memberId, requestedAt);
    await recordNotice(work, memberId, 'deletionRequested');
    return work.db
      .insert(deletions)
      .values({ id, memberId, requestedAt, purgeAt: purgeDate(requestedAt) })
      .returning()
      .then(theRow);
  });
}
