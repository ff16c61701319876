import { setImmediate } from 'node:timers/promises';
import {
  dayNumber,
  fromDayNumber,
  isFinanceDecided,
  PROPERTY_TYPES,
  type MovePlan,
  type PropertyType,
} from '@movematch/domain';
import { Directory } from './directory';
import { Places, type Place } from './places';
import { AREA_COLUMNS, latitudeKey, Shelf, type ShelfRow } from './shelf';

export interface MemberPlan extends MovePlan {
  id: string;
  ownedProperty: MovePlan['ownedProperty'] & { place: Place };
  wantedAreas: readonly Place[];
}

export const typeBit = (type: PropertyType): number => 1 << PROPERTY_TYPES.indexOf(type);

/** Each shelf holds values up to a quarter above its lowest. */
const VALUE_STEP = Math.log(1.25);

/** With fewer than five areas, the last is repeated. */
const areaAt = (areas: readonly Place[], at: number): number =>
  (areas[Math.min(at, areas.length - 1)] as Place).ordinal;

function rowOf(slot: number, { ownedProperty, wantedHome, wantedAreas, timeframe }: MemberPlan): ShelfRow {
  return {
    slot,
    latitude: latitudeKey(ownedProperty.lat),
    place: ownedProperty.place.ordinal,
    value: ownedProperty.estValueAud,
    firstDay: dayNumber(timeframe.earliest),
    lastDay: dayNumber(timeframe.latest),
    wantedTypes: wantedHome.types.reduce((bits, type) => bits | typeBit(type), 0),
    bedsMin: wantedHome.bedsMin,
    bedsMax: wantedHome.bedsMax,
    priceMin: wantedHome.priceMinAud,
    priceMax: wantedHome.priceMaxAud,
    area0: areaAt(wantedAreas, 0),
    area1: areaAt(wantedAreas, 1),
    area2: areaAt(wantedAreas, 2),
    area3: areaAt(wantedAreas, 3),
    area4: areaAt(wantedAreas, 4),
  };
}

/** The plans of all verified, active members, packed for scanning. It only proposes: the database has the last word. */
export class Market {
  readonly places = new Places();
  readonly directory = new Directory();
  readonly shelves: Shelf[] = [];
  readonly #shelfByKey = new Map<number, Shelf>();
  readonly #shelfBySlot: (Shelf | undefined)[] = [];

  /** `read` must yield each member once. */
  static async load(read: (places: Places) => AsyncIterable<MemberPlan[]>): Promise<Market> {
    const market = new Market();
    for await (const plans of read(market.places)) for (const plan of plans) market.#shelve(plan, 'append');
    for (const shelf of market.shelves) {
      shelf.sort();
      await setImmediate();
    }
    return market;
  }

  put(plan: MemberPlan): void {
    this.remove(plan.id);
    this.#shelve(plan, 'insert');
  }

  remove(memberId: string): void {
    const slot = this.directory.find(memberId);
    if (slot === undefined) return;
    this.#shelfBySlot[slot]?.remove(slot);
    this.#shelfBySlot[slot] = undefined;
  }

  /** The index keeps only whether finance is decided, so a decided mode reads back as `cash`. */
  planOf(id: string): MemberPlan | undefined {
    const slot = this.directory.find(id);
    const shelf = slot === undefined ? undefined : this.#shelfBySlot[slot];
    if (slot === undefined || !shelf) return undefined;
    const row = shelf.read(shelf.rowOf(slot));
    const place = this.places.at(row.place);
    const { type, beds } = shelf;
    return {
      id,
      ownedProperty: { type, beds, estValueAud: row.value, lat: place.lat, lng: place.lng, place },
      wantedHome: {
        types: PROPERTY_TYPES.filter((wanted) => row.wantedTypes & typeBit(wanted)),
        bedsMin: row.bedsMin,
        bedsMax: row.bedsMax,
        priceMinAud: row.priceMin,
        priceMaxAud: row.priceMax,
      },
      wantedAreas: [...new Set(AREA_COLUMNS.map((column) => this.places.at(row[column])))],
      timeframe: { earliest: fromDayNumber(row.firstDay), latest: fromDayNumber(row.lastDay) },
      finance: { mode: shelf.isFinanceDecided ? 'cash' : 'undecided' },
    };
  }

  #shelve(plan: MemberPlan, how: 'append' | 'insert'): void {
    const slot = this.directory.findOrAdd(plan.id);
    const shelf = this.#shelfFor(plan);
    shelf[how](rowOf(slot, plan));
    this.#shelfBySlot[slot] = shelf;
  }

  #shelfFor({ ownedProperty: { type, beds, estValueAud }, finance }: MemberPlan): Shelf {
    const isDecided = isFinanceDecided(finance.mode);
    const valueStep = Math.floor(Math.log(estValueAud) / VALUE_STEP);
    const key = (beds << 12) | (valueStep << 4) | (PROPERTY_TYPES.indexOf(type) << 1) | Number(isDecided);
    let shelf = this.#shelfByKey.get(key);
    if (!shelf) {
      shelf = new Shelf(type, beds, isDecided);
      this.#shelfByKey.set(key, shelf);
      this.shelves.push(shelf);
    }
    return shelf;
  }
}
