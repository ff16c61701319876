import type { HomeState } from '@movematch/domain';
import { and, eq, isNotNull, isNull, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Work } from '../../db/transaction';
import { Refusal } from '../../errors';
import { announceMemberChanged } from '../../realtime/announce';
import { homes, profiles } from './tables';

type HomeMarks = Partial<Pick<typeof homes.$inferSelect, 'soldElsewhereAt' | 'boughtElsewhereAt' | 'movedOutAt'>>;

export const isCurrentHomeOf = (memberId: string): SQL | undefined =>
  and(eq(homes.ownerId, memberId), isNull(homes.lastFacts));

/** Whether the member has ended their move, and not yet started another. */
export async function hasMovedOut({ db }: AppContext, memberId: string): Promise<boolean> {
  return (await db.$count(homes, and(isCurrentHomeOf(memberId), isNotNull(homes.movedOutAt)))) > 0;
}

/** A next home typed over the last would be shown to everyone whom its owner connected with on the way there. */
export async function refuseIfMovedOut(ctx: AppContext, memberId: string): Promise<void> {
  if (await hasMovedOut(ctx, memberId))
    throw new Refusal(
      'move_ended',
      'You have moved out of this home. Start a new move in My move to describe your next.',
    );
}

/** Records what an owner has said of their own move. */
export async function markHome(work: Work, which: SQL | undefined, marks: HomeMarks): Promise<void> {
  await work.db.update(homes).set(marks).where(which);
}

/** All that matching knows of a member's sales. */
export async function setProgress(
  work: Work,
  memberId: string,
  progress: { homeState: HomeState; isLooking: boolean },
): Promise<void> {
  await work.db.update(profiles).set(progress).where(eq(profiles.userId, memberId));
  await announceMemberChanged(work, memberId);
}
