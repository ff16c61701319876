import { MAX_POINTS, MAX_SCORE, SUGGESTED_SCORE, type MatchFilter } from '@movematch/domain';
import { Leaders, rankOf, scoreToReach, type Position } from './market/leaders';
import { Scan, type Stretch, type Visit } from './market/scan';
import { isListed, pairWith, passesHomeFilter, VIEW_HOLDS, type Pairing } from './pairing';
import type { Tie } from './ties';
import type { Viewer } from './viewer';

export const NO_FILTER: MatchFilter = { view: 'all', minScore: 0, near: false, sort: 'twoWay' };

/** In the main list, a score alone does not decide for these members. */
const overridesScore = (tie: Tie): boolean => tie.hidden || tie.blocked || tie.iConnected;

/** The members whom the scan must pass over: myself, and those judged one by one. */
export function slotsToSkip({ id, ties, market }: Viewer): Set<number | undefined> {
  const slots = new Set([market.directory.find(id)]);
  for (const [otherId, tie] of ties) if (overridesScore(tie)) slots.add(market.directory.find(otherId));
  return slots;
}

function listedByTie(viewer: Viewer, filter: MatchFilter): Pairing[] {
  return [...viewer.ties]
    .filter(([, tie]) => VIEW_HOLDS[filter.view](tie) && (filter.view !== 'all' || overridesScore(tie)))
    .flatMap(([id]) => viewer.market.planOf(id) ?? [])
    .map((them) => pairWith(viewer, them))
    .filter((pairing) => isListed(viewer, filter, pairing));
}

function startScan(viewer: Viewer, filter: MatchFilter): { scan: Scan; stretches: Stretch[]; minScore: number } {
  const scan = new Scan(viewer.market, viewer.plan, viewer.today);
  const minScore = Math.max(SUGGESTED_SCORE, filter.minScore);
  const stretches = scan.stretches(minScore, filter.near, (shelf) => passesHomeFilter(viewer, filter, shelf));
  return { scan, stretches, minScore };
}

/** Takes the most promising stretches first, and stops at the first that could not get a home onto the page. */
function offerSuggested(viewer: Viewer, filter: MatchFilter, leaders: Leaders): void {
  const { scan, stretches, minScore } = startScan(viewer, filter);
  const { sort } = filter;
  const skipped = slotsToSkip(viewer);
  const offer: Visit = (shelf, row, myScore, shared) => {
    if (rankOf(sort, myScore, MAX_POINTS.home + MAX_POINTS.area + shared) < leaders.floor) return;
    const rank = rankOf(sort, myScore, scan.theirScore(shelf, row, shared));
    const slot = shelf.columns.slot[row] as number;
    if (rank >= leaders.floor && !skipped.has(slot)) leaders.offer(rank, slot);
  };
  for (const stretch of stretches.sort((a, b) => b.bestScore - a.bestScore)) {
    if (rankOf(sort, stretch.bestScore, MAX_SCORE) < leaders.floor) return;
    scan.visit(stretch, Math.max(minScore, scoreToReach(sort, leaders.floor)), offer);
  }
}

/** The next `count` members of a list, in order. */
export function rankMatches(viewer: Viewer, filter: MatchFilter, count: number, after?: Position): Position[] {
  const { directory } = viewer.market;
  const leaders = new Leaders(directory, count, after);
  for (const { them, myScore, theirScore } of listedByTie(viewer, filter))
    leaders.offer(rankOf(filter.sort, myScore, theirScore), directory.find(them.id) as number);
  if (filter.view === 'all') offerSuggested(viewer, filter, leaders);
  return leaders.positions();
}

export interface ListSize {
  total: number;
  inMyAreas: number;
}

export function countMatches(viewer: Viewer, filter: MatchFilter): ListSize {
  const tied = listedByTie(viewer, filter);
  const size = { total: tied.length, inMyAreas: tied.filter(({ myParts }) => myParts.area.points > 0).length };
  if (filter.view !== 'all') return size;

  const { scan, stretches, minScore } = startScan(viewer, filter);
  const skipped = slotsToSkip(viewer);
  const count: Visit = (shelf, row) => {
    if (!skipped.has(shelf.columns.slot[row])) size.total++;
  };
  for (const stretch of stretches) {
    const before = size.total;
    scan.visit(stretch, minScore, count);
    if (stretch.isNear) size.inMyAreas += size.total - before;
  }
  return size;
}
