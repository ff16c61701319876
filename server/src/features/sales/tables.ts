import { SALE_ROLES, SALE_STATUSES, SALE_STEPS } from '@movematch/domain';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { id, instant } from '../../db/columns';
import { mentions } from '../accounts/tables';
import { conversations } from '../chat/tables';
import { offers } from '../offers/tables';
import { mentionsHome } from '../profile/tables';

/** Our record that two members mean to go ahead. It is no contract. */
export const sales = pgTable(
  'sales',
  {
    id: id(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    /** The accepted offer that holds the current terms. */
    offerId: uuid()
      .notNull()
      .references(() => offers.id, { onDelete: 'cascade' }),
    buyerId: mentions(),
    sellerId: mentions(),
    homeId: mentionsHome(),
    /** The home that the buyer is leaving, which says which of their moves this purchase is part of. */
    buyerHomeId: mentionsHome(),
    status: text({ enum: SALE_STATUSES }).notNull(),
    /** One of several that the first release let a seller accept for one home, until they choose. */
    isContested: boolean().notNull().default(false),
    startedAt: instant().notNull(),
    endedAt: instant(),
    /** Null when a block, a suspension or a deletion called it off. */
    calledOffBy: text({ enum: SALE_ROLES }),
    reason: text(),
  },
  (table) => [
    index().on(table.conversationId),
    index().on(table.offerId),
    index().on(table.buyerId, table.startedAt),
    index().on(table.sellerId, table.startedAt),
    index().on(table.homeId),
    index().on(table.buyerHomeId),
    uniqueIndex('sales_one_per_home')
      .on(table.homeId)
      .where(sql`${table.status} <> 'calledOff' and not ${table.isContested}`),
  ],
);

export type SaleRow = typeof sales.$inferSelect;

export const saleSteps = pgTable(
  'sale_steps',
  {
    saleId: uuid()
      .notNull()
      .references(() => sales.id, { onDelete: 'cascade' }),
    step: text({ enum: SALE_STEPS }).notNull(),
    tickedBy: text({ enum: SALE_ROLES }).notNull(),
    tickedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.saleId, table.step] })],
);
