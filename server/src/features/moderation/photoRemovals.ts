import type { Page, PhotoRemoval } from '@movematch/domain';
import { and, desc, eq, isNull } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { notFound } from '../../errors';
import { refreshScreens, STAFF } from '../../realtime/announce';
import { transactAs } from '../accounts';
import { recordStaffAction } from '../audit';
import { dropPhoto } from '../profile';
import { actOnMember } from './standing';
import { photoRemovals } from './tables';

const MOST_SHOWN = 20;

const removalOf = (memberId: string, id: string): ReturnType<typeof and> =>
  and(eq(photoRemovals.id, id), eq(photoRemovals.userId, memberId));

/** Safe to repeat: the first reason stands. */
export function removeMemberPhoto(
  ctx: AppContext,
  staffId: string,
  { id: memberId, photoId }: { id: string; photoId: string },
  reason: string,
): Promise<void> {
  return actOnMember(ctx, staffId, memberId, async (work) => {
    if ((await work.db.$count(photoRemovals, removalOf(memberId, photoId))) > 0) return;
    await dropPhoto(work, memberId, photoId);
    await work.db.insert(photoRemovals).values({ id: photoId, userId: memberId, reason, removedAt: work.clock.now() });
    await recordStaffAction(work, { staffId, action: 'photo.remove', memberId, recordId: photoId });
    refreshScreens(work, [memberId], 'safety');
    refreshScreens(work, [STAFF], 'admin');
  });
}

export async function listUnreadRemovals(ctx: AppContext, memberId: string): Promise<Page<PhotoRemoval>> {
  const rows = await ctx.db
    .select()
    .from(photoRemovals)
    .where(and(eq(photoRemovals.userId, memberId), isNull(photoRemovals.readAt)))
    .orderBy(desc(photoRemovals.removedAt))
    .limit(MOST_SHOWN);
  return { items: rows.map((row) => ({ ...row, removedAt: row.removedAt.toISOString() })), nextCursor: null };
}

export function markRemovalRead(ctx: AppContext, memberId: string, id: string): Promise<Page<PhotoRemoval>> {
  return transactAs(ctx, { id: memberId, access: 'account' }, async (work) => {
    const marked = await work.db
      .update(photoRemovals)
      .set({ readAt: work.clock.now() })
      .where(removalOf(memberId, id))
      .returning({ id: photoRemovals.id });
    if (marked.length === 0) throw notFound('removed photo');
    refreshScreens(work, [memberId], 'safety');
    return listUnreadRemovals(work, memberId);
  });
}
