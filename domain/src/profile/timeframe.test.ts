import { afterEach, describe, expect, it, vi } from 'vitest';
import { fieldErrors } from '../api/errors';
import { todayIn } from '../values/dates';
import { hasLapsed, timeframeSchema, timeframeSchemaOn } from './timeframe';

function problems(earliest: unknown, latest: unknown, schema = timeframeSchema) {
  const { error } = schema.safeParse({ earliest, latest });
  return error ? fieldErrors(error) : {};
}

describe.each(['Australia/Sydney', 'Australia/Perth', 'UTC'])('a timeframe, on a machine set to %s', (zone) => {
  afterEach(() => void vi.unstubAllEnvs());

  it.each([
    ['a fortnight that loses an hour to daylight saving', '2027-09-26', '2027-10-10', '2027-10-09'],
    ['a fortnight that gains one', '2027-03-28', '2027-04-11', '2027-04-10'],
    ['24 months', '2027-03-15', '2029-03-15', '2029-03-16'],
    ['24 months from a leap day', '2028-02-29', '2030-02-28', '2030-03-01'],
  ])('can be %s, and not a day beyond', (_, earliest, allowed, refused) => {
    vi.stubEnv('TZ', zone);
    expect(problems(earliest, allowed)).toEqual({});
    expect(problems(earliest, refused)).toEqual({ latest: expect.stringMatching(/^Allow at (least|most)/) });
  });

  it("starts no sooner than today in the home's state", () => {
    vi.stubEnv('TZ', zone);
    const pastMidnightInSydney = new Date('2027-01-31T13:30:00Z');
    const from = (state: 'NSW' | 'WA') =>
      problems('2027-01-31', '2027-06-01', timeframeSchemaOn(todayIn(state, pastMidnightInSydney)));
    expect(from('WA')).toEqual({});
    expect(from('NSW')).toEqual({ earliest: 'This date is in the past. Choose 1 Feb 2027 or later.' });
  });
});

describe('a timeframe', () => {
  it('says so when latest is before earliest', () => {
    expect(problems('2027-06-01', '2027-05-31')).toEqual({
      latest: "Your latest date can't be before your earliest date.",
    });
  });

  it('names a date that is not real without judging the span', () => {
    expect(Object.keys(problems('2027-02-30', '2027-03-01'))).toEqual(['earliest']);
    expect(Object.keys(problems('', undefined, timeframeSchemaOn('2027-01-01'))).sort()).toEqual([
      'earliest',
      'latest',
    ]);
    expect(timeframeSchemaOn('2027-01-01').safeParse(null).success).toBe(false);
  });

  it('keeps saved dates that have since passed, but takes no new date in the past', () => {
    const schema = timeframeSchemaOn('2027-06-01', { earliest: '2027-01-01', latest: '2027-03-01' });
    expect(problems('2027-01-01', '2027-03-01', schema)).toEqual({});
    expect(problems('2027-01-01', '2027-06-01', schema)).toEqual({});
    expect(Object.keys(problems('2027-01-02', '2027-06-01', schema))).toEqual(['earliest']);
    expect(Object.keys(problems('2027-01-01', '2027-05-31', schema))).toEqual(['latest']);
  });

  it('lapses the day after its latest date', () => {
    expect(hasLapsed({ latest: '2027-03-01' }, '2027-03-01')).toBe(false);
    expect(hasLapsed({ latest: '2027-03-01' }, '2027-03-02')).toBe(true);
  });
});
