const WORDS = 4;
const FIRST_CAPACITY = 64;

const [DASH, ZERO, NINE, LETTER_A] = [...'-09a'].map((character) => character.charCodeAt(0)) as [
  number,
  number,
  number,
  number,
];

/** A lower-case UUID as four numbers, which sort as its text does. */
export function wordsOf(id: string): Uint32Array {
  const words = new Uint32Array(WORDS);
  for (let at = 0, digits = 0; at < id.length; at++) {
    const code = id.charCodeAt(at);
    if (code === DASH) continue;
    const word = digits++ >> 3;
    words[word] = ((words[word] as number) << 4) | (code <= NINE ? code - ZERO : code - LETTER_A + 10);
  }
  return words;
}

/** Ids are random, so their own bits serve as the hash. */
const hashOf = (words: Uint32Array, start: number): number => (words[start] as number) ^ (words[start + 3] as number);

/**
 * Gives each member a small permanent number, their slot. It is an open-addressed hash table over packed ids,
 * because a Map of a million id strings would take more memory than the rest of the index together.
 */
export class Directory {
  #size = 0;
  #ids: Uint32Array;
  /** Slot + 1, or 0 for an empty bucket. Never more than half full. */
  #buckets: Int32Array;

  /** Growing a large table holds up every request, so a load says how many members to expect. */
  constructor(expected = 0) {
    const capacity = 2 ** Math.ceil(Math.log2(Math.max(expected, FIRST_CAPACITY)));
    this.#ids = new Uint32Array(capacity * WORDS);
    this.#buckets = new Int32Array(capacity * 2);
  }

  /** One more than the highest slot. */
  get size(): number {
    return this.#size;
  }

  find(id: string): number | undefined {
    const entry = this.#buckets[this.#bucketOf(wordsOf(id))] as number;
    return entry === 0 ? undefined : entry - 1;
  }

  findOrAdd(id: string): number {
    if (this.#size * WORDS === this.#ids.length) this.#grow();
    const words = wordsOf(id);
    const bucket = this.#bucketOf(words);
    if (this.#buckets[bucket] === 0) {
      this.#ids.set(words, this.#size * WORDS);
      this.#buckets[bucket] = ++this.#size;
    }
    return (this.#buckets[bucket] as number) - 1;
  }

  idOf(slot: number): string {
    const bytes = Buffer.allocUnsafe(WORDS * 4);
    for (let word = 0; word < WORDS; word++) bytes.writeUInt32BE(this.#ids[slot * WORDS + word] as number, word * 4);
    const hex = bytes.toString('hex');
    return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-${hex.slice(12, 16)}-${hex.slice(16, 20)}-${hex.slice(20)}`;
  }

  wordsAt(slot: number): Uint32Array {
    return this.#ids.subarray(slot * WORDS, (slot + 1) * WORDS);
  }

  /** Negative when the slot's id sorts before the given one. */
  compare(slot: number, words: Uint32Array): number {
    for (let word = 0; word < WORDS; word++) {
      const difference = (this.#ids[slot * WORDS + word] as number) - (words[word] as number);
      if (difference !== 0) return difference;
    }
    return 0;
  }

  /** The start of the slot's id. It nearly always settles `compareSlots`, so a long sort reads it once. */
  firstWordAt(slot: number): number {
    return this.#ids[slot * WORDS] as number;
  }

  /** Negative when the first slot's id sorts before the second's. */
  compareSlots(one: number, other: number): number {
    return this.firstWordAt(one) - this.firstWordAt(other) || this.compare(one, this.wordsAt(other));
  }

  /** The bucket that holds this id, or the empty one where it belongs. */
  #bucketOf(words: Uint32Array): number {
    const wrap = this.#buckets.length - 1;
    let bucket = hashOf(words, 0) & wrap;
    for (let entry; (entry = this.#buckets[bucket] as number) !== 0; bucket = (bucket + 1) & wrap) {
      if (this.compare(entry - 1, words) === 0) break;
    }
    return bucket;
  }

  #grow(): void {
    const ids = new Uint32Array(this.#ids.length * 2);
    ids.set(this.#ids);
    this.#ids = ids;
    const buckets = (this.#buckets = new Int32Array(this.#buckets.length * 2));
    const wrap = buckets.length - 1;
    // The ids are known to differ, and comparing them would make this pause several times as long.
    for (let slot = 0; slot < this.#size; slot++) {
      let bucket = hashOf(ids, slot * WORDS) & wrap;
      while (buckets[bucket] !== 0) bucket = (bucket + 1) & wrap;
      buckets[bucket] = slot + 1;
    }
  }
}
