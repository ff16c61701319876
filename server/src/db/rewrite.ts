import { setTimeout as pause } from 'node:timers/promises';
import { sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../context';
import { OperatorError, theRow } from '../errors';
import { failureCode, queryRows, type Db } from './database';
import { hasRoom, ROOM_NEEDED } from './diskSpace';
import { runUpkeepStep } from './upkeep';

const NOT_PERMITTED = '42501';
const LOCK_NOT_AVAILABLE = '55P03';
const OLD_TRANSACTION_CHECKS = 20;
const BETWEEN_CHECKS_MS = 250;

const anyOf = (tables: string[]): SQL => sql`any(${sql.param(tables)}::text[]::regclass[])`;

const valueOf = async <Value>(db: Db, expression: SQL): Promise<Value> =>
  theRow(await queryRows<{ value: Value }>(db, sql`select ${expression} as value`)).value;

export function sizeOfTables(db: Db, tables: string[]): Promise<number> {
  return valueOf(db, sql`(select sum(pg_total_relation_size(oid))::float8 from pg_class where oid = ${anyOf(tables)})`);
}

/** A rewrite silently keeps every row that an open transaction or a replica could still see. */
async function outwaitOldTransactions(db: Db): Promise<void> {
  const next = await valueOf<string>(db, sql`pg_snapshot_xmax(pg_current_snapshot())::xid::text`);
  const isOlder = (id: string): SQL => sql`age(${sql.identifier(id)}) > age(${next}::text::xid)`;
  const anyIsOpen = sql`
    exists (select from pg_stat_activity where pid <> pg_backend_pid() and usesysid is not null and (${isOlder('backend_xid')}
      or ${isOlder('backend_xmin')} and coalesce(datname = current_database(), true)))
    or exists (select from pg_prepared_xacts where ${isOlder('transaction')})
    or exists (select from pg_replication_slots where ${isOlder('xmin')})`;
  for (let check = 1; await valueOf<boolean>(db, anyIsOpen); check++) {
    if (check === OLD_TRANSACTION_CHECKS)
      throw new OperatorError('A long transaction, such as pg_dump, or a replica can still see the purged rows.');
    await pause(BETWEEN_CHECKS_MS);
  }
}

/** False where the role does not own the table, which PostgreSQL answers with a mere warning. */
async function rewriteTable(db: Db, table: string): Promise<boolean> {
  const fileOf = (): Promise<number> => valueOf(db, sql`pg_relation_filenode(${table}::text::regclass)`);
  const before = await fileOf();
  await runUpkeepStep(db, `vacuum full ${table}`).catch((error: unknown) => {
    throw failureCode(error) === LOCK_NOT_AVAILABLE ? new OperatorError(`The table ${table} is too busy.`) : error;
  });
  return (await fileOf()) !== before;
}

function isPermitted(step: PromiseLike<unknown>): PromiseLike<boolean> {
  return step.then(
    () => true,
    (error: unknown) => (failureCode(error) === NOT_PERMITTED ? false : Promise.reject(error)),
  );
}

async function renewSamples(db: Db, tables: string[]): Promise<boolean> {
  const sampled = await queryRows<{ name: string }>(
    db,
    sql`select distinct tablename as name from pg_stats where tablename = any(${sql.param(tables)}::text[])`,
  );
  // Analysing alone is not enough: it keeps the old samples of a table that is now empty.
  const wereDropped = await isPermitted(
    db.execute(sql`delete from pg_statistic where starelid = ${anyOf(tables)}
      or starelid in (select indexrelid from pg_index where indrelid = ${anyOf(tables)})`),
  );
  for (const { name } of sampled) await runUpkeepStep(db, `analyze ${name}`);
  await outwaitOldTransactions(db);
  return (await rewriteTable(db, 'pg_statistic')) && wereDropped;
}

/** Twice, because a checkpoint keeps the log file in which the one before it began. */
async function retireLogFiles(db: Db): Promise<void> {
  for (let round = 0; round < 2; round++) {
    await runUpkeepStep(db, 'select pg_switch_wal()');
    await runUpkeepStep(db, 'checkpoint');
  }
}

/**
 * Deleted rows stay readable in a table's files, in the planner's samples and in the write-ahead log, until each is
 * rewritten. Each step holds others up, so the steps are as small as they can be. Returns what the database's role was
 * not allowed to rewrite.
 */
export function rewriteFiles(ctx: AppContext, tables: string[]): Promise<string[]> {
  return ctx.database.exclusively('rewrite', async (db) => {
    // A table's new copy is also written to the log.
    if (!hasRoom(ctx, ROOM_NEEDED.rewrites + 2 * (await sizeOfTables(db, tables))))
      throw new OperatorError('The disk has too little room to rewrite the tables.');
    // Requests queue behind a rewrite that is waiting for its lock.
    await db.execute(`set lock_timeout = '2s'`);
    await outwaitOldTransactions(db);

    const left: string[] = [];
    for (const table of tables) if (!(await rewriteTable(db, table))) left.push(`the table ${table}`);
    if (!(await renewSamples(db, tables))) left.push("the planner's samples");
    if (!(await isPermitted(retireLogFiles(db)))) left.push('the write-ahead log');
    return left;
  });
}
