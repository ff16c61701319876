import { z } from 'zod';
import { personSchema } from '../accounts/user';
import { idSchema, instantSchema } from '../api/shapes';
import { messageSchema } from '../chat/message';
import { exactText } from '../values/text';
import { listingSchema } from './listing';
import { memberRecordSchema } from './staff';

export const REPORT_STATUSES = ['open', 'actioned', 'dismissed'] as const;
export type ReportStatus = (typeof REPORT_STATUSES)[number];

export const MAX_REPORT_LENGTH = 2000;

const SAY_WHAT_HAPPENED = 'Tell us what happened.';
const reportReasonSchema = exactText(MAX_REPORT_LENGTH, SAY_WHAT_HAPPENED).trim().min(1, SAY_WHAT_HAPPENED);

export const newReportSchema = z
  .object({ reportedId: idSchema.nullish(), conversationId: idSchema.nullish(), reason: reportReasonSchema })
  .refine((report) => report.reportedId ?? report.conversationId, {
    path: ['reportedId'],
    error: 'Name the member or the conversation that you are reporting.',
  });
export type NewReport = z.output<typeof newReportSchema>;

/** The reporter and their words are null once they have been purged. */
export const reportSchema = z.object({
  id: z.string(),
  reporterId: z.string().nullable(),
  reportedId: z.string(),
  conversationId: z.string().nullable(),
  reason: z.string().nullable(),
  status: z.enum(REPORT_STATUSES),
  createdAt: instantSchema,
});
export type Report = z.infer<typeof reportSchema>;

export const reportReviewSchema = reportSchema.extend({
  reporter: personSchema.nullable(),
  reported: memberRecordSchema.pick({
    id: true,
    firstName: true,
    lastInitial: true,
    role: true,
    status: true,
    suspendedAt: true,
  }),
  /** Staff may read the conversation and Connect notes only while the report is open or the suspension that closed it lasts. */
  hasEvidence: z.boolean(),
});
export type ReportReview = z.infer<typeof reportReviewSchema>;

export const reportFileSchema = reportReviewSchema.extend(listingSchema.shape);
export type ReportFile = z.infer<typeof reportFileSchema>;

export const evidenceSchema = messageSchema.pick({ seq: true, senderId: true, text: true, sentAt: true }).extend({
  /** What the sender wrote in an offer, for a message that is one. */
  offer: z
    .object({ amountAud: z.number().nullable(), conditions: z.string().nullable(), swapNote: z.string().nullable() })
    .nullable(),
});
export type Evidence = z.infer<typeof evidenceSchema>;

/** What the reported member wrote to the reporter with a Connect. */
export const reportedNoteSchema = z.object({ id: z.string(), text: z.string(), sentAt: instantSchema });
export type ReportedNote = z.infer<typeof reportedNoteSchema>;

/** Someone I have connected with. It never says whether either of us has blocked the other. */
export const pastConnectionSchema = z.object({
  conversationId: z.string(),
  memberId: z.string(),
  /** Null for a former member, who can be reported until they are purged. */
  member: personSchema.nullable(),
  connectedAt: instantSchema,
});
export type PastConnection = z.infer<typeof pastConnectionSchema>;
