import {
  OVERVIEW_FITS,
  type MatchCard,
  type MatchFilter,
  type MatchListQuery,
  type matchRoutes,
  type RouteOutput,
} from '@movematch/domain';
import type { AppContext } from '../../context';
import type { Member } from '../accounts';
import type { Position } from '../market';
import { readCandidates, toMatch } from './cards';
import { countsFor } from './counts';
import { readCursor, writeCursor } from './cursor';
import { orderOf } from './order';
import { isListed } from './pairing';
import { NO_FILTER, rankMatches } from './search';
import { readViewer, type Viewer } from './viewer';

interface Cards {
  items: MatchCard[];
  /** Where the list goes on from, unless it ends here. */
  next?: Position;
}

const SWAPS_THEN_FITS: MatchFilter = { ...NO_FILTER, fit: true, sort: 'swaps' };

/** The index proposes members and the database's rows decide, so a stale index can never show the wrong one. */
async function readCards(
  ctx: AppContext,
  viewer: Viewer | undefined,
  filter: MatchFilter,
  { limit, after }: { limit: number; after?: Position },
): Promise<Cards> {
  if (viewer?.standing === 'unverified')
    return { items: rankMatches(viewer, filter, limit).map(() => ({ locked: true })) };
  if (viewer?.standing !== 'matching') return { items: [] };

  const items: MatchCard[] = [];
  let next = after;
  do {
    const room = limit - items.length;
    const positions = rankMatches(viewer, filter, room + 1, next);
    const ids = positions.slice(0, room).map((position) => position.id);
    for (const candidate of await readCandidates(ctx, viewer, ids))
      if (candidate.takesPart && isListed(viewer, filter, candidate)) items.push(toMatch(ctx, viewer, candidate));
    next = positions.length > room ? positions[room - 1] : undefined;
  } while (next && items.length < limit);
  return { items, next };
}

export async function listMatches(
  ctx: AppContext,
  member: Member,
  query: MatchListQuery,
): Promise<RouteOutput<typeof matchRoutes.list>> {
  const order = orderOf(query);
  const after = query.cursor === undefined ? undefined : readCursor(ctx, member.id, order, query.cursor);
  const asOf = ctx.clock.now().toISOString();
  const viewer = await readViewer(ctx, member);
  const readOverview = async (): Promise<RouteOutput<typeof matchRoutes.list>['overview']> => {
    const fits = readCards(ctx, viewer, SWAPS_THEN_FITS, { limit: OVERVIEW_FITS });
    const [{ items }, counts] = await Promise.all([fits, countsFor(ctx, viewer, query)]);
    return { asOf, counts, fits: items };
  };
  // Together, so that the index is counted while the database reads the cards.
  const [{ items, next }, overview] = await Promise.all([
    readCards(ctx, viewer, query, { limit: query.limit, after }),
    query.overview && !after ? readOverview() : undefined,
  ]);
  const nextCursor = next ? writeCursor(ctx, member.id, order, next) : null;
  return { items, nextCursor, standing: viewer?.standing ?? 'noProfile', overview };
}
