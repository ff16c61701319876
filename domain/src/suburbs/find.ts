import { nameKey } from './names';
import { once } from './once';
import type { Suburb } from './suburb';
import { names, postcodes, states, suburbAt } from './table';

const rowsByPostcode = once(() => {
  const index = new Map<string, number[]>();
  postcodes().forEach((postcode, row) => {
    if (!index.get(postcode)?.push(row)) index.set(postcode, [row]);
  });
  return index;
});

/** The one suburb with this name, state and postcode, however they are capitalised, spaced or abbreviated. */
export function findSuburb(wanted: { suburb: string; state: string; postcode: string }): Suburb | undefined {
  const key = nameKey(wanted.suburb);
  const state = wanted.state.trim().toUpperCase();
  const row = rowsByPostcode()
    .get(wanted.postcode.trim().padStart(4, '0'))
    ?.find((candidate) => states()[candidate] === state && nameKey(names()[candidate] ?? '') === key);
  return row === undefined ? undefined : suburbAt(row);
}
