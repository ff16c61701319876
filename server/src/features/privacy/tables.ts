import { sql } from 'drizzle-orm';
import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { id, instant } from '../../db/columns';

/**
 * A deletion request and, once purged, its receipt. The member id is random and then leads to nobody.
 * Each step records its date only after it has finished, so whatever is interrupted is done again.
 */
export const deletions = pgTable(
  'deletions',
  {
    id: id(),
    memberId: uuid().notNull().unique(),
    requestedAt: instant().notNull(),
    purgeAt: instant().notNull(),
    filesErasedAt: instant(),
    purgedAt: instant(),
    /** When the database's files were rewritten without the purged rows. */
    cleanedAt: instant(),
  },
  (table) => [
    index('deletions_waiting')
      .on(table.purgeAt, table.id)
      .where(sql`purged_at is null`),
    index('deletions_receipts')
      .on(table.purgedAt, table.id)
      .where(sql`purged_at is not null`),
  ],
);

export type DeletionRow = typeof deletions.$inferSelect;
