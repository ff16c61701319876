import { sql, type SQL } from 'drizzle-orm';

/** Hours of the member's own day. */
export const MORNING = { from: 7, until: 12 };

/** Now if it is morning in that time zone, or else when the next morning begins. */
export function nextMorning(now: SQL, timeZone: SQL): SQL {
  const hours = (count: number): SQL => sql.raw(`interval '${count} hours'`);
  const day = sql`(${now} at time zone ${timeZone} + ${hours(24 - MORNING.until)})::date`;
  return sql`greatest(${now}, (${day} + ${hours(MORNING.from)}) at time zone ${timeZone})`;
}
