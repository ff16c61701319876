import fc from 'fast-check';
import { expect, test } from 'vitest';
import { groupDigits, wholeNumber } from './numbers';

test('digits are grouped as Australians write them, and read back', () => {
  fc.assert(
    fc.property(fc.nat(), (value) => {
      expect(groupDigits(value)).toBe(value.toLocaleString('en-AU'));
      expect(wholeNumber(0, 2 ** 31).parse(`${value}.0`)).toBe(value);
      expect(wholeNumber(0, 2 ** 31).parse(` ${groupDigits(value)} `)).toBe(value);
    }),
    { seed: 20_270_106 },
  );
});

test.each([0, 2_001, 2.5, '2.5', '1.000', '1,2', '-3', '1e3', '', 'three', null, true, '9'.repeat(400)])(
  'wholeNumber refuses %j and names the range',
  (value) => {
    const [issue] = wholeNumber(1, 2_000).safeParse(value).error?.issues ?? [];
    expect(issue?.message).toBe('Enter a whole number from 1 to 2,000.');
  },
);
