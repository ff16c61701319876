import { z } from 'zod';
import { personSchema } from '../accounts/user';
import { PROPERTY_TYPES, publicPropertySchema } from '../profile/property';
import { fitForThemSchema, scorePartsSchema } from './explanation';
import { moneyGapSchema, MOVE_DIRECTIONS } from './suitability';

const directionSchema = z.enum(MOVE_DIRECTIONS);

/** A match as one of its two members sees it. A card holds all that Property detail shows. */
export const matchSchema = z.object({
  locked: z.literal(false),
  id: z.string(),
  /** My score for their home. */
  score: z.number(),
  twoWay: z.boolean(),
  /** `hidden` when I have hidden it, connected or not. They never learn of that. */
  status: z.enum(['suggested', 'connected', 'hidden']),
  iConnected: z.boolean(),
  theyConnected: z.boolean(),
  conversationId: z.string().optional(),
  owner: personSchema,
  property: publicPropertySchema,
  inMyAreas: z.boolean(),
  /** From my home to theirs. */
  direction: directionSchema,
  /** Includes the distance from my areas and the shared dates. */
  why: scorePartsSchema,
  fitForThem: fitForThemSchema,
  theyWant: z.object({ types: z.array(z.enum(PROPERTY_TYPES)), bedsMin: z.number(), bedsMax: z.number() }),
  /** The move that each of us has in mind. */
  moves: z.object({ mine: directionSchema, theirs: directionSchema, areOpposite: z.boolean() }),
  moneyGap: moneyGapSchema,
});
export type Match = z.infer<typeof matchSchema>;

/** What an unverified member is sent. Nothing in it says who or where. */
export const lockedMatchSchema = matchSchema
  .pick({ score: true, twoWay: true, status: true, inMyAreas: true, direction: true })
  .extend({
    locked: z.literal(true),
    property: publicPropertySchema.pick({ type: true, beds: true, baths: true, cars: true, valueBand: true }),
  });
export type LockedMatch = z.infer<typeof lockedMatchSchema>;

export const matchCardSchema = z.discriminatedUnion('locked', [matchSchema, lockedMatchSchema]);
export type MatchCard = z.infer<typeof matchCardSchema>;

/** Whether I take part. The unverified get locked cards; the last three get none. */
export const MATCH_STANDINGS = ['matching', 'unverified', 'paused', 'timeframeLapsed', 'noProfile'] as const;
export type MatchStanding = (typeof MATCH_STANDINGS)[number];

export const matchCountsSchema = z.object({
  standing: z.enum(MATCH_STANDINGS),
  /** How long the list is with these filters, and how many of those are in my areas. */
  total: z.number(),
  inMyAreas: z.number(),
  /** How long each view is with no filter. */
  incoming: z.number(),
  waiting: z.number(),
  hidden: z.number(),
});
export type MatchCounts = z.infer<typeof matchCountsSchema>;
