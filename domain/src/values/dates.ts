import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { z } from 'zod';
import { STATE_TIME_ZONES, type State } from './states';
import { lenient } from './text';

/** A day on the calendar as `YYYY-MM-DD`, with no time or zone. These sort as text. */
export type CalendarDate = string;

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

/** Days since 1970. Differences between these are untouched by daylight saving. */
export function dayNumber(date: CalendarDate): number {
  return Date.parse(date) / DAY_MS;
}

export function fromDayNumber(day: number): CalendarDate {
  return new Date(day * DAY_MS).toISOString().slice(0, 10);
}

export function plusDays(date: CalendarDate, days: number): CalendarDate {
  return fromDayNumber(dayNumber(date) + days);
}

export function plusMonths(date: CalendarDate, months: number): CalendarDate {
  return fromLocalDate(addMonths(toLocalDate(date), months));
}

/** Noon on this device, for date pickers and formatting. */
export function toLocalDate(date: CalendarDate): Date {
  return new Date(`${date}T12:00:00`);
}

/** Reads local fields: `toISOString()` would be a day early on an Australian morning. */
export function fromLocalDate(date: Date): CalendarDate {
  return format(date, 'yyyy-MM-dd');
}

/** "6 Jan 2027" */
export function formatDate(date: CalendarDate): string {
  return format(toLocalDate(date), 'd MMM yyyy');
}

/** What a clock on the wall shows. It names a moment only together with a zone. */
export interface WallTime {
  date: CalendarDate;
  /** `HH:mm`, on the 24-hour clock. */
  time: string;
}

const clocks = new Map<string, Intl.DateTimeFormat>();

/** The clock in an IANA zone at this moment. Hermes names no offsets, so the digits are read from formatted text. */
export function wallTimeIn(timeZone: string, moment: Date): WallTime {
  const clock =
    clocks.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    });
  clocks.set(timeZone, clock);
  const [month, day, year, hour, minute] = clock.format(moment).split(/\D+/);
  // This format calls midnight 24.
  return { date: `${year}-${month}-${day}`, time: `${String(Number(hour) % 24).padStart(2, '0')}:${minute}` };
}

/** A member's "today" is today in the state of their home. */
export function todayIn(state: State, now: Date): CalendarDate {
  return wallTimeIn(STATE_TIME_ZONES[state], now).date;
}

const MONTHS = 'january february march april may june july august september october november december'.split(' ');
const NOT_A_DATE = 'Enter a real date, like 14 March 2027.';

function readDate(text: string, refuse: (message: string) => never): string {
  const parts = text
    .toLowerCase()
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .trim()
    .split(/[\s,./-]+/);
  if (parts.length !== 3) return text;

  const monthOf = (part: string): number => MONTHS.findIndex((name) => part.length >= 3 && name.startsWith(part)) + 1;
  const [first = '', second = '', third = ''] = parts;
  const isYearFirst = /^\d{4}$/.test(first);
  const [year, month, day] = isYearFirst ? parts : monthOf(first) ? [third, first, second] : [third, second, first];
  const readsBothWays = !isYearFirst && Number(first) <= 12 && Number(second) <= 12 && Number(first) !== Number(second);
  if (readsBothWays) return refuse(`"${text.trim()}" could be day first or month first. Spell out the month.`);

  const monthNumber = String(monthOf(month ?? '') || month);
  return `${year}-${monthNumber.padStart(2, '0')}-${day?.padStart(2, '0')}`;
}

/** A calendar date, also when it is spelled "14 March 2027" or "14/03/2027". */
export const calendarDateSchema = lenient(
  z.iso
    .date({ error: NOT_A_DATE, abort: true })
    .refine((date) => date >= '1900' && date < '2200', { error: NOT_A_DATE, abort: true }),
  readDate,
);
