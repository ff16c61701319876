import { expect, test } from 'vitest';
import { landSizeSchema } from './area';

test.each([
  ['50 acres', 202_343],
  ['1.2 ha', 12_000],
  ['607.5', 608],
  [607.5, 608],
  [607.125, 607],
  ['1,012 m2', 1012],
  ['1 012m²', 1012],
  ['650sqm', 650],
  ['approx. 650 Square Metres', 650],
  ['1.012 Hectares', 10_120],
  ['.5ha', 5000],
  ['2½ acres', 10_117],
  ['2 1/2 ac.', 10_117],
  ['1/4 acre', 1012],
  ['quarter-acre', 1012],
  ['quarter acre', 1012],
  ['half an acre', 2023],
  ['half acre', 2023],
  ['24 perches', 607],
  ['\u200b650\u00a0', 650],
  [' ', null],
  [0, null],
  [undefined, null],
])('a land size of %j is %j m²', (typed, sqm) => expect(landSizeSchema.parse(typed)).toBe(sqm));

test.each([
  ['2.5', /Add the unit/],
  [0.25, /Add the unit/],
  ['1.012', /two ways/],
  ['1,2 ha', /size like/],
  ['15 x 40', /size like/],
  ['6500 sq ft', /size like/],
  ['1/0 acre', /size like/],
  [-5, /size like/],
  [true, /size like/],
  ['900000 acres', /up to 1,000,000,000/],
])('a land size of %j is refused with its cause', (typed, cause) => {
  expect(landSizeSchema.safeParse(typed).error?.issues.map(({ message }) => message)).toEqual([
    expect.stringMatching(cause),
  ]);
});
