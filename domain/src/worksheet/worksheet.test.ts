import { expect, test } from 'vitest';
import {
  BLANK_WORKSHEET,
  changeWorksheet,
  figuresFor,
  MAX_WORKSHEET_PURCHASES,
  sumWorksheet,
  worksheetFiguresSchema,
} from './worksheet';

const TYPED = {
  salePriceAud: '$1.2m',
  loanOwingAud: '150,000.00',
  sellingCostsAud: '0',
  purchasePriceAud: '850k',
  dutyAud: '33 000',
  feesAud: ' ',
};
const sums = (change = {}) => sumWorksheet(worksheetFiguresSchema.parse({ ...TYPED, ...change }));

test('it ends in an amount left over or to find, and names what was left blank', () => {
  expect(sums()).toEqual({
    fromSaleAud: 1_050_000,
    toBuyAud: 883_000,
    outcome: 'leftOver',
    outcomeAud: 167_000,
    blanks: ['feesAud'],
  });
  expect(sums({ feesAud: '167,000' })).toMatchObject({ outcome: 'leftOver', outcomeAud: 0, blanks: [] });
  expect(sums({ sellingCostsAud: 167_001 })).toMatchObject({ outcome: 'toFind', outcomeAud: 1 });
  expect(sums({ loanOwingAud: '1.3m' })).toMatchObject({ fromSaleAud: -100_000, outcomeAud: 983_000 });
  expect(sums({ purchasePriceAud: '' })).toBeNull();
});

test('a figure that is not an amount is refused, never counted as nothing', () => {
  for (const dutyAud of ['4%', '-500', 'about 30k', 1.5])
    expect(worksheetFiguresSchema.safeParse({ ...TYPED, dutyAud }).error?.issues[0]?.path).toEqual(['dutyAud']);
});

test('each home has its own purchase figures, and the longest unused make way', () => {
  let sheet = changeWorksheet(BLANK_WORKSHEET, { homeId: 'first', loanOwingAud: 5, dutyAud: 10 });
  sheet = changeWorksheet(sheet, { homeId: 'second', feesAud: 20 });
  expect(figuresFor(sheet, 'first')).toMatchObject({ loanOwingAud: 5, dutyAud: 10, feesAud: null });
  expect(figuresFor(sheet, 'second')).toMatchObject({ loanOwingAud: 5, dutyAud: null, feesAud: 20 });

  for (let home = 1; home < MAX_WORKSHEET_PURCHASES; home++)
    sheet = changeWorksheet(sheet, { homeId: String(home), dutyAud: 0 });
  expect([figuresFor(sheet, 'first').dutyAud, figuresFor(sheet, 'second').feesAud]).toEqual([null, 20]);
});
