import { existsSync, mkdirSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { eq, isNotNull } from 'drizzle-orm';
import { extract } from 'tar';
import type { Config } from '../config';
import type { AppContext } from '../context';
import { makeDataFolder, withContext } from '../openContext';
import { DATABASE_FOLDER } from '../db/dataFolder';
import { openEmbedded } from '../db/embedded';
import { lockFolder } from '../db/folderLock';
import { resetCodes, sessions, users, verifications } from '../db/schema';
import { transact } from '../db/transaction';
import { OperatorError } from '../errors';
import { reapplyDeletions } from '../features/privacy';
import { destroyIdentityImages } from '../features/verification';
import { openMediaStore } from '../media/store';
import { forgetKey, readKeyFile, writeKeyFile } from '../security/secretKey';
import { MEDIA_FOLDER, readManifest } from './archive';
import { copyMedia } from './copyMedia';
import { findNewerDeletions, isDatabaseUrl } from './newerDeletions';
import type { Progress } from './progress';
import { holdsDatabase } from '../db/dataFolder';

export interface RestoreOptions {
  /** A data folder or PostgreSQL URL with newer data. By default, the folder that was backed up, if it is still there. */
  newer?: string;
  /** The secret key is lost: go on with a new one, without what only the old one could read. */
  withoutKey?: boolean;
}

const STAGING = 'restoring';

/** Restores into an unused DATA_DIR. The database takes its place last, so a failed restore can simply be run again. */
export async function restore(
  config: Config,
  file: string,
  options: RestoreOptions,
  progress: Progress,
): Promise<void> {
  const staging = join(config.DATA_DIR, STAGING);
  refuseToOverwrite(config, existsSync(staging));
  progress(`Checking ${file}`);
  const manifest = await readManifest(file);
  const newer = options.newer ?? (holdsDatabase(manifest.dataDir) ? manifest.dataDir : undefined);
  const receipts = await findNewerDeletions(config, file, newer, progress);

  makeDataFolder(config.DATA_DIR);
  const unlock = lockFolder(config.DATA_DIR);
  try {
    progress('Unpacking');
    emptyFolder(staging);
    await extract({ file, cwd: staging, strict: true });

    const keyFolders = [config.DATA_DIR, manifest.dataDir, ...(newer && !isDatabaseUrl(newer) ? [newer] : [])];
    const SECRET_KEY = config.SECRET_KEY ?? keyFolders.map(readKeyFile).find(Boolean);
    const database = await openEmbedded(staging);
    if (options.withoutKey) await forgetKey(database.db);
    const staged = {
      ...config,
      SECRET_KEY,
      DATA_DIR: staging,
      MEDIA_DIR: join(staging, MEDIA_FOLDER),
      S3_URL: undefined,
    };

    const mend = async (ctx: AppContext): Promise<void> => {
      if (options.withoutKey) await dropSealedDetails(ctx);
      progress('Signing everyone out');
      await signEveryoneOut(ctx);
      progress(`Applying ${receipts.length} deletions`);
      await reapplyDeletions(ctx, receipts);
      await copyMedia(ctx.media, await openMediaStore(config), progress);
    };
    await withContext(staged, mend, { database });

    const secret = SECRET_KEY ?? readKeyFile(staging);
    if (secret && !config.SECRET_KEY && !readKeyFile(config.DATA_DIR)) writeKeyFile(config.DATA_DIR, secret);
    rmSync(staged.MEDIA_DIR, { recursive: true, force: true });
    renameSync(join(staging, DATABASE_FOLDER), join(config.DATA_DIR, DATABASE_FOLDER));
    rmSync(staging, { recursive: true });
  } catch (error) {
    // No deletion would ever reach what was unpacked. The folder itself stays, to mark the next run as a retry.
    emptyFolder(staging);
    throw error;
  } finally {
    unlock();
  }
}

function emptyFolder(folder: string): void {
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { mode: 0o700 });
}

function refuseToOverwrite(config: Config, isRetry: boolean): void {
  if (config.DATABASE_URL) throw new OperatorError('Restore into a data folder first: unset DATABASE_URL.');
  const hasPhotos = !isRetry && existsSync(config.MEDIA_DIR) && readdirSync(config.MEDIA_DIR).length > 0;
  const used = holdsDatabase(config.DATA_DIR) ? config.DATA_DIR : hasPhotos && config.MEDIA_DIR;
  if (used)
    throw new OperatorError(`${used} already holds data, and a restore never overwrites. Restore into a new folder.`);
}

/** Any of these may have been revoked since the backup, and the newer data at hand may itself be too old to say. */
async function signEveryoneOut({ db }: AppContext): Promise<void> {
  await db.delete(sessions);
  await db.delete(resetCodes);
  await db.update(users).set({ pushToken: null }).where(isNotNull(users.pushToken));
}

/** Members keep their standing. Those who were waiting for a check are asked for their ID again. */
function dropSealedDetails(ctx: AppContext): Promise<void> {
  return transact(ctx, async (work) => {
    const waiting = await work.db.select().from(verifications).where(eq(verifications.status, 'pending'));
    for (const { userId } of waiting) await destroyIdentityImages(work, userId);
    await work.db.delete(verifications);
  });
}
