import { readFileSync } from 'node:fs';
import { z } from 'zod';
import type { DataCredit, Suburb } from '../../src/suburbs/suburb';
import { STATES } from '../../src/values/states';
import { choice, line } from '../../src/values/text';
import { identityOf, type Source } from './columns';

const HEADER = 'name,state,postcode,lat,lng,population';
const COMMA_OUTSIDE_QUOTES = /,(?=(?:[^"]*"[^"]*")*[^"]*$)/;

const CREDITS: DataCredit[] = [
  {
    name: 'G-NAF',
    notice:
      'Incorporates or developed using G-NAF © Geoscape Australia licensed by the Commonwealth of Australia under the Open Geo-coded National Address File (G-NAF) End User Licence Agreement.',
    url: 'https://data.gov.au/data/dataset/geocoded-national-address-file-g-naf',
  },
  {
    name: 'Australian Bureau of Statistics',
    notice:
      'Based on Australian Bureau of Statistics data, © Commonwealth of Australia, CC BY 4.0. The data has been modified.',
    url: 'https://creativecommons.org/licenses/by/4.0/',
  },
];

const rowSchema = z.object({
  name: line(80, 'Give a name.'),
  state: choice(STATES),
  // Spreadsheets drop the leading zero of Northern Territory postcodes.
  postcode: z
    .string()
    .regex(/^\d{3,4}$/, 'Give four digits.')
    .transform((digits) => digits.padStart(4, '0')),
  lat: z.coerce.number().min(-56).max(-9),
  lng: z.coerce.number().min(72).max(169),
  population: z.coerce.number().int().min(0),
});

const cellsOf = (row: string): string[] =>
  row.split(COMMA_OUTSIDE_QUOTES).map((cell) => cell.trim().replace(/^"(.*)"$/, '$1'));

export function parseSuburbCsv(text: string): Suburb[] {
  const [header = '', ...rows] = text.trim().split(/\r?\n/);
  if (cellsOf(header).join().toLowerCase() !== HEADER || rows.length === 0) {
    throw new Error(`The first line must be "${HEADER}", with a suburb on each line after it.`);
  }
  const suburbs = new Map<string, Suburb>();
  rows.forEach((row, index) => {
    const [name, state, postcode, lat, lng, population] = cellsOf(row);
    const parsed = rowSchema.safeParse({ name, state, postcode, lat, lng, population });
    const where = `Line ${index + 2}`;
    if (!parsed.success) throw new Error(`${where}:\n${z.prettifyError(parsed.error)}`);
    if (suburbs.has(identityOf(parsed.data))) throw new Error(`${where} repeats ${name} ${state} ${postcode}.`);
    suburbs.set(identityOf(parsed.data), parsed.data);
  });
  return [...suburbs.values()];
}

export function fromCsv(path: string): Source {
  return { suburbs: parseSuburbCsv(readFileSync(path, 'utf8')), credits: CREDITS };
}
