import { STATES } from '../values/states';
import { joinedNames, spacedNames } from './nameIndex';
import { spellOut } from './names';
import { endingsOfAddress, readQueries, type Query } from './query';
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

function collect(matchers: Matcher[], queries: Query[], limit: number): Suburb[] {
  const rows = new Set<number>();
  for (const match of matchers) {
    for (const query of queries) {
      const accepts = inArea(query);
      match(query, (row) => rows.size >= limit || (accepts(row) && rows.add(row).size >= limit));
      if (rows.size >= limit) return [...rows].map(suburbAt);
    }
  }
  return [...rows].map(suburbAt);
}

const AS_TYPED = [wholeName, startOfName, wordsInAnyOrder, nameOfRegion];

const isInhabited = (suburb: Suburb): boolean => suburb.population > 0;

/** The longest ending of a street address that names a suburb: a whole name if there is one, else one being typed. */
function endingAddress(text: string, limit: number): Suburb[] {
  const endings = endingsOfAddress(text).map(readQueries);
  for (const matchers of [[wholeName], [startOfName]]) {
    for (const queries of endings) {
      const named = queries.filter(({ words }) => words.length > 0);
      const found = collect(matchers, named, limit);
      if (found.length > 0) return found;
    }
  }
  return [];
}

/** Suburbs for a name, a postcode or both, with or without a state, as far as it has been typed. Best first. */
export function searchSuburbs(text: string, limit: number): Suburb[] {
  const queries = readQueries(text);
  // People misremember a postcode or a state more often than a name.
  const anyPostcode = queries.filter(({ words }) => words.length > 0).map((query) => ({ ...query, postcode: '' }));
  const anywhere = anyPostcode.map((query) => ({ ...query, states: STATES }));

  let found = collect(AS_TYPED, queries, limit);
  if (found.length === 0 && queries[0]?.postcode) found = collect(AS_TYPED, anyPostcode, limit);
  if (found.length === 0) found = endingAddress(text, limit);
  if (found.length >= limit || found.some(isInhabited)) return found;

  const barestName = [...anyPostcode].sort((a, b) => a.words.length - b.words.length).slice(0, 1);
  const similar = collect([misspeltName], barestName, limit);
  // A slip can spell a tiny place exactly: Paramatta is in South Australia.
  if (found.length > 0) return [...new Set([...found, ...similar.filter(isInhabited)])].slice(0, limit);
  return similar.length > 0 ? similar : collect([wholeName], anywhere, limit);
}
