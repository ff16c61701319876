import { z } from 'zod';
import { personSchema } from '../accounts/user';
import { instantSchema } from '../api/shapes';
import { homeFactsSchema } from '../profile/property';
import { DAY_MS, MINUTE_MS, wallTimeIn, type WallTime } from '../values/dates';
import { formatTimeOfDay, formatWallTime, momentsOf } from './times';
import { zoneLabel } from './zones';

export const VIEWING_MINUTES = 30;
/** Two viewings that start closer together than this leave too little time to get from one to the other. */
const CLASH_MINUTES = 60;
const MAX_DAYS_TO_VIEWING = 180;

export const VIEWING_ROLES = ['owner', 'visitor'] as const;
export type ViewingRole = (typeof VIEWING_ROLES)[number];

export const STORED_VIEWING_STATUSES = ['proposed', 'confirmed', 'cancelled'] as const;
/** The clock makes a proposed viewing `lapsed` when it would have begun, and a confirmed one `past` when it ends. */
const VIEWING_STATUSES = [...STORED_VIEWING_STATUSES, 'lapsed', 'past'] as const;
export type ViewingStatus = (typeof VIEWING_STATUSES)[number];

export const viewedHomeSchema = homeFactsSchema.pick({ type: true, suburb: true, state: true });
export type ViewedHome = z.infer<typeof viewedHomeSchema>;

/** A viewing as one of its two members sees it. It never holds the address, which is one of the shared details. */
export const viewingSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  homeId: z.string(),
  /** Null once its owner has asked for deletion. */
  home: viewedHomeSchema.nullable(),
  /** My part in it. */
  role: z.enum(VIEWING_ROLES),
  /** Null means "Former member". */
  other: personSchema.nullable(),
  startsAt: instantSchema,
  /** The IANA zone of the home. */
  timeZone: z.string(),
  status: z.enum(VIEWING_STATUSES),
  /** Who proposed the present time. */
  proposedBy: z.enum(VIEWING_ROLES),
  /** Null unless a member cancelled it. */
  cancelledBy: z.enum(VIEWING_ROLES).nullable(),
  /** Goes up with every change. Send it back, so that nobody answers a time they have not seen. */
  version: z.number(),
});
export type Viewing = z.infer<typeof viewingSchema>;

interface Timed {
  status: ViewingStatus;
  startsAt: string | Date;
}

export function viewingEnd({ startsAt }: Pick<Timed, 'startsAt'>): Date {
  return new Date(new Date(startsAt).getTime() + VIEWING_MINUTES * MINUTE_MS);
}

export function viewingStatusAt(viewing: Timed, now: Date): ViewingStatus {
  if (viewing.status === 'proposed' && new Date(viewing.startsAt) <= now) return 'lapsed';
  if (viewing.status === 'confirmed' && viewingEnd(viewing) <= now) return 'past';
  return viewing.status;
}

export function isUpcoming(viewing: Timed, now: Date): boolean {
  return ['proposed', 'confirmed'].includes(viewingStatusAt(viewing, now));
}

/** Those of my viewings that start too close to this one. */
export function clashingViewings(mine: Viewing[], planned: { id?: string; startsAt: string }, now: Date): Viewing[] {
  const isClose = ({ startsAt }: Viewing): boolean =>
    Math.abs(Date.parse(startsAt) - Date.parse(planned.startsAt)) < CLASH_MINUTES * MINUTE_MS;
  return mine.filter((viewing) => viewing.id !== planned.id && isUpcoming(viewing, now) && isClose(viewing));
}

/** "Sat 16 Jan, 2:30 pm Perth time" */
export function formatViewingTime({ startsAt, timeZone }: Pick<Timed, 'startsAt'> & { timeZone: string }): string {
  return `${formatWallTime(wallTimeIn(timeZone, new Date(startsAt)))} ${zoneLabel(timeZone)}`;
}

export type ViewingStart = { ok: true; startsAt: Date } | { ok: false; field: keyof WallTime; message: string };

/** The moment that a date and time at the home stand for, or why no viewing can start then. */
export function viewingStart(wall: WallTime, timeZone: string, now: Date): ViewingStart {
  const refuse = (field: keyof WallTime, message: string): ViewingStart => ({ ok: false, field, message });
  const today = wallTimeIn(timeZone, now);
  if (wall.date < today.date) return refuse('date', 'That day has passed. Choose a later one.');

  const [startsAt, repeat] = momentsOf(wall, timeZone);
  const time = formatTimeOfDay(wall.time);
  if (!startsAt) return refuse('time', `Clocks go forward that night and skip ${time}. Choose another time.`);
  if (repeat) return refuse('time', `Clocks go back that night, so ${time} comes twice. Choose another time.`);
  if (startsAt <= now)
    return refuse('time', `It is already ${formatTimeOfDay(today.time)} at the home. Choose a later time.`);
  if (startsAt.getTime() - now.getTime() > MAX_DAYS_TO_VIEWING * DAY_MS)
    return refuse('date', `Choose a day in the next ${MAX_DAYS_TO_VIEWING} days.`);
  return { ok: true, startsAt };
}
