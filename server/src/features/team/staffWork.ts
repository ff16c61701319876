import type { RequestFile, StaffChange } from '@movematch/domain';
import type { AppContext } from '../../context';
import { invalid, notFound } from '../../errors';
import { transactAs } from '../accounts';
import { recordStaffAction } from '../audit';
import { recordNotice } from '../notices';
import { withMemberFacts } from './queue';
import { advanceRequest, requireRequest, requireStillOpen, requireVersion } from './requestRows';
import { rememberContact, suggestContacts } from './suggestions';

export async function readRequestFile(ctx: AppContext, id: string): Promise<RequestFile> {
  const row = await requireRequest(ctx, id);
  const [[request], suggestions] = await Promise.all([withMemberFacts(ctx, [row]), suggestContacts(ctx, row)]);
  if (!request) throw notFound('request');
  return { ...request, suggestions };
}

/** Closed is final: reopening could leave a member with two open requests, or a search beside their agent. */
export async function changeRequest(ctx: AppContext, staffId: string, id: string, change: StaffChange): Promise<void> {
  const { userId: memberId } = await requireRequest(ctx, id);
  await transactAs(ctx, { id: staffId, access: 'admin', withMember: memberId }, async (work) => {
    const row = await requireRequest(work, id);
    requireStillOpen(row);
    requireVersion(row, change.version);
    const { status, contact } = change;
    if (status === row.status && !contact) return;

    if (status === 'contactAssigned') {
      if (!contact) throw invalid({ contact: 'Enter a contact before choosing Contact assigned.' });
      const { name, firm } = contact;
      await advanceRequest(work, row, { status, cause: 'staff', contact: { name, firm } }, contact);
      await rememberContact(work, row.kind, contact);
      await recordNotice(work, memberId, 'contactAssigned', { recordId: id });
    } else {
      // Going back a step takes the contact away; closing leaves it for the member to use.
      await advanceRequest(work, row, { status, cause: 'staff' }, status === 'closed' ? row.contact : null);
    }
    await recordStaffAction(work, { staffId, action: `teamRequest.${status}`, memberId, recordId: id });
  });
}
