import { randomUUID } from 'node:crypto';
import { MAX_PHOTOS, type Page, type Photo } from '@movematch/domain';
import { and, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Work } from '../../db/transaction';
import { invalid, notFound, Refusal } from '../../errors';
import { transactAs } from '../accounts';
import { announceChange, announceWithdrawal } from './changes';
import { erasePhotoFiles, erasePhotoFolder, writePhotoFiles } from './photoFiles';
import { linkPhoto } from './photoLinks';
import { refuseIfMovedOut } from './progress';
import { photos } from './tables';

async function photoIdsOf(ctx: AppContext, userId: string): Promise<string[]> {
  const rows = await ctx.db
    .select({ id: photos.id })
    .from(photos)
    .where(eq(photos.userId, userId))
    .orderBy(photos.position);
  return rows.map((row) => row.id);
}

export async function listPhotos(ctx: AppContext, userId: string, viewerId = userId): Promise<Page<Photo>> {
  const ids = await photoIdsOf(ctx, userId);
  return { items: ids.map((id) => linkPhoto(ctx, id, viewerId)), nextCursor: null };
}

async function nextPosition(ctx: AppContext, userId: string): Promise<number> {
  const { length } = await photoIdsOf(ctx, userId);
  if (length < MAX_PHOTOS) return length;
  const message = `You can have up to ${MAX_PHOTOS} photos. Remove one to add another.`;
  throw new Refusal('too_many_photos', message, { fields: { photo: message } });
}

async function ownerOf(ctx: AppContext, id: string): Promise<string | undefined> {
  const [row] = await ctx.db.select({ userId: photos.userId }).from(photos).where(eq(photos.id, id));
  return row?.userId;
}

/** Whether this is a repeat of an upload that was stored. */
async function isStored(ctx: AppContext, { id, userId }: { id: string; userId: string }): Promise<boolean> {
  const ownerId = await ownerOf(ctx, id);
  if (ownerId && ownerId !== userId) throw invalid({ id: 'This id is in use. Make a new one for each photo.' });
  return ownerId === userId;
}

/** Files first and the row last, so that a listed photo always opens and no lock is held while the store works. */
export async function storePhoto(
  ctx: AppContext,
  userId: string,
  upload: Buffer,
  id: string = randomUUID(),
): Promise<Photo> {
  const photo = { id, userId };
  if (await isStored(ctx, photo)) return linkPhoto(ctx, id, userId);
  // Refuses before the work of decoding. The count that binds is the one under the member's lock.
  await nextPosition(ctx, userId);
  try {
    await writePhotoFiles(ctx, photo, upload);
    await transactAs(ctx, { id: userId, access: 'member' }, async (work) => {
      if (await isStored(work, photo)) return;
      await refuseIfMovedOut(work, userId);
      const position = await nextPosition(work, userId);
      await work.db.insert(photos).values({ ...photo, position, createdAt: work.clock.now() });
      await announceChange(work, userId);
    });
  } catch (error) {
    // Only a refusal proves that no row was saved: a commit can succeed although its reply was lost.
    if (!(error instanceof Refusal)) throw error;
    // A deletion that overtook this upload has already removed the member's folder, which the write made again.
    const isMemberGone = error.body.code === 'unauthenticated';
    if (isMemberGone) await erasePhotoFolder(ctx, userId);
    // A repeat shares its files with the upload that it repeats.
    else if ((await ownerOf(ctx, id)) !== userId) await erasePhotoFiles(ctx, photo);
    throw error;
  }
  return linkPhoto(ctx, id, userId);
}

async function saveOrder(work: Work, userId: string, ids: string[]): Promise<Page<Photo>> {
  const position = sql`array_position(${sql.param(ids)}::uuid[], ${photos.id}) - 1`;
  await work.db.update(photos).set({ position }).where(eq(photos.userId, userId));
  return listPhotos(work, userId);
}

/** Photos that are not named, such as one just added on another device, follow in the order they had. */
export function orderPhotos(ctx: AppContext, userId: string, firstIds: string[]): Promise<Page<Photo>> {
  return transactAs(ctx, { id: userId, access: 'member' }, async (work) => {
    const ids = await photoIdsOf(work, userId);
    const stranger = firstIds.findIndex((id) => !ids.includes(id));
    if (stranger >= 0) throw invalid({ [`ids.${stranger}`]: 'This is not one of your photos.' });
    const order = [...new Set([...firstIds, ...ids])];
    if (order.some((id, position) => id !== ids[position])) await announceChange(work, userId);
    return saveOrder(work, userId, order);
  });
}

/** The member's row must already be locked. */
export async function dropPhoto(work: Work, userId: string, id: string): Promise<Page<Photo>> {
  const [photo] = await work.db
    .delete(photos)
    .where(and(eq(photos.id, id), eq(photos.userId, userId)))
    .returning();
  if (!photo) throw notFound('photo');
  work.afterCommit((after) => erasePhotoFiles(after, photo));
  await announceWithdrawal(work, userId);
  return saveOrder(work, userId, await photoIdsOf(work, userId));
}

export function removePhoto(ctx: AppContext, userId: string, id: string): Promise<Page<Photo>> {
  return transactAs(ctx, { id: userId, access: 'account' }, (work) => dropPhoto(work, userId, id));
}

/** Every address stops working with the commit, and the files go straight after it. */
export async function destroyPhotos(work: Work, userId: string): Promise<void> {
  await work.db.delete(photos).where(eq(photos.userId, userId));
  work.afterCommit((after) => erasePhotoFolder(after, userId));
}
