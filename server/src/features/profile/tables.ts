import { FINANCE_MODES, HOME_STATES, PROPERTY_TYPES, STATES, type OfferHome } from '@movematch/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  jsonb,
  uniqueIndex,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  real,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { id, instant } from '../../db/columns';
import { ownedBy } from '../accounts/tables';

/** The suburbs that profiles use, copied from the bundled file, so that a profile outlives a change to that file. */
export const suburbs = pgTable(
  'suburbs',
  {
    id: integer().primaryKey().generatedByDefaultAsIdentity(),
    name: text().notNull(),
    state: text({ enum: STATES }).notNull(),
    postcode: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
  },
  (table) => [unique().on(table.name, table.state, table.postcode)],
);

/** A home that a member owns or has owned, and with it their move out of it. Chats, offers and sales refer to these. */
export const homes = pgTable(
  'homes',
  {
    id: id(),
    ownerId: ownedBy(),
    soldElsewhereAt: instant(),
    /** When its owner said that they have found their next home without us. */
    boughtElsewhereAt: instant(),
    movedOutAt: instant(),
    /** Null while the owner's profile describes this home. Afterwards, what its chats go on showing. */
    lastFacts: jsonb().$type<OfferHome>(),
  },
  (table) => [
    index().on(table.ownerId),
    uniqueIndex('homes_one_current_per_owner')
      .on(table.ownerId)
      .where(sql`${table.lastFacts} is null`),
  ],
);

/** A reference to a home, in a row that outlives its owner. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle's builder types cannot be named.
export const mentionsHome = () => uuid().references(() => homes.id, { onDelete: 'set null' });

/** A whole profile is one row: it is always saved whole, and the match index loads a million in one scan. */
export const profiles = pgTable('profiles', {
  userId: ownedBy().primaryKey(),
  propertyId: uuid()
    .notNull()
    .unique()
    .references(() => homes.id, { onDelete: 'cascade' }),
  type: text({ enum: PROPERTY_TYPES }).notNull(),
  suburbId: integer()
    .notNull()
    .references(() => suburbs.id),
  beds: smallint().notNull(),
  baths: real().notNull(),
  cars: smallint().notNull(),
  landSqm: integer(),
  estValueAud: integer().notNull(),
  /** The owner's yeses and noes, as `featureBits`. A feature in neither is not stated. */
  featuresPresent: integer().notNull().default(0),
  featuresAbsent: integer().notNull().default(0),
  strataQuarterlyAud: integer(),
  wantedTypes: text({ enum: PROPERTY_TYPES }).array().notNull(),
  bedsMin: smallint().notNull(),
  bedsMax: smallint().notNull(),
  priceMinAud: integer().notNull(),
  priceMaxAud: integer().notNull(),
  /** How many saves changed the estimate or the price range before the member was verified. */
  unverifiedEdits: integer().notNull().default(0),
  areaSuburbIds: integer().array().notNull(),
  earliest: date().notNull(),
  latest: date().notNull(),
  financeMode: text({ enum: FINANCE_MODES }).notNull(),
  mustHaves: text().array().notNull(),
  description: text().notNull(),
  updatedAt: instant().notNull(),
  // Both follow from the home and its sales. `sales` keeps them true, so that the index needs no join.
  homeState: text({ enum: HOME_STATES }).notNull().default('forSale'),
  isLooking: boolean().notNull().default(true),
});

/** Each estimate and home suburb that a member has held while verified. Going back to one is not a new value. */
export const heldFigures = pgTable(
  'held_figures',
  {
    userId: ownedBy(),
    figure: text({ enum: ['estimate', 'suburb'] }).notNull(),
    /** Dollars, or a suburb's id. */
    value: integer().notNull(),
    /** Null for a value that was not a counted change, such as the one that they were verified with. */
    changedAt: instant(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.figure, table.value] })],
);

/** Photos belong to the member, not the profile, because onboarding uploads them before it is saved. */
export const photos = pgTable(
  'photos',
  { id: id(), userId: ownedBy(), position: smallint().notNull(), createdAt: instant().notNull() },
  (table) => [index().on(table.userId, table.position)],
);
