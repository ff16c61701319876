import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { id, instant } from '../../db/columns';
import { mentions } from '../accounts/tables';

/** What staff did, as ids only. */
export const auditLog = pgTable(
  'audit_log',
  {
    id: id(),
    staffId: mentions(),
    /** The start of the staff member's id, which tells staff apart once they have been purged. */
    staffRef: text(),
    action: text().notNull(),
    memberId: mentions(),
    recordId: uuid(),
    at: instant().notNull(),
  },
  (table) => [index().on(table.at, table.id), index().on(table.staffId), index().on(table.memberId)],
);
