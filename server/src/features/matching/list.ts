import {
  OVERVIEW_FITS,
  type Match,
  type MatchCard,
  type MatchFilter,
  type MatchListQuery,
  type MatchOverview,
  type matchRoutes,
  type RouteOutput,
} from '@movematch/domain';
import type { AppContext } from '../../context';
import type { Member } from '../accounts';
import { Turns, type Position } from '../market';
import { readCandidates, toMatch, type Candidate } from './cards';
import { countsFor } from './counts';
import { readCursor, writeCursor } from './cursor';
import { orderOf } from './order';
import { isListed } from './pairing';
import { NO_FILTER, rankMatches } from './search';
import { readViewer, type Viewer } from './viewer';

interface PageRequest {
  limit: number;
  after?: Position;
}

interface Cards {
  items: MatchCard[];
  /** Where the list goes on from, unless it ends here. */
  next?: Position;
}

const SWAPS_THEN_FITS: MatchFilter = { ...NO_FILTER, fit: true, sort: 'swaps' };

interface ReadCard {
  candidate: Candidate;
  card: Match;
}

type CardReader = (ids: string[]) => Promise<ReadCard[]>;

/** Reads the cards of members who take part. What is asked for at one time shares a query, and each card is made once. */
function cardReader(ctx: AppContext, viewer: Viewer): CardReader {
  const wanted = new Set<string>();
  let reading: Promise<Map<string, ReadCard>> | undefined;
  return async (ids) => {
    for (const id of ids) wanted.add(id);
    const cards = await (reading ??= Promise.resolve().then(async () => {
      const batch = [...wanted];
      wanted.clear();
      reading = undefined;
      const candidates = (await readCandidates(ctx, viewer, batch)).filter(({ takesPart }) => takesPart);
      return new Map(
        candidates.map((candidate) => [candidate.id, { candidate, card: toMatch(ctx, viewer, candidate) }]),
      );
    }));
    return ids.flatMap((id) => cards.get(id) ?? []);
  };
}

/** The index proposes members and the database's rows decide, so a stale index can never show the wrong one. */
async function readCards(
  viewer: Viewer,
  read: CardReader,
  filter: MatchFilter,
  { limit, after }: PageRequest,
): Promise<Cards> {
  if (viewer.standing === 'unverified')
    return { items: rankMatches(viewer, filter, limit).map(() => ({ locked: true })) };
  if (viewer.standing !== 'matching') return { items: [] };

  const items: MatchCard[] = [];
  let next = after;
  do {
    const room = limit - items.length;
    const positions = rankMatches(viewer, filter, room + 1, next);
    const ids = positions.slice(0, room).map((position) => position.id);
    for (const { candidate, card } of await read(ids)) if (isListed(viewer, filter, candidate)) items.push(card);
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
  const read = viewer && cardReader(ctx, viewer);
  const turns = new Turns();
  const cardsOf = async (filter: MatchFilter, page: PageRequest): Promise<Cards> => {
    if (turns.isOver) await turns.pass();
    return viewer && read ? readCards(viewer, read, filter, page) : { items: [] };
  };
  const readOverview = async (): Promise<MatchOverview> => {
    const fits = cardsOf(SWAPS_THEN_FITS, { limit: OVERVIEW_FITS });
    const [{ items }, counts] = await Promise.all([fits, countsFor(ctx, viewer, query)]);
    return { asOf, counts, fits: items };
  };
  // Together, so that the index is counted while the database reads the cards.
  const [{ items, next }, overview] = await Promise.all([
    cardsOf(query, { limit: query.limit, after }),
    query.overview && !after ? readOverview() : undefined,
  ]);
  const nextCursor = next ? writeCursor(ctx, member.id, order, next) : null;
  return { items, nextCursor, standing: viewer?.standing ?? 'noProfile', overview };
}
