import { setTimeout as pause } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import type { AppContext } from '../context';
import type { Job } from '../jobs/scheduler';
import { queryRows, type Db } from './database';
import { hasRoom } from './diskSpace';

/** Long enough for the requests that one step held up to be answered before the next. */
const PAUSE_BETWEEN_STEPS_MS = 25;

/** Runs a statement that holds up the embedded database, then lets waiting requests through. */
export async function runUpkeepStep(db: Db, statement: string): Promise<void> {
  await db.execute(statement);
  await pause(PAUSE_BETWEEN_STEPS_MS);
}

/**
 * Thresholds like autovacuum's. A crash resets the counters, so growth on disk counts as well: by more than 10 pages,
 * because the planner assumes that much of a table it knows nothing about.
 */
const DUE_TABLES = sql`
  select relid::regclass::text as name
  from pg_stat_user_tables join pg_class on oid = relid
  where n_dead_tup > 50 + 0.2 * reltuples
    or n_mod_since_analyze > 1000 + 0.1 * reltuples
    or pg_relation_size(relid) / current_setting('block_size')::int > 10 + 1.1 * relpages`;

/**
 * The embedded database has none of PostgreSQL's background processes. Left alone, it would plan queries without
 * statistics, never reuse the room of a dead row, and keep its write-ahead log until it was closed.
 */
async function tendEmbedded(ctx: AppContext): Promise<void> {
  const { database, db } = ctx;
  if (database.kind !== 'embedded') return;
  await db.execute('select pg_stat_force_next_flush()');
  for (const { name } of await queryRows<{ name: string }>(db, DUE_TABLES)) {
    if (hasRoom(ctx)) await runUpkeepStep(db, `vacuum analyze ${name}`);
  }
  await db.execute('checkpoint');
}

export const databaseUpkeep: Job = {
  name: 'database-upkeep',
  schedule: '2-59/5 * * * *',
  run: tendEmbedded,
  freesSpace: true,
};
