import { z } from 'zod';
import { personSchema, userSchema } from '../accounts/user';
import { instantSchema } from '../api/shapes';

/** Counting stops here, so that a count costs the same however long its queue is. */
export const QUEUE_COUNT_CAP = 100;

export const queueCountsSchema = z.object({
  verifications: z.number(),
  requests: z.number(),
  reports: z.number(),
  deletions: z.number(),
});
export type QueueCounts = z.infer<typeof queueCountsSchema>;

/** "7", or "99+" where counting stopped. */
export function formatQueueCount(count: number): string {
  return count < QUEUE_COUNT_CAP ? String(count) : `${QUEUE_COUNT_CAP - 1}+`;
}

export const MAX_MEMBER_SEARCH_LENGTH = 254;

/** What staff see of an account. */
export const memberRecordSchema = userSchema
  .pick({
    id: true,
    firstName: true,
    lastInitial: true,
    email: true,
    role: true,
    status: true,
    verificationStatus: true,
    createdAt: true,
  })
  .extend({ verificationLocked: z.boolean() });
export type MemberRecord = z.infer<typeof memberRecordSchema>;

/** The log holds ids. Names are looked up when it is read, and are null for anyone purged. */
export const auditEntrySchema = z.object({
  id: z.string(),
  action: z.string(),
  staff: personSchema.nullable(),
  member: personSchema.nullable(),
  recordId: z.string().nullable(),
  at: instantSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;
