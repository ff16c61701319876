import { PHOTO_SIZES } from '@movematch/domain';
import type { AppContext } from '../../context';
import type { Db } from '../../db/database';
import { rowsOnlyIn } from '../../db/differences';
import { fileKey } from './photoFiles';
import { removePhoto } from './photos';
import { photos } from './tables';

const STORED_PHOTO = { id: photos.id, userId: photos.userId };

export async function listPhotoFiles(db: Db): Promise<string[]> {
  const rows = await db.select(STORED_PHOTO).from(photos);
  return rows.flatMap((photo) => PHOTO_SIZES.map((size) => fileKey(photo, size)));
}

export async function dropPhotosRemovedSince(ctx: AppContext, newer: Db): Promise<void> {
  const removed = rowsOnlyIn(ctx.db, newer, (db, isInSlice) =>
    db.select(STORED_PHOTO).from(photos).where(isInSlice(photos.userId)),
  );
  for await (const { id, userId } of removed) await removePhoto(ctx, userId, id);
}
