import { z } from 'zod';
import { personSchema, userSchema } from '../accounts/user';
import { instantSchema } from '../api/shapes';
import { listingSchema } from './listing';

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

/** In the order of a move. */
export const TOTALS = ['members', 'profiles', 'verified', 'connections', 'offers', 'sales', 'moves'] as const;

export const totalsSchema = z.object({
  members: z.number(),
  profiles: z.number(),
  verified: z.number(),
  connections: z.number(),
  offers: z.number(),
  /** Active or settled. */
  sales: z.number(),
  /** Homes whose owners have said that they moved out. */
  moves: z.number(),
  countedAt: instantSchema,
});
export type Totals = z.infer<typeof totalsSchema>;

export const MAX_MEMBER_SEARCH_LENGTH = 254;

/** What staff see of an account. */
export const memberRecordSchema = userSchema
  .pick({
    id: true,
    firstName: true,
    lastInitial: true,
    email: true,
    emailConfirmed: true,
    role: true,
    status: true,
    verificationStatus: true,
    createdAt: true,
  })
  .extend({ verificationLocked: z.boolean(), suspendedAt: instantSchema.nullable() });
export type MemberRecord = z.infer<typeof memberRecordSchema>;

export const memberFileSchema = memberRecordSchema.extend(listingSchema.shape);

/** The log holds ids. Names are looked up when it is read, and are null for anyone purged. */
export const auditEntrySchema = z.object({
  id: z.string(),
  action: z.string(),
  staff: personSchema.extend({ email: z.string() }).nullable(),
  /** The same in all of one staff member's entries, also once they have been purged. */
  staffRef: z.string().nullable(),
  member: personSchema.nullable(),
  recordId: z.string().nullable(),
  at: instantSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;
