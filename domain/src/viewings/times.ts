import { format } from 'date-fns/format';
import { z } from 'zod';
import { DAY_MS, toLocalDate, wallTimeIn, type WallTime } from '../values/dates';
import { lenient } from '../values/text';

const twoDigits = (value: number): string => String(value).padStart(2, '0');

const asIfUtc = ({ date, time }: WallTime): number => Date.parse(`${date}T${time}:00Z`);

/** The moments at which a zone's clocks show this: none if daylight saving skips it, and two if it repeats it. */
export function momentsOf(wall: WallTime, timeZone: string): Date[] {
  const shown = asIfUtc(wall);
  const offsetAt = (ms: number): number => asIfUtc(wallTimeIn(timeZone, new Date(ms))) - ms;
  const offsets = new Set([offsetAt(shown - DAY_MS), offsetAt(shown + DAY_MS)]);
  return [...offsets].filter((offset) => offsetAt(shown - offset) === offset).map((offset) => new Date(shown - offset));
}

/** "2:30 pm" */
export function formatTimeOfDay(time: string): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'am' : 'pm'}`;
}

/** "Sat 16 Jan, 2:30 pm" */
export function formatWallTime({ date, time }: WallTime): string {
  return `${format(toLocalDate(date), 'EEE d MMM')}, ${formatTimeOfDay(time)}`;
}

const NOT_A_TIME = 'Enter a time, like 2:30 pm.';
const TYPED_TIME = /^(\d{1,2})(?:[:.]?([0-5]\d)(?::00)?)? ?(?:([ap])\.? ?m\.?)?$/;

function readTime(text: string, refuse: (message: string) => never): string {
  const tidied = text.replace(/\s+/g, ' ').trim().toLowerCase();
  if (/^(12 )?(noon|midday)$/.test(tidied)) return '12:00';
  const [, hourText, minutes, half] = TYPED_TIME.exec(tidied) ?? [];
  if (!hourText) return text;

  const hour = Number(hourText);
  const isOnTwelveHourClock = hour >= 1 && hour <= 12;
  if (half && !isOnTwelveHourClock) return text;
  // "09:30" and "10:30" are the 24-hour clock, as a time picker gives it.
  if (!half && isOnTwelveHourClock && !(hourText.length === 2 && minutes))
    return refuse(`"${text.trim()}" could be morning or afternoon. Add am or pm.`);
  return `${twoDigits(half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour)}:${minutes ?? '00'}`;
}

/** `HH:mm`, also when it is typed as "2.30pm" or "2 PM". */
export const timeOfDaySchema = lenient(z.iso.time({ precision: -1, error: NOT_A_TIME }), readTime);
