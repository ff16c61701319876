import { purgeDate } from '@movematch/domain';
import type { AppContext } from '../../context';
import type { Work } from '../../db/transaction';
import { theRow } from '../../errors';
import { forEachFeature } from '../../memberData';
import { refreshScreens, STAFF } from '../../realtime/announce';
import { closeAccount, requireAnotherAdmin, transactAs } from '../accounts';
import { deletions, type DeletionRow } from './tables';

/** Every immediate effect of a deletion. The member's row must already be locked. */
export async function beginDeletion(work: Work, memberId: string, requestedAt: Date): Promise<void> {
  await closeAccount(work, memberId, requestedAt);
  await forEachFeature(work, ({ onDeletionRequest }) => onDeletionRequest?.(work, memberId));
  refreshScreens(work, [STAFF], 'admin');
  await forEachFeature(work, ({ destroyFiles }) => destroyFiles?.(work, memberId));
}

/** Every write of a member's takes the same lock, so each comes wholly before this or is refused. */
export function requestDeletion(ctx: AppContext, memberId: string): Promise<DeletionRow> {
  return transactAs(ctx, { id: memberId, access: 'account' }, async (work) => {
    if (work.me.role === 'admin') await requireAnotherAdmin(work, memberId);
    const requestedAt = work.clock.now();
    await beginDeletion(work, memberId, requestedAt);
    return work.db
      .insert(deletions)
      .values({ memberId, requestedAt, purgeAt: purgeDate(requestedAt) })
      .returning()
      .then(theRow);
  });
}
