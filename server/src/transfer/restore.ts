import { existsSync, mkdirSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { extract } from 'tar';
import type { Config } from '../config';
import type { AppContext } from '../context';
import { DATABASE_FOLDER, holdsDatabase, requireDatabase, RESTORING_FOLDER } from '../db/dataFolder';
import { openEmbedded } from '../db/embedded';
import { lockFolder } from '../db/folderLock';
import { transact } from '../db/transaction';
import { OperatorError } from '../errors';
import { cleanUp } from '../features/privacy';
import { flushFolder, flushTree } from '../flush';
import { openMediaStore } from '../media/store';
import { listStoredFiles } from '../media/storedFiles';
import { forEachFeature } from '../memberData';
import { makeDataFolder, withContext } from '../openContext';
import { forgetKey, readKeyFile, writeKeyFile } from '../security/secretKey';
import { readManifest, unpackedConfig } from './archive';
import { copyMedia } from './copyMedia';
import { emptyFolder } from './emptyFolder';
import { carryOver, isDatabaseUrl, NO_NEWER_DATA, openNewerBackup, openNewerData, type NewerData } from './newerData';
import type { Progress } from './progress';

export interface RestoreOptions {
  /** A data folder or PostgreSQL URL with newer data. By default, the folder that was backed up, if it is still there. */
  newer?: string;
  /** The secret key is lost: go on with a new one, without what only the old one could read. */
  withoutKey?: boolean;
}

/** Restores into an unused DATA_DIR. The database takes its place last, so a failed restore can simply be run again. */
export async function restore(
  config: Config,
  file: string,
  options: RestoreOptions,
  progress: Progress,
): Promise<void> {
  refuseToOverwrite(config);
  progress(`Checking ${file}`);
  const { dataDir } = await readManifest(file);
  const source = options.newer ?? (holdsDatabase(dataDir) ? dataDir : undefined);
  const keyFolders = [config.DATA_DIR, dataDir, ...(source && !isDatabaseUrl(source) ? [source] : [])];
  const SECRET_KEY = config.SECRET_KEY ?? keyFolders.map(readKeyFile).find(Boolean);
  const live = source ? await openNewerData(config, source) : undefined;

  await fillThroughStaging(config.DATA_DIR, async (staging) => {
    progress('Unpacking');
    extract({ file, cwd: staging, strict: true, sync: true });
    requireDatabase(staging);
    const database = await openEmbedded(staging);
    if (options.withoutKey) await forgetKey(database.db);

    const mend = async (ctx: AppContext): Promise<void> => {
      if (options.withoutKey) await transact(ctx, (work) => forEachFeature(work, ({ onKeyLost }) => onKeyLost?.(work)));
      const backup = await openNewerBackup(config, file, staging, progress);
      if (backup) await carryOver(ctx, backup, progress).finally(backup.database.close);
      await bringInLine(ctx, live, progress);
      await cleanUp(ctx);
      await restorePhotos(ctx, config, progress);
    };
    await withContext(unpackedConfig({ ...config, SECRET_KEY }, staging), mend, { database });

    const secret = SECRET_KEY ?? readKeyFile(staging);
    if (secret && !config.SECRET_KEY && !readKeyFile(config.DATA_DIR)) writeKeyFile(config.DATA_DIR, secret);
  }).finally(live?.database.close);
}

/** For the database in DATABASE_URL, once PostgreSQL's own tools have restored it. */
export async function finishRestore(config: Config, source: string | undefined, progress: Progress): Promise<void> {
  if (!config.DATABASE_URL) throw new OperatorError('Set DATABASE_URL to the database that was restored.');
  if (source === config.DATABASE_URL) throw new OperatorError('--newer must name another database than DATABASE_URL.');
  const live = source ? await openNewerData(config, source) : undefined;
  await withContext(config, (ctx) => bringInLine(ctx, live, progress)).finally(live?.database.close);
}

async function bringInLine(ctx: AppContext, live: NewerData | undefined, progress: Progress): Promise<void> {
  if (live) await carryOver(ctx, live, progress);
  else progress(NO_NEWER_DATA);
  progress('Signing everyone out');
  await forEachFeature(ctx, ({ onRestore }) => onRestore?.(ctx));
}

async function restorePhotos(staged: AppContext, config: Config, progress: Progress): Promise<void> {
  await copyMedia(staged.media, await openMediaStore(config), progress);
  if (config.S3_URL) return;
  // Shows the server that this is the right folder, whatever the backup lacked.
  mkdirSync(join(config.MEDIA_DIR, 'photos'), { recursive: true });
  const missing = (await listStoredFiles(staged)).filter((key) => !existsSync(join(config.MEDIA_DIR, key)));
  if (missing.length > 0) progress(`${missing.length} image files that members stored are not in this backup.`);
}

/** While the staging folder is there and the database is not, no server starts on the data folder. */
async function fillThroughStaging(dataDir: string, fill: (staging: string) => Promise<void>): Promise<void> {
  makeDataFolder(dataDir);
  const unlock = lockFolder(dataDir);
  const staging = join(dataDir, RESTORING_FOLDER);
  try {
    emptyFolder(staging);
    await fill(staging);
    await flushTree(join(staging, DATABASE_FOLDER));
    await flushFolder(dataDir);
    // No deletion would ever reach a copy that a crash left here.
    emptyFolder(staging, { except: DATABASE_FOLDER });
    renameSync(join(staging, DATABASE_FOLDER), join(dataDir, DATABASE_FOLDER));
  } catch (error) {
    emptyFolder(staging);
    throw error;
  } finally {
    unlock();
  }
  rmSync(staging, { recursive: true });
  for (const folder of [dataDir, dirname(dataDir)]) await flushFolder(folder);
}

function refuseToOverwrite(config: Config): void {
  if (config.DATABASE_URL) throw new OperatorError('Restore into a data folder first: unset DATABASE_URL.');
  const isRetry = existsSync(join(config.DATA_DIR, RESTORING_FOLDER));
  const hasPhotos = !isRetry && existsSync(config.MEDIA_DIR) && readdirSync(config.MEDIA_DIR).length > 0;
  const used = holdsDatabase(config.DATA_DIR) ? config.DATA_DIR : hasPhotos && config.MEDIA_DIR;
  if (used)
    throw new OperatorError(`${used} already holds data, and a restore never overwrites. Restore into a new folder.`);
}
