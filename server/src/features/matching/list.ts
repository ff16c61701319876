import type {
  MatchCard,
  MatchCounts,
  MatchFilter,
  MatchListQuery,
  MatchStanding,
  MatchView,
  Page,
} from '@movematch/domain';
import type { AppContext } from '../../context';
import type { Member } from '../accounts';
import { readCandidates, toLockedMatch, toMatch } from './cards';
import { readCursor, writeCursor } from './cursor';
import { isListed } from './pairing';
import { countMatches, NO_FILTER, rankMatches } from './search';
import { readViewer, seesMatches } from './viewer';

/** The index proposes members and the database's rows decide, so a stale index can never show the wrong one. */
export async function listMatches(
  ctx: AppContext,
  member: Member,
  query: MatchListQuery,
): Promise<Page<MatchCard> & { standing: MatchStanding }> {
  let after = query.cursor === undefined ? undefined : readCursor(ctx, member.id, query.sort, query.cursor);
  const viewer = await readViewer(ctx, member);
  const standing = viewer?.standing ?? 'noProfile';
  if (!viewer || !seesMatches(viewer)) return { items: [], nextCursor: null, standing };

  const items: MatchCard[] = [];
  do {
    const room = query.limit - items.length;
    const positions = rankMatches(viewer, query, room + 1, after);
    const ids = positions.slice(0, room).map((position) => position.id);
    for (const candidate of await readCandidates(ctx, viewer, ids)) {
      if (!candidate.takesPart || !isListed(viewer, query, candidate)) continue;
      const match = toMatch(ctx, viewer, candidate);
      items.push(standing === 'matching' ? match : toLockedMatch(match));
    }
    after = positions.length > room ? positions[room - 1] : undefined;
  } while (after && items.length < query.limit);

  return { items, nextCursor: after ? writeCursor(ctx, member.id, query.sort, after) : null, standing };
}

export async function readCounts(ctx: AppContext, member: Member, filter: MatchFilter): Promise<MatchCounts> {
  const viewer = await readViewer(ctx, member);
  const standing = viewer?.standing ?? 'noProfile';
  if (!viewer || !seesMatches(viewer)) return { standing, total: 0, inMyAreas: 0, incoming: 0, waiting: 0, hidden: 0 };

  const sizeOf = (view: MatchView): number => countMatches(viewer, { ...NO_FILTER, view }).total;
  const views = { incoming: sizeOf('incoming'), waiting: sizeOf('waiting'), hidden: sizeOf('hidden') };
  return { standing, ...countMatches(viewer, filter), ...views };
}
