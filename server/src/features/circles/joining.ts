import { circleSettlementDate, DAY_MS, INVITATION_DAYS, MAX_OPEN_INVITATIONS, type Circle } from '@movematch/domain';
import { and, eq, inArray, isNotNull, lte } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { transact, type Work } from '../../db/transaction';
import { notFound, Refusal } from '../../errors';
import { refreshScreens } from '../../realtime/announce';
import { spend, type Limit } from '../../security/limits';
import { lockMembers, requireAccess } from '../accounts';
import { introduce } from '../matching';
import { matchChoices } from '../matching/tables';
import { recordNotice } from '../notices';
import { memberToday } from '../profile';
import { findCircle, readCircle } from './reading';
import { recheck, type LiveCircle } from './recheck';
import { idsOf, readStored, type StoredCircle } from './stored';
import { circleMembers, circles } from './tables';

const INVITATIONS: Limit = { what: 'invitations to circles', max: 20, minutes: 24 * 60 };

async function requireRoomToWait(work: Work, memberId: string): Promise<void> {
  const mine = await readStored(work, memberId);
  const open = mine.filter(({ status, members: [me] }) => status === 'forming' && me?.hasJoined);
  if (open.length < MAX_OPEN_INVITATIONS) return;
  const message = `You are waiting on ${MAX_OPEN_INVITATIONS} circles already. Leave one before you join another.`;
  throw new Refusal('too_many_invitations', message);
}

/** Someone who has hidden one of its members is not troubled, and their invitation lapses like any unanswered one. */
async function invite(work: Work, { id, members, shared }: LiveCircle): Promise<void> {
  const [myId = '', ...otherIds] = idsOf({ members });
  await spend(work, INVITATIONS, myId);
  const now = work.clock.now();
  await work.db.delete(circles).where(and(eq(circles.id, id), lte(circles.expiresAt, now)));
  const expiresAt = new Date(now.getTime() + INVITATION_DAYS * DAY_MS);
  await work.db
    .insert(circles)
    .values({ id, status: 'forming', sharedFrom: shared.from, sharedTo: shared.to, expiresAt });
  await work.db
    .insert(circleMembers)
    .values(
      members.map(({ id: userId, homeId, home }, position) => ({ circleId: id, userId, position, homeId, home })),
    );

  const { userId, otherId, hiddenAt } = matchChoices;
  const hides = await work.db
    .select({ userId })
    .from(matchChoices)
    .where(and(inArray(userId, otherIds), inArray(otherId, [myId, ...otherIds]), isNotNull(hiddenAt)));
  for (const invitedId of otherIds)
    if (!hides.some((hide) => hide.userId === invitedId))
      await recordNotice(work, invitedId, 'circleInvited', { recordId: id });
}

/** Only now does each joining count as a Connect to both neighbours. */
async function form(work: Work, { id, members, shared }: LiveCircle): Promise<void> {
  const [myId = '', ...otherIds] = idsOf({ members });
  const settlementDate = circleSettlementDate(shared, await memberToday(work, myId));
  await work.db
    .update(circles)
    .set({ status: 'formed', sharedFrom: shared.from, sharedTo: shared.to, settlementDate, expiresAt: null })
    .where(eq(circles.id, id));
  for (const [place, { id: sellerId, home }] of members.entries()) {
    await introduce(work, { buyerId: String(members.at(place - 1)?.id), sellerId });
    await work.db
      .update(circleMembers)
      .set({ home })
      .where(and(eq(circleMembers.circleId, id), eq(circleMembers.userId, sellerId)));
  }
  for (const otherId of otherIds) await recordNotice(work, otherId, 'circleFormed', { recordId: id });
}

async function join(work: Work, myId: string, live: LiveCircle, stored: StoredCircle | undefined): Promise<void> {
  const isLast = stored?.members.slice(1).every(({ hasJoined }) => hasJoined);
  if (!isLast) await requireRoomToWait(work, myId);
  if (!stored) await invite(work, live);
  await work.db
    .update(circleMembers)
    .set({ joinedAt: work.clock.now() })
    .where(and(eq(circleMembers.circleId, live.id), eq(circleMembers.userId, myId)));
  if (isLast) await form(work, live);
  refreshScreens(work, idsOf(live), 'matches');
}

/**
 * Holds every member's lock, so joinings, leavings, blocks and edits take turns with it. Whoever loses such a race is
 * given the circle as it then is.
 */
export async function joinCircle(ctx: AppContext, myId: string, id: string): Promise<Circle> {
  const { memberIds } = await findCircle(ctx, myId, id);
  await transact(ctx, async (work) => {
    const me = (await lockMembers(work, memberIds)).find((member) => member.id === myId);
    if (!me) throw notFound('circle');
    requireAccess(me, 'verified');
    await work.db.select({ id: circles.id }).from(circles).where(eq(circles.id, id)).for('update');
    const stored = (await readStored(work, myId)).find((circle) => circle.id === id);
    if (stored && (stored.status !== 'forming' || stored.members[0]?.hasJoined)) return;

    const [live] = await recheck(work, [memberIds]);
    if (live?.id === id) await join(work, myId, live, stored);
  });
  return readCircle(ctx, myId, id);
}
