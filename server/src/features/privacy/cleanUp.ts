import { DAY_MS } from '@movematch/domain';
import { and, getTableName, inArray, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { queryRows } from '../../db/database';
import { runUpkeepStep } from '../../db/upkeep';
import { deletions } from './tables';

/** The tables that hold what members typed. The rest hold only ids, dates and hashes, so they are never rewritten. */
export const personalTables = (ctx: AppContext): string[] =>
  ctx.memberData.flatMap(({ textTables = [] }) => textTables.map(getTableName));

/** Up to this size, a rewrite is too short to be worth putting off. */
const SMALL_BYTES = 16 * 2 ** 20;
/** 3 or 4 am in the east, and 1 am in Perth. */
const QUIET_HOUR_UTC = 17;

const anyOf = (tables: string[]): SQL => sql`any(${sql.param(tables)}::text[]::regclass[])`;

/**
 * Deleted rows stay readable in a table's files, in the planner's samples and in the write-ahead log, until each is
 * rewritten. The embedded database runs one statement at a time, so the work is cut into the smallest steps it allows.
 */
async function rewriteFiles(ctx: AppContext): Promise<void> {
  const tables = personalTables(ctx);
  const step = (statement: string): Promise<void> => runUpkeepStep(ctx.db, statement);
  for (const table of tables) await step(`vacuum full ${table}`);

  // Analysing alone is not enough: it keeps the old samples of a table that is now empty.
  const sampled = await queryRows<{ name: string }>(
    ctx.db,
    sql`delete from pg_statistic
      where starelid = ${anyOf(tables)} or starelid in (select indexrelid from pg_index where indrelid = ${anyOf(tables)})
      returning starelid::regclass::text as name`,
  );
  for (const table of tables) if (sampled.some(({ name }) => name === table)) await step(`analyze ${table}`);
  await step('vacuum full pg_statistic');

  // A checkpoint keeps the log file in which the one before it began.
  for (let round = 0; round < 2; round++) {
    await step('select pg_switch_wal()');
    await step('checkpoint');
  }
}

async function isGoodTime(ctx: AppContext, owed: { purgedAt: Date | null }[]): Promise<boolean> {
  const now = ctx.clock.now();
  const isOverdue = owed.some(({ purgedAt }) => now.getTime() - Number(purgedAt) >= DAY_MS);
  if (isOverdue || now.getUTCHours() === QUIET_HOUR_UTC) return true;
  const [size] = await queryRows<{ bytes: number }>(
    ctx.db,
    sql`select sum(pg_total_relation_size(oid))::float8 as bytes from pg_class where oid = ${anyOf(personalTables(ctx))}`,
  );
  return Number(size?.bytes) <= SMALL_BYTES;
}

/**
 * One rewrite serves every purge since the last. A large database waits for the night, or a day at most.
 * A PostgreSQL server is its operator's to vacuum.
 */
export async function cleanUpIfDue(ctx: AppContext, { atOnce = false } = {}): Promise<void> {
  if (ctx.database.kind !== 'embedded') return;
  const owed = await ctx.db
    .select({ id: deletions.id, purgedAt: deletions.purgedAt })
    .from(deletions)
    .where(and(isNotNull(deletions.purgedAt), isNull(deletions.cleanedAt)));
  if (owed.length === 0 || !(atOnce || (await isGoodTime(ctx, owed)))) return;

  await rewriteFiles(ctx);
  // A member purged between two steps is not among these, and so gets a rewrite of their own.
  const ids = owed.map(({ id }) => id);
  await ctx.db.update(deletions).set({ cleanedAt: ctx.clock.now() }).where(inArray(deletions.id, ids));
}
