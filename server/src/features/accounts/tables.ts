import { ROLES, USER_STATUSES, VERIFICATION_STATUSES, type NotificationSettings } from '@movematch/domain';
import { sql, type SQL } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { id, instant } from '../../db/columns';

/** Lower case with no accents, so that "elodie" is "Élodie". Plain text skips the costly steps. */
export function searchForm(text: SQL): SQL<string> {
  const unmarked = sql`regexp_replace(normalize(${text}, NFKD), '[\\u0300-\\u036f]', '', 'g')`;
  // These have no mark to take off.
  const plain = sql`translate(${unmarked}, 'ĐđØøŁłı’', 'DdOoLli''')`;
  return sql`lower(case when octet_length(${text}) = length(${text}) then ${text} else ${plain} end)`;
}

// Staff search these by prefix. Only in byte order is a prefix one unbroken range of an index.
export const NAME_KEY = sql<string>`(${searchForm(sql`first_name || ' ' || last_initial`)} collate "C")`;
export const EMAIL_KEY = sql<string>`(email collate "C")`;

export const users = pgTable(
  'users',
  {
    id: id(),
    email: text().notNull().unique(),
    /** Null until the member has entered a code that was mailed to this address. */
    emailConfirmedAt: instant(),
    passwordHash: text().notNull(),
    role: text({ enum: ROLES }).notNull().default('member'),
    firstName: text().notNull(),
    /** Empty for someone with one name. */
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
    /** Kept here because a new move starts a new profile. */
    joinsCircles: boolean().notNull().default(true),
    pushToken: text(),
    notifications: jsonb()
      .$type<NotificationSettings>()
      .notNull()
      .default({ message: true, offer: true, connect: true }),
  },
  (table) => [
    index('users_name_search').on(NAME_KEY, table.id),
    index('users_email_search').on(EMAIL_KEY, table.id),
    index('users_admins')
      .on(table.id)
      .where(sql`role = 'admin'`),
  ],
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

/** A member can have several, so that a stranger who asks for another cannot spoil the one that they were sent. */
export const resetCodes = pgTable(
  'reset_codes',
  {
    userId: ownedBy(),
    codeHash: text().notNull(),
    /** False for a code from staff or the operator. */
    isMailed: boolean().notNull().default(true),
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.codeHash] })],
);

/** The devices and networks that a member has signed in from. Strangers' guesses never count against these. */
export const knownSources = pgTable(
  'known_sources',
  {
    userId: ownedBy(),
    kind: text({ enum: ['device', 'network'] }).notNull(),
    /** A keyed hash, which differs from member to member. */
    fingerprint: text().notNull(),
    lastUsedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.fingerprint] })],
);
