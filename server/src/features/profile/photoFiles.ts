import { PHOTO_SIZES, type PhotoSize } from '@movematch/domain';
import type { AppContext } from '../../context';
import { Refusal } from '../../errors';
import { cleanImage } from '../../media/images';
import { mediaKey } from '../../media/store';

const LONGEST_EDGES: Record<PhotoSize, number> = { full: 1600, thumb: 480 };

interface StoredPhoto {
  id: string;
  userId: string;
}

export const fileKey = ({ id, userId }: StoredPhoto, size: PhotoSize): string =>
  mediaKey('photos', userId, `${id}-${size}.jpg`);

function storeIsDown(ctx: AppContext, err: unknown): Refusal {
  ctx.log.error({ err }, 'the media store failed');
  return new Refusal('unavailable', "We can't reach our photo storage just now. Please try again.");
}

/** One size after the other, so that when this fails no write is still under way to outlive the clean-up. */
export async function writePhotoFiles(ctx: AppContext, photo: StoredPhoto, upload: Buffer): Promise<void> {
  const edges = PHOTO_SIZES.map((size) => LONGEST_EDGES[size]);
  const copies = await cleanImage(upload, 'photo', edges);
  try {
    for (const [index, size] of PHOTO_SIZES.entries())
      await ctx.media.put(fileKey(photo, size), copies[index] as Buffer);
  } catch (error) {
    throw storeIsDown(ctx, error);
  }
}

/** Null when the file has gone, as it may have since its row was read. */
export async function readPhotoFile(ctx: AppContext, photo: StoredPhoto, size: PhotoSize): Promise<Uint8Array | null> {
  const key = fileKey(photo, size);
  try {
    return await ctx.media.getBytes(key);
  } catch (error) {
    if (!(await ctx.media.exists(key).catch(() => true))) return null;
    throw storeIsDown(ctx, error);
  }
}

/** Never fails: a file that resists is unreachable without its row, and goes with the member's folder. */
export async function erasePhotoFiles(ctx: AppContext, photo: StoredPhoto): Promise<void> {
  const erase = (size: PhotoSize): Promise<void> =>
    ctx.media.delete(fileKey(photo, size)).catch((err: unknown) => ctx.log.warn({ err }, 'a photo was not erased'));
  await Promise.all(PHOTO_SIZES.map(erase));
}

export function erasePhotoFolder(ctx: AppContext, memberId: string): Promise<void> {
  return ctx.media.deleteAll(mediaKey('photos', memberId));
}
