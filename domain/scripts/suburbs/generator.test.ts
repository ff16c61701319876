import { expect, it } from 'vitest';
import { toColumns } from './columns';
import { parseSuburbCsv } from './csv';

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
  ['suburb,postcode\nA,6011', /first line must be/],
  [csv('A,WA,6011,115.7,-31.9,1'), /Line 2.*lat/s],
  [csv('A,WA,6011,-31.9,115.7,1', 'B,NZ,6011,-31.9,115.7,1'), /Line 3.*state/s],
  [csv('St A,WA,6011,-31.9,115.7,1', 'Saint A,WA,6011,-31.9,115.7,1'), /Line 3 repeats/],
])('names the fault in a bad CSV (%#)', (text, fault) => {
  expect(() => parseSuburbCsv(text)).toThrow(fault);
});
