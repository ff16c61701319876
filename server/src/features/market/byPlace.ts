import type { Entries, Entry } from './entry';
import type { Places } from './places';
import { fits } from './rules';
import { isLapsed, type Today } from './takingPart';
import { traitsOf, traitsRefusedBy } from './traits';

const ROOM_TO_GROW = 1.25;

/** For each place, a list of members with their traits. A list's first cell is the number of cells in use. */
class PlaceLists {
  readonly #lists: (Int32Array | undefined)[];

  constructor(places: Places) {
    this.#lists = new Array<Int32Array | undefined>(places.size);
  }

  add(place: number, slot: number, traits: number): void {
    const full = this.#lists[place] ?? Int32Array.of(1);
    const used = full[0] as number;
    let list = full;
    if (used + 2 > full.length) {
      list = this.#lists[place] = new Int32Array(Math.ceil(used * ROOM_TO_GROW) + 14);
      list.set(full);
    }
    list[used] = slot;
    list[used + 1] = traits;
    list[0] = used + 2;
  }

  remove(place: number, slot: number): void {
    const list = this.#lists[place] as Int32Array;
    const last = (list[0] as number) - 2;
    let at = 1;
    while (at < last && list[at] !== slot) at += 2;
    list.copyWithin(at, last, last + 2);
    list[0] = last;
  }

  /** The slots in these places that share no bit with `traits`. */
  slotsWithout(traits: number, places: readonly number[]): number[] {
    const slots: number[] = [];
    for (const place of places) {
      const list = this.#lists[place];
      if (list === undefined) continue;
      for (let at = 1, used = list[0] as number; at < used; at += 2)
        if (((list[at + 1] as number) & traits) === 0) slots.push(list[at] as number);
    }
    return slots;
  }
}

/** What every listing of a market's members shares. */
interface Source {
  entries: Entries;
  places: Places;
}

/** Members listed by where their home is. */
export class Sellers {
  readonly #lists: PlaceLists;

  constructor(private readonly source: Source) {
    this.#lists = new PlaceLists(source.places);
  }

  add(seller: Entry): void {
    this.#lists.add(seller.place, seller.slot, traitsOf(seller));
  }

  remove(seller: Entry): void {
    this.#lists.remove(seller.place, seller.slot);
  }

  /** Those whose homes fit the buyer. Given `places`, those that would if the buyer's areas took them in. */
  fitting(buyer: Entry, today: Today, places = this.source.places.around(buyer.areas)): Entry[] {
    const found: Entry[] = [];
    for (const slot of this.#lists.slotsWithout(traitsRefusedBy(buyer), places)) {
      const seller = this.source.entries.at(slot);
      if (slot !== buyer.slot && fits(buyer, seller, true) && !isLapsed(seller, today)) found.push(seller);
    }
    return found;
  }
}

/** Members listed under each of the areas that they want. */
export class Buyers {
  readonly #lists: PlaceLists;

  constructor(private readonly source: Source) {
    this.#lists = new PlaceLists(source.places);
  }

  add(buyer: Entry): void {
    const refused = traitsRefusedBy(buyer);
    for (const area of buyer.areas) this.#lists.add(area, buyer.slot, refused);
  }

  remove(buyer: Entry): void {
    for (const area of buyer.areas) this.#lists.remove(area, buyer.slot);
  }

  /** Those whom the seller's home fits. */
  fittedBy(seller: Entry, today: Today): Entry[] {
    const found: Entry[] = [];
    const slots = this.#lists.slotsWithout(traitsOf(seller), this.source.places.neighboursOf(seller.place));
    for (const slot of new Set(slots)) {
      const buyer = this.source.entries.at(slot);
      if (slot !== seller.slot && fits(buyer, seller, true) && !isLapsed(buyer, today)) found.push(buyer);
    }
    return found;
  }
}
