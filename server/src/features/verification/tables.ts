import { REVIEW_STATUSES } from '@movematch/domain';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { id, instant } from '../../db/columns';
import { mentions, ownedBy } from '../accounts/tables';

export const verifications = pgTable(
  'verifications',
  {
    id: id(),
    userId: ownedBy(),
    /** Legal name and birth date, encrypted. */
    sealedDetails: text().notNull(),
    status: text({ enum: REVIEW_STATUSES }).notNull(),
    reason: text(),
    reviewedBy: mentions(),
    submittedAt: instant().notNull(),
    reviewedAt: instant(),
    /** Set by a staff unlock, after which this rejection no longer counts towards the lock. */
    unlockedAt: instant(),
  },
  (table) => [
    index().on(table.status, table.submittedAt, table.id),
    index().on(table.userId, table.submittedAt),
    index().on(table.reviewedBy),
    uniqueIndex('verifications_one_pending')
      .on(table.userId)
      .where(sql`status = 'pending'`),
  ],
);

/**
 * Folders of ID images that are to be destroyed. A row goes only once its files have, so it has no foreign key:
 * it must outlast a crash, a failing store and even the member's purge.
 */
export const imageDisposals = pgTable('image_disposals', { folder: text().primaryKey(), dueAt: instant().notNull() });
