import { sql, type SQL } from 'drizzle-orm';
import { queryRows, type Db } from '../db/database';
import { counter, type Progress } from './progress';

// Everything here is read from the catalogue, so a new table or column needs no change.

const BATCH_ROWS = 2000;

export async function listTables(db: Db): Promise<string[]> {
  const tables = await queryRows<{ name: string }>(
    db,
    sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  );
  return tables.map(({ name }) => name);
}

/** Lets rows arrive in any order. Putting the keys back checks every one. `transaction` undoes a failure. */
export async function withoutForeignKeys(transaction: Db, tables: string[], task: () => Promise<void>): Promise<void> {
  const keys = await queryRows<{ drop: string; add: string }>(
    transaction,
    sql`select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
          format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
        from pg_constraint where contype = 'f' and conrelid = any(${sql.param(tables)}::text[]::regclass[])`,
  );
  for (const key of keys) await transaction.execute(key.drop);
  await task();
  for (const key of keys) await transaction.execute(key.add);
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

async function writableColumns(db: Db, table: string): Promise<SQL> {
  const columns = await queryRows<{ name: string }>(
    db,
    sql`select attname as name from pg_attribute
        where attrelid = ${table}::text::regclass and attnum > 0 and not attisdropped and attgenerated = ''`,
  );
  return sql.join(
    columns.map(({ name }) => sql.identifier(name)),
    sql`, `,
  );
}

/** Copies a table in batches. Rows travel as JSON text that only the two databases read, so no value is reinterpreted. */
export async function copyTable(source: Db, target: Db, table: string, progress: Progress): Promise<void> {
  const name = sql.identifier(table);
  const columns = await writableColumns(target, table);
  const count = counter(progress, (total) => `Copied ${total} rows of ${table}`);

  await source.transaction(async (reading) => {
    await reading.execute(sql`declare copying cursor for select to_jsonb(t)::text as json from ${name} t`);
    for (;;) {
      const rows = await queryRows<{ json: string }>(reading, sql.raw(`fetch ${BATCH_ROWS} from copying`));
      if (rows.length === 0) return;
      const batch = `[${rows.map((row) => row.json).join(',')}]`;
      await target.execute(sql`insert into ${name} (${columns}) overriding system value
        select ${columns} from jsonb_populate_recordset(null::${name}, ${batch}::jsonb)`);
      count(rows.length);
    }
  });
}

export async function copySequences(source: Db, target: Db): Promise<void> {
  const sequences = await queryRows<{ name: string; value: string }>(
    source,
    sql`select quote_ident(sequencename) as name, last_value::text as value from pg_sequences
        where schemaname = 'public' and last_value is not null`,
  );
  for (const { name, value } of sequences) await target.execute(sql`select setval(${name}, ${value})`);
}
