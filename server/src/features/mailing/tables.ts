import { jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';
import { ownedBy } from '../accounts/tables';

/** An address that refused our mail for good. It stops applying when the member's address changes. */
export const mailRefusals = pgTable('mail_refusals', {
  userId: ownedBy().primaryKey(),
  addressHash: text().notNull(),
  refusedAt: instant().notNull(),
});

/** Members whose plans or standing may have changed since the last digest. */
export const planChanges = pgTable('plan_changes', {
  userId: ownedBy().primaryKey(),
  /** Their plan before the first of those changes, or null if they did not take part. */
  before: jsonb(),
  changedAt: instant().notNull(),
});
