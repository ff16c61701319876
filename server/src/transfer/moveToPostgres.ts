import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import type { Config } from '../config';
import { withContext } from '../openContext';
import { migrateDatabase } from '../db/migrate';
import { openPostgres } from '../db/postgres';
import { deletions, users } from '../db/schema';
import { OperatorError } from '../errors';
import { openMediaStore } from '../media/store';
import { requireMediaFolder } from '../operator/startUpChecks';
import { MEDIA_FOLDER } from './archive';
import { copyMedia } from './copyMedia';
import { copySequences, copyTable, fingerprint, listTables, withoutForeignKeys } from './copyRows';
import type { Progress } from './progress';
import { requireDatabase } from '../db/dataFolder';

/**
 * Copies DATA_DIR into the empty database in DATABASE_URL, and its photos to S3_URL or MEDIA_DIR if one is set.
 * The rows go in one transaction, which commits only if every table matches. The folder is left as it was.
 */
export async function moveToPostgres(config: Config, progress: Progress): Promise<void> {
  const url = config.DATABASE_URL;
  if (!url) throw new OperatorError('Set DATABASE_URL to the PostgreSQL database to move to.');
  requireDatabase(config.DATA_DIR);
  const embedded = {
    ...config,
    DATABASE_URL: undefined,
    S3_URL: undefined,
    // With a bucket to move to, MEDIA_DIR can only mean where the photos are now.
    MEDIA_DIR: config.S3_URL ? config.MEDIA_DIR : join(config.DATA_DIR, MEDIA_FOLDER),
  };

  await withContext(embedded, async (source) => {
    if (config.S3_URL) await requireMediaFolder(source);
    const target = await openPostgres(url, source.log);
    try {
      await migrateDatabase(target);
      await target.db.transaction(async (writing) => {
        const tables = await listTables(source.db);
        const everyTable = sql.join(tables.map(sql.identifier), sql`, `);
        await writing.execute(sql`lock table ${everyTable}`);
        if ((await writing.$count(users)) + (await writing.$count(deletions)) > 0) {
          throw new OperatorError('The database in DATABASE_URL already has members, and a move never overwrites.');
        }
        // A server that was merely started on it has left its own key check and job times.
        await writing.execute(sql`truncate ${everyTable}`);
        await withoutForeignKeys(writing, tables, async () => {
          for (const table of tables) {
            progress(`Copying ${table}`);
            await copyTable(source.db, writing, table, progress);
            if ((await fingerprint(writing, table)) !== (await fingerprint(source.db, table))) {
              throw new OperatorError(`The copy of ${table} differs from the original, so nothing was moved.`);
            }
          }
        });
        await copySequences(source.db, writing);
        if (config.S3_URL || config.MEDIA_DIR !== embedded.MEDIA_DIR)
          await copyMedia(source.media, await openMediaStore(config), progress);
      });
      await target.db.execute(sql`analyze`);
    } finally {
      await target.close();
    }
  });
}
