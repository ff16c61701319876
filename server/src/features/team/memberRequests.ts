import type { FinanceMode, NewRequest, Page, PageQuery, TeamRequest } from '@movematch/domain';
import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { keyset } from '../../db/keyset';
import { Refusal } from '../../errors';
import { pageOf } from '../../http/cursors';
import { spend } from '../../security/limits';
import { transactAs, type MemberWork } from '../accounts';
import { readProfile, setFinanceMode } from '../profile';
import { dropAgent, readAgent } from './agent';
import { syncBrokerRequest } from './followMember';
import { REQUEST_CHANGES } from './limits';
import {
  advanceRequest,
  closeRequest,
  insertRequest,
  openRequestsOf,
  requireRequest,
  requireStillOpen,
  requireVersion,
  toTeamRequest,
  updateRequest,
  type RequestRow,
} from './requestRows';
import { teamRequests } from './tables';

export async function listRequests(
  ctx: AppContext,
  memberId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<TeamRequest>> {
  const { where, orderBy } = keyset('newest', teamRequests.createdAt, teamRequests.id, cursor);
  const rows = await ctx.db
    .select()
    .from(teamRequests)
    .where(and(eq(teamRequests.userId, memberId), where))
    .orderBy(...orderBy)
    .limit(limit + 1);
  return pageOf(rows.map(toTeamRequest), limit, (request) => [request.createdAt, request.id]);
}

function changeAs<Result>(ctx: AppContext, id: string, task: (work: MemberWork) => Promise<Result>): Promise<Result> {
  return transactAs(ctx, { id, access: 'member' }, async (work) => {
    await spend(work, REQUEST_CHANGES, id);
    return task(work);
  });
}

export function chooseFinance(ctx: AppContext, memberId: string, mode: FinanceMode): Promise<void> {
  return changeAs(ctx, memberId, async (work) => {
    if (!(await readProfile(work, memberId))) {
      throw new Refusal('not_found', 'Save your profile before you choose how you will pay.');
    }
    await setFinanceMode(work, memberId, mode);
    await syncBrokerRequest(work, memberId, mode);
  });
}

export function submitRequest(ctx: AppContext, memberId: string, request: NewRequest): Promise<TeamRequest> {
  return changeAs(ctx, memberId, async (work) => {
    if (request.kind === 'settlementFind' && (await readAgent(work, memberId, request.purpose))) {
      if (!request.switchConfirmed) throw new Refusal('switch_unconfirmed', 'You already have a settlement agent.');
      await dropAgent(work, memberId, request.purpose);
    }
    const [open] = await openRequestsOf(work, memberId, request.kind);
    const row = await (open
      ? repeatRequest(work, open, request)
      : insertRequest(work, memberId, request.kind, request));
    if (request.kind === 'broker') await setFinanceMode(work, memberId, 'broker');
    return toTeamRequest(row);
  });
}

/** A double tap or a retry gets the open request. It may fill in a blank, but never overwrites what was sent. */
async function repeatRequest(work: MemberWork, open: RequestRow, again: NewRequest): Promise<RequestRow> {
  if (open.purpose !== again.purpose) {
    const message = 'We are still finding your other agent. You can ask for this one when that is done.';
    throw new Refusal('request_already_open', message, { details: { requestId: open.id } });
  }
  const [note, phone] = [open.note ?? again.note, open.phone ?? again.phone];
  const isRepeat =
    note === (again.note ?? note) &&
    phone === (again.phone ?? phone) &&
    again.topics.every((topic) => open.topics.includes(topic));
  if (!isRepeat) {
    const message = 'You already have an open request of this kind. Change its note, or cancel it first.';
    throw new Refusal('request_already_open', message, { details: { requestId: open.id } });
  }
  return note === open.note && phone === open.phone ? open : updateRequest(work, open, { note, phone });
}

export function editRequest(
  ctx: AppContext,
  memberId: string,
  id: string,
  details: Pick<RequestRow, 'note' | 'phone'>,
): Promise<TeamRequest> {
  return changeAs(ctx, memberId, async (work) => {
    const row = await requireRequest(work, id, memberId);
    requireStillOpen(row);
    return toTeamRequest(await updateRequest(work, row, details));
  });
}

export function cancelRequest(ctx: AppContext, memberId: string, id: string): Promise<TeamRequest> {
  return transactAs(ctx, { id: memberId, access: 'member' }, async (work) => {
    const row = await requireRequest(work, id, memberId);
    return toTeamRequest(row.status === 'closed' ? row : await closeRequest(work, row, 'cancelled'));
  });
}

/** The request keeps its date, and so its place in the queue. */
export function askForSomeoneElse(
  ctx: AppContext,
  memberId: string,
  id: string,
  { version, reason }: { version: number; reason: string | null },
): Promise<TeamRequest> {
  return changeAs(ctx, memberId, async (work) => {
    const row = await requireRequest(work, id, memberId);
    requireStillOpen(row);
    const isRetry = row.version === version + 1 && row.timeline.at(-1)?.cause === 'someoneElse';
    if (isRetry) return toTeamRequest(row);
    requireVersion(row, version);
    if (!row.contact) throw new Refusal('no_contact_assigned', 'Nobody has been assigned to this request yet.');

    const { name, firm } = row.contact;
    const step = { contact: { name, firm }, reason: reason ?? undefined };
    return toTeamRequest(await advanceRequest(work, row, { ...step, status: 'submitted', cause: 'someoneElse' }, null));
  });
}
