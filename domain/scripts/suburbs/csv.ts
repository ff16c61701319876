import { isUtf8 } from 'node:buffer';
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { z } from 'zod';
import type { DataCredit, Suburb } from '../../src/suburbs/suburb';
import { placeLabel, placeSchema } from '../../src/profile/places';
import { wholeNumber } from '../../src/values/numbers';
import { lenient, plainText } from '../../src/values/text';
import { identityOf, type Source } from './columns';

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

/** No coordinate reaches a thousand, so a comma in one is its decimal mark. */
function degrees(min: number, max: number): z.ZodType<number, number | string> {
  const message = `Give decimal degrees from ${min} to ${max}.`;
  return lenient(z.number(message).min(min, message).max(max, message), (text) => Number(text.replace(',', '.')));
}

const rowSchema = z.object({
  name: placeSchema.shape.suburb,
  state: placeSchema.shape.state,
  postcode: placeSchema.shape.postcode,
  lat: degrees(-56, -9),
  lng: degrees(72, 169),
  population: z.preprocess((cell: string) => cell.trim() || 0, wholeNumber(0, 30_000_000)),
});

const COLUMNS = rowSchema.keyof().options;

const headingsOf = (cells: string[]): string[] => cells.map((cell) => plainText(cell).toLowerCase());

const isHeader = (cells: string[]): boolean =>
  COLUMNS.every((column) => headingsOf(cells).filter((heading) => heading === column).length === 1);

/** Columns may come in any order among others, under a title, with any of the usual separators. */
export function parseSuburbCsv(csv: string): Suburb[] {
  // The parser expects one kind of line end, and a file that was added to elsewhere has two.
  const text = csv.replace(/\r\n?/g, '\n');
  const { delimiter } = Papa.parse(text, { preview: 1, skipEmptyLines: 'greedy' }).meta;
  const { data: rows, errors } = Papa.parse<string[]>(text, { delimiter });
  const [fault] = errors;
  if (fault) throw new Error(`Line ${(fault.row ?? 0) + 1}: ${fault.message}.`);
  const headerAt = rows.findIndex(isHeader);
  const headings = headingsOf(rows[headerAt] ?? []);
  if (headerAt < 0) throw new Error(`A line must name these columns, once each: ${COLUMNS.join(', ')}.`);

  const suburbs = new Map<string, Suburb>();
  rows.forEach((cells, index) => {
    if (index <= headerAt || headingsOf(cells).join('') === '') return;
    const where = `Line ${index + 1}`;
    if (cells.slice(headings.length).join('').trim() !== '')
      throw new Error(`${where} has more cells than the header.`);
    const parsed = rowSchema.safeParse(
      Object.fromEntries(COLUMNS.map((column) => [column, cells[headings.indexOf(column)] ?? ''])),
    );
    if (!parsed.success) throw new Error(`${where}:\n${z.prettifyError(parsed.error)}`);
    const suburb = parsed.data;
    if (suburbs.has(identityOf(suburb)))
      throw new Error(`${where} repeats ${placeLabel({ ...suburb, suburb: suburb.name })}.`);
    suburbs.set(identityOf(suburb), suburb);
  });
  if (suburbs.size === 0) throw new Error('There is no suburb under the header.');
  return [...suburbs.values()];
}

export function fromCsv(path: string): Source {
  const bytes = readFileSync(path);
  if (!isUtf8(bytes)) throw new Error('This file is not UTF-8. In a spreadsheet, save it as "CSV UTF-8".');
  return { suburbs: parseSuburbCsv(bytes.toString()), credits: CREDITS };
}
