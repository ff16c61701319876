import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isEditOf, sentencesOf } from './carriedWords';

const ORIGINAL = 'Subject to sale of 12 Smith St, as Bob is unwell.';

test('sentences join back into their text, and an amount is not split', () => {
  const text = 'Up to $1.2m.  Shed stays; pool fenced!\n- Pest report\n\nThanks';
  expect(sentencesOf(text)).toEqual([
    'Up to $1.2m.  ',
    'Shed stays; ',
    'pool fenced!\n',
    '- Pest report\n\n',
    'Thanks',
  ]);
});

test.each([ORIGINAL, 'Subject to finance', 'Zq81xkTw'])('no change of one character disguises %j', (original) => {
  const edits = fc.tuple(fc.nat(original.length - 1), fc.nat(1), fc.constantFrom('', 'x', '7', ' ', '.', 'É'));
  const isCaught = ([at, removed, added]: [number, number, string]) =>
    isEditOf(original, original.slice(0, at) + added + original.slice(at + removed));
  fc.assert(fc.property(edits, isCaught), { seed: 1, numRuns: 300 });
});

test.each([
  'SUBJECT TO SALE OF 14 SMITH ST',
  'As Bob is unwell, 12 Smith Street must sell first.',
  'Happy to wait for 12 Smith St, but the shed, pots, curtains, dishwasher and pool fence all stay.',
  'Bob unwell',
])('%j is an edit', (sentence) => expect(isEditOf(ORIGINAL, sentence)).toBe(true));

test.each(['Subject to finance.', 'The shed stays.', 'Settlement is to be within 60 days of the sale.', '👍'])(
  '%j is written afresh',
  (sentence) => expect(isEditOf(ORIGINAL, sentence)).toBe(false),
);
