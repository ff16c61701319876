import { sql, type SQL } from 'drizzle-orm';
import { timestamp, uuid } from 'drizzle-orm/pg-core';

/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle's builder types cannot be named. */

export const id = () => uuid().primaryKey().defaultRandom();

/** Milliseconds, like a JavaScript `Date`, so that a value read back compares equal in a cursor. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

/** A time in raw SQL, where no column says how to encode it. */
export const instantOf = (time: Date): SQL => sql`${time.toISOString()}::text::timestamptz`;
