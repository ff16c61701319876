import type { CircleHome } from '@movematch/domain';
import { sql } from 'drizzle-orm';
import { boolean, date, index, jsonb, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';
import { ownedBy } from '../accounts/tables';
import { mentionsHome } from '../profile/tables';

/** A circle that someone has joined. It goes when any of its members is purged. */
export const circles = pgTable(
  'circles',
  {
    id: uuid().primaryKey(),
    status: text({ enum: ['forming', 'formed', 'broken'] }).notNull(),
    sharedFrom: date().notNull(),
    sharedTo: date().notNull(),
    settlementDate: date(),
    /** When a forming circle lapses, or a broken one is forgotten. Either may then be suggested afresh. */
    expiresAt: instant(),
    brokenAt: instant(),
  },
  (table) => [
    index()
      .on(table.expiresAt)
      .where(sql`expires_at is not null`),
  ],
);

export const circleMembers = pgTable(
  'circle_members',
  {
    circleId: uuid()
      .notNull()
      .references(() => circles.id, { onDelete: 'cascade' }),
    userId: ownedBy(),
    /** Each buys from the next position, and the last from the first. */
    position: smallint().notNull(),
    homeId: mentionsHome(),
    /** As it was at the latest joining. */
    home: jsonb().$type<CircleHome>().notNull(),
    joinedAt: instant(),
    /** The circle broke through this member. The others are offered first the circles that keep the rest. */
    hasLeft: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.circleId, table.userId] }),
    index().on(table.userId),
    index().on(table.homeId),
  ],
);
