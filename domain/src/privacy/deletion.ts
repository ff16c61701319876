import { z } from 'zod';
import { personSchema } from '../accounts/user';
import { instantSchema } from '../api/shapes';
import { DAY_MS } from '../values/dates';

/** Counted from the request. The longest hold and the life of a backup together stay inside the promise. */
export const DELETION_DAYS = { purge: 7, longestHold: 21, backups: 7, promised: 30 } as const;

/** When a member's records are erased. An open report about them holds it, but never past the longest hold. */
export function purgeDate(requestedAt: Date, hasOpenReport = false): Date {
  return new Date(requestedAt.getTime() + (hasOpenReport ? DELETION_DAYS.longestHold : DELETION_DAYS.purge) * DAY_MS);
}

export const DELETION_STATUSES = ['waiting', 'purged'] as const;

/** A request and, once purged, its receipt. */
export const deletionSchema = z.object({
  id: z.string(),
  requestedAt: instantSchema,
  purgeAt: instantSchema,
  purgedAt: instantSchema.nullable(),
});
export type Deletion = z.infer<typeof deletionSchema>;

export const queuedDeletionSchema = deletionSchema.extend({
  /** Null once their records have been erased. */
  member: personSchema.nullable(),
  heldByReport: z.boolean(),
});
export type QueuedDeletion = z.infer<typeof queuedDeletionSchema>;
