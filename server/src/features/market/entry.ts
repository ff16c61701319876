import {
  dayNumber,
  HOME_STATES,
  isFinanceDecided,
  MAX_WANTED_AREAS,
  PROPERTY_TYPES,
  STATES,
  type HomeSize,
  type HomeState,
  type MovePlan,
  type PropertyType,
  type State,
} from '@movematch/domain';
import type { Place } from './places';

export interface MemberPlan extends MovePlan {
  id: string;
  ownedProperty: MovePlan['ownedProperty'] & { place: Place; featuresPresent: number };
  wantedAreas: readonly Place[];
  homeState: HomeState;
  isLooking: boolean;
  joinsCircles: boolean;
}

export const typeBit = (type: PropertyType): number => 1 << PROPERTY_TYPES.indexOf(type);

// A row starts with these bytes...
const [IS_FILLED, TYPE, BEDS, STATE, HOME_STATE, IS_LOOKING] = [0, 1, 2, 3, 4, 5];
const [WANTED_TYPES, BEDS_MIN, BEDS_MAX, HAS_FINANCE, JOINS_CIRCLES, AREA_COUNT] = [6, 7, 8, 9, 10, 11];
// ...and goes on in 32-bit words.
const [PLACE, VALUE, FEATURES, PRICE_MIN, PRICE_MAX, FIRST_DAY, LAST_DAY, AREAS] = [3, 4, 5, 6, 7, 8, 9, 10];
const ROW_WORDS = AREAS + MAX_WANTED_AREAS;

/** Room for `rows` entries. */
class Page {
  readonly words: Int32Array;
  readonly bytes: Uint8Array;

  constructor(rows: number) {
    this.words = new Int32Array(rows * ROW_WORDS);
    this.bytes = new Uint8Array(this.words.buffer);
  }
}

/** The slot of a member whom the index has never held. */
export const NO_SLOT = -1;

/** One member's plan as numbers. It is a view of a row, so it costs almost nothing to make. */
export class Entry implements HomeSize {
  declare private readonly start: number;

  constructor(
    private readonly page: Page,
    row: number,
    readonly slot: number,
  ) {
    this.start = row * ROW_WORDS;
  }

  /** An entry outside the index, for a plan that was just read or is only being tried. */
  static of(plan: MemberPlan, slot: number): Entry {
    return new Entry(new Page(1), 0, slot).write(plan);
  }

  get isFilled(): boolean {
    return this.byte(IS_FILLED) === 1;
  }
  get type(): PropertyType {
    return PROPERTY_TYPES[this.byte(TYPE)] as PropertyType;
  }
  get typeBit(): number {
    return 1 << this.byte(TYPE);
  }
  get beds(): number {
    return this.byte(BEDS);
  }
  get state(): State {
    return STATES[this.byte(STATE)] as State;
  }
  get place(): number {
    return this.word(PLACE);
  }
  get value(): number {
    return this.word(VALUE);
  }
  get features(): number {
    return this.word(FEATURES);
  }
  get homeState(): HomeState {
    return HOME_STATES[this.byte(HOME_STATE)] as HomeState;
  }
  get isLooking(): boolean {
    return this.byte(IS_LOOKING) === 1;
  }
  get wantedTypes(): number {
    return this.byte(WANTED_TYPES);
  }
  get bedsMin(): number {
    return this.byte(BEDS_MIN);
  }
  get bedsMax(): number {
    return this.byte(BEDS_MAX);
  }
  get priceMin(): number {
    return this.word(PRICE_MIN);
  }
  get priceMax(): number {
    return this.word(PRICE_MAX);
  }
  get firstDay(): number {
    return this.word(FIRST_DAY);
  }
  get lastDay(): number {
    return this.word(LAST_DAY);
  }
  get isFinanceDecided(): boolean {
    return this.byte(HAS_FINANCE) === 1;
  }
  get joinsCircles(): boolean {
    return this.byte(JOINS_CIRCLES) === 1;
  }
  get areas(): number[] {
    const areas: number[] = [];
    for (let at = 0; at < this.byte(AREA_COUNT); at++) areas.push(this.word(AREAS + at));
    return areas;
  }

  /** `places` is a table by ordinal, with 1 for each place that counts. */
  wantsAnyOf(places: Uint8Array): boolean {
    for (let at = 0; at < this.byte(AREA_COUNT); at++) if (places[this.word(AREAS + at)] === 1) return true;
    return false;
  }

  write(plan: MemberPlan): this {
    const { ownedProperty: home, wantedHome: wanted, wantedAreas, timeframe } = plan;
    const { page, start } = this;
    const [bytes, words, firstByte] = [page.bytes, page.words, start * 4];
    bytes[firstByte + IS_FILLED] = 1;
    bytes[firstByte + TYPE] = PROPERTY_TYPES.indexOf(home.type);
    bytes[firstByte + BEDS] = home.beds;
    bytes[firstByte + STATE] = STATES.indexOf(home.place.state);
    bytes[firstByte + HOME_STATE] = HOME_STATES.indexOf(plan.homeState);
    bytes[firstByte + IS_LOOKING] = Number(plan.isLooking);
    bytes[firstByte + WANTED_TYPES] = wanted.types.reduce((bits, type) => bits | typeBit(type), 0);
    bytes[firstByte + BEDS_MIN] = wanted.bedsMin;
    bytes[firstByte + BEDS_MAX] = wanted.bedsMax;
    bytes[firstByte + HAS_FINANCE] = Number(isFinanceDecided(plan.finance.mode));
    bytes[firstByte + JOINS_CIRCLES] = Number(plan.joinsCircles);
    bytes[firstByte + AREA_COUNT] = wantedAreas.length;
    words[start + PLACE] = home.place.ordinal;
    words[start + VALUE] = home.estValueAud;
    words[start + FEATURES] = home.featuresPresent;
    words[start + PRICE_MIN] = wanted.priceMinAud;
    words[start + PRICE_MAX] = wanted.priceMaxAud;
    words[start + FIRST_DAY] = dayNumber(timeframe.earliest);
    words[start + LAST_DAY] = dayNumber(timeframe.latest);
    wantedAreas.forEach((area, at) => (words[start + AREAS + at] = area.ordinal));
    return this;
  }

  clear(): void {
    this.page.bytes[this.start * 4 + IS_FILLED] = 0;
  }

  private byte(offset: number): number {
    return this.page.bytes[this.start * 4 + offset] as number;
  }

  private word(offset: number): number {
    return this.page.words[this.start + offset] as number;
  }
}

const PAGE_BITS = 12;
const PAGE_ROWS = 1 << PAGE_BITS;

/** An entry for each slot. It grows by pages, so growing never copies. */
export class Entries {
  readonly #pages: Page[] = [];

  at(slot: number): Entry {
    const page = (this.#pages[slot >> PAGE_BITS] ??= new Page(PAGE_ROWS));
    return new Entry(page, slot & (PAGE_ROWS - 1), slot);
  }

  /** Copies, side by side in memory. They are quick to go over again, and later changes leave them alone. */
  copy(slots: readonly number[]): Entry[] {
    const copies = new Page(slots.length);
    // Fetching a scattered row is most of the cost. A loop that does little else has many on their way at once.
    this.#copyWords(slots, copies.words, 0, ROW_WORDS - 1);
    this.#copyWords(slots, copies.words, 1, 1);
    return slots.map((slot, row) => new Entry(copies, row, slot));
  }

  #copyWords(slots: readonly number[], target: Int32Array, first: number, step: number): void {
    for (let row = 0; row < slots.length; row++) {
      const slot = slots[row] as number;
      const source = (this.#pages[slot >> PAGE_BITS] as Page).words;
      const start = (slot & (PAGE_ROWS - 1)) * ROW_WORDS;
      for (let word = first; word < ROW_WORDS; word += step)
        target[row * ROW_WORDS + word] = source[start + word] as number;
    }
  }
}
