import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Db } from '../../db/database';
import { transact } from '../../db/transaction';
import type { ExportSection, MemberData } from '../../memberData';
import { breakCircle, breakCirclesBetween, eraseCirclesOf, leaveCircles, reviewCirclesOf } from './breaking';
import { readJoinsCircles } from './reading';
import { idsOf } from './stored';
import { circleMembers, circles } from './tables';

const exportCircles: ExportSection = async (ctx, id) => {
  const { circleId, home, joinedAt, userId } = circleMembers;
  const memberships = await ctx.db
    .select({ circleId, status: circles.status, home, joinedAt })
    .from(circleMembers)
    .innerJoin(circles, eq(circles.id, circleId))
    .where(eq(userId, id));
  return { joinsCircles: await readJoinsCircles(ctx, id), memberships };
};

async function breakAgain(ctx: AppContext, newer: Db): Promise<void> {
  const { circleId, userId, hasLeft } = circleMembers;
  for (const left of await newer.select({ circleId, userId }).from(circleMembers).where(eq(hasLeft, true)))
    await transact(ctx, (work) => breakCircle(work, left.circleId, left.userId));
}

export const memberData: MemberData = {
  textTables: [circleMembers],
  exportSections: { circles: exportCircles },
  onChange: reviewCirclesOf,
  // A Hide stays private unless the member had joined, which would otherwise still open a chat.
  onHide: (work, [memberId, hiddenId]) =>
    leaveCircles(work, memberId, (circle) => Boolean(circle.members[0]?.hasJoined) && idsOf(circle).includes(hiddenId)),
  onBlock: breakCirclesBetween,
  onSuspension: (work, memberId) => leaveCircles(work, memberId),
  onDeletionRequest: (work, memberId) => leaveCircles(work, memberId),
  onPurge: eraseCirclesOf,
  carryOver: breakAgain,
};
