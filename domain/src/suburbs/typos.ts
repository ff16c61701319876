import Fuse from 'fuse.js';
import { joinedNames } from './nameIndex';
import { populations } from './table';

const MIN_LETTERS = 4;
const MAX_LETTERS = 32;
const SHORTLIST_SIZE = 40;

/** The rows that share the most three-letter runs with `letters`, for their length. */
function shortlist(letters: string, accepts: (row: number) => boolean): number[] {
  const index = joinedNames();
  const padded = `\n${letters}\n`;
  const shared = new Map<number, number>();
  for (let at = 0; at + 3 <= padded.length; at++) {
    index.scan(padded.slice(at, at + 3), (row) => shared.set(row, (shared.get(row) ?? 0) + 1));
  }
  const scored: [number, number][] = [];
  shared.forEach((count, row) => {
    if (count >= 2 && accepts(row)) scored.push([row, count / (letters.length + (index.names[row]?.length ?? 0))]);
  });
  return scored
    .sort((a, b) => b[1] - a[1])
    .slice(0, SHORTLIST_SIZE)
    .map(([row]) => row);
}

/** Rows whose names are close to `letters`, best first. */
export function rowsSpeltLike(letters: string, accepts: (row: number) => boolean): number[] {
  if (letters.length < MIN_LETTERS || letters.length > MAX_LETTERS) return [];
  const rows = shortlist(letters, accepts);
  const names = rows.map((row) => joinedNames().names[row] ?? '');
  return new Fuse(names, { includeScore: true, threshold: 0.4 })
    .search(letters)
    .map(({ refIndex, score = 0 }) => ({
      row: rows[refIndex] ?? 0,
      cost: score - Math.log10(1 + Number(populations()[rows[refIndex] ?? 0])) / 50,
    }))
    .sort((a, b) => a.cost - b.cost)
    .map(({ row }) => row);
}
