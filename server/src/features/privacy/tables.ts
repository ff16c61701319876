import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { id, instant } from '../../db/columns';

/** A deletion request and, once purged, its receipt. The member id is random and then leads to nobody. */
export const deletions = pgTable(
  'deletions',
  {
    id: id(),
    memberId: uuid().notNull().unique(),
    requestedAt: instant().notNull(),
    purgeAt: instant().notNull(),
    purgedAt: instant(),
  },
  (table) => [index().on(table.purgeAt, table.id)],
);
