import { MAX_POINTS, MAX_SCORE, SUGGESTED_SCORE, type MatchFilter, type MatchSort } from '@movematch/domain';
import { isLapsed, Leaders, Scan, type Entry, type Position, type Steps, type Visit } from '../market';
import { orderOf, rankOf, scoreToReach } from './order';
import { featuresNeeded, isListed, isSwap, pairWith, passesHomeFilter, type Pairing } from './pairing';
import { NO_TIE } from './ties';
import type { Viewer } from './viewer';

export const NO_FILTER: MatchFilter = {
  view: 'all',
  minScore: 0,
  near: false,
  fit: false,
  swap: false,
  mustHaves: false,
};

/** Only the main list can hold a large share of the market. The others are judged member by member. */
const needsScan = ({ view, fit, swap }: MatchFilter): boolean => view === 'all' && !fit && !swap;

function inIndex({ outlook: { market, today } }: Viewer, slots: Iterable<number>): Entry[] {
  return Array.from(slots, (slot) => market.entries.at(slot)).filter((them) => them.isFilled && !isLapsed(them, today));
}

/** The members who are judged one by one, and whom a scan must therefore pass over. */
function singledOut(viewer: Viewer, filter: MatchFilter): readonly Entry[] {
  const { outlook, tiesBySlot } = viewer;
  if (filter.view === 'buyers') return outlook.buyers;
  if (filter.fit || filter.swap) return outlook.fits;
  const slots = new Set(tiesBySlot.keys());
  // A scan ranks by scores alone, so it would not put a swap first.
  if (filter.view === 'all' && filter.sort === 'swaps') for (const { slot } of outlook.fits) slots.add(slot);
  return inIndex(viewer, slots);
}

function listedAmong(viewer: Viewer, filter: MatchFilter, members: readonly Entry[]): Pairing[] {
  return members.map((them) => pairWith(viewer, them)).filter((pairing) => isListed(viewer, filter, pairing));
}

function startScan(viewer: Viewer, filter: MatchFilter): Scan {
  return new Scan(viewer.outlook, {
    minScore: Math.max(SUGGESTED_SCORE, filter.minScore),
    onlyInMyAreas: filter.near,
    features: featuresNeeded(viewer, filter),
    admits: (home) => passesHomeFilter(viewer, filter, home),
  });
}

/** Takes the most promising stretches first, and stops at the first that could not get a home onto the page. */
function offerScanned(viewer: Viewer, filter: MatchFilter, leaders: Leaders, skipped: Set<number>): void {
  const { outlook } = viewer;
  const scan = startScan(viewer, filter);
  const sort: MatchSort = filter.sort ?? 'twoWay';
  const offer: Visit = (slot, myScore, shared) => {
    if (rankOf(sort, myScore, MAX_POINTS.home + MAX_POINTS.area + shared, false) < leaders.floor) return;
    const rank = rankOf(sort, myScore, outlook.theirScore(outlook.market.entries.at(slot), shared), false);
    if (rank >= leaders.floor && !skipped.has(slot)) leaders.offer(rank, slot);
  };
  for (const stretch of scan.stretches.sort((a, b) => b.bestScore - a.bestScore)) {
    if (rankOf(sort, stretch.bestScore, MAX_SCORE, false) < leaders.floor) return;
    scan.visit(stretch, scoreToReach(sort, leaders.floor), offer);
  }
}

/** The next `count` members of a list, in order. */
export function rankMatches(viewer: Viewer, filter: MatchFilter, count: number, after?: Position): Position[] {
  const { market, me } = viewer.outlook;
  const leaders = new Leaders(market.directory, count, after);
  const members = singledOut(viewer, filter);
  const order = orderOf(filter);
  for (const pairing of listedAmong(viewer, filter, members)) {
    const rank = rankOf(order, pairing.myScore, pairing.theirScore, isSwap(pairing));
    if (rank >= leaders.floor) leaders.offer(rank, pairing.them.slot);
  }
  if (needsScan(filter)) offerScanned(viewer, filter, leaders, new Set([me.slot, ...members.map(({ slot }) => slot)]));
  return leaders.positions();
}

export interface ListSize {
  total: number;
  inMyAreas: number;
}

export function countMatches(viewer: Viewer, filter: MatchFilter): ListSize {
  const size = { total: 0, inMyAreas: 0 };
  const add = (count: number, isInMyAreas: boolean): void => {
    size.total += count;
    if (isInMyAreas) size.inMyAreas += count;
  };
  const members = singledOut(viewer, filter);
  for (const { isInMyAreas } of listedAmong(viewer, filter, members)) add(1, isInMyAreas);
  if (!needsScan(filter)) return size;

  const scan = startScan(viewer, filter);
  for (const stretch of scan.stretches) add(scan.count(stretch), stretch.isNear);
  // Passing over members would slow every row, so the scan counts them as strangers and they are taken off here.
  const { slot } = viewer.outlook.me;
  for (const them of [...members, ...inIndex(viewer, slot < 0 ? [] : [slot])]) {
    const asStranger = pairWith(viewer, them, NO_TIE);
    if (isListed(viewer, filter, asStranger)) add(-1, asStranger.isInMyAreas);
  }
  return size;
}

export interface FitCounts {
  fits: number;
  buyers: number;
  swaps: number;
}

export function* countFits({ outlook, unwanted }: Viewer): Steps<FitCounts> {
  const isWanted = ({ slot }: Entry): boolean => !unwanted.has(slot);
  yield* outlook.findFitsAndBuyers();
  const [fits, buyers] = [outlook.fits.filter(isWanted), outlook.buyers.filter(isWanted)];
  return { fits: fits.length, buyers: buyers.length, swaps: fits.filter((them) => outlook.isBuyer(them)).length };
}
