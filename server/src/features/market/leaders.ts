import { wordsOf, type Directory } from './directory';
import { firstWhere } from './places';

/** A place in a ranked list. Higher ranks come first, and equal ranks go by id. */
export interface Position {
  rank: number;
  id: string;
}

interface Leader {
  rank: number;
  slot: number;
  words: Uint32Array;
}

/** The best `capacity` members offered so far, in order, among those that come after a given position. */
export class Leaders {
  /** The rank that a member needs to have any chance. */
  floor = 0;
  readonly #entries: Leader[] = [];
  readonly #after: Omit<Leader, 'slot'> | undefined;

  constructor(
    private readonly directory: Directory,
    private readonly capacity: number,
    after: Position | undefined,
  ) {
    this.#after = after && { rank: after.rank, words: wordsOf(after.id) };
  }

  offer(rank: number, slot: number): void {
    const entries = this.#entries;
    if (this.#after && this.#compare(rank, slot, this.#after) <= 0) return;
    const last = entries[this.capacity - 1];
    if (last && this.#compare(rank, slot, last) > 0) return;

    const at = firstWhere(entries.length, (position) => this.#compare(rank, slot, entries[position] as Leader) < 0);
    entries.splice(at, 0, { rank, slot, words: this.directory.wordsAt(slot) });
    if (last) entries.pop();
    this.floor = entries[this.capacity - 1]?.rank ?? 0;
  }

  positions(): Position[] {
    return this.#entries.map(({ rank, slot }) => ({ rank, id: this.directory.idOf(slot) }));
  }

  /** Negative when the member comes before the entry. */
  #compare(rank: number, slot: number, entry: Omit<Leader, 'slot'>): number {
    return entry.rank - rank || this.directory.compare(slot, entry.words);
  }
}
