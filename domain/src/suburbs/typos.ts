import Fuse from 'fuse.js';
import { joinedNames } from './nameIndex';
import { populations } from './table';

const MIN_LETTERS = 4;
const MAX_LETTERS = 32;
const SHORTLIST_SIZE = 50;
/** The share of letters that may be wrong. */
const MAX_ERROR_RATE = 0.34;
/** Each tenfold rise in population outweighs this much difference in spelling. */
const POPULATION_WEIGHT = 0.03;
const OVERLAP_WEIGHT = 0.75;

interface Candidate {
  row: number;
  /** Higher is likelier. */
  odds: number;
}

const likeliestFirst = (a: Candidate, b: Candidate): number => b.odds - a.odds;

/** How many three-letter runs of `letters` each row has too. */
function sharedRuns(letters: string): Map<number, number> {
  const padded = `\n${letters}\n`;
  const shared = new Map<number, number>();
  for (let at = 0; at + 3 <= padded.length; at++) {
    joinedNames().scan(padded.slice(at, at + 3), (row) => shared.set(row, (shared.get(row) ?? 0) + 1));
  }
  return shared;
}

function shortlist(letters: string, accepts: (row: number) => boolean): Candidate[] {
  const [{ names }, people] = [joinedNames(), populations()];
  const fewestRuns = Math.max(1, Math.floor(letters.length / 3));
  const candidates: Candidate[] = [];
  sharedRuns(letters).forEach((runs, row) => {
    if (runs < fewestRuns) return;
    const length = names[row]?.length ?? 0;
    if ((runs === 1 && Math.abs(length - letters.length) > 1) || !accepts(row)) return;
    const overlap = (2 * runs) / (letters.length + length);
    candidates.push({ row, odds: OVERLAP_WEIGHT * overlap + POPULATION_WEIGHT * Math.log10(1 + Number(people[row])) });
  });
  return candidates.sort(likeliestFirst).slice(0, SHORTLIST_SIZE);
}

/** Rows whose names are close to `letters`, best first. fuse.js is too slow for the whole file, so it gets a shortlist. */
export function rowsSpeltLike(letters: string, accepts: (row: number) => boolean): number[] {
  if (letters.length < MIN_LETTERS || letters.length > MAX_LETTERS) return [];
  const candidates = shortlist(letters, accepts);
  const getFn = ({ row }: Candidate): string => joinedNames().names[row] ?? '';
  // Two swapped letters are two errors, which even the shortest name may have.
  const threshold = Math.max(MAX_ERROR_RATE, 2.01 / letters.length);
  return new Fuse(candidates, { keys: [{ name: 'name', getFn }], includeScore: true, threshold })
    .search(letters)
    .map(({ item, score = 0 }) => ({ row: item.row, odds: item.odds - score }))
    .sort(likeliestFirst)
    .map(({ row }) => row);
}
