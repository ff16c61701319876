import { FINANCE_MODES, PROPERTY_TYPES, STATES } from '@movematch/domain';
import { date, doublePrecision, index, integer, pgTable, smallint, text, unique, uuid } from 'drizzle-orm/pg-core';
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

/** A whole profile is one row: it is always saved whole, and the match index loads a million in one scan. */
export const profiles = pgTable('profiles', {
  userId: ownedBy().primaryKey(),
  propertyId: uuid().notNull().unique().defaultRandom(),
  type: text({ enum: PROPERTY_TYPES }).notNull(),
  suburbId: integer()
    .notNull()
    .references(() => suburbs.id),
  beds: smallint().notNull(),
  baths: smallint().notNull(),
  cars: smallint().notNull(),
  landSqm: integer(),
  estValueAud: integer().notNull(),
  wantedTypes: text({ enum: PROPERTY_TYPES }).array().notNull(),
  bedsMin: smallint().notNull(),
  bedsMax: smallint().notNull(),
  priceMinAud: integer().notNull(),
  priceMaxAud: integer().notNull(),
  areaSuburbIds: integer().array().notNull(),
  earliest: date().notNull(),
  latest: date().notNull(),
  financeMode: text({ enum: FINANCE_MODES }).notNull(),
  mustHaves: text().array().notNull(),
  description: text().notNull(),
  updatedAt: instant().notNull(),
});

/** Photos belong to the member, not the profile, because onboarding uploads them before it is saved. */
export const photos = pgTable(
  'photos',
  { id: id(), userId: ownedBy(), position: smallint().notNull(), createdAt: instant().notNull() },
  (table) => [index().on(table.userId, table.position)],
);
