import { boolean, index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';
import { ownedBy } from '../accounts/tables';

/** What one member has shared with one other. There is no row while nothing is. */
export const sharedDetails = pgTable(
  'shared_details',
  {
    userId: ownedBy(),
    recipientId: ownedBy(),
    /** The legal name, phone and address, encrypted. */
    sealedDetails: text().notNull(),
    /** The address came with a proposed viewing, and the recipient sees it only once they have confirmed. */
    isAddressHeld: boolean().notNull(),
    sharesAgent: boolean().notNull(),
    changedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.recipientId] }), index().on(table.recipientId)],
);
