import type { MemberRecord } from '@movematch/domain';
import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Work } from '../../db/transaction';
import { notFound, Refusal } from '../../errors';
import { forEachFeature } from '../../memberData';
import { announceMemberChanged, refreshScreens, STAFF } from '../../realtime/announce';
import { clearSuspension, issueResetCode, markSuspended, transactAs, type Member } from '../accounts';
import { recordStaffAction } from '../audit';
import { readMemberRecord } from './directory';
import { reports } from './tables';

/** A transaction that holds the locks of a staff member and of the member they are acting on. */
export function actOnMember<Result>(
  ctx: AppContext,
  staffId: string,
  memberId: string,
  task: (work: Work, member: Member) => Promise<Result>,
): Promise<Result> {
  return transactAs(ctx, { id: staffId, access: 'admin', withMember: memberId }, (work) => {
    if (!work.other) throw notFound('member');
    return task(work, work.other);
  });
}

/** Sessions stay open, so that the member can read why and can still ask for deletion. */
export async function suspend(work: Work, member: Member): Promise<void> {
  if (member.role === 'admin') throw new Refusal('forbidden', 'A staff account cannot be suspended from here.');
  await markSuspended(work, member.id);
  await forEachFeature(work, ({ onSuspension }) => onSuspension?.(work, member.id));
  await announceMemberChanged(work, member.id);
}

export function reinstate(ctx: AppContext, staffId: string, memberId: string): Promise<MemberRecord> {
  return actOnMember(ctx, staffId, memberId, async (work) => {
    if (await clearSuspension(work, memberId)) {
      await work.db
        .update(reports)
        .set({ isSuspensionLifted: true })
        .where(and(eq(reports.reportedId, memberId), eq(reports.status, 'actioned')));
      await announceMemberChanged(work, memberId);
      await recordStaffAction(work, { staffId, action: 'member.reinstate', memberId });
      // Their screens were refused while they were suspended.
      refreshScreens(work, [memberId], 'conversations', 'offers', 'team', 'verification');
      refreshScreens(work, [STAFF], 'admin');
    }
    return readMemberRecord(work, memberId);
  });
}

/** A code is as good as the password, so staff can never get one for each other. */
export function issueCodeFor(
  ctx: AppContext,
  staffId: string,
  memberId: string,
): Promise<{ code: string; expiresAt: string }> {
  return actOnMember(ctx, staffId, memberId, async (work, member) => {
    if (member.role === 'admin') throw new Refusal('forbidden', 'A reset code cannot be issued for a staff account.');
    if (member.status === 'deletionRequested') throw new Refusal('forbidden', 'This account is being deleted.');
    const { code, expiresAt } = await issueResetCode(work, memberId);
    await recordStaffAction(work, { staffId, action: 'member.issueResetCode', memberId });
    return { code, expiresAt: expiresAt.toISOString() };
  });
}
