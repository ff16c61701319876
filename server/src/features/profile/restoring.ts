import { PHOTO_SIZES } from '@movematch/domain';
import { and, eq, not } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Db } from '../../db/database';
import { rowsOnlyIn } from '../../db/differences';
import { fileKey } from './photoFiles';
import { removePhoto } from './photos';
import { photos, profiles } from './tables';

const STORED_PHOTO = { id: photos.id, userId: photos.userId };

export async function listPhotoFiles(db: Db): Promise<string[]> {
  const rows = await db.select(STORED_PHOTO).from(photos);
  return rows.flatMap((photo) => PHOTO_SIZES.map((size) => fileKey(photo, size)));
}

/** Removed photos, and the choice to stay out of circles. */
export async function carryOverWithdrawals(ctx: AppContext, newer: Db): Promise<void> {
  const removed = rowsOnlyIn(ctx.db, newer, (db, isInSlice) =>
    db.select(STORED_PHOTO).from(photos).where(isInSlice(photos.userId)),
  );
  for await (const { id, userId } of removed) await removePhoto(ctx, userId, id);

  const leftCircles = rowsOnlyIn(newer, ctx.db, (db, isInSlice) =>
    db
      .select({ userId: profiles.userId })
      .from(profiles)
      .where(and(isInSlice(profiles.userId), not(profiles.joinsCircles))),
  );
  for await (const { userId } of leftCircles)
    await ctx.db.update(profiles).set({ joinsCircles: false }).where(eq(profiles.userId, userId));
}
