import { REPORT_STATUSES } from '@movematch/domain';
import { boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { id, instant } from '../../db/columns';
import { mentions, ownedBy } from '../accounts/tables';
import { conversations } from '../chat/tables';

/** A block hides the pair from each other, whether or not they had connected. */
export const blocks = pgTable(
  'blocks',
  { blockerId: ownedBy(), blockedId: ownedBy(), createdAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.blockerId, table.blockedId] }), index().on(table.blockedId)],
);

export const reports = pgTable(
  'reports',
  {
    id: id(),
    reporterId: mentions(),
    reportedId: ownedBy(),
    conversationId: uuid().references(() => conversations.id, { onDelete: 'set null' }),
    /** Null once the reporter has been purged. */
    reason: text(),
    status: text({ enum: REPORT_STATUSES }).notNull(),
    createdAt: instant().notNull(),
    /** Set when the suspension that closed it is lifted, so that a later one cannot reopen its conversation. */
    isSuspensionLifted: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.status, table.createdAt, table.id),
    index().on(table.reporterId),
    index().on(table.reportedId),
    index().on(table.conversationId),
  ],
);

/** What a member is told of each photo that staff removed. */
export const photoRemovals = pgTable(
  'photo_removals',
  {
    /** The id that the photo had. */
    id: uuid().primaryKey(),
    userId: ownedBy(),
    reason: text().notNull(),
    removedAt: instant().notNull(),
    readAt: instant(),
  },
  (table) => [index().on(table.userId)],
);
