import { IDENTITY_IMAGES } from '@movematch/domain';
import { eq } from 'drizzle-orm';
import type { Db } from '../../db/database';
import type { Work } from '../../db/transaction';
import { keyOf } from './images';
import { destroyIdentityImages } from './status';
import { verifications } from './tables';

function waitingChecks(db: Db): Promise<{ id: string; userId: string }[]> {
  const { id, userId, status } = verifications;
  return db.select({ id, userId }).from(verifications).where(eq(status, 'pending'));
}

export async function listIdentityImages(db: Db): Promise<string[]> {
  return (await waitingChecks(db)).flatMap((check) => IDENTITY_IMAGES.map((image) => keyOf(check, image)));
}

/** Members keep their standing. Those who were waiting for a check are asked for their ID again. */
export async function dropUnreadableChecks(work: Work): Promise<void> {
  for (const { userId } of await waitingChecks(work.db)) await destroyIdentityImages(work, userId);
  await work.db.delete(verifications);
}
