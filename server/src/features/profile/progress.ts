import type { HomeState } from '@movematch/domain';
import { and, eq, isNotNull, isNull, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Work } from '../../db/transaction';
import { announceMemberChanged } from '../../realtime/announce';
import { homes, profiles } from './tables';

type HomeMarks = Partial<Pick<typeof homes.$inferSelect, 'soldElsewhereAt' | 'boughtElsewhereAt' | 'movedOutAt'>>;

export const isCurrentHomeOf = (memberId: string): SQL | undefined =>
  and(eq(homes.ownerId, memberId), isNull(homes.lastFacts));

/** Whether the member has ended their move, and not yet started another. */
export async function hasMovedOut({ db }: AppContext, memberId: string): Promise<boolean> {
  return (await db.$count(homes, and(isCurrentHomeOf(memberId), isNotNull(homes.movedOutAt)))) > 0;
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
