import type { HomeSize, PropertyType } from '@movematch/domain';
import { firstWhere } from './places';

export const AREA_COLUMNS = ['area0', 'area1', 'area2', 'area3', 'area4'] as const;

const COLUMNS = [
  ...(['slot', 'latitude', 'place', 'value', 'firstDay', 'lastDay'] as const),
  ...(['wantedTypes', 'bedsMin', 'bedsMax', 'priceMin', 'priceMax'] as const),
  ...AREA_COLUMNS,
];

type Column = (typeof COLUMNS)[number];
export type ShelfRow = Record<Column, number>;
type Columns = Record<Column, Int32Array>;

const ROOM_TO_GROW = 1.25;
const roomFor = (rows: number): number => Math.ceil(rows * ROOM_TO_GROW) + 4;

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

  rowOf(slot: number): number {
    return this.columns.slot.indexOf(slot);
  }

  read(row: number): ShelfRow {
    return Object.fromEntries(COLUMNS.map((name) => [name, this.columns[name][row]])) as ShelfRow;
  }

  insert(values: ShelfRow): void {
    const row = this.firstRowFrom(values.latitude);
    this.#makeRoom();
    for (const name of COLUMNS) this.columns[name].copyWithin(row + 1, row, this.size);
    this.#write(row, values);
  }

  remove(slot: number): void {
    const row = this.rowOf(slot);
    for (const name of COLUMNS) this.columns[name].copyWithin(row, row + 1, this.size);
    this.size--;
  }

  /** For loading in bulk. The shelf is out of order until `sort` is called. */
  append(values: ShelfRow): void {
    this.#makeRoom();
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

  #makeRoom(): void {
    if (this.size < this.columns.slot.length) return;
    const grown = makeColumns(roomFor(this.size));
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
