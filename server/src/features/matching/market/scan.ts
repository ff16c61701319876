import {
  AREA_RADIUS_KM,
  areaPoints,
  bedsOutside,
  dayNumber,
  financePoints,
  homePoints,
  isFinanceDecided,
  isOverBudget,
  isUnderBudget,
  MAX_POINTS,
  timePoints,
  type MovePlan,
} from '@movematch/domain';
import { typeBit, type Market } from './market';
import { latitudeSpan } from './places';
import { latitudeKey, type Shelf } from './shelf';
import type { Today } from './today';

/** One shelf's homes that are in my areas, or those that are not. */
export interface Stretch {
  shelf: Shelf;
  isNear: boolean;
  isTypeWanted: boolean;
  bedsFit: boolean;
  finance: number;
  /** No home here can score more. */
  bestScore: number;
}

/** `shared` is the points for time and finance, which are the same in both directions. */
export type Visit = (shelf: Shelf, row: number, myScore: number, shared: number) => void;

/** The bands of latitude that hold these areas, merged so that no row is visited twice. */
function bandsAround(areas: MovePlan['wantedAreas'], km: number): [from: number, to: number][] {
  const bands: [number, number][] = [];
  for (const lat of areas.map((area) => area.lat).sort((a, b) => a - b)) {
    const [from, to] = [latitudeKey(lat - latitudeSpan(km)), latitudeKey(lat + latitudeSpan(km)) + 1];
    const previous = bands.at(-1);
    if (previous && from <= previous[1]) previous[1] = to;
    else bands.push([from, to]);
  }
  return bands;
}

/** One member's view of the market as it is now. Use it at once: it does not follow later changes. */
export class Scan {
  readonly #inMyAreas: Uint8Array;
  readonly #aroundMyHome: Uint8Array;
  readonly #bands: [from: number, to: number][];
  readonly #firstDay: number;
  readonly #lastDay: number;
  readonly #myTypeBit: number;

  constructor(
    readonly market: Market,
    readonly me: MovePlan,
    private readonly today: Today,
    areaRadiusKm = AREA_RADIUS_KM,
  ) {
    this.#inMyAreas = market.places.mask(me.wantedAreas, areaRadiusKm);
    this.#aroundMyHome = market.places.mask([me.ownedProperty], AREA_RADIUS_KM);
    this.#bands = bandsAround(me.wantedAreas, areaRadiusKm);
    this.#firstDay = dayNumber(me.timeframe.earliest);
    this.#lastDay = dayNumber(me.timeframe.latest);
    this.#myTypeBit = typeBit(me.ownedProperty.type);
  }

  /** Every stretch that could hold a score of `minScore`, on the shelves that `admits` lets through. */
  stretches(minScore: number, onlyNear: boolean, admits: (shelf: Shelf) => boolean): Stretch[] {
    const { types, bedsMin, bedsMax, priceMinAud, priceMaxAud } = this.me.wantedHome;
    const iHaveDecided = isFinanceDecided(this.me.finance.mode);
    const stretches: Stretch[] = [];
    for (const shelf of this.market.shelves) {
      if (!admits(shelf)) continue;
      const isTypeWanted = types.includes(shelf.type);
      const bedsFit = bedsOutside(shelf, bedsMin, bedsMax) === 0;
      const priceMayFit =
        !isUnderBudget(shelf.highestValue, priceMinAud) && !isOverBudget(shelf.lowestValue, priceMaxAud);
      const finance = financePoints(iHaveDecided && shelf.isFinanceDecided);
      const bestAnywhere = homePoints(isTypeWanted, bedsFit && priceMayFit) + finance + MAX_POINTS.time;
      for (const isNear of onlyNear ? [true] : [true, false]) {
        const bestScore = bestAnywhere + areaPoints(isNear);
        if (bestScore >= minScore) stretches.push({ shelf, isNear, isTypeWanted, bedsFit, finance, bestScore });
      }
    }
    return stretches;
  }

  /** Visits each home of the stretch that scores at least `minScore` and whose timeframe has not lapsed. */
  visit(stretch: Stretch, minScore: number, visit: Visit): void {
    const { shelf } = stretch;
    if (!stretch.isNear) return this.#visitRows(stretch, 0, shelf.size, minScore, visit);
    for (const [from, to] of this.#bands)
      this.#visitRows(stretch, shelf.firstRowFrom(from), shelf.firstRowFrom(to), minScore, visit);
  }

  /** Their score for my home. */
  theirScore({ columns }: Shelf, row: number, shared: number): number {
    const home = this.me.ownedProperty;
    const around = this.#aroundMyHome;
    const isTypeWanted = ((columns.wantedTypes[row] as number) & this.#myTypeBit) !== 0;
    const fits =
      isTypeWanted &&
      bedsOutside(home, columns.bedsMin[row] as number, columns.bedsMax[row] as number) === 0 &&
      !isUnderBudget(home.estValueAud, columns.priceMin[row] as number) &&
      !isOverBudget(home.estValueAud, columns.priceMax[row] as number);
    const isNear =
      around[columns.area0[row] as number] === 1 ||
      around[columns.area1[row] as number] === 1 ||
      around[columns.area2[row] as number] === 1 ||
      around[columns.area3[row] as number] === 1 ||
      around[columns.area4[row] as number] === 1;
    return homePoints(isTypeWanted, fits) + areaPoints(isNear) + shared;
  }

  #visitRows(stretch: Stretch, from: number, to: number, minScore: number, visit: Visit): void {
    const { shelf, isNear, isTypeWanted, bedsFit, finance } = stretch;
    const { place: places, value: values, firstDay: firstDays, lastDay: lastDays } = shelf.columns;
    const { priceMinAud, priceMaxAud } = this.me.wantedHome;
    const [inMyAreas, nearFlag] = [this.#inMyAreas, Number(isNear)];
    const [myFirstDay, myLastDay, latestToday] = [this.#firstDay, this.#lastDay, this.today.latest];
    const area = areaPoints(isNear);

    for (let row = from; row < to; row++) {
      const place = places[row] as number;
      if (inMyAreas[place] !== nearFlag) continue;
      const lastDay = lastDays[row] as number;
      const shared = finance + timePoints(myFirstDay, myLastDay, firstDays[row] as number, lastDay);
      const value = values[row] as number;
      const fits = bedsFit && !isUnderBudget(value, priceMinAud) && !isOverBudget(value, priceMaxAud);
      const myScore = homePoints(isTypeWanted, fits) + area + shared;
      if (myScore < minScore) continue;
      if (lastDay < latestToday && lastDay < this.today.in[this.market.places.at(place).state]) continue;
      visit(shelf, row, myScore, shared);
    }
  }
}
