import type { State } from '../values/states';
import { once } from './once';
import type { Suburb, SuburbColumns } from './suburb';
import bundled from './suburbs.json' with { type: 'json' };

export const columns: SuburbColumns = bundled;

const cellsOf = (field: keyof Suburb): (() => string[]) => once(() => columns[field].split('\n'));

export const names = cellsOf('name');
export const states = cellsOf('state');
export const postcodes = cellsOf('postcode');
export const lats = cellsOf('lat');
export const lngs = cellsOf('lng');
export const populations = cellsOf('population');

const made = new Map<number, Suburb>();

/** The same object each time for one row. */
export function suburbAt(row: number): Suburb {
  const suburb = made.get(row) ?? {
    name: String(names()[row]),
    state: states()[row] as State,
    postcode: String(postcodes()[row]),
    lat: Number(lats()[row]),
    lng: Number(lngs()[row]),
    population: Number(populations()[row]),
  };
  made.set(row, suburb);
  return suburb;
}

/** Every suburb, most populous first. */
export const allSuburbs: () => readonly Suburb[] = once(() => names().map((_, row) => suburbAt(row)));
