import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { and, isNull, sql } from 'drizzle-orm';
import type { AppContext } from '../context';
import { OperatorError } from '../errors';
import { users } from '../features/accounts/tables';
import { listStoredFiles } from '../media/storedFiles';
import { MEDIA_AREAS } from '../media/store';

export async function hasAdmin({ db }: AppContext): Promise<boolean> {
  return (await db.$count(users, and(sql`role = 'admin'`, isNull(users.deletionRequestedAt)))) > 0;
}

/** With the wrong folder, photos would be missing and deletions would be recorded without reaching them. */
export async function requireMediaFolder(ctx: AppContext): Promise<void> {
  const { S3_URL, MEDIA_DIR } = ctx.config;
  if (S3_URL || MEDIA_AREAS.some((area) => existsSync(join(MEDIA_DIR, area)))) return;
  if ((await listStoredFiles(ctx)).length === 0) return;
  throw new OperatorError(
    `Members have photos, but ${MEDIA_DIR} holds none. Set MEDIA_DIR or S3_URL to where they are. If they are lost, make the folder ${join(MEDIA_DIR, 'photos')} to go on without them.`,
  );
}
