import { between, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Db } from './database';

/** Must keep to the slice, by passing `isInSlice` a column of member ids. */
type Selection<Row> = (db: Db, isInSlice: (memberId: PgColumn) => SQL) => PromiseLike<Row[]>;

/** The rows that a query finds in one database and not in another. It holds a sixteenth of the members at a time. */
export async function* rowsOnlyIn<Row>(db: Db, other: Db, select: Selection<Row>): AsyncGenerator<Row> {
  for (const digit of '0123456789abcdef') {
    const isInSlice = (memberId: PgColumn): SQL => between(memberId, digit.padEnd(32, '0'), digit.padEnd(32, 'f'));
    const known = new Set((await select(other, isInSlice)).map((row) => JSON.stringify(row)));
    yield* (await select(db, isInSlice)).filter((row) => !known.has(JSON.stringify(row)));
  }
}
