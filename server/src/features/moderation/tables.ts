import { REPORT_STATUSES } from '@movematch/domain';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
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
  },
  (table) => [
    index().on(table.status, table.createdAt, table.id),
    index().on(table.reporterId),
    index().on(table.reportedId),
    index().on(table.conversationId),
  ],
);
