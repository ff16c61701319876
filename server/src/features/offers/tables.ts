import type { PublicProperty } from '@movematch/domain';
import { date, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { id, instant } from '../../db/columns';
import { mentions } from '../accounts/tables';
import { conversations } from '../chat/tables';

/** An offer's terms are null once the member who made it has been purged, and its home once the seller has. */
export const offers = pgTable(
  'offers',
  {
    id: id(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    fromUserId: mentions(),
    toUserId: mentions(),
    sellerId: mentions(),
    /** The home as it was when the offer was made. */
    home: jsonb().$type<Omit<PublicProperty, 'photos' | 'description' | 'lat' | 'lng'>>(),
    amountAud: integer(),
    settlementDate: date(),
    conditions: text(),
    swapNote: text(),
    status: text({ enum: ['open', 'accepted', 'declined', 'countered', 'withdrawn', 'expired'] }).notNull(),
    parentOfferId: uuid(),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    index().on(table.conversationId),
    index().on(table.fromUserId),
    index().on(table.toUserId),
    index().on(table.sellerId),
  ],
);
