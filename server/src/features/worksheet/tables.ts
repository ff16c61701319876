import { pgTable, text } from 'drizzle-orm/pg-core';
import { ownedBy } from '../accounts/tables';

export const worksheets = pgTable('worksheets', {
  userId: ownedBy().primaryKey(),
  /** Every figure, encrypted. */
  sealedFigures: text().notNull(),
});
