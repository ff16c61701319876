import { z } from 'zod';
import { personSchema } from '../accounts/user';
import { instantSchema } from '../api/shapes';
import { HOME_FEATURES } from '../profile/features';
import { PROPERTY_TYPES, publicPropertySchema } from '../profile/property';
import { HOME_STATES } from '../profile/homeSummary';
import { fitForThemSchema, scorePartsSchema } from './explanation';
import { moneyGapSchema, MOVE_DIRECTIONS } from './suitability';

const directionSchema = z.enum(MOVE_DIRECTIONS);

/** Which of our two homes a Connect is about, and so which one the conversation will pin. */
export const CONNECT_SUBJECTS = ['theirHome', 'myHome'] as const;
export type ConnectSubject = (typeof CONNECT_SUBJECTS)[number];

export const MAX_CONNECT_NOTE_LENGTH = 300;

/** A match as one of its two members sees it. A card holds all that Property detail shows. */
export const matchSchema = z.object({
  locked: z.literal(false),
  id: z.string(),
  /** My score for their home. */
  score: z.number(),
  twoWay: z.boolean(),
  /** Their home fits me. */
  fitsMe: z.boolean(),
  /** My home fits them, so they may want to buy it. */
  isBuyer: z.boolean(),
  /** Both of those. Nothing else may be called a swap. */
  isSwap: z.boolean(),
  /** `hidden` when I have hidden it, connected or not. They never learn of that. */
  status: z.enum(['suggested', 'connected', 'hidden']),
  iConnected: z.boolean(),
  theyConnected: z.boolean(),
  conversationId: z.string().optional(),
  /** The Connect that awaits an answer, whichever of us sent it. `about` is from my side. */
  request: z.object({ about: z.enum(CONNECT_SUBJECTS), note: z.string().nullable() }).nullable(),
  /** Null unless I have saved their home. The note is for my eyes only. */
  saved: z.object({ note: z.string() }).nullable(),
  owner: personSchema,
  property: publicPropertySchema.extend({ underOffer: z.boolean() }),
  /** When they were verified or last edited their profile, whichever is later. */
  listedAt: instantSchema,
  /** The two halves of their move. Unless their home is `forSale`, they have a buyer of their own. */
  theirProgress: z.object({ homeState: z.enum(HOME_STATES), isLooking: z.boolean() }),
  /** The owner's answer to each of my must-haves that names a listed feature. */
  mustHaves: z.array(z.object({ feature: z.enum(HOME_FEATURES), answer: z.enum(['yes', 'no', 'notStated']) })),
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

/** What an unverified member is sent. Any fact about the home would move with their own edits, and so give it away. */
const lockedMatchSchema = z.object({ locked: z.literal(true) });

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
  buyers: z.number(),
  /** With no filter either. A swap is also among the fits and the buyers. */
  fits: z.number(),
  swaps: z.number(),
  /** At most `MAX_CIRCLES`. */
  circles: z.number(),
});
export type MatchCounts = z.infer<typeof matchCountsSchema>;

export const OVERVIEW_FITS = 6;

/** What Matches shows above the list. */
export const matchOverviewSchema = z.object({
  /** The server's time, to compare with each card's `listedAt` on the next visit. */
  asOf: instantSchema,
  counts: matchCountsSchema,
  /** The first homes that fit me, swaps first, whatever the filters. */
  fits: z.array(matchCardSchema),
});
export type MatchOverview = z.infer<typeof matchOverviewSchema>;
