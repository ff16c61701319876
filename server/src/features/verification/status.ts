import type { VerificationStatus } from '@movematch/domain';
import { and, eq } from 'drizzle-orm';
import type { Work } from '../../db/transaction';
import { announceMemberChanged, refreshScreens, STAFF } from '../../realtime/announce';
import { markVerification } from '../accounts';
import { destroyImages } from './images';
import { verifications } from './tables';

/** The member's row must already be locked. */
export async function setVerificationStatus(work: Work, memberId: string, status: VerificationStatus): Promise<void> {
  await markVerification(work, memberId, status);
  await announceMemberChanged(work, memberId);
  refreshScreens(work, [memberId], 'verification');
  refreshScreens(work, [STAFF], 'admin');
}

/** Only a waiting check has images, and it cannot be reviewed without them, so it leaves the queue too. */
export async function destroyIdentityImages(work: Work, memberId: string): Promise<void> {
  const [waiting] = await work.db
    .delete(verifications)
    .where(and(eq(verifications.userId, memberId), eq(verifications.status, 'pending')))
    .returning();
  if (!waiting) return;
  await destroyImages(work, waiting);
  await setVerificationStatus(work, memberId, 'none');
}
