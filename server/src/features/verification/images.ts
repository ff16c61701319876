import { IDENTITY_IMAGES, MINUTE_MS, type IdentityImage } from '@movematch/domain';
import { eq, lte } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Work } from '../../db/transaction';
import { Refusal } from '../../errors';
import { mediaKey } from '../../media/store';
import { seal, unseal } from '../../security/sealing';
import { imageDisposals } from './tables';

/** Far longer than storing two images takes, so that only an upload cut short by a crash is swept. */
const UPLOAD_GRACE_MS = 10 * MINUTE_MS;

interface Submission {
  id: string;
  userId: string;
}

const folderOf = ({ id, userId }: Submission): string => mediaKey('identity', userId, id);
export const keyOf = (submission: Submission, image: IdentityImage): string => `${folderOf(submission)}/${image}`;

async function scheduleDisposal(ctx: AppContext, folder: string, dueAt: Date): Promise<void> {
  await ctx.db
    .insert(imageDisposals)
    .values({ folder, dueAt })
    .onConflictDoUpdate({ target: imageDisposals.folder, set: { dueAt } });
}

async function dispose(ctx: AppContext, folder: string): Promise<void> {
  await ctx.media.deleteAll(folder);
  await ctx.db.delete(imageDisposals).where(eq(imageDisposals.folder, folder));
}

/** Their disposal is booked before a byte is written. Only `keepImages` cancels it. */
export async function storeImages(
  ctx: AppContext,
  submission: Submission,
  images: Record<IdentityImage, Buffer>,
): Promise<void> {
  await scheduleDisposal(ctx, folderOf(submission), new Date(ctx.clock.now().getTime() + UPLOAD_GRACE_MS));
  for (const image of IDENTITY_IMAGES) {
    const key = keyOf(submission, image);
    await ctx.media.put(key, seal(ctx.keys.for('identity'), key, images[image]));
  }
}

export async function keepImages(work: Work, submission: Submission): Promise<void> {
  const [booking] = await work.db
    .delete(imageDisposals)
    .where(eq(imageDisposals.folder, folderOf(submission)))
    .returning();
  if (!booking || booking.dueAt <= work.clock.now()) {
    throw new Refusal('unavailable', 'Saving your photos took too long. Please send them again.');
  }
}

export async function readImage(ctx: AppContext, submission: Submission, image: IdentityImage): Promise<Buffer> {
  const key = keyOf(submission, image);
  return unseal(ctx.keys.for('identity'), key, await ctx.media.getBytes(key));
}

export function canReadImages(ctx: AppContext, submission: Submission): Promise<boolean> {
  return Promise.all(IDENTITY_IMAGES.map((image) => readImage(ctx, submission, image))).then(
    () => true,
    () => false,
  );
}

/** Tries as soon as the transaction commits. If that fails, `destroyDueImages` keeps trying. */
export async function destroyImages(work: Work, submission: Submission): Promise<void> {
  const folder = folderOf(submission);
  await scheduleDisposal(work, folder, work.clock.now());
  work.afterCommit((ctx) => dispose(ctx, folder));
}

export async function destroyDueImages(ctx: AppContext): Promise<void> {
  const due = await ctx.db.select().from(imageDisposals).where(lte(imageDisposals.dueAt, ctx.clock.now()));
  for (const { folder } of due) {
    await dispose(ctx, folder).catch((err: unknown) => ctx.log.error({ err }, 'ID images could not be destroyed'));
  }
}
