import type { RequestKind, RequestStep, StepCause, TeamRequest } from '@movematch/domain';
import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Work } from '../../db/transaction';
import { notFound, Refusal, theRow } from '../../errors';
import { refreshScreens, STAFF } from '../../realtime/announce';
import { IS_OPEN, teamRequests } from './tables';

// Every write here expects its caller to hold the lock on the member's row. That lock is what makes a member's
// requests and agent change as one.

export type RequestRow = typeof teamRequests.$inferSelect;
type Details = Partial<Pick<RequestRow, 'purpose' | 'topics' | 'note' | 'phone'>>;

const MAX_TIMELINE_STEPS = 50;

export function toTeamRequest(row: RequestRow): TeamRequest {
  return { ...row, contactName: row.contact?.name ?? null, createdAt: row.createdAt.toISOString() };
}

/** With `memberId`, another member's request is as good as missing. */
export async function requireRequest(ctx: AppContext, id: string, memberId?: string): Promise<RequestRow> {
  const [row] = await ctx.db.select().from(teamRequests).where(eq(teamRequests.id, id));
  if (!row || (memberId !== undefined && row.userId !== memberId)) throw notFound('request');
  return row;
}

export function openRequestsOf(ctx: AppContext, memberId: string, kind?: RequestKind): Promise<RequestRow[]> {
  return ctx.db
    .select()
    .from(teamRequests)
    .where(and(eq(teamRequests.userId, memberId), IS_OPEN, kind && eq(teamRequests.kind, kind)));
}

export function requireStillOpen(row: RequestRow): void {
  if (row.status === 'closed') throw new Refusal('request_closed', 'This request has been closed.');
}

export function requireVersion(row: RequestRow, seenVersion: number): void {
  if (row.version === seenVersion) return;
  throw new Refusal('request_changed', 'Someone else has just changed this request. Check it, then try again.', {
    details: { status: row.status, version: row.version },
  });
}

function announce(work: Work, row: RequestRow): RequestRow {
  refreshScreens(work, [row.userId], 'team');
  refreshScreens(work, [STAFF], 'admin');
  return row;
}

export async function insertRequest(
  work: Work,
  userId: string,
  kind: RequestKind,
  { purpose, topics = [], note, phone }: Details = {},
): Promise<RequestRow> {
  const createdAt = work.clock.now();
  const timeline: RequestStep[] = [{ status: 'submitted', cause: 'requested', at: createdAt.toISOString() }];
  const values = { userId, kind, purpose, topics, note, phone, timeline, createdAt, status: 'submitted' as const };
  return announce(work, await work.db.insert(teamRequests).values(values).returning().then(theRow));
}

export async function updateRequest(work: Work, row: RequestRow, change: Partial<RequestRow>): Promise<RequestRow> {
  const updated = await work.db
    .update(teamRequests)
    .set({ ...change, version: row.version + 1 })
    .where(eq(teamRequests.id, row.id))
    .returning();
  return announce(work, theRow(updated));
}

/** Moves a request to the step's status and dates the step on its timeline. */
export function advanceRequest(
  work: Work,
  row: RequestRow,
  step: Omit<RequestStep, 'at'>,
  contact = row.contact,
): Promise<RequestRow> {
  const timeline = [...row.timeline, { ...step, at: work.clock.now().toISOString() }].slice(-MAX_TIMELINE_STEPS);
  return updateRequest(work, row, { status: step.status, timeline, contact });
}

export function closeRequest(work: Work, row: RequestRow, cause: StepCause): Promise<RequestRow> {
  return advanceRequest(work, row, { status: 'closed', cause });
}
