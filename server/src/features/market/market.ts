import { Buyers, Sellers } from './byPlace';
import { Directory } from './directory';
import { Entries, Entry, NO_SLOT, type MemberPlan } from './entry';
import { Places } from './places';
import { Shelves } from './shelf';
import { inTurns } from './turns';

/** The plans of all verified, active members, packed for searching. It only proposes: the database has the last word. */
export class Market {
  readonly places = new Places();
  readonly entries = new Entries();
  /** Homes by kind, for the scored list. Sold homes are on no shelf. */
  readonly shelves = new Shelves(this.places);
  readonly sellers = new Sellers(this);
  readonly buyers = new Buyers(this);

  constructor(readonly directory = new Directory()) {}

  /** `read` must yield each member once. */
  static async load(expected: number, read: (places: Places) => AsyncIterable<MemberPlan[]>): Promise<Market> {
    const market = new Market(new Directory(expected));
    for await (const plans of read(market.places)) for (const plan of plans) market.#add(plan, 'append');
    for (const steps of [market.shelves.sort(), market.sellers.trim(), market.buyers.trim()]) await inTurns(steps);
    return market;
  }

  put(plan: MemberPlan): void {
    this.remove(plan.id);
    this.#add(plan, 'insert');
  }

  remove(memberId: string): void {
    const entry = this.find(memberId);
    if (!entry) return;
    if (entry.homeState !== 'sold') this.shelves.remove(entry);
    this.sellers.remove(entry);
    this.buyers.remove(entry);
    entry.clear();
  }

  find(memberId: string): Entry | undefined {
    const slot = this.directory.find(memberId);
    const entry = slot === undefined ? undefined : this.entries.at(slot);
    return entry?.isFilled ? entry : undefined;
  }

  copyOf(memberId: string): Entry | undefined {
    const entry = this.find(memberId);
    return entry && this.entries.copy([entry.slot])[0];
  }

  /** For comparing a plan with the members here, whether or not the index holds it. */
  entryFor(plan: MemberPlan): Entry {
    return Entry.of(plan, this.directory.find(plan.id) ?? NO_SLOT);
  }

  #add(plan: MemberPlan, how: 'append' | 'insert'): void {
    const entry = this.entries.at(this.directory.findOrAdd(plan.id)).write(plan);
    if (entry.homeState !== 'sold') this.shelves.add(entry, how);
    this.sellers.add(entry);
    this.buyers.add(entry);
  }
}
