import { purgeDate } from '@movematch/domain';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Work } from '../../db/transaction';
import { theRow } from '../../errors';
import { announceMemberChanged } from '../../realtime/announce';
import { endSessions, transactAs } from '../accounts';
import { resetCodes, users } from '../accounts/tables';
import { withdrawOpenOffers } from '../offers';
import { destroyPhotos } from '../profile';
import { closeOpenRequests } from '../team';
import { destroyIdentityImages } from '../verification';
import { alertPartners } from './partners';
import { deletions, type DeletionRow } from './tables';

/** Every immediate effect of a deletion. The member's row must already be locked. */
export async function closeAccount(work: Work, memberId: string, requestedAt: Date): Promise<void> {
  await work.db.update(users).set({ deletionRequestedAt: requestedAt, pushToken: null }).where(eq(users.id, memberId));
  await work.db.delete(resetCodes).where(eq(resetCodes.userId, memberId));
  await endSessions(work, memberId);
  await announceMemberChanged(work, memberId);
  await alertPartners(work, memberId);
  await withdrawOpenOffers(work, { memberId });
  await closeOpenRequests(work, memberId);
  // Last, so that a slow photo store holds up none of the announcements above.
  await destroyIdentityImages(work, memberId);
  await destroyPhotos(work, memberId);
}

/** Every write of a member's takes the same lock, so each comes wholly before this or is refused. */
export function requestDeletion(ctx: AppContext, memberId: string): Promise<DeletionRow> {
  return transactAs(ctx, { id: memberId, access: 'account' }, async (work) => {
    const requestedAt = work.clock.now();
    await closeAccount(work, memberId, requestedAt);
    return work.db
      .insert(deletions)
      .values({ memberId, requestedAt, purgeAt: purgeDate(requestedAt) })
      .returning()
      .then(theRow);
  });
}
