import { joinedNames, spacedNames } from './nameIndex';
import { spellOut } from './names';
import { readQueries, type Query } from './query';
import { REGIONS } from './regions';
import type { Suburb } from './suburb';
import { postcodes, states, suburbAt } from './table';
import { rowsSpeltLike } from './typos';

/** Offers rows, best first, until `take` says that it has enough. */
type Matcher = (query: Query, take: (row: number) => boolean) => void;

const MIN_REGION_LETTERS = 5;

const lettersOf = (words: string[]): string => spellOut(words.join(' ')).replace(/ /g, '');

function inArea(query: Query): (row: number) => boolean {
  const allowed = new Set<string | undefined>(query.states);
  const [stateCells, postcodeCells] = [states(), postcodes()];
  return (row) => allowed.has(stateCells[row]) && postcodeCells[row]?.startsWith(query.postcode) === true;
}

const wholeName: Matcher = ({ words }, take) => joinedNames().scan(`\n${lettersOf(words)}\n`, take);

const startOfName: Matcher = ({ words, postcode }, take) => {
  if (words.length === 0) {
    postcodes().some((cell, row) => cell.startsWith(postcode) && take(row));
    return;
  }
  // A final "st" may be Saint, or the start of Stirling.
  const unfinished = lettersOf(words.slice(0, -1)) + words[words.length - 1];
  for (const letters of new Set([lettersOf(words), unfinished])) joinedNames().scan(`\n${letters}`, take);
};

const wordsInAnyOrder: Matcher = ({ words }, take) => {
  const [longest, ...others] = words.map((word) => ` ${spellOut(word)}`).sort((a, b) => b.length - a.length);
  if (!longest) return;
  const index = spacedNames();
  index.scan(longest, (row) => others.every((word) => index.names[row]?.includes(word)) && take(row));
};

const nameOfRegion: Matcher = ({ words }, take) => {
  const letters = lettersOf(words);
  if (letters.length < MIN_REGION_LETTERS) return;
  const region = REGIONS.find(({ name }) => name.replace(/ /g, '').startsWith(letters));
  if (!region) return;
  const { firstPostcode, lastPostcode, state } = region;
  postcodes().some(
    (cell, row) => cell >= firstPostcode && cell <= lastPostcode && states()[row] === state && take(row),
  );
};

const misspeltName: Matcher = (query, take) => rowsSpeltLike(lettersOf(query.words), inArea(query)).some(take);

function collect(matchers: Matcher[], queries: Query[], limit: number): number[] {
  const rows = new Set<number>();
  for (const match of matchers) {
    for (const query of queries) {
      const accepts = inArea(query);
      match(query, (row) => rows.size >= limit || (accepts(row) && rows.add(row).size >= limit));
      if (rows.size >= limit) return [...rows];
    }
  }
  return [...rows];
}

const AS_TYPED = [wholeName, startOfName, wordsInAnyOrder, nameOfRegion];

/** Suburbs for a name, a postcode or both, with or without a state, as far as it has been typed. Best first. */
export function searchSuburbs(text: string, limit: number): Suburb[] {
  const queries = readQueries(text);
  const named = queries.filter(({ words, postcode }) => postcode && words.length > 0);
  const attempts: [Matcher[], Query[]][] = [
    [AS_TYPED, queries],
    [AS_TYPED, named.map((query) => ({ ...query, postcode: '' }))],
    [[misspeltName], queries.slice(-2).reverse()],
  ];
  for (const [matchers, readings] of attempts) {
    const rows = collect(matchers, readings, limit);
    if (rows.length > 0) return rows.map(suburbAt);
  }
  return [];
}
