import { z } from 'zod';
import { defineRoutes } from '../api/route';
import { pageQueryFields, pageSchema, queryFlag } from '../api/shapes';
import { PROPERTY_TYPES } from '../profile/property';
import { wholeNumber } from '../values/numbers';
import { choice } from '../values/text';
import { MATCH_STANDINGS, matchCardSchema, matchCountsSchema, matchSchema } from './match';
import { matchIdSchema } from './matchId';
import { MAX_SCORE } from './score';
import { MOVE_DIRECTIONS } from './suitability';
import { suggestionSchema } from './widening';

/** `incoming` want to connect with me; `waiting` have yet to answer my Connect. */
export const MATCH_VIEWS = ['all', 'incoming', 'waiting', 'hidden'] as const;
export type MatchView = (typeof MATCH_VIEWS)[number];

/** `twoWay` puts two-way matches first; `score` goes by my score alone. */
export const MATCH_SORTS = ['twoWay', 'score'] as const;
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
  direction: choice(MOVE_DIRECTIONS).optional(),
  sort: choice(MATCH_SORTS).default('twoWay'),
});
const listQuery = filterQuery.extend(pageQueryFields);

export type MatchFilter = z.output<typeof filterQuery>;
export type MatchFilterInput = z.input<typeof filterQuery>;
export type MatchListQuery = z.output<typeof listQuery>;

const oneMatch = { access: 'verified', params: z.object({ id: matchIdSchema }), response: matchSchema } as const;

export const matchRoutes = defineRoutes('matches', {
  list: {
    method: 'GET',
    path: '/matches',
    access: 'member',
    summary: 'My matches, best first',
    query: listQuery,
    response: pageSchema(matchCardSchema).extend({ standing: z.enum(MATCH_STANDINGS) }),
  },
  counts: {
    method: 'GET',
    path: '/matches/counts',
    access: 'member',
    summary: 'How many matches a filter leaves, and how many are in each view',
    query: filterQuery,
    response: matchCountsSchema,
  },
  suggestions: {
    method: 'GET',
    path: '/matches/suggestions',
    access: 'member',
    summary: 'Up to three changes to my profile that would bring more matches',
    response: pageSchema(suggestionSchema),
  },
  detail: { ...oneMatch, method: 'GET', path: '/matches/:id', summary: 'One match' },
  connect: {
    ...oneMatch,
    method: 'POST',
    path: '/matches/:id/connect',
    summary: 'Ask to connect. Once both have, they share a conversation',
  },
  withdraw: { ...oneMatch, method: 'POST', path: '/matches/:id/withdraw', summary: 'Take back a waiting Connect' },
  hide: { ...oneMatch, method: 'POST', path: '/matches/:id/hide', summary: 'Hide a match, without their knowing' },
  unhide: { ...oneMatch, method: 'POST', path: '/matches/:id/unhide', summary: 'Bring back a hidden match' },
});
