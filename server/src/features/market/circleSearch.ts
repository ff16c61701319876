import { CIRCLE_SIZES } from '@movematch/domain';
import { BestCircles, rankOf, termsOf, withLink, type RankedCircle, type Terms } from './circleRanking';
import type { Entry } from './entry';
import type { Outlook } from './outlook';
import { firstWhere } from './places';
import { fits } from './rules';
import { traitsOf, traitsRefusedBy } from './traits';
import type { Steps } from './turns';

export interface CircleQuery {
  outlook: Outlook;
  /** The slots of members who are to be in no circle. */
  excluded: ReadonlySet<number>;
  /** The slots of members to keep together. The more of them a circle has, the sooner it comes. */
  kept: readonly number[];
  /** Whether these members, who are all of a circle but me, may be in one together. */
  mayMeet: (others: Entry[]) => boolean;
  /** Whether any circles will do, because they are only being counted. */
  takesAny: boolean;
}

const ANYONE = -1;

/** A kind of circle: who sits after me in each seat, as a kept member's slot or `ANYONE` else. */
interface Seating {
  seats: number[];
  /** Every circle of a higher tier comes before any of a lower. */
  tier: number;
}

function seatsFrom(kept: readonly number[], count: number): number[][] {
  if (count === 0) return [[]];
  return [ANYONE, ...kept].flatMap((first) => {
    const others = kept.filter((slot) => slot !== first);
    return seatsFrom(others, count - 1).map((rest) => [first, ...rest]);
  });
}

/** Highest tier first. With nobody to keep, these are just a three and a four. */
function seatingsFor(kept: readonly number[]): Seating[] {
  return CIRCLE_SIZES.flatMap((size, at) =>
    seatsFrom(kept, size - 1).map((seats) => {
      const keptCount = seats.filter((seat) => seat !== ANYONE).length;
      return { seats, tier: (keptCount + 1) * CIRCLE_SIZES.length - at };
    }),
  ).sort((a, b) => b.tier - a.tier);
}

/** One of my sellers or buyers, with the best rank that a circle through them could have. */
interface Neighbour {
  member: Entry;
  terms: Terms;
  bound: number;
  /** What a seller of mine refuses in a home, or what the home of a buyer of mine is like. */
  traits: number;
  idStart: number;
}

/** My sellers or my buyers, in the order in which their circles could rank. */
interface Side {
  isSellers: boolean;
  neighbours: Neighbour[];
  /** Every circle through those before this one has been found. */
  next: number;
}

/**
 * Finds the circles of one seating. Each runs through one of my sellers and one of my buyers, so it is enough to follow
 * either side, best first, until nobody is left on it who could improve on the circles in hand. It keeps choosing the
 * side that has fewer left.
 */
class SeatingSearch {
  constructor(
    private readonly query: CircleQuery,
    private readonly seating: Seating,
    private readonly best: BestCircles,
  ) {}

  *run(): Steps {
    yield* this.query.outlook.findFitsAndBuyers();
    const sellers = yield* this.#side(this.query.outlook.fits, true);
    const buyers = yield* this.#side(this.query.outlook.buyers, false);
    for (;;) {
      const [sellersLeft, buyersLeft] = [this.#end(sellers) - sellers.next, this.#end(buyers) - buyers.next];
      if (sellersLeft <= 0 || buyersLeft <= 0) return;
      const [side, farSide] = sellersLeft <= buyersLeft ? [sellers, buyers] : [buyers, sellers];
      const { member, terms } = side.neighbours[side.next++] as Neighbour;
      if (this.seating.seats.length === 2) this.#close([member], terms, farSide);
      else yield* this.#passThroughMiddles(member, terms, farSide);
      yield;
    }
  }

  #maySit(member: Entry, position: number): boolean {
    const { excluded, kept, outlook } = this.query;
    const { slot } = member;
    const seat = this.seating.seats.at(position);
    if (seat === ANYONE ? kept.includes(slot) : seat !== slot) return false;
    return member.joinsCircles && slot !== outlook.me.slot && !excluded.has(slot);
  }

  *#side(members: readonly Entry[], isSellers: boolean): Steps<Side> {
    const { me, market } = this.query.outlook;
    const { directory } = market;
    const mine = termsOf(me);
    const neighbours: Neighbour[] = [];
    for (const member of members) {
      if (!this.#maySit(member, isSellers ? 0 : -1)) continue;
      const terms = withLink(mine, me, member);
      const traits = isSellers ? traitsRefusedBy(member) : traitsOf(member);
      const idStart = directory.firstWordAt(member.slot);
      neighbours.push({ member, terms, bound: rankOf(this.seating.tier, terms), traits, idStart });
    }
    yield;
    if (!this.query.takesAny)
      neighbours.sort(
        (a, b) => b.bound - a.bound || a.idStart - b.idStart || directory.compareSlots(a.member.slot, b.member.slot),
      );
    yield;
    return { isSellers, neighbours, next: 0 };
  }

  /** Nobody from this position on could be in a circle good enough. */
  #end({ isSellers, neighbours }: Side): number {
    return firstWhere(neighbours.length, (position) => {
      const { bound, member } = neighbours[position] as Neighbour;
      return !this.best.hasRoomFor(bound, isSellers ? member : undefined);
    });
  }

  *#passThroughMiddles(first: Entry, terms: Terms, farSide: Side): Steps {
    const { market, today } = this.query.outlook;
    const middles = farSide.isSellers ? market.buyers.fittedBy(first, today) : market.sellers.fitting(first, today);
    for (const middle of middles) {
      const longer = withLink(terms, first, middle);
      const hasRoom = this.best.hasRoomFor(rankOf(this.seating.tier, longer), farSide.isSellers ? undefined : first);
      if (!hasRoom || !this.#maySit(middle, 1)) continue;
      this.#close([first, middle], longer, farSide);
      yield;
    }
  }

  /** Offers each circle that one member of the far side makes of this path. */
  #close(path: Entry[], terms: Terms, farSide: Side): void {
    const { me, market } = this.query.outlook;
    const { isSellers, neighbours } = farSide;
    const [first, last] = [path[0] as Entry, path.at(-1) as Entry];
    const lastTraits = isSellers ? traitsOf(last) : traitsRefusedBy(last);
    for (let at = farSide.next, end = this.#end(farSide); at < end; at++) {
      const { traits, member: closer } = neighbours[at] as Neighbour;
      if ((traits & lastTraits) !== 0 || closer.slot === first.slot || closer.slot === last.slot) continue;
      const whole = withLink(withLink(terms, last, closer), closer, me);
      const rank = rankOf(this.seating.tier, whole);
      if (!this.best.hasRoomFor(rank, isSellers ? closer : first)) continue;
      const buyer = isSellers ? closer : last;
      const seller = isSellers ? last : closer;
      if (!fits(buyer, seller, true) || !market.places.isInAnyOf(buyer.areas, seller.place)) continue;
      const others = isSellers ? [...path, closer].reverse() : [...path, closer];
      if (this.query.mayMeet(others)) this.best.offer({ rank, terms: whole, others });
    }
  }
}

/** My best circles, in order. A seating is searched only if its circles could still get in. */
export function* searchCircles(query: CircleQuery): Steps<RankedCircle[]> {
  const { me, market } = query.outlook;
  const best = new BestCircles(market.directory, query.takesAny);
  if (!me.joinsCircles) return [];
  for (const seating of seatingsFor(query.kept)) {
    if (best.hasRoomFor(rankOf(seating.tier, termsOf(me)))) yield* new SeatingSearch(query, seating, best).run();
  }
  return best.circles;
}
