import { expect, test } from 'vitest';
import { valueBandOf } from '../values/money';
import { areOppositeMoves, moneyGap, moveDirection, ownDirection, questionsToAsk } from './suitability';

const house = (beds: number) => ({ type: 'house', beds }) as const;
const LAND = { type: 'land', beds: 0 } as const;

test.each([
  [house(4), house(2), 'downsizing'],
  [house(2), house(3), 'upsizing'],
  [house(3), house(3), 'similar'],
  [LAND, house(3), 'landToHome'],
  [house(3), LAND, 'homeToLand'],
  [LAND, LAND, 'similar'],
])('from %o to %o is %s', (from, to, direction) => {
  expect(moveDirection(from, to)).toBe(direction);
});

test("a member's own direction compares their bedrooms with the whole range that they want", () => {
  const wanted = { types: ['unit', 'land'], bedsMin: 2, bedsMax: 3 } as const;
  const directions = [house(1), house(2), house(3), house(4), LAND].map((home) => ownDirection(home, wanted));
  expect(directions).toEqual(['upsizing', 'similar', 'similar', 'downsizing', 'landToHome']);
  expect(ownDirection(house(4), { types: ['land'], bedsMin: 0, bedsMax: 0 })).toBe('homeToLand');
});

test('only moves that mirror each other are opposite', () => {
  expect(areOppositeMoves('downsizing', 'upsizing')).toBe(true);
  expect(areOppositeMoves('homeToLand', 'landToHome')).toBe(true);
  expect(areOppositeMoves('similar', 'similar')).toBe(false);
  expect(areOppositeMoves('upsizing', 'upsizing')).toBe(false);
});

test.each([
  [1_200_000, { kind: 'freesUp', fromAud: 300_000, toAud: 400_000 }],
  [900_000, { kind: 'freesUp', fromAud: 0, toAud: 100_000 }],
  [830_000, { kind: 'eitherWay', freesUpToAud: 30_000, costsUpToAud: 70_000 }],
  [650_000, { kind: 'costsMore', fromAud: 150_000, toAud: 250_000 }],
])('from a home worth %d to one in the $800k band', (myValueAud, gap) => {
  expect(moneyGap(myValueAud, valueBandOf(845_000))).toEqual(gap);
});

test('questions fit the direction and the type of home', () => {
  expect(questionsToAsk('downsizing', 'apartment')).toEqual(expect.arrayContaining(['stairs', 'strataFees']));
  expect(questionsToAsk('upsizing', 'house')).toEqual(['roomToGrow', 'runningCosts', 'bridgingFinance']);
  expect(questionsToAsk('similar', 'land')).toEqual(['services', 'buildingRules']);
});
