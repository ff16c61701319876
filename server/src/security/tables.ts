import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';

/** Keys are keyed hashes, so this table holds no email or address. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: instant().notNull(),
});
