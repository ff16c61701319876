import { PROPERTY_TYPES, type HomeSize, type PropertyType } from '@movematch/domain';
import type { Entry } from './entry';
import { firstWhere, type Places } from './places';
import type { Steps } from './turns';

const COLUMNS = ['slot', 'latitude', 'place', 'value', 'features', 'firstDay', 'lastDay'] as const;

type Column = (typeof COLUMNS)[number];
type ShelfRow = Record<Column, number>;
type Columns = Record<Column, Int32Array>;

/** Doubling saves time during a load, and `sort` then gives the room back. */
const GROWTH = { insert: 1.25, append: 2 };

/** Latitude as a whole number that sorts the same way. */
export const latitudeKey = (lat: number): number => Math.round(lat * 100_000);

function makeColumns(capacity: number): Columns {
  const cells = new Int32Array(capacity * COLUMNS.length);
  const views = COLUMNS.map((name, at) => [name, cells.subarray(at * capacity, (at + 1) * capacity)]);
  return Object.fromEntries(views) as Columns;
}

/**
 * The members whose homes share a type, a bedroom count and a step of value, and who are alike in having decided on
 * finance. One look at a shelf bounds the score of every home on it. Its rows run south to north, so the homes near
 * an area are one short stretch.
 */
export class Shelf implements HomeSize {
  size = 0;
  columns = makeColumns(0);
  /** Bounds on the values here. They never narrow, which costs a little pruning and no correctness. */
  lowestValue = Number.MAX_SAFE_INTEGER;
  highestValue = 0;

  constructor(
    readonly type: PropertyType,
    readonly beds: number,
    readonly isFinanceDecided: boolean,
  ) {}

  firstRowFrom(latitude: number): number {
    const latitudes = this.columns.latitude;
    return firstWhere(this.size, (row) => (latitudes[row] as number) >= latitude);
  }

  insert(values: ShelfRow): void {
    const row = this.firstRowFrom(values.latitude);
    this.#makeRoom(GROWTH.insert);
    for (const name of COLUMNS) this.columns[name].copyWithin(row + 1, row, this.size);
    this.#write(row, values);
  }

  remove(slot: number): void {
    const row = this.columns.slot.indexOf(slot);
    for (const name of COLUMNS) this.columns[name].copyWithin(row, row + 1, this.size);
    this.size--;
  }

  /** For loading in bulk. The shelf is out of order until `sort` is called. */
  append(values: ShelfRow): void {
    this.#makeRoom(GROWTH.append);
    this.#write(this.size, values);
  }

  sort(): void {
    const latitudes = this.columns.latitude;
    const order = Array.from({ length: this.size }, (_, row) => row);
    order.sort((a, b) => (latitudes[a] as number) - (latitudes[b] as number));
    const sorted = makeColumns(this.size);
    for (const name of COLUMNS) {
      const [from, to] = [this.columns[name], sorted[name]];
      for (let row = 0; row < this.size; row++) to[row] = from[order[row] as number] as number;
    }
    this.columns = sorted;
  }

  #makeRoom(growth: number): void {
    if (this.size < this.columns.slot.length) return;
    const grown = makeColumns(Math.ceil(this.size * growth) + 4);
    for (const name of COLUMNS) grown[name].set(this.columns[name]);
    this.columns = grown;
  }

  #write(row: number, values: ShelfRow): void {
    for (const name of COLUMNS) this.columns[name][row] = values[name];
    this.lowestValue = Math.min(this.lowestValue, values.value);
    this.highestValue = Math.max(this.highestValue, values.value);
    this.size++;
  }
}

/** Each shelf holds values up to a quarter above its lowest. */
const VALUE_STEP = Math.log(1.25);

export class Shelves {
  readonly all: Shelf[] = [];
  readonly #byKey = new Map<number, Shelf>();

  constructor(private readonly places: Places) {}

  add(home: Entry, how: 'append' | 'insert'): void {
    const { slot, place, value, features, firstDay, lastDay } = home;
    const latitude = latitudeKey(this.places.at(place).lat);
    this.#shelfFor(home)[how]({ slot, latitude, place, value, features, firstDay, lastDay });
  }

  remove(home: Entry): void {
    this.#shelfFor(home).remove(home.slot);
  }

  *sort(): Steps {
    for (const shelf of this.all) {
      shelf.sort();
      yield;
    }
  }

  #shelfFor({ type, beds, value, isFinanceDecided }: Entry): Shelf {
    const valueStep = Math.floor(Math.log(value) / VALUE_STEP);
    const key = (beds << 12) | (valueStep << 4) | (PROPERTY_TYPES.indexOf(type) << 1) | Number(isFinanceDecided);
    let shelf = this.#byKey.get(key);
    if (!shelf) {
      shelf = new Shelf(type, beds, isFinanceDecided);
      this.#byKey.set(key, shelf);
      this.all.push(shelf);
    }
    return shelf;
  }
}
