import type { VerificationReview } from '@movematch/domain';
import { and, eq, isNull } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { notFound, Refusal } from '../../errors';
import { refreshScreens, STAFF } from '../../realtime/announce';
import { transactAs } from '../accounts';
import { recordStaffAction } from '../audit';
import { recordNotice } from '../notices';
import { canReadImages, destroyImages } from './images';
import { readReview } from './queue';
import { setVerificationStatus } from './status';
import { verifications } from './tables';

type Decision = { status: 'verified' } | { status: 'rejected'; reason: string };

function refuseSelfReview(staffId: string, memberId: string): void {
  if (staffId === memberId) throw new Refusal('forbidden', 'Another staff member must review your own identity.');
}

/** The member's lock makes staff take turns: the first decision stands, and the second is told of it. */
export async function decideVerification(
  ctx: AppContext,
  staffId: string,
  id: string,
  decision: Decision,
): Promise<VerificationReview> {
  const { userId } = await readReview(ctx, id);
  refuseSelfReview(staffId, userId);
  const isApprovalUnseen = decision.status === 'verified' && !(await canReadImages(ctx, { id, userId }));
  return transactAs(ctx, { id: staffId, access: 'admin', withMember: userId }, async (work) => {
    const { status } = await readReview(work, id);
    if (status !== 'pending') {
      throw new Refusal('already_decided', `This check has already been ${status}.`, { details: { status } });
    }
    if (isApprovalUnseen) {
      const message = "This check's photos can't be opened. Try again, or reject it so that the member sends new ones.";
      throw new Refusal('images_unreadable', message);
    }
    await work.db
      .update(verifications)
      .set({ ...decision, reviewedBy: staffId, reviewedAt: work.clock.now() })
      .where(eq(verifications.id, id));
    await setVerificationStatus(work, userId, decision.status);
    await recordNotice(work, userId, decision.status === 'verified' ? 'identityVerified' : 'identityRejected');
    await destroyImages(work, { id, userId });
    const action = decision.status === 'verified' ? 'verification.approve' : 'verification.reject';
    await recordStaffAction(work, { staffId, action, memberId: userId, recordId: id });
    return readReview(work, id);
  });
}

export async function unlockVerification(ctx: AppContext, staffId: string, memberId: string): Promise<void> {
  refuseSelfReview(staffId, memberId);
  await transactAs(ctx, { id: staffId, access: 'admin', withMember: memberId }, async (work) => {
    if (!work.other) throw notFound('member');
    const { userId, status, unlockedAt } = verifications;
    const lifted = await work.db
      .update(verifications)
      .set({ unlockedAt: work.clock.now() })
      .where(and(eq(userId, memberId), eq(status, 'rejected'), isNull(unlockedAt)))
      .returning({ id: verifications.id });
    if (lifted.length === 0) return;
    await recordStaffAction(work, { staffId, action: 'verification.unlock', memberId });
    refreshScreens(work, [memberId], 'verification');
    refreshScreens(work, [STAFF], 'admin');
  });
}
