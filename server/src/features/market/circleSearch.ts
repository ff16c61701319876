import { CIRCLE_SIZES } from '@movematch/domain';
import { Buyers, Sellers } from './byPlace';
import { BestCircles, rankOf, termsOf, withLink, type RankedCircle, type Terms } from './circleRanking';
import type { Entry } from './entry';
import type { Outlook } from './outlook';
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

/** My seller or my buyer, with the best rank that a circle through them could have. */
interface Neighbour {
  member: Entry;
  terms: Terms;
  bound: number;
}

/** One way round a circle. Forwards goes from a member to the homes that fit them, and backwards to their buyers. */
interface Way {
  isForwards: boolean;
  /** The next members in the whole market. */
  onward: (member: Entry) => Entry[];
  /** The next members who are my own neighbours, and so close the circle. */
  closers: (member: Entry) => Entry[];
}

/** Many paths pass through the same member. */
function remembering(find: (member: Entry) => Entry[]): (member: Entry) => Entry[] {
  const found = new Map<number, Entry[]>();
  return (member) => {
    const members = found.get(member.slot) ?? find(member);
    found.set(member.slot, members);
    return members;
  };
}

/**
 * Finds the circles of one seating. It takes my sellers and my buyers in turn, best first, and finds every circle
 * through each. So it is done as soon as either side has nobody left who could improve on the circles in hand, and its
 * cost follows the smaller side.
 */
class SeatingSearch {
  constructor(
    private readonly query: CircleQuery,
    private readonly seating: Seating,
    private readonly best: BestCircles,
  ) {}

  *run(): Steps {
    const { market, today, fits, buyers } = this.query.outlook;
    const mySellers = this.#neighbours(fits, 0);
    yield;
    const myBuyers = this.#neighbours(buyers, -1);
    yield;
    if (mySellers.length === 0 || myBuyers.length === 0) return;

    const [homesOfMyBuyers, wantsOfMySellers] = [new Sellers(market), new Buyers(market)];
    for (const { member } of myBuyers) homesOfMyBuyers.add(member);
    for (const { member } of mySellers) wantsOfMySellers.add(member);
    const forwards: Way = {
      isForwards: true,
      onward: (member) => market.sellers.fitting(member, today),
      closers: remembering((member) => homesOfMyBuyers.fitting(member, today)),
    };
    const backwards: Way = {
      isForwards: false,
      onward: (member) => market.buyers.fittedBy(member, today),
      closers: remembering((member) => wantsOfMySellers.fittedBy(member, today)),
    };

    for (const [at, seller] of mySellers.entries()) {
      const buyer = myBuyers[at];
      if (!buyer || !this.best.hasRoomFor(buyer.bound) || !this.best.hasRoomFor(seller.bound, seller.member)) return;
      yield* this.#walk(forwards, seller);
      yield* this.#walk(backwards, buyer);
    }
  }

  #maySit(member: Entry, position: number): boolean {
    const { excluded, kept, outlook } = this.query;
    const { slot } = member;
    const seat = this.seating.seats.at(position);
    if (seat === ANYONE ? kept.includes(slot) : seat !== slot) return false;
    return member.joinsCircles && slot !== outlook.me.slot && !excluded.has(slot);
  }

  /** In the order in which their circles could rank. */
  #neighbours(members: readonly Entry[], position: number): Neighbour[] {
    const { me, market } = this.query.outlook;
    const mine = termsOf(me);
    const neighbours: Neighbour[] = [];
    for (const member of members) {
      if (!this.#maySit(member, position)) continue;
      const terms = withLink(mine, me, member);
      const bound = rankOf(this.seating.tier, terms);
      if (this.best.hasRoomFor(bound)) neighbours.push({ member, terms, bound });
    }
    if (this.query.takesAny) return neighbours;
    return neighbours.sort((a, b) => b.bound - a.bound || market.directory.compareSlots(a.member.slot, b.member.slot));
  }

  *#walk(way: Way, { member: first, terms }: Neighbour): Steps {
    yield;
    if (this.seating.seats.length === 2) return this.#close(way, [first], terms);
    for (const middle of way.onward(first)) {
      const longer = withLink(terms, first, middle);
      const hasRoom = this.best.hasRoomFor(rankOf(this.seating.tier, longer), way.isForwards ? first : undefined);
      if (!hasRoom || !this.#maySit(middle, 1)) continue;
      this.#close(way, [first, middle], longer);
      yield;
    }
  }

  #close(way: Way, path: Entry[], terms: Terms): void {
    const [first, last] = [path[0] as Entry, path.at(-1) as Entry];
    for (const closer of way.closers(last)) {
      if (closer.slot === first.slot) continue;
      const whole = withLink(withLink(terms, last, closer), closer, this.query.outlook.me);
      const rank = rankOf(this.seating.tier, whole);
      if (!this.best.hasRoomFor(rank, way.isForwards ? first : closer)) continue;
      const others = way.isForwards ? [...path, closer] : [...path, closer].reverse();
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
