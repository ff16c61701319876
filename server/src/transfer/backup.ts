import { createWriteStream, mkdirSync, readdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { copyFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { DAY_MS, DELETION_DAYS } from '@movematch/domain';
import { create, extract } from 'tar';
import { systemClock, type Clock } from '../clock';
import type { Config } from '../config';
import type { AppContext } from '../context';
import { failureCode } from '../db/database';
import { LOCK_FILE, requireDatabase } from '../db/dataFolder';
import { lockFolder } from '../db/folderLock';
import { OperatorError } from '../errors';
import { cleanUp } from '../features/privacy';
import { flushFolder } from '../flush';
import { listStoredFiles } from '../media/storedFiles';
import { makeDataFolder, withContext } from '../openContext';
import { runTask, streamTask } from '../operator/runTask';
import { readKeyFile } from '../security/secretKey';
import { archiveName, archivesIn, MANIFEST_FILE, MEDIA_FOLDER, unpackedConfig, type Manifest } from './archive';
import { emptyFolder } from './emptyFolder';
import { counter, type Progress } from './progress';

const STAGING = '.movematch-unfinished';

interface FileCount {
  copied: number;
  missing: number;
}

/** Archives the embedded database and the photos, never the secret key. Returns the archive's path. */
export async function backUp(config: Config, folder: string, progress: Progress, clock = systemClock): Promise<string> {
  if (config.DATABASE_URL) throw new OperatorError('This backs up the embedded database. For PostgreSQL, use pg_dump.');
  requireDatabase(config.DATA_DIR);
  const file = join(folder, archiveName(clock.now()));
  const { copied, missing } = await writeArchive(config, file, progress);
  if (config.S3_URL) progress('The photos are in S3_URL, and are not in this backup.');

  // With the wrong MEDIA_DIR, the older backups are the only ones that hold photos.
  if (copied > 0 || missing === 0) removeExpired(folder, clock, progress);
  if (missing === 0) return file;
  throw new OperatorError(
    `This backup is incomplete: ${missing} of ${copied + missing} image files are not in ${config.MEDIA_DIR}. Set MEDIA_DIR or S3_URL as the server has them. The rest is in ${file}.`,
  );
}

/** The archive is put together beside its place, and gets its name only once it is whole. */
async function writeArchive(config: Config, file: string, progress: Progress): Promise<FileCount> {
  const staging = join(dirname(file), STAGING);
  const [contents, unfinished] = [join(staging, 'contents'), join(staging, 'archive')];
  makeDataFolder(staging);
  const unlock = lockFolder(staging);
  try {
    emptyFolder(contents);
    const keys = await copyDatabase(config, contents);
    const files = await copyFiles(config, config.S3_URL ? [] : keys, join(contents, MEDIA_FOLDER), progress);
    writeFileSync(join(contents, MANIFEST_FILE), JSON.stringify({ dataDir: config.DATA_DIR } satisfies Manifest));

    const count = counter(progress, (total) => `Archived ${total} files`);
    const archive = create(
      { cwd: contents, strict: true, gzip: { level: 1 }, onWriteEntry: () => count() },
      readdirSync(contents).filter((name) => name !== LOCK_FILE),
    );
    await pipeline(archive, createWriteStream(unfinished, { mode: 0o600, flush: true }));
    renameSync(unfinished, file);
    await flushFolder(dirname(file));
    return files;
  } finally {
    unlock();
    rmSync(staging, { recursive: true, force: true });
  }
}

/** The copy is rewritten, so that it holds no bytes of a purged member. Returns the files that it refers to. */
async function copyDatabase(config: Config, target: string): Promise<string[]> {
  // Unpacked afterwards, because a server's requests wait for as long as this is being read.
  const file = join(target, 'snapshot.tar');
  await streamTask(config, 'snapshotDatabase', (tar) => pipeline(tar, createWriteStream(file)));
  extract({ file, cwd: target, strict: true, sync: true });
  rmSync(file);
  const SECRET_KEY = config.SECRET_KEY ?? readKeyFile(config.DATA_DIR);
  const settle = (copy: AppContext): Promise<string[]> => cleanUp(copy).then(() => listStoredFiles(copy));
  return withContext(unpackedConfig({ ...config, SECRET_KEY }, target), settle);
}

async function copyFiles(config: Config, keys: string[], target: string, progress: Progress): Promise<FileCount> {
  const count = counter(progress, (total) => `Copied ${total} photos`);
  const notFound: string[] = [];
  for (const key of keys) {
    mkdirSync(dirname(join(target, key)), { recursive: true });
    await copyFile(join(config.MEDIA_DIR, key), join(target, key)).catch((error: unknown) => {
      if (failureCode(error) !== 'ENOENT') throw error;
      notFound.push(key);
    });
    count();
  }
  // A running server may have erased some since the database was copied, as it was asked to.
  const stillStored = new Set(notFound.length > 0 ? (await runTask(config, 'listStoredFiles')).split('\n') : []);
  return { copied: keys.length - notFound.length, missing: notFound.filter((key) => stillStored.has(key)).length };
}

function removeExpired(folder: string, clock: Clock, progress: Progress): void {
  for (const old of archivesIn(folder)) {
    if (clock.now().getTime() - old.madeAt.getTime() < DELETION_DAYS.backups * DAY_MS) continue;
    rmSync(old.file);
    progress(`Removed ${old.file}, which was ${DELETION_DAYS.backups} days old`);
  }
}
