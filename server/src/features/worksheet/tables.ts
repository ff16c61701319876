import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ownedBy } from '../accounts/tables';

export const worksheets = pgTable('worksheets', {
  userId: ownedBy().primaryKey(),
  /** The home being sold, so that the next move starts with a blank sheet. Null before a profile is saved. */
  homeId: uuid(),
  /** Every figure, encrypted. */
  sealedFigures: text().notNull(),
});
