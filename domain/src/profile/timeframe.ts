import { z } from 'zod';
import { calendarDateSchema, formatDate, plusDays, plusMonths, type CalendarDate } from '../values/dates';
import { onceValid } from './crossChecks';

const MIN_TIMEFRAME_DAYS = 14;
export const MAX_TIMEFRAME_MONTHS = 24;

export interface Timeframe {
  earliest: CalendarDate;
  latest: CalendarDate;
}

function spanProblem({ earliest, latest }: Timeframe): string | undefined {
  const soonest = plusDays(earliest, MIN_TIMEFRAME_DAYS);
  const furthest = plusMonths(earliest, MAX_TIMEFRAME_MONTHS);
  if (latest < earliest) return "Your latest date can't be before your earliest date.";
  if (latest < soonest) return `Allow at least 2 weeks. Choose ${formatDate(soonest)} or later.`;
  if (latest > furthest)
    return `Allow at most ${MAX_TIMEFRAME_MONTHS} months. Choose ${formatDate(furthest)} or earlier.`;
  return undefined;
}

/** The rules that hold on any day. `timeframeSchemaOn` adds those that depend on the date. */
export const timeframeSchema = z
  .object({ earliest: calendarDateSchema, latest: calendarDateSchema }, 'Give your earliest and latest move dates.')
  .refine((timeframe) => spanProblem(timeframe) === undefined, {
    path: ['latest'],
    error: ({ input }) => spanProblem(input as Timeframe),
    when: onceValid('earliest', 'latest'),
  });

/** A date may be in the past only if it is the one already saved, so that time passing never blocks another edit. */
export function timeframeSchemaOn(today: CalendarDate, saved?: Timeframe): typeof timeframeSchema {
  const refusePast = (schema: typeof timeframeSchema, end: keyof Timeframe): typeof timeframeSchema =>
    schema.refine((timeframe) => timeframe[end] >= today || timeframe[end] === saved?.[end], {
      path: [end],
      error: `This date is in the past. Choose ${formatDate(today)} or later.`,
      when: onceValid(end),
    });
  return refusePast(refusePast(timeframeSchema, 'earliest'), 'latest');
}

/** Once the latest date has passed, the profile is incomplete and leaves matching. */
export function hasLapsed(timeframe: Pick<Timeframe, 'latest'>, today: CalendarDate): boolean {
  return timeframe.latest < today;
}
