import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { audAmount, formatAud, formatAudShort, MAX_AMOUNT_AUD, MIN_AMOUNT_AUD, parseAud, valueBandOf } from './money';

const SEEDED = { seed: 20_270_106, numRuns: 300 };
const amounts = fc.integer({ min: MIN_AMOUNT_AUD, max: MAX_AMOUNT_AUD });

describe('parseAud', () => {
  test.each([
    ['850000', 850_000],
    ['85,000.00', 85_000],
    ['$850 000', 850_000],
    ['$850\u00a0000', 850_000],
    ['  $ 1,250,000\n', 1_250_000],
    ['850k', 850_000],
    ['850.5K', 850_500],
    ['1.2m', 1_200_000],
    ['1.1 million', 1_100_000],
    ['1.2 mill', 1_200_000],
    ['$1.2 Million dollars', 1_200_000],
    ['850,000 dollars', 850_000],
    ['850 thousand', 850_000],
    ['850 grand', 850_000],
    ['850000$', 850_000],
    ['\u200b＄８５０，０００', 850_000],
    ['A$900,000', 900_000],
    ['AUD 900,000', 900_000],
    ['900000 aud', 900_000],
  ])('reads %j as %d', (text, amountAud) => {
    expect(parseAud(text)).toEqual({ ok: true, amountAud });
  });

  test.each([
    ['850000.50', /whole dollars/],
    ['1.2345678m', /whole dollars/],
    ['850.000', /two ways/],
    ['85,00', /amount in dollars/],
    ['-850000', /amount in dollars/],
    ['1e6', /amount in dollars/],
    ['800-900k', /amount in dollars/],
    ['US$850,000', /amount in dollars/],
    ['', /amount in dollars/],
    ['9'.repeat(400), /amount in dollars/],
  ])('refuses %j rather than guess', (text, message) => {
    expect(parseAud(text)).toEqual({ ok: false, message: expect.stringMatching(message) });
  });

  test('every way of writing an amount reads back exactly', () => {
    fc.assert(
      fc.property(amounts, (amountAud) => {
        const written = formatAud(amountAud);
        const inThousands = `${String(amountAud).replace(/\d{3}$/, '.$&')}k`;
        const inMillions = `${String(amountAud)
          .padStart(7, '0')
          .replace(/\d{6}$/, '.$&')}m`;
        for (const text of [written, `${written}.00`, written.replaceAll(',', ' '), inThousands, inMillions])
          expect(parseAud(text)).toEqual({ ok: true, amountAud });
      }),
      SEEDED,
    );
  });
});

describe('audAmount', () => {
  test.each([10_000, 50_000_000])('allows %d', (amount) => expect(audAmount().parse(amount)).toBe(amount));

  test.each([9_999, 50_000_001, '51m', 850_000.5, Number.NaN, Infinity, null, true, [850_000]])(
    'refuses %j',
    (amount) => expect(audAmount().safeParse(amount).success).toBe(false),
  );
});

test.each([
  [950, '$950'],
  [850_000, '$850k'],
  [999_600, '$1m'],
  [1_250_000, '$1.25m'],
  [50_000_000, '$50m'],
])('formatAudShort(%d) is %s', (amount, text) => expect(formatAudShort(amount)).toBe(text));

test('a negative amount keeps its sign before the dollar sign', () => expect(formatAud(-1_500)).toBe('-$1,500'));

describe('valueBandOf', () => {
  test.each([
    [1_999_999, 1_900_000, 2_000_000],
    [2_000_000, 2_000_000, 2_250_000],
    [4_999_999, 4_750_000, 5_000_000],
    [5_000_000, 5_000_000, 6_000_000],
  ])('puts %d in %d to %d', (value, minAud, maxAud) => expect(valueBandOf(value)).toEqual({ minAud, maxAud }));

  test('a band holds its value and says nothing more about it', () => {
    fc.assert(
      fc.property(amounts, (value) => {
        const band = valueBandOf(value);
        expect(band.minAud <= value && value < band.maxAud).toBe(true);
        expect([valueBandOf(band.minAud), valueBandOf(band.maxAud - 1)]).toEqual([band, band]);
      }),
      SEEDED,
    );
  });
});
