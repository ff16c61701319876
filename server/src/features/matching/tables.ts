import { boolean, index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { id, instant } from '../../db/columns';
import { ownedBy } from '../accounts/tables';

/** What one member did about another. Suggestions themselves are computed when read, never stored. */
export const matchChoices = pgTable(
  'match_choices',
  {
    userId: ownedBy(),
    otherId: ownedBy(),
    connectedAt: instant(),
    hiddenAt: instant(),
    /** The Connect was made to a buyer, so it pins this member's home and not the other's. */
    isAboutOwnHome: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.userId, table.otherId] }), index().on(table.otherId)],
);

/** A note outlives the Connect that carried it, so that withdrawing cannot hide it from staff. */
export const connectNotes = pgTable(
  'connect_notes',
  {
    id: id(),
    senderId: ownedBy(),
    recipientId: ownedBy(),
    text: text().notNull(),
    sentAt: instant().notNull(),
    /** Whether it came with the sender's latest Connect to this member. */
    isLatest: boolean().notNull().default(true),
  },
  (table) => [index().on(table.senderId, table.recipientId), index().on(table.recipientId)],
);
