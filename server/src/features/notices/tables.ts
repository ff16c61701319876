import { NOTICE_KINDS } from '@movematch/domain';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, smallint, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { id, instant } from '../../db/columns';
import { mentions, ownedBy } from '../accounts/tables';

/** Something that a member should hear of, and how far its mail has got. It holds nobody's words. */
export const notices = pgTable(
  'notices',
  {
    id: id(),
    userId: ownedBy(),
    kind: text({ enum: NOTICE_KINDS }).notNull(),
    otherId: mentions(),
    conversationId: uuid(),
    /** The line of that conversation which tells of it. Reading that far counts as seeing it. */
    seq: integer(),
    /** The offer, viewing, sale, circle or request. */
    recordId: uuid(),
    /** A member has at most one notice of a kind with the same key. */
    onceKey: text(),
    /** Mailed here in place of the member's address, and forgotten once it has been. */
    formerEmail: text(),
    createdAt: instant().notNull(),
    seenAt: instant(),
    /** Null once it has been mailed, or never will be. */
    mailDueAt: instant(),
    isDigest: boolean().notNull().default(false),
    attempts: smallint().notNull().default(0),
    mailedAt: instant(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.otherId),
    index().on(table.createdAt),
    uniqueIndex('notices_once').on(table.userId, table.kind, table.onceKey),
    index('notices_to_mail')
      .on(table.isDigest, table.mailDueAt)
      .where(sql`mail_due_at is not null`),
  ],
);

export type NoticeRow = typeof notices.$inferSelect;
