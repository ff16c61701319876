import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { OperatorError } from '../errors';
import { MIGRATIONS_DIR } from '../paths';
import { queryRows, type Database } from './database';

/** The newest migration that this release knows, by the time it was written. */
function knownFormat(): number {
  return Math.max(...readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR }).map((file) => file.folderMillis));
}

async function storedFormat({ db }: Database): Promise<number> {
  const [applied] = await queryRows<{ newest: string }>(
    db,
    sql`select max(created_at)::text as newest from drizzle.__drizzle_migrations`,
  );
  return Number(applied?.newest);
}

export async function migrateDatabase(database: Database): Promise<void> {
  await database.exclusively('migrations', async () => {
    // Applies nothing to a database that is ahead of this release.
    await database.applyMigrations(MIGRATIONS_DIR);
    if ((await storedFormat(database)) > knownFormat()) {
      throw new OperatorError('This database was written by a newer release. Upgrade the program to open it.');
    }
  });
}

/** For data that will only be read. It fails on a database that was never ours, and leaves a current one unwritten. */
export async function migrateIfBehind(database: Database): Promise<void> {
  if ((await storedFormat(database)) < knownFormat()) await migrateDatabase(database);
}
