import { expect, test } from 'vitest';
import { circleSettlementDate } from './circle';

test.each([
  ['2027-01-01', '2027-12-01', '2027-04-09'],
  ['2027-06-05', '2027-12-01', '2027-06-07'],
  ['2027-01-01', '2027-02-07', '2027-02-05'],
  ['2027-03-06', '2027-03-07', '2027-03-07'],
])('dates shared from %s to %s settle on %s', (from, to, expected) => {
  expect(circleSettlementDate({ from, to }, '2027-01-10')).toBe(expected);
});
