import { index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';
import { ownedBy } from '../accounts/tables';

/** A row means the owner's current home, so it goes when they start a new move. */
export const savedHomes = pgTable(
  'saved_homes',
  {
    userId: ownedBy(),
    ownerId: ownedBy(),
    note: text().notNull().default(''),
    savedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.ownerId] }), index().on(table.ownerId)],
);
