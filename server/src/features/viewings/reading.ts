import {
  MAX_PAGE_SIZE,
  MINUTE_MS,
  personOf,
  unlessFormer,
  VIEWING_MINUTES,
  viewingStatusAt,
  type Person,
  type Viewing,
  type ViewingRole,
} from '@movematch/domain';
import { and, eq, gt, or, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { notFound } from '../../errors';
import { users } from '../accounts/tables';
import { requireParticipant } from '../chat';
import { viewings, type ViewingRow } from './tables';

const { ownerId, visitorId, status, startsAt } = viewings;

export const viewingsOf = (memberId: string): SQL | undefined => or(eq(ownerId, memberId), eq(visitorId, memberId));

/** The domain's `isUpcoming`, for a query. */
export function stillToCome(now: Date): SQL | undefined {
  const earliestUnfinished = new Date(now.getTime() - VIEWING_MINUTES * MINUTE_MS);
  return and(
    gt(startsAt, earliestUnfinished),
    or(eq(status, 'confirmed'), and(eq(status, 'proposed'), gt(startsAt, now))),
  );
}

export const roleOf = (row: ViewingRow, memberId: string): ViewingRole =>
  row.ownerId === memberId ? 'owner' : 'visitor';

/** `other` is null for a former member, whose home is no longer shown either. */
export function toViewing(row: ViewingRow, memberId: string, other: Person | null, now: Date): Viewing {
  const role = roleOf(row, memberId);
  const home = role === 'owner' || other ? row.home : null;
  return { ...row, role, other, home, startsAt: row.startsAt.toISOString(), status: viewingStatusAt(row, now) };
}

/** A member's viewings, soonest first. */
export async function loadViewings(ctx: AppContext, memberId: string, where?: SQL, limit?: number): Promise<Viewing[]> {
  const otherId = sql`case ${ownerId} when ${memberId} then ${visitorId} else ${ownerId} end`;
  const query = ctx.db
    .select({
      row: viewings,
      other: { ...personOf(users), status: users.status },
    })
    .from(viewings)
    .leftJoin(users, eq(users.id, otherId))
    .where(and(viewingsOf(memberId), where))
    .orderBy(startsAt, viewings.id);
  const now = ctx.clock.now();
  return (await (limit ? query.limit(limit) : query)).map(({ row, other }) =>
    toViewing(row, memberId, unlessFormer(other), now),
  );
}

export function listUpcoming(ctx: AppContext, memberId: string): Promise<Viewing[]> {
  return loadViewings(ctx, memberId, stillToCome(ctx.clock.now()), MAX_PAGE_SIZE);
}

/** A stranger gets the same answer as for a viewing that does not exist. */
export async function readViewing(ctx: AppContext, memberId: string, id: string): Promise<Viewing> {
  const [viewing] = await loadViewings(ctx, memberId, eq(viewings.id, id));
  if (!viewing) throw notFound('viewing');
  await requireParticipant(ctx, memberId, viewing.conversationId);
  return viewing;
}
