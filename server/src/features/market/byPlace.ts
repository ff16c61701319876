import type { Entries, Entry } from './entry';
import type { Places } from './places';
import { fits } from './rules';
import { isLapsed, type Today } from './takingPart';
import { traitsOf, traitsRefusedBy } from './traits';
import type { Steps } from './turns';

const NO_MEMBERS = Int32Array.of(1);

/** For each place, a list of slots, each followed by its traits. A list's first cell is the number of cells in use. */
class PlaceLists {
  readonly #lists: Int32Array[] = [];
  #growth = 2;

  constructor(protected readonly market: { entries: Entries; places: Places }) {}

  /** Ends the load, during which lists double to save time. */
  *trim(): Steps {
    this.#growth = 1.25;
    for (const [place, list] of this.#lists.entries()) {
      this.#lists[place] = list.slice(0, list[0]);
      yield;
    }
  }

  protected list(place: number, slot: number, traits: number): void {
    while (this.#lists.length <= place) this.#lists.push(NO_MEMBERS);
    const full = this.#lists[place] as Int32Array;
    const used = full[0] as number;
    let list = full;
    if (used + 2 > full.length) {
      list = this.#lists[place] = new Int32Array(Math.ceil(used * this.#growth) + 14);
      list.set(full);
    }
    list[used] = slot;
    list[used + 1] = traits;
    list[0] = used + 2;
  }

  protected unlist(place: number, slot: number): void {
    const list = this.#lists[place] as Int32Array;
    const last = (list[0] as number) - 2;
    let at = 1;
    while (at < last && list[at] !== slot) at += 2;
    list.copyWithin(at, last, last + 2);
    list[0] = last;
  }

  /** The slots in these places that share no bit with `traits`. */
  protected slotsWithout(traits: number, places: readonly number[]): number[] {
    const slots: number[] = [];
    for (const place of places) {
      const list = this.#lists[place] ?? NO_MEMBERS;
      for (let at = 1, used = list[0] as number; at < used; at += 2)
        if (((list[at + 1] as number) & traits) === 0) slots.push(list[at] as number);
    }
    return slots;
  }
}

/** Members listed by where their home is. */
export class Sellers extends PlaceLists {
  add(seller: Entry): void {
    this.list(seller.place, seller.slot, traitsOf(seller));
  }

  remove(seller: Entry): void {
    this.unlist(seller.place, seller.slot);
  }

  /** Those whose homes fit the buyer. Given `places`, those that would if the buyer's areas took them in. */
  fitting(buyer: Entry, today: Today, places = this.market.places.around(buyer.areas)): Entry[] {
    return this.market.entries
      .copy(this.slotsWithout(traitsRefusedBy(buyer), places))
      .filter((seller) => fits(buyer, seller, true) && seller.slot !== buyer.slot && !isLapsed(seller, today));
  }
}

/** Members listed under each of the areas that they want. */
export class Buyers extends PlaceLists {
  add(buyer: Entry): void {
    const refused = traitsRefusedBy(buyer);
    for (const area of buyer.areas) this.list(area, buyer.slot, refused);
  }

  remove(buyer: Entry): void {
    for (const area of buyer.areas) this.unlist(area, buyer.slot);
  }

  /** Those whom the seller's home fits. */
  fittedBy(seller: Entry, today: Today): Entry[] {
    const { entries, places } = this.market;
    return entries
      .copy([...new Set(this.slotsWithout(traitsOf(seller), places.neighboursOf(seller.place)))])
      .filter((buyer) => fits(buyer, seller, true) && buyer.slot !== seller.slot && !isLapsed(buyer, today));
  }
}
