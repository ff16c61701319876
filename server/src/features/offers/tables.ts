import { OFFER_STATUSES, type OfferHome } from '@movematch/domain';
import { sql } from 'drizzle-orm';
import { date, index, integer, jsonb, pgTable, text, unique, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { id, instant } from '../../db/columns';
import { mentions } from '../accounts/tables';
import { conversations } from '../chat/tables';
import { mentionsHome } from '../profile/tables';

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
    buyerId: mentions(),
    sellerId: mentions(),
    homeId: mentionsHome(),
    clientId: text(),
    /** The home as it was when the offer was made. */
    home: jsonb().$type<OfferHome>(),
    amountAud: integer(),
    settlementDate: date(),
    conditions: text(),
    swapNote: text(),
    /** Stays `open` for a moment past `expiresAt`, so read it through `offerStatusAt`. */
    status: text({ enum: OFFER_STATUSES }).notNull(),
    parentOfferId: uuid(),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
    closedAt: instant(),
  },
  (table) => [
    index().on(table.conversationId, table.createdAt, table.id),
    unique().on(table.fromUserId, table.clientId),
    index().on(table.toUserId),
    index().on(table.homeId, table.createdAt),
    index().on(table.buyerId, table.createdAt),
    index().on(table.sellerId),
    uniqueIndex('offers_one_open_per_sender')
      .on(table.conversationId, table.fromUserId)
      .where(sql`${table.status} = 'open'`),
    index('offers_open_by_expiry')
      .on(table.expiresAt)
      .where(sql`${table.status} = 'open'`),
  ],
);

export type OfferRow = typeof offers.$inferSelect;
