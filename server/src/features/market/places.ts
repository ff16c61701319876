import { AREA_RADIUS_KM, type State } from '@movematch/domain';
import { distanceKm, MIN_KM_PER_DEGREE, type Point } from '@movematch/domain/suburbs';

export interface Place extends Point {
  suburb: string;
  state: State;
  postcode: string;
  suburbId: number;
  /** Counts up from 0 with no gaps, unlike a suburb's id, so it can index a table. */
  ordinal: number;
}

export function latitudeSpan(km: number): number {
  return km / MIN_KM_PER_DEGREE;
}

function isWithin(km: number, one: Point, other: Point): boolean {
  const span = latitudeSpan(km);
  // No part of Australia is far enough south for a degree of longitude to shrink by half.
  const mayBe = Math.abs(one.lat - other.lat) <= span && Math.abs(one.lng - other.lng) <= 2 * span;
  return mayBe && distanceKm(one, other) <= km;
}

/** The first position below `length` at which `isReached` holds. Once true, it must stay true. */
export function firstWhere(length: number, isReached: (position: number) => boolean): number {
  let [low, high] = [0, length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isReached(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** The suburbs that profiles use. It only grows: when a centre moves, the whole market is loaded again. */
export class Places {
  readonly #bySuburbId = new Map<number, Place>();
  readonly #byOrdinal: Place[] = [];
  readonly #byLatitude: Place[] = [];
  readonly #neighbours = new Map<number, number[]>();
  /** By ordinal, the call of `around` that last listed the place. */
  readonly #listedIn: number[] = [];
  #calls = 0;

  get size(): number {
    return this.#byOrdinal.length;
  }

  has(suburbId: number): boolean {
    return this.#bySuburbId.has(suburbId);
  }

  add({ suburb, state, postcode, lat, lng, suburbId }: Omit<Place, 'ordinal'>): void {
    if (this.has(suburbId)) return;
    const place = { suburb, state, postcode, lat, lng, suburbId, ordinal: this.size };
    this.#byLatitude.splice(this.#firstFrom(lat), 0, place);
    this.#byOrdinal.push(place);
    this.#bySuburbId.set(suburbId, place);
    this.#listedIn.push(0);
    if (this.#neighbours.size === 0) return;
    for (const { ordinal } of this.within(place, AREA_RADIUS_KM)) this.#neighbours.delete(ordinal);
  }

  ofSuburb(suburbId: number): Place {
    return this.#bySuburbId.get(suburbId) as Place;
  }

  at(ordinal: number): Place {
    return this.#byOrdinal[ordinal] as Place;
  }

  within(centre: Point, km: number): Place[] {
    const span = latitudeSpan(km);
    return this.#byLatitude
      .slice(this.#firstFrom(centre.lat - span), this.#firstFrom(centre.lat + span))
      .filter((place) => isWithin(km, centre, place));
  }

  /** The places that count as being in an area centred on this one, which includes itself. All are ordinals. */
  neighboursOf(ordinal: number): readonly number[] {
    let neighbours = this.#neighbours.get(ordinal);
    if (!neighbours) {
      neighbours = this.within(this.at(ordinal), AREA_RADIUS_KM).map((place) => place.ordinal);
      this.#neighbours.set(ordinal, neighbours);
    }
    return neighbours;
  }

  isInAnyOf(areas: readonly number[], place: number): boolean {
    for (const area of areas) if (isWithin(AREA_RADIUS_KM, this.at(area), this.at(place))) return true;
    return false;
  }

  /** The neighbours of any of these areas, each once. */
  around(areas: readonly number[]): readonly number[] {
    const call = ++this.#calls;
    const places: number[] = [];
    for (const area of areas) {
      for (const place of this.neighboursOf(area)) {
        if (this.#listedIn[place] !== call) places.push(place);
        this.#listedIn[place] = call;
      }
    }
    return places;
  }

  /** A table by ordinal, with 1 for each neighbour of any of these areas. */
  maskAround(areas: readonly number[]): Uint8Array {
    const mask = new Uint8Array(this.size);
    for (const area of areas) for (const place of this.neighboursOf(area)) mask[place] = 1;
    return mask;
  }

  #firstFrom(lat: number): number {
    return firstWhere(this.#byLatitude.length, (position) => (this.#byLatitude[position] as Place).lat >= lat);
  }
}
