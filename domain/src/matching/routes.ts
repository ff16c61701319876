import { z } from 'zod';
import { defineRoutes } from '../api/route';
import { pageQueryFields, pageSchema, queryFlag } from '../api/shapes';
import { PROPERTY_TYPES } from '../profile/property';
import { wholeNumber } from '../values/numbers';
import { choice, paragraph } from '../values/text';
import {
  CONNECT_SUBJECTS,
  MATCH_STANDINGS,
  matchCardSchema,
  matchCountsSchema,
  matchOverviewSchema,
  matchSchema,
  MAX_CONNECT_NOTE_LENGTH,
} from './match';
import { matchIdSchema } from './matchId';
import { MAX_SCORE } from './score';
import { MOVE_DIRECTIONS } from './suitability';
import { suggestionSchema } from './widening';

/** `incoming` want to connect with me; `waiting` have yet to answer my Connect; my home fits the `buyers`. */
export const MATCH_VIEWS = ['all', 'incoming', 'waiting', 'hidden', 'buyers'] as const;
export type MatchView = (typeof MATCH_VIEWS)[number];

/** `twoWay` puts two-way matches first, and `swaps` puts swaps first. `score` goes by my score alone. */
export const MATCH_SORTS = ['twoWay', 'score', 'swaps'] as const;
export type MatchSort = (typeof MATCH_SORTS)[number];

const typeChoice = choice(PROPERTY_TYPES);
const typeName = z.string().meta({ enum: [...PROPERTY_TYPES] });

/** One type, several joined by commas, or the parameter repeated. */
const typesSchema = z
  .union([typeName, z.array(typeName)])
  .transform((given) => [given].flat().flatMap((text) => text.split(',')))
  .transform((names, context) => {
    const types = z.array(typeChoice).safeParse(names);
    for (const { message } of types.error?.issues ?? []) context.addIssue({ code: 'custom', message });
    return types.data ?? z.NEVER;
  });

// Strict, because a misspelt filter would otherwise quietly return everything.
const filterQuery = z.strictObject({
  view: choice(MATCH_VIEWS).default('all'),
  type: typesSchema.optional(),
  minScore: wholeNumber(0, MAX_SCORE).default(0),
  /** Only homes in my areas. */
  near: queryFlag.default(false),
  /** Only homes that fit me. */
  fit: queryFlag.default(false),
  /** Only swaps. */
  swap: queryFlag.default(false),
  /** Only homes whose owners say yes to each of my must-haves that names a listed feature. */
  mustHaves: queryFlag.default(false),
  direction: choice(MOVE_DIRECTIONS).optional(),
  /** Without one, buyers come swaps first and then by how well my home suits them, and the rest as `twoWay`. */
  sort: choice(MATCH_SORTS).optional(),
});
const listQuery = filterQuery.extend({
  ...pageQueryFields,
  /** Adds the overview to the first page, so that Matches opens with one request. */
  overview: queryFlag.default(false),
});

export const connectNoteSchema = z.object({ note: paragraph(MAX_CONNECT_NOTE_LENGTH) });

const connectBody = z.object({
  /** Without one, a Connect is about their home, unless they are a buyer whose home is not on my list. */
  about: choice(CONNECT_SUBJECTS).nullish(),
  note: connectNoteSchema.shape.note.nullish(),
});

export type MatchFilter = z.output<typeof filterQuery>;
export type MatchFilterInput = z.input<typeof filterQuery>;
export type ConnectRequest = z.output<typeof connectBody>;
export type MatchListQuery = z.output<typeof listQuery>;

const oneMatch = { access: 'verified', params: z.object({ id: matchIdSchema }), response: matchSchema } as const;

export const matchRoutes = defineRoutes('matches', {
  list: {
    method: 'GET',
    path: '/matches',
    access: 'member',
    summary: 'My matches, best first',
    query: listQuery,
    response: pageSchema(matchCardSchema).extend({
      standing: z.enum(MATCH_STANDINGS),
      overview: matchOverviewSchema.optional(),
    }),
  },
  counts: {
    method: 'GET',
    path: '/matches/counts',
    access: 'member',
    summary: 'How many matches a filter leaves, how many are in each view, and my fits, swaps and circles',
    query: filterQuery,
    response: matchCountsSchema,
  },
  suggestions: {
    method: 'GET',
    path: '/matches/suggestions',
    access: 'member',
    summary: 'Up to three changes to my profile that would bring more homes that fit, or more buyers',
    response: pageSchema(suggestionSchema),
  },
  detail: { ...oneMatch, method: 'GET', path: '/matches/:id', summary: 'One match' },
  connect: {
    ...oneMatch,
    method: 'POST',
    path: '/matches/:id/connect',
    summary: 'Ask to connect. Once both have, they share a conversation',
    body: connectBody,
  },
  withdraw: { ...oneMatch, method: 'POST', path: '/matches/:id/withdraw', summary: 'Take back a waiting Connect' },
  hide: { ...oneMatch, method: 'POST', path: '/matches/:id/hide', summary: 'Hide a match, without their knowing' },
  unhide: { ...oneMatch, method: 'POST', path: '/matches/:id/unhide', summary: 'Bring back a hidden match' },
});
