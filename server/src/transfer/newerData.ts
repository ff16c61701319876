import { dirname, join } from 'node:path';
import { extract } from 'tar';
import type { Config } from '../config';
import type { AppContext } from '../context';
import type { Database } from '../db/database';
import { DATABASE_FOLDER, requireDatabase } from '../db/dataFolder';
import { openEmbedded } from '../db/embedded';
import { FolderInUse } from '../db/folderLock';
import { migrateIfBehind } from '../db/migrate';
import { openPostgres } from '../db/postgres';
import { deletions } from '../db/schema';
import { OperatorError } from '../errors';
import { reapplyDeletions } from '../features/privacy';
import { createLog } from '../log';
import { forEachFeature } from '../memberData';
import { archivesIn } from './archive';
import { emptyFolder } from './emptyFolder';
import { hasEveryMark, knowsEveryMember } from './lineage';
import type { Progress } from './progress';

export interface NewerData {
  name: string;
  database: Database;
}

export const NO_NEWER_DATA =
  'No newer data is at hand. Deletions, password changes, blocks and suspensions since the last backup must be made again.';

export const isDatabaseUrl = (source: string): boolean => /^postgres(ql)?:/.test(source);

async function openSource(config: Config, source: string): Promise<Database> {
  if (!isDatabaseUrl(source)) requireDatabase(source);
  const database = await (isDatabaseUrl(source)
    ? openPostgres(source, createLog(config), '--newer')
    : openEmbedded(source));
  await migrateIfBehind(database).catch(async (error: unknown) => {
    await database.close();
    throw error;
  });
  return database;
}

/** `source` is a data folder or a PostgreSQL URL. */
export async function openNewerData(config: Config, source: string): Promise<NewerData> {
  const database = await openSource(config, source).catch((error: unknown) => {
    if (error instanceof FolderInUse) throw error;
    const cause = error instanceof OperatorError ? `\n${error.message}` : '';
    throw new OperatorError(
      `The newer data cannot be read. If it is beyond repair, move it away and restore without it.${cause}`,
    );
  });
  return { name: isDatabaseUrl(source) ? 'PostgreSQL' : source, database };
}

/** The last readable backup that follows this one in its folder, unpacked inside `scratch`. */
export async function openNewerBackup(
  config: Config,
  file: string,
  scratch: string,
  progress: Progress,
): Promise<NewerData | undefined> {
  const cwd = join(scratch, 'newer');
  for (const { file: name } of archivesIn(dirname(file)).reverse()) {
    if (name === file) return undefined;
    emptyFolder(cwd);
    try {
      extract({ file: name, cwd, strict: true, sync: true }, [DATABASE_FOLDER]);
      return { name, database: await openSource(config, cwd) };
    } catch {
      progress(`${name} cannot be read, and is passed over.`);
    }
  }
  return undefined;
}

/** Stops again, in restored data, whatever the newer data says was stopped. Safe to repeat. */
export async function carryOver(ctx: AppContext, newer: NewerData, progress: Progress): Promise<void> {
  const { db } = newer.database;
  // Anything else would bring older passwords, and take away what it has merely never seen.
  const isLater = (await hasEveryMark(db, ctx.db)) && (await knowsEveryMember(db, ctx.db));
  progress(
    isLater
      ? `Taking later deletions, passwords, blocks and suspensions from ${newer.name}`
      : `Taking only deletions from ${newer.name}, which is not a later state of this backup`,
  );
  await reapplyDeletions(ctx, await db.select().from(deletions));
  if (isLater) await forEachFeature(ctx, (feature) => feature.carryOver?.(ctx, db));
}
