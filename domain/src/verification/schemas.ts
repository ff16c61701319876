import { z } from 'zod';
import { personSchema, VERIFICATION_STATUSES } from '../accounts/user';
import { instantSchema } from '../api/shapes';
import { calendarDateSchema } from '../values/dates';
import { line } from '../values/text';

export const IDENTITY_IMAGES = ['idImage', 'selfie'] as const;
export type IdentityImage = (typeof IDENTITY_IMAGES)[number];

export const REVIEW_STATUSES = ['pending', 'verified', 'rejected'] as const;
export type ReviewStatus = (typeof REVIEW_STATUSES)[number];

const NAME_AS_ON_ID = 'Enter your full name as it appears on your ID.';

export const identityDetailsSchema = z.object({
  legalName: line(150, NAME_AS_ON_ID).regex(/\p{L}/u, NAME_AS_ON_ID),
  dob: calendarDateSchema,
});
export type IdentityDetails = z.output<typeof identityDetailsSchema>;

export const rejectionSchema = z.object({ reason: line(500, 'Give a reason. The member will read it.') });

/** One submission. */
export const verificationSchema = z.object({
  id: z.string(),
  userId: z.string(),
  legalName: z.string(),
  dob: z.string(),
  status: z.enum(REVIEW_STATUSES),
  reason: z.string().nullable(),
  submittedAt: instantSchema,
  reviewedAt: instantSchema.nullable(),
});
export type Verification = z.infer<typeof verificationSchema>;

/** Where a member stands, with the fields of their latest submission if they have made one. */
export const myVerificationSchema = verificationSchema.partial().extend({
  status: z.enum(VERIFICATION_STATUSES),
  attemptsLeft: z.number(),
  locked: z.boolean(),
});
export type MyVerification = z.infer<typeof myVerificationSchema>;

export const verificationReviewSchema = verificationSchema.extend({
  member: personSchema.extend({ email: z.string() }),
  reviewedBy: z.string().nullable(),
  /** The member's rejections since staff last unlocked them. */
  rejections: z.number(),
  /** Where staff fetch each image. Null once it has been destroyed. */
  idImageRef: z.string().nullable(),
  selfieRef: z.string().nullable(),
});
export type VerificationReview = z.infer<typeof verificationReviewSchema>;

/** A check in a list. Its legal name and birth date are read one check at a time, and each read is audited. */
export const queuedCheckSchema = verificationReviewSchema.omit({ legalName: true, dob: true });
export type QueuedCheck = z.infer<typeof queuedCheckSchema>;
