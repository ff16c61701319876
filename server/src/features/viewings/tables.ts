import { STORED_VIEWING_STATUSES, VIEWING_ROLES, type ViewedHome } from '@movematch/domain';
import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { id, instant } from '../../db/columns';
import { ownedBy } from '../accounts/tables';
import { conversations } from '../chat/tables';

/** A viewing is one row however often its time changes. It goes when either of its members is purged. */
export const viewings = pgTable(
  'viewings',
  {
    id: id(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    ownerId: ownedBy(),
    visitorId: ownedBy(),
    homeId: uuid().notNull(),
    /** The home as it was when the viewing was first proposed. */
    home: jsonb().$type<ViewedHome>().notNull(),
    timeZone: text().notNull(),
    startsAt: instant().notNull(),
    /** The clock ends a viewing without a write, so read this through `viewingStatusAt`. */
    status: text({ enum: STORED_VIEWING_STATUSES }).notNull(),
    proposedBy: text({ enum: VIEWING_ROLES }).notNull(),
    cancelledBy: text({ enum: VIEWING_ROLES }),
    version: integer().notNull().default(1),
    changedAt: instant().notNull(),
  },
  (table) => [
    index().on(table.conversationId, table.startsAt),
    index().on(table.ownerId, table.startsAt),
    index().on(table.visitorId, table.startsAt),
    index().on(table.startsAt),
  ],
);

export type ViewingRow = typeof viewings.$inferSelect;
