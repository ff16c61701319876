import type { FinanceMode, StepCause } from '@movematch/domain';
import type { Work } from '../../db/transaction';
import { refreshScreens } from '../../realtime/announce';
import { spend } from '../../security/limits';
import { REQUEST_CHANGES } from './limits';
import { closeRequest, insertRequest, openRequestsOf } from './requestRows';

/** Call this, holding the member's lock, when their finance mode changes. Only `broker` has an open request. */
export async function syncBrokerRequest(work: Work, memberId: string, mode: FinanceMode): Promise<void> {
  const [open] = await openRequestsOf(work, memberId, 'broker');
  if (mode === 'broker' && !open) await insertRequest(work, memberId, 'broker');
  if (mode !== 'broker' && open) await closeRequest(work, open, 'financeChanged');
  refreshScreens(work, [memberId], 'team');
}

/** A mode that is changed in the profile puts the same work in front of staff as one chosen here. */
export async function followProfileFinance(work: Work, memberId: string, mode: FinanceMode): Promise<void> {
  await spend(work, REQUEST_CHANGES, memberId);
  await syncBrokerRequest(work, memberId, mode);
}

/** The member's row must already be locked. */
export async function closeOpenRequests(work: Work, memberId: string, cause: StepCause): Promise<void> {
  for (const row of await openRequestsOf(work, memberId)) await closeRequest(work, row, cause);
}
