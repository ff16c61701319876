import { expect, it } from 'vitest';
import { toColumns } from './columns';
import { parseSuburbCsv } from './csv';
import { mendStrays } from './strays';

const csv = (...rows: string[]) => ['\ufeffname,state,postcode,lat,lng,population', ...rows, ''].join('\r\n');

it('turns a spreadsheet export into columns, most populous first', () => {
  const suburbs = parseSuburbCsv(csv('"Flat, Upper",nt,820,-12.4,130.8,', 'Big Town,WA,6011,-31.99649,115.7,7750'));
  expect(toColumns(suburbs)).toEqual({
    name: 'Big Town\nFlat, Upper',
    state: 'WA\nNT',
    postcode: '6011\n0820',
    lat: '-31.996\n-12.400',
    lng: '115.700\n130.800',
    population: '7750\n0',
  });
});

it.each([
  'name;state;postcode;lat;lng;population\r\n\nBig Town;WA;6011;-31,9;115,7;7 750\n;;;;;\n',
  'Our suburbs\n\nNotes\tPopulation\tLNG\tLat\tName \tState\tPostcode\n"a, b"\t7,750\t115.7\t−31.9\tBig Town\twa\t6011',
])('reads other separators, blank rows, a title, and columns in any order (%#)', (text) => {
  expect(parseSuburbCsv(text)).toEqual(parseSuburbCsv(csv('Big Town,WA,6011,-31.9,115.7,7750')));
});

it('moves or drops a stray point, and leaves an island and an outback station where they are', () => {
  const at = (lat: number, postcode: string, more = {}) => ({
    lat,
    lng: 140,
    postcode,
    district: '',
    isRemote: false,
    ...more,
  });
  const town = [-30, -30.01, -30.02].map((lat) => at(lat, '5000'));
  const mended = (suburb: (typeof town)[number]) => mendStrays([...town, suburb])[town.length]?.lat;
  expect(mended(at(-20, '5000'))).toBe(-30.01);
  expect(mended(at(-31, '5001', { otherPoint: { lat: -30.03, lng: 140 } }))).toBe(-30.03);
  expect(mended(at(-31, '5001'))).toBe(-31);
  expect(mended(at(-31, '5000', { isRemote: true }))).toBe(-31);
  expect(mended(at(-20, '5000', { isRemote: true }))).toBeUndefined();
});

it.each([
  ['suburb,postcode\nA,6011', /must name these columns/],
  [csv('A,WA,6011,-31.9,115.7,1,200'), /Line 2 has more cells/],
  [csv('', 'A,WA,6011,-31.9,115.7,7.000'), /Line 3.*population/s],
  [csv('"A,WA,6011,-31.9,115.7,1'), /Line 2.*Quoted/],
  [csv('A,WA,6011,115.7,-31.9,1'), /Line 2.*lat/s],
  [csv('A,WA,6011,-31.9,115.7,1', 'B,NZ,6011,-31.9,115.7,1'), /Line 3.*state/s],
  [csv('St A,WA,6011,-31.9,115.7,1', 'Saint A,WA,6011,-31.9,115.7,1'), /Line 3 repeats/],
])('names the fault in a bad CSV (%#)', (text, fault) => {
  expect(() => parseSuburbCsv(text)).toThrow(fault);
});
