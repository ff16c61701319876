import type { CalendarDate } from '../values/dates';

export const MINIMUM_AGE = 18;
export const MAX_REJECTIONS = 3;

/** Why this birth date cannot be accepted, if it can't. Someone born on 29 February comes of age on 1 March. */
export function birthDateProblem(dob: CalendarDate, today: CalendarDate): string | undefined {
  if (dob > today) return 'This date is in the future. Check the year.';
  const comingOfAge = `${Number(dob.slice(0, 4)) + MINIMUM_AGE}${dob.slice(4)}`;
  return comingOfAge > today ? `You must be ${MINIMUM_AGE} or over to join.` : undefined;
}

/** `rejections` counts those since staff last unlocked the member. */
export function attemptsLeft(rejections: number): number {
  return Math.max(0, MAX_REJECTIONS - rejections);
}
