import { MESSAGE_KINDS } from '@movematch/domain';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { id, instant } from '../../db/columns';
import { mentions, ownedBy } from '../accounts/tables';
import { mentionsHome } from '../profile/tables';

/** Member A is the one with the lower id, so a pair has one conversation. */
export const conversations = pgTable(
  'conversations',
  {
    id: id(),
    memberAId: mentions(),
    memberBId: mentions(),
    /** The homes that the two connected over. A member's next home does not take the place of theirs. */
    homeAId: mentionsHome(),
    homeBId: mentionsHome(),
    /** Whose home is pinned. */
    pinnedOwnerId: mentions(),
    lastSeq: integer().notNull().default(0),
    lastMessageAt: instant().notNull(),
    blockedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique().on(table.memberAId, table.memberBId),
    index().on(table.memberBId),
    index().on(table.homeAId),
    index().on(table.homeBId),
    index().on(table.pinnedOwnerId),
  ],
);

/** One member's view of a conversation, kept up to date so that lists never sort or count. A block removes both. */
export const inboxEntries = pgTable(
  'inbox_entries',
  {
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    userId: ownedBy(),
    lastMessageAt: instant().notNull(),
    unreadCount: integer().notNull().default(0),
    readSeq: integer().notNull().default(0),
    /** A copy of the other member's marker, so that ticks outlive their purge. */
    otherReadSeq: integer().notNull().default(0),
    /** While anything is unread: when the first text among it came, and whether a notice of that has been recorded. */
    textUnreadSince: instant(),
    isUnreadNoticed: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.conversationId, table.userId] }),
    index().on(table.userId, table.lastMessageAt, table.conversationId),
    index()
      .on(table.userId)
      .where(sql`unread_count > 0`),
  ],
);

export const messages = pgTable(
  'messages',
  {
    id: uuid().notNull().defaultRandom(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    seq: integer().notNull(),
    senderId: mentions(),
    clientId: text(),
    kind: text({ enum: MESSAGE_KINDS }).notNull(),
    text: text(),
    offerId: uuid(),
    viewingId: uuid(),
    sentAt: instant().notNull(),
    readAt: instant(),
  },
  (table) => [primaryKey({ columns: [table.conversationId, table.seq] }), unique().on(table.senderId, table.clientId)],
);
