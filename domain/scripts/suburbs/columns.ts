import { nameKey } from '../../src/suburbs/names';
import type { DataCredit, Suburb, SuburbColumns } from '../../src/suburbs/suburb';

export interface Source {
  suburbs: Suburb[];
  credits: DataCredit[];
}

/** About 100 metres, which is finer than any source and keeps the file small. */
const DECIMAL_PLACES = 3;

export const identityOf = ({ name, state, postcode }: Suburb): string => `${nameKey(name)} ${state} ${postcode}`;

export function toColumns(suburbs: Suburb[]): SuburbColumns {
  const ranked = suburbs.toSorted(
    (a, b) => b.population - a.population || a.postcode.localeCompare(b.postcode) || a.name.localeCompare(b.name, 'en'),
  );
  const column = (cell: (suburb: Suburb) => string | number): string => ranked.map(cell).join('\n');
  return {
    name: column(({ name }) => name),
    state: column(({ state }) => state),
    postcode: column(({ postcode }) => postcode),
    lat: column(({ lat }) => lat.toFixed(DECIMAL_PLACES)),
    lng: column(({ lng }) => lng.toFixed(DECIMAL_PLACES)),
    population: column(({ population }) => population),
  };
}
