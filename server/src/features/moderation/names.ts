import type { MemberRecord, PersonName } from '@movematch/domain';
import type { AppContext } from '../../context';
import { Refusal } from '../../errors';
import { hasName, setName } from '../accounts';
import { recordStaffAction } from '../audit';
import { readMemberRecord } from './directory';
import { actOnMember } from './standing';

export function correctMemberName(
  ctx: AppContext,
  staffId: string,
  memberId: string,
  name: PersonName,
): Promise<MemberRecord> {
  return actOnMember(ctx, staffId, memberId, async (work, member) => {
    if (member.status === 'deletionRequested') throw new Refusal('forbidden', 'This account is being deleted.');
    if (member.id === staffId && member.verificationStatus === 'verified')
      throw new Refusal('forbidden', 'Another staff member must correct your verified name.');
    if (!hasName(member, name)) {
      await setName(work, memberId, name);
      await recordStaffAction(work, { staffId, action: 'member.correctName', memberId });
    }
    return readMemberRecord(work, memberId);
  });
}
