import { is, sql, type SQL } from 'drizzle-orm';
import { getTableConfig, PgTable } from 'drizzle-orm/pg-core';
import { queryRows, type Db } from '../db/database';
import * as schema from '../db/schema';
import { counter, type Progress } from './progress';

const BATCH_ROWS = 2000;

/** Every table, after the tables that it refers to. */
export function tablesInOrder(): string[] {
  const ordered = new Set<string>();
  const visit = (table: PgTable): void => {
    const { name, foreignKeys } = getTableConfig(table);
    for (const key of foreignKeys) if (key.reference().foreignTable !== table) visit(key.reference().foreignTable);
    ordered.add(name);
  };
  for (const table of Object.values(schema)) if (is(table, PgTable)) visit(table);
  return [...ordered];
}

/** A table's row count and a sum of hashes of its rows, which does not depend on their order. */
export async function fingerprint(db: Db, table: string): Promise<string> {
  const hash = sql`('x' || left(md5(to_jsonb(t)::text), 15))::bit(60)::bigint`;
  const [row] = await db.transaction(async (tx) => {
    // Times are written out in the session's zone.
    await tx.execute(sql`set local timezone = 'UTC'`);
    return queryRows<{ sum: string }>(
      tx,
      sql`select count(*) || '/' || coalesce(sum(${hash}), 0) as sum from ${sql.identifier(table)} t`,
    );
  });
  return String(row?.sum);
}

async function writableColumns(db: Db, table: string): Promise<{ list: SQL; identities: string[] }> {
  const columns = await queryRows<{ name: string; isIdentity: boolean }>(
    db,
    sql`select attname as name, attidentity <> '' as "isIdentity" from pg_attribute
        where attrelid = ${table}::text::regclass and attnum > 0 and not attisdropped and attgenerated = ''`,
  );
  return {
    list: sql.join(
      columns.map(({ name }) => sql.identifier(name)),
      sql`, `,
    ),
    identities: columns.filter((column) => column.isIdentity).map((column) => column.name),
  };
}

/** Copies a table in batches. Rows travel as JSON text that only the two databases read, so no value is reinterpreted. */
export async function copyTable(source: Db, target: Db, table: string, progress: Progress): Promise<void> {
  const name = sql.identifier(table);
  const { list, identities } = await writableColumns(target, table);
  const count = counter(progress, (total) => `Copied ${total} rows of ${table}`);

  await source.transaction(async (reading) => {
    await reading.execute(sql`declare copying cursor for select to_jsonb(t)::text as json from ${name} t`);
    for (;;) {
      const rows = await queryRows<{ json: string }>(reading, sql.raw(`fetch ${BATCH_ROWS} from copying`));
      if (rows.length === 0) return;
      const batch = `[${rows.map((row) => row.json).join(',')}]`;
      await target.execute(
        sql`insert into ${name} (${list}) select ${list} from jsonb_populate_recordset(null::${name}, ${batch}::jsonb)`,
      );
      count(rows.length);
    }
  });
  for (const column of identities) {
    await target.execute(
      sql`select setval(pg_get_serial_sequence(${table}, ${column}), max(${sql.identifier(column)})) from ${name}`,
    );
  }
}
