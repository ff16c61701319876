import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MINUTE_MS } from '../values/dates';
import { wallTimeIn } from '../values/dates';
import { momentsOf, timeOfDaySchema } from './times';
import { clashingViewings, formatViewingTime, viewingStart, viewingStatusAt, type Viewing } from './viewing';
import { timeZoneOf, zoneLabel } from './zones';

describe('the clock at a home', () => {
  test.each([
    ['Fremantle', 'WA', '6160', '02:00', '02:00', 'Perth time'],
    ['Norseman', 'WA', '6443', '02:00', '02:00', 'Perth time'],
    ['Eucla', 'WA', '6443', '01:15', '01:15', 'Eucla time'],
    ['Christmas Island', 'WA', '6798', '03:00', '03:00', 'Christmas Island time'],
    ['Coolangatta', 'QLD', '4225', '00:00', '00:00', 'Brisbane time'],
    ['Tweed Heads', 'NSW', '2485', '23:00', '00:00', 'Sydney time'],
    ['Broken Hill', 'NSW', '2880', '23:30', '00:30', 'Broken Hill time'],
    ['Silverton', 'NSW', '2880', '23:30', '00:30', 'Broken Hill time'],
    ['Mutawintji', 'NSW', '2880', '23:00', '00:00', 'Sydney time'],
    ['Tibooburra', 'NSW', '2880', '23:00', '00:00', 'Sydney time'],
    ['Lord Howe Island', 'NSW', '2898', '23:00', '23:30', 'Lord Howe Island time'],
    ['Norfolk Island', 'NSW', '2899', '22:00', '23:00', 'Norfolk Island time'],
    ['Darwin', 'NT', '0800', '00:30', '00:30', 'Darwin time'],
  ] as const)('10 am in %s %s %s is %s UTC in summer and %s in winter', (suburb, state, postcode, ...expected) => {
    const zone = timeZoneOf({ suburb, state, postcode });
    const inUtc = (date: string) => momentsOf({ date, time: '10:00' }, zone)[0]!.toISOString().slice(11, 16);
    expect([inUtc('2027-01-16'), inUtc('2027-07-16'), zoneLabel(zone)]).toEqual(expected);
  });

  test('every moment is among those that its wall time stands for, around the changes too', () => {
    const zones = fc.constantFrom('Australia/Sydney', 'Australia/Lord_Howe', 'Australia/Adelaide', 'Australia/Perth');
    const days = fc.constantFrom('2027-04-03', '2027-10-02', '2027-12-31');
    const check = (zone: string, day: string, minutes: number) => {
      const moment = new Date(Date.parse(day) + minutes * MINUTE_MS);
      expect(momentsOf(wallTimeIn(zone, moment), zone)).toContainEqual(moment);
    };
    fc.assert(fc.property(zones, days, fc.nat(2 * 24 * 60), check), { seed: 15, numRuns: 500 });
  });
});

describe('choosing a time', () => {
  const start = (date: string, time: string, zone = 'Australia/Sydney', now = '2027-03-30T02:00:00Z') => {
    const result = viewingStart({ date, time }, zone, new Date(now));
    return result.ok ? result.startsAt.toISOString() : `${result.field}: ${result.message}`;
  };

  test('daylight saving moves the moment, and a time that it skips or repeats is refused', () => {
    const september = '2027-09-30T00:00:00Z';
    expect(start('2027-04-03', '10:00')).toBe('2027-04-02T23:00:00.000Z');
    expect(start('2027-04-04', '10:00')).toBe('2027-04-04T00:00:00.000Z');
    expect(start('2027-04-04', '02:30')).toMatch(/^time: .*2:30 am comes twice/);
    expect(start('2027-04-04', '02:30', 'Australia/Brisbane')).toBe('2027-04-03T16:30:00.000Z');
    expect(start('2027-10-03', '02:30', 'Australia/Sydney', september)).toMatch(/^time: .*skip 2:30 am/);
    // Lord Howe's clocks move by half an hour.
    expect(start('2027-10-03', '02:15', 'Australia/Lord_Howe', september)).toMatch(/skip/);
    expect(start('2027-10-03', '02:30', 'Australia/Lord_Howe', september)).toBe('2027-10-02T15:30:00.000Z');
  });

  test('past and far ahead are judged by the clock at the home', () => {
    expect(start('2027-03-30', '11:00')).toBe('time: It is already 1:00 pm at the home. Choose a later time.');
    expect(start('2027-03-30', '11:00', 'Australia/Perth')).toBe('2027-03-30T03:00:00.000Z');
    expect(start('2027-03-29', '23:00')).toMatch(/^date: That day has passed/);
    expect(start('2027-09-27', '10:00')).toMatch(/^date: .*180 days/);
  });

  test.each([
    ['14:30', ['14:30', '2:30 pm', ' 2.30PM ', '230pm', '2:30 p.m.', '1430', '14:30:00']],
    ['09:00', ['09:00', '9am', '9 AM', '0900']],
    ['12:00', ['12pm', 'noon', '12:00']],
    ['00:15', ['12:15 am', '00:15']],
  ])('%s as people type it', (time, typed) => {
    expect(typed.map((text) => timeOfDaySchema.parse(text))).toEqual(typed.map(() => time));
  });

  test('an unclear time is refused with its cause', () => {
    const causeOf = (text: string) => timeOfDaySchema.safeParse(text).error?.issues[0]?.message;
    for (const text of ['2:30', '3', '10']) expect(causeOf(text)).toMatch(/morning or afternoon/);
    for (const text of ['', '24:00', '13pm', '10:60', 'soon']) expect(causeOf(text)).toMatch(/^Enter a time/);
  });
});

describe('a viewing', () => {
  const at = (time: string) => `2027-01-16T${time}:00.000Z`;
  const viewing = (id: string, time: string, status = 'confirmed') => ({ id, status, startsAt: at(time) }) as Viewing;

  test('lapses at its start if unanswered, and is past at its end if confirmed', () => {
    const statusesAt = (time: string) =>
      ['proposed', 'confirmed'].map((status) => viewingStatusAt(viewing('', '02:00', status), new Date(at(time))));
    expect(['01:59', '02:00', '02:30'].map(statusesAt)).toEqual([
      ['proposed', 'confirmed'],
      ['lapsed', 'confirmed'],
      ['lapsed', 'past'],
    ]);
  });

  test('clashes with the others that start within the hour and are still on', () => {
    const planned = viewing('itself', '02:00');
    const mine = [planned, viewing('early', '01:00'), viewing('close', '01:01'), viewing('asked', '02:30', 'proposed')];
    const clashes = clashingViewings([...mine, viewing('off', '02:00', 'cancelled')], planned, new Date(at('00:00')));
    expect(clashes.map(({ id }) => id)).toEqual(['close', 'asked']);
  });

  test('is written in the zone of the home', () => {
    const text = formatViewingTime({ startsAt: at('13:35'), timeZone: 'Australia/Broken_Hill' });
    expect(text).toBe('Sun 17 Jan, 12:05 am Broken Hill time');
  });
});
