import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import {
  calendarDateSchema,
  dayNumber,
  formatDate,
  fromDayNumber,
  fromLocalDate,
  plusDays,
  plusMonths,
  todayIn,
  toLocalDate,
} from './dates';

const SEEDED = { seed: 20_270_106, numRuns: 200 };
const dates = fc.integer({ min: dayNumber('1920-01-01'), max: dayNumber('2099-12-31') }).map(fromDayNumber);

afterEach(() => vi.unstubAllEnvs());

describe.each(['Australia/Sydney', 'Australia/Lord_Howe', 'America/Los_Angeles'])('on a device in %s', (zone) => {
  test('a date survives a picker and its own printed form', () => {
    vi.stubEnv('TZ', zone);
    expect(new Date('2027-01-06').getTimezoneOffset()).not.toBe(0);
    fc.assert(
      fc.property(dates, (date) => {
        expect(fromLocalDate(toLocalDate(date))).toBe(date);
        expect(calendarDateSchema.parse(formatDate(date))).toBe(date);
      }),
      SEEDED,
    );
  });

  test('a date picked just after midnight is not a day early', () => {
    vi.stubEnv('TZ', zone);
    expect(fromLocalDate(new Date(2027, 2, 14, 0, 5))).toBe('2027-03-14');
  });

  test('a fortnight across daylight saving is 14 days', () => {
    vi.stubEnv('TZ', zone);
    expect(plusDays('2027-09-26', 14)).toBe('2027-10-10');
    expect(dayNumber('2027-10-10') - dayNumber('2027-09-26')).toBe(14);
  });
});

test.each([
  ['2027-01-31', 1, '2027-02-28'],
  ['2028-02-29', 24, '2030-02-28'],
  ['2027-11-15', 3, '2028-02-15'],
])('%s plus %d months is %s', (date, months, later) => expect(plusMonths(date, months)).toBe(later));

test('today depends on the state, daylight saving included', () => {
  const now = new Date('2027-01-06T13:15:00Z');
  expect([todayIn('NSW', now), todayIn('SA', now), todayIn('QLD', now), todayIn('WA', now)]).toEqual([
    '2027-01-07',
    '2027-01-06',
    '2027-01-06',
    '2027-01-06',
  ]);
  expect(todayIn('NSW', new Date('2027-07-06T13:15:00Z'))).toBe('2027-07-06');
});

describe('calendarDateSchema', () => {
  test.each([' 2027-03-14 ', '2027/3/14', '14/03/2027', '14.3.2027', '14th March 2027', 'Mar 14, 2027', '14-MAR-2027'])(
    'reads %j',
    (text) => expect(calendarDateSchema.parse(text)).toBe('2027-03-14'),
  );

  test.each(['2027-02-29', '31/04/2027', '14/03/27', '0000-01-01', '9999-01-01', 'soon', '', 20_270_314, null])(
    'refuses %j',
    (text) => expect(calendarDateSchema.safeParse(text).error?.issues[0]?.message).toMatch(/real date/),
  );

  test('asks about a date that reads both ways', () => {
    expect(calendarDateSchema.safeParse('03/04/2027').error?.issues[0]?.message).toMatch(/Spell out the month/);
    expect(calendarDateSchema.parse('04/04/2027')).toBe('2027-04-04');
  });
});
