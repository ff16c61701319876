import { maskAmount, settleAmount } from './amountMask';

const typeOut = (keys: string) => [...keys].reduce((text, key) => maskAmount(text + key, text), '');

test.each([
  ['85,000.00', '$85,000'],
  ['$850 000', '$850,000'],
  ['850k', '$850,000'],
  ['1.2m', '$1,200,000'],
  ['850000.50', '850000.50'],
  ['85000,50', '85000,50'],
])('pasting %s over an amount gives %s', (pasted, shown) => {
  expect(maskAmount(pasted, '')).toBe(shown);
  expect(maskAmount(pasted, '$777,777')).toBe(shown);
});

test.each([
  ['1250000', '$1,250,000'],
  ['850,000.00', '$850,000'],
  ['1.2m', '$1,200,000'],
  ['850 000', '$850,000'],
])('typing %s gives %s', (keys, shown) => {
  expect(settleAmount(typeOut(keys))).toBe(shown);
});

test('deleting regroups the digits, down to an empty field', () => {
  expect(maskAmount('$1,250,00', '$1,250,000')).toBe('$125,000');
  expect(maskAmount('$', '$1')).toBe('');
});
