import { MAX_CIRCLES, MAX_SCORE } from '@movematch/domain';
import type { Directory } from './directory';
import type { Entry } from './entry';
import { firstWhere } from './places';
import { scoreOfFit } from './rules';

/** What some links of a circle have in common. More links can only lower the score and narrow the dates. */
export interface Terms {
  weakestScore: number;
  firstDay: number;
  lastDay: number;
}

export const termsOf = (me: Entry): Terms => ({ weakestScore: MAX_SCORE, firstDay: me.firstDay, lastDay: me.lastDay });

/** The terms with one more link, between two members of whom one's home is known to fit the other. */
export function withLink(terms: Terms, one: Entry, other: Entry): Terms {
  return {
    weakestScore: Math.min(terms.weakestScore, scoreOfFit(one, other)),
    firstDay: Math.max(terms.firstDay, one.firstDay, other.firstDay),
    lastDay: Math.min(terms.lastDay, one.lastDay, other.lastDay),
  };
}

/** Below the rank of any circle. */
const NO_SHARED_DAY = -1;
const SCORE_BITS = 7;
/** A timeframe is at most two years. */
const DAY_BITS = 10;

/** Higher is better: by tier, then the weakest link's score, then the days that all share. */
export function rankOf(tier: number, { weakestScore, firstDay, lastDay }: Terms): number {
  if (lastDay < firstDay) return NO_SHARED_DAY;
  return (((tier << SCORE_BITS) | weakestScore) << DAY_BITS) | (lastDay - firstDay);
}

export interface RankedCircle {
  rank: number;
  terms: Terms;
  /** Without me: my seller first and my buyer last. */
  others: Entry[];
}

/** The best circles offered so far, in order. Those of equal rank go by their members' ids, my seller's first. */
export class BestCircles {
  readonly circles: RankedCircle[] = [];

  constructor(
    private readonly directory: Directory,
    /** Whether the first circles found will do, because they are only being counted. */
    private readonly takesAny: boolean,
  ) {}

  /** Whether a circle of at most this rank, and with this seller if that is known, could still get in. */
  hasRoomFor(rank: number, seller?: Entry): boolean {
    const last = this.circles[MAX_CIRCLES - 1];
    if (!last) return rank !== NO_SHARED_DAY;
    if (this.takesAny) return false;
    if (rank !== last.rank || !seller) return rank >= last.rank;
    return this.directory.compareSlots(seller.slot, (last.others[0] as Entry).slot) <= 0;
  }

  offer(circle: RankedCircle): void {
    const { circles } = this;
    const at = firstWhere(circles.length, (position) => this.#compare(circle, circles[position] as RankedCircle) < 0);
    circles.splice(at, 0, circle);
    circles.splice(MAX_CIRCLES);
  }

  /** Negative when the first comes before the second. Circles of one rank are of one size. */
  #compare(one: RankedCircle, other: RankedCircle): number {
    let order = other.rank - one.rank;
    for (let at = 0; order === 0 && at < one.others.length; at++)
      order = this.directory.compareSlots((one.others[at] as Entry).slot, (other.others[at] as Entry).slot);
    return order;
  }
}
