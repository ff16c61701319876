import { expect, test } from 'vitest';
import { detailsChangeSchema, fullAddress } from './details';

const HOME = { suburb: 'Fremantle', state: 'WA', postcode: '6160' } as const;

test.each([
  ['12 Wattle St', '12 Wattle St, Fremantle WA 6160'],
  ['12 Wattle St, fremantle', '12 Wattle St, Fremantle WA 6160'],
  ['12 Wattle St Fremantle, WA, Australia.', '12 Wattle St, Fremantle WA 6160'],
  ['3/8 Fremantle Road', '3/8 Fremantle Road, Fremantle WA 6160'],
  ['5 Little Fremantle', '5 Little Fremantle, Fremantle WA 6160'],
  ['4 Via Ottawa', '4 Via Ottawa, Fremantle WA 6160'],
  ['Lot 1200 Coast Road', 'Lot 1200 Coast Road, Fremantle WA 6160'],
  ['Wattle Street, Lot 1200', 'Wattle Street, Lot 1200, Fremantle WA 6160'],
  ['12 Wattle St, South Fremantle WA 6162', '12 Wattle St, South Fremantle WA 6162'],
  ['12 Wattle St, Fremantle 6160', '12 Wattle St, Fremantle 6160'],
])('"%s" is completed once', (typed, expected) => {
  expect(fullAddress(typed, HOME)).toBe(expected);
  expect(fullAddress(expected, HOME)).toBe(expected);
});

test('a detail that is left out is told apart from one that is taken back', () => {
  expect(detailsChangeSchema.parse({ phone: ' ', address: null, legalName: ' Ann  Lee ' })).toStrictEqual({
    phone: null,
    address: null,
    legalName: 'Ann Lee',
  });
});
