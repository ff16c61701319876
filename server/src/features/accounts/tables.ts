import { ROLES, USER_STATUSES, VERIFICATION_STATUSES, type NotificationSettings } from '@movematch/domain';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { id, instant } from '../../db/columns';

// Staff search these by prefix. Only in byte order is a prefix one unbroken range of an index.
export const NAME_KEY = sql<string>`(lower(first_name || ' ' || last_initial) collate "C")`;
export const EMAIL_KEY = sql<string>`(email collate "C")`;

export const users = pgTable(
  'users',
  {
    id: id(),
    email: text().notNull().unique(),
    passwordHash: text().notNull(),
    role: text({ enum: ROLES }).notNull().default('member'),
    firstName: text().notNull(),
    lastInitial: text().notNull(),
    createdAt: instant().notNull(),
    // Three separate facts, so that unpausing can never lift a suspension and reinstating keeps a pause.
    paused: boolean().notNull().default(false),
    suspendedAt: instant(),
    deletionRequestedAt: instant(),
    status: text({ enum: USER_STATUSES })
      .notNull()
      .generatedAlwaysAs(
        sql`case when deletion_requested_at is not null then 'deletionRequested' when suspended_at is not null then 'suspended' when paused then 'paused' else 'active' end`,
      ),
    verificationStatus: text({ enum: VERIFICATION_STATUSES }).notNull().default('none'),
    pushToken: text(),
    notifications: jsonb()
      .$type<NotificationSettings>()
      .notNull()
      .default({ message: true, offer: true, connect: true }),
  },
  (table) => [index('users_name_search').on(NAME_KEY, table.id), index('users_email_search').on(EMAIL_KEY, table.id)],
);

/** A row that belongs to a member and goes when they are purged. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle's builder types cannot be named.
export const ownedBy = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** A row that outlives a member. Null means "Former member". */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle's builder types cannot be named.
export const mentions = () => uuid().references(() => users.id, { onDelete: 'set null' });

export const sessions = pgTable(
  'sessions',
  {
    id: id(),
    userId: ownedBy(),
    /** How many times the refresh token has been swapped. */
    generation: integer().notNull().default(0),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

export const resetCodes = pgTable('reset_codes', {
  userId: ownedBy().primaryKey(),
  codeHash: text().notNull(),
  expiresAt: instant().notNull(),
});
