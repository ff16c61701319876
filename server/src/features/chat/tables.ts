import { index, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { id, instant } from '../../db/columns';
import { mentions } from '../accounts/tables';

/** Member A is the one with the lower id, so a pair has one conversation. */
export const conversations = pgTable(
  'conversations',
  {
    id: id(),
    memberAId: mentions(),
    memberBId: mentions(),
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
    index().on(table.pinnedOwnerId),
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
    kind: text({ enum: ['text', 'offer', 'system'] }).notNull(),
    text: text(),
    offerId: uuid(),
    sentAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.conversationId, table.seq] }), unique().on(table.senderId, table.clientId)],
);
