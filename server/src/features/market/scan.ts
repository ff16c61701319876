import {
  AREA_RADIUS_KM,
  areaPoints,
  bedsOutside,
  financePoints,
  highestValueFor,
  homePoints,
  lowestValueFor,
  MAX_POINTS,
  timePoints,
  timeToSpare,
  type HomeSize,
} from '@movematch/domain';
import { typeBit } from './entry';
import type { Outlook } from './outlook';
import { latitudeSpan } from './places';
import { latitudeKey, type Shelf } from './shelf';
import { isLapsed } from './takingPart';

/** Which homes a scan is for. */
export interface Scope {
  minScore: number;
  onlyInMyAreas: boolean;
  /** The bits of the features that a home must have. */
  features: number;
  admits: (home: HomeSize) => boolean;
}

/** One shelf's homes that are in my areas, or those that are not. */
export interface Stretch {
  shelf: Shelf;
  isNear: boolean;
  /** For the home, when its value is in my range and when it is not. */
  pointsInRange: number;
  pointsOutOfRange: number;
  finance: number;
  /** No home here can score more. */
  bestScore: number;
}

/** `shared` is the points for time and finance, which are the same in both directions. */
export type Visit = (slot: number, myScore: number, shared: number) => void;

type Span = [from: number, to: number];

/** The bands of latitude that hold areas at these latitudes, merged so that no row is visited twice. */
function bandsAround(latitudes: number[]): Span[] {
  const bands: Span[] = [];
  const reach = latitudeSpan(AREA_RADIUS_KM);
  for (const lat of latitudes.sort((a, b) => a - b)) {
    const [from, to] = [latitudeKey(lat - reach), latitudeKey(lat + reach) + 1];
    const previous = bands.at(-1);
    if (previous && from <= previous[1]) previous[1] = to;
    else bands.push([from, to]);
  }
  return bands;
}

/** A pass over the shelves, scoring homes for one member. Use it at once: it does not follow later changes. */
export class Scan {
  /** Every stretch that could hold a home in scope. */
  readonly stretches: Stretch[] = [];
  readonly #bands: Span[];
  readonly #sides: boolean[];
  readonly #lowestValue: number;
  readonly #highestValue: number;

  constructor(
    private readonly outlook: Outlook,
    private readonly scope: Scope,
  ) {
    const { market, me } = outlook;
    this.#bands = bandsAround(me.areas.map((area) => market.places.at(area).lat));
    this.#sides = scope.onlyInMyAreas ? [true] : [true, false];
    this.#lowestValue = lowestValueFor(me.priceMin);
    this.#highestValue = highestValueFor(me.priceMax);
    for (const shelf of market.shelves.all) if (scope.admits(shelf)) this.#addStretches(shelf);
  }

  /** Visits each home in scope on the stretch that also scores at least `floor`. */
  visit(stretch: Stretch, floor: number, visit: Visit): void {
    const minScore = Math.max(floor, this.scope.minScore);
    const { slot: slots, place: places, value: values, features, firstDay, lastDay } = stretch.shelf.columns;
    const { firstDay: myFirstDay, lastDay: myLastDay } = this.outlook.me;
    const { inMyAreas } = this.outlook.masks;
    const [lowest, highest, needed] = [this.#lowestValue, this.#highestValue, this.scope.features];
    const [nearFlag, area] = [Number(stretch.isNear), areaPoints(stretch.isNear)];
    const { finance, pointsInRange, pointsOutOfRange } = stretch;

    const spans: Span[] = stretch.isNear ? this.#bandsOn(stretch.shelf) : [[0, stretch.shelf.size]];
    for (const [from, to] of spans) {
      for (let row = from; row < to; row++) {
        if (inMyAreas[places[row] as number] !== nearFlag) continue;
        const last = lastDay[row] as number;
        const shared = finance + timePoints(myFirstDay, myLastDay, firstDay[row] as number, last);
        const value = values[row] as number;
        const myScore = (value >= lowest && value <= highest ? pointsInRange : pointsOutOfRange) + area + shared;
        if (myScore < minScore || ((features[row] as number) & needed) !== needed) continue;
        if (!this.#isLapsed(places[row] as number, last)) visit(slots[row] as number, myScore, shared);
      }
    }
  }

  /** How many homes `visit` would find with no floor. */
  count(stretch: Stretch): number {
    const { shelf, isNear, pointsInRange, pointsOutOfRange, bestScore } = stretch;
    const isAllInRange = shelf.lowestValue >= this.#lowestValue && shelf.highestValue <= this.#highestValue;
    const isValueSettled = isAllInRange || pointsInRange === pointsOutOfRange || !this.#mayBeInRange(shelf);
    let count = 0;
    if (!isValueSettled || this.scope.features !== 0) {
      this.visit(stretch, 0, () => count++);
      return count;
    }

    // Most of a market is counted here, where only the dates are left to decide.
    const timeNeeded = this.scope.minScore - (bestScore - MAX_POINTS.time);
    const { inMyAreas } = this.outlook.masks;
    for (const band of this.#bands)
      count += this.#countByDates(
        shelf,
        shelf.firstRowFrom(band[0]),
        shelf.firstRowFrom(band[1]),
        timeNeeded,
        inMyAreas,
      );
    return isNear ? count : this.#countByDates(shelf, 0, shelf.size, timeNeeded, undefined) - count;
  }

  /** Adds sign bits in place of testing, since a processor cannot guess which rows will pass. */
  #countByDates(shelf: Shelf, from: number, to: number, timeNeeded: number, within: Uint8Array | undefined): number {
    const { place: places, firstDay, lastDay } = shelf.columns;
    const { firstDay: myFirstDay, lastDay: myLastDay } = this.outlook.me;
    const latestToday = this.outlook.today.latest;
    let count = 0;
    for (let row = from; row < to; row++) {
      const last = lastDay[row] as number;
      const passes = ~timeToSpare(myFirstDay, myLastDay, firstDay[row] as number, last, timeNeeded) >>> 31;
      const counts = within === undefined ? passes : passes & (within[places[row] as number] as number);
      count = (count + counts) | 0;
      if (last < latestToday && counts === 1 && this.#isLapsed(places[row] as number, last)) count--;
    }
    return count;
  }

  #mayBeInRange(shelf: Shelf): boolean {
    return shelf.highestValue >= this.#lowestValue && shelf.lowestValue <= this.#highestValue;
  }

  #addStretches(shelf: Shelf): void {
    const { me } = this.outlook;
    const isTypeWanted = (me.wantedTypes & typeBit(shelf.type)) !== 0;
    const pointsInRange = homePoints(isTypeWanted, bedsOutside(shelf, me.bedsMin, me.bedsMax) === 0);
    const pointsOutOfRange = homePoints(isTypeWanted, false);
    const finance = financePoints(me.isFinanceDecided && shelf.isFinanceDecided);
    const bestAnywhere = (this.#mayBeInRange(shelf) ? pointsInRange : pointsOutOfRange) + finance + MAX_POINTS.time;
    for (const isNear of this.#sides) {
      const bestScore = bestAnywhere + areaPoints(isNear);
      if (bestScore >= this.scope.minScore)
        this.stretches.push({ shelf, isNear, pointsInRange, pointsOutOfRange, finance, bestScore });
    }
  }

  #bandsOn(shelf: Shelf): Span[] {
    return this.#bands.map(([from, to]) => [shelf.firstRowFrom(from), shelf.firstRowFrom(to)]);
  }

  #isLapsed(place: number, lastDay: number): boolean {
    const { market, today } = this.outlook;
    return lastDay < today.latest && isLapsed({ lastDay, state: market.places.at(place).state }, today);
  }
}
