import {
  createWriteStream,
  existsSync,
  mkdirSync,
  readdirSync,
  renameSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { DAY_MS, DELETION_DAYS } from '@movematch/domain';
import { create } from 'tar';
import { systemClock } from '../clock';
import type { Config } from '../config';
import type { AppContext } from '../context';
import { makeDataFolder, withContext } from '../openContext';
import { DATABASE_FOLDER } from '../db/dataFolder';
import { lockFolder } from '../db/folderLock';
import { deletions } from '../db/schema';
import { OperatorError } from '../errors';
import { reapplyDeletions } from '../features/privacy';
import { MEDIA_AREAS } from '../media/store';
import { archiveName, archivesIn, MANIFEST_FILE, MEDIA_FOLDER, type Manifest } from './archive';
import { counter, type Progress } from './progress';
import { requireDatabase } from '../db/dataFolder';

const STAGING = '.movematch-unfinished';

/** Archives the embedded database and the photos, never the secret key. Returns the archive's path. */
export async function backUp(config: Config, folder: string, progress: Progress, clock = systemClock): Promise<string> {
  if (config.DATABASE_URL) throw new OperatorError('This backs up the embedded database. For PostgreSQL, use pg_dump.');
  requireDatabase(config.DATA_DIR);
  makeDataFolder(folder);

  // Opening and closing it also finishes any crash recovery, so the archive holds a clean database.
  const receipts = await withContext(config, settleDeletions, { clock });
  const file = join(folder, archiveName(clock.now()));
  const unlock = lockFolder(config.DATA_DIR);
  try {
    await writeArchive(config, { dataDir: config.DATA_DIR, deletions: receipts }, folder, file, progress);
  } finally {
    unlock();
  }
  if (config.S3_URL) progress('The photos are in S3_URL, and are not in this backup.');

  for (const old of archivesIn(folder)) {
    if (clock.now().getTime() - old.madeAt.getTime() < DELETION_DAYS.backups * DAY_MS) continue;
    rmSync(old.file);
    progress(`Removed ${old.file}, which was ${DELETION_DAYS.backups} days old`);
  }
  return file;
}

/** The archive copies files, so the photos and row bytes that a deletion has yet to sweep must go first. */
async function settleDeletions(ctx: AppContext): Promise<Manifest['deletions']> {
  const receipts = await ctx.db.select().from(deletions);
  const unswept = receipts.filter((receipt) => !receipt.filesErasedAt);
  await reapplyDeletions(ctx, unswept);
  return receipts;
}

async function writeArchive(
  config: Config,
  manifest: Manifest,
  folder: string,
  file: string,
  progress: Progress,
): Promise<void> {
  // Only what is linked here goes in, wherever it lives, and the archive gets its name only once it is whole.
  const staging = join(folder, STAGING);
  rmSync(staging, { recursive: true, force: true });
  mkdirSync(staging, { mode: 0o700 });
  try {
    writeFileSync(join(staging, MANIFEST_FILE), JSON.stringify(manifest));
    symlinkSync(join(config.DATA_DIR, DATABASE_FOLDER), join(staging, DATABASE_FOLDER), 'junction');
    mkdirSync(join(staging, MEDIA_FOLDER));
    for (const area of config.S3_URL ? [] : MEDIA_AREAS.filter((name) => existsSync(join(config.MEDIA_DIR, name)))) {
      symlinkSync(join(config.MEDIA_DIR, area), join(staging, MEDIA_FOLDER, area), 'junction');
    }

    const count = counter(progress, (total) => `Archived ${total} files`);
    const archive = create(
      { cwd: staging, follow: true, strict: true, gzip: { level: 1 }, onWriteEntry: () => count() },
      readdirSync(staging),
    );
    const unfinished = join(staging, 'archive');
    await pipeline(archive, createWriteStream(unfinished, { mode: 0o600, flush: true }));
    renameSync(unfinished, file);
  } finally {
    rmSync(staging, { recursive: true, force: true });
  }
}
