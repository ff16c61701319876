import { DAY_MS, type Circle } from '@movematch/domain';
import { and, eq, inArray, lte, ne, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { queryRows } from '../../db/database';
import { transact, type Work } from '../../db/transaction';
import { refreshScreens } from '../../realtime/announce';
import { transactAs } from '../accounts';
import { recordNotice } from '../notices';
import { setJoinsCircles } from '../profile';
import { readCircle } from './reading';
import { recheck } from './recheck';
import { idsOf, readStored, type StoredCircle } from './stored';
import { circleMembers, circles } from './tables';

/** The same circle is not suggested for this long, so that nobody who has said no is asked again and again. */
const BROKEN_DAYS = 90;

/** The others learn that it is broken, and not why. They keep their chats. */
export async function breakCircle(work: Work, circleId: string, leaverId?: string): Promise<void> {
  const brokenAt = work.clock.now();
  const broken = await work.db
    .update(circles)
    .set({ status: 'broken', brokenAt, expiresAt: new Date(brokenAt.getTime() + BROKEN_DAYS * DAY_MS) })
    .where(and(eq(circles.id, circleId), ne(circles.status, 'broken')))
    .returning({ id: circles.id });
  if (broken.length === 0) return;
  const members = await work.db
    .update(circleMembers)
    .set({ hasLeft: leaverId !== undefined && eq(circleMembers.userId, leaverId) })
    .where(eq(circleMembers.circleId, circleId))
    .returning();
  for (const { userId, joinedAt, hasLeft } of members) {
    if (joinedAt && !hasLeft) await recordNotice(work, userId, 'circleBroken', { recordId: circleId });
    refreshScreens(work, [userId], 'matches');
  }
}

/** Someone who has moved no longer holds anyone up, so their leaving breaks nothing. */
export async function leaveCircles(
  work: Work,
  memberId: string,
  which: (circle: StoredCircle) => boolean = () => true,
): Promise<void> {
  for (const circle of await readStored(work, memberId))
    if (which(circle) && !circle.members[0]?.hasMoved) await breakCircle(work, circle.id, memberId);
}

/** Neither of the two has left, so both are told like the rest, and nothing shows which of them it was. */
export async function breakCirclesBetween(work: Work, pair: readonly [string, string]): Promise<void> {
  for (const { id, members } of await readStored(work, pair[0])) {
    const stillMoving = members.filter((member) => pair.includes(member.id) && !member.hasMoved);
    if (stillMoving.length === pair.length) await breakCircle(work, id);
  }
}

/** A member of a formed circle who has sold to, or bought from, someone outside it. */
async function findDefector(ctx: AppContext, { id, members }: StoredCircle): Promise<string | undefined> {
  const neighbour = (steps: number): ReturnType<typeof sql> => sql`(
    select user_id from circle_members where circle_id = ${id} and position = (seat.position + ${steps}) % ${members.length})`;
  const [defector] = await queryRows<{ id: string }>(
    ctx.db,
    sql`select seat.user_id as id from circle_members as seat join homes on homes.id = seat.home_id
      where circle_id = ${id} and (
        coalesce(sold_elsewhere_at, bought_elsewhere_at) is not null
        or exists (select from sales where home_id = homes.id and status <> 'calledOff'
          and buyer_id <> ${neighbour(members.length - 1)})
        or (select bool_and(seller_id <> ${neighbour(1)}) from sales where buyer_home_id = homes.id and status <> 'calledOff'))`,
  );
  return defector?.id;
}

/** A forming circle needs every link to be a fit. A formed one survives edits, and its own links going under offer. */
export async function reviewCirclesOf(work: Work, memberId: string): Promise<void> {
  for (const circle of await readStored(work, memberId)) {
    if (circle.status === 'broken') continue;
    const hasStoppedFitting = circle.status === 'forming' && !(await recheck(work, [idsOf(circle)]))[0];
    const leaverId = hasStoppedFitting ? memberId : await findDefector(work, circle);
    if (leaverId) await breakCircle(work, circle.id, leaverId);
    else refreshScreens(work, idsOf(circle), 'matches');
  }
}

export async function leaveCircle(ctx: AppContext, id: string, circleId: string): Promise<Circle> {
  await transactAs(ctx, { id, access: 'verified' }, (work) =>
    leaveCircles(work, id, (circle) => circle.id === circleId),
  );
  return readCircle(ctx, id, circleId);
}

export function chooseCircles(ctx: AppContext, id: string, joinsCircles: boolean): Promise<void> {
  return transactAs(ctx, { id, access: 'member' }, async (work) => {
    if (!joinsCircles) await leaveCircles(work, id);
    await setJoinsCircles(work, id, joinsCircles);
  });
}

/** Tells those who had joined a lapsed circle, and forgets it and old broken ones. No rule waits for this to run. */
export function dropExpiredCircles(ctx: AppContext): Promise<void> {
  return transact(ctx, async (work) => {
    const isExpired = lte(circles.expiresAt, work.clock.now());
    const expired = await work.db.select().from(circles).where(isExpired).for('update', { skipLocked: true });
    for (const { id, status } of expired) {
      const members = await work.db.delete(circleMembers).where(eq(circleMembers.circleId, id)).returning();
      await work.db.delete(circles).where(eq(circles.id, id));
      for (const { userId, joinedAt } of members)
        if (joinedAt && status === 'forming') await recordNotice(work, userId, 'circleLapsed');
    }
  });
}

export async function eraseCirclesOf({ db }: Work, memberId: string): Promise<void> {
  const theirs = db
    .select({ id: circleMembers.circleId })
    .from(circleMembers)
    .where(eq(circleMembers.userId, memberId));
  await db.delete(circles).where(inArray(circles.id, theirs));
}
