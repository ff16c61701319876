import { expect, test } from 'vitest';
import { birthDateProblem } from './rules';

test.each([
  ['2009-01-06', '2027-01-06', undefined],
  ['2009-01-07', '2027-01-06', 'You must be 18 or over to join.'],
  ['2008-02-29', '2026-02-28', 'You must be 18 or over to join.'],
  ['2008-02-29', '2026-03-01', undefined],
  ['2053-04-18', '2027-01-06', 'This date is in the future. Check the year.'],
])('born %s, on %s: %s', (dob, today, problem) => {
  expect(birthDateProblem(dob, today)).toBe(problem);
});
