import { z } from 'zod';
import { unlessFormer } from '../accounts/formerMember';
import { personSchema, type User, type UserStatus } from '../accounts/user';
import { instantSchema } from '../api/shapes';
import { homeSummarySchema } from '../profile/homeSummary';
import { messageSchema } from './message';

/** `memberUnavailable` keeps a suspension private, and ends when it is lifted. */
export const READ_ONLY_REASONS = ['formerMember', 'memberUnavailable'] as const;
export type ReadOnlyReason = (typeof READ_ONLY_REASONS)[number];

/** Pausing leaves matching and keeps chats. */
export const CHATTING_STATUSES: readonly UserStatus[] = ['active', 'paused'];

/** Why nothing can be sent to this member, if so. A purged member is passed as nothing. */
export function readOnlyReasonFor(
  other: Pick<User, 'status' | 'verificationStatus'> | null | undefined,
): ReadOnlyReason | null {
  const member = unlessFormer(other);
  if (!member) return 'formerMember';
  const canChat = CHATTING_STATUSES.includes(member.status) && member.verificationStatus === 'verified';
  return canChat ? null : 'memberUnavailable';
}

const waitingOfferSchema = z.object({
  id: z.string(),
  /** Whether it waits for my answer, or for theirs. */
  isForMe: z.boolean(),
  amountAud: z.number(),
  expiresAt: instantSchema,
});
export type WaitingOffer = z.infer<typeof waitingOfferSchema>;

/** A conversation as one of its two members sees it. A former member's name, home and ids are null or left out. */
export const conversationSchema = z.object({
  id: z.string(),
  matchId: z.string().nullable(),
  participantIds: z.array(z.string()),
  /** Null means "Former member". */
  other: personSchema.nullable(),
  pinnedPropertyId: z.string().nullable(),
  /** It may be either member's home. */
  pinnedProperty: homeSummarySchema.nullable(),
  /** The home that is not pinned. */
  otherProperty: homeSummarySchema.nullable(),
  lastMessage: messageSchema.nullable(),
  /** When the two connected, until there is a message. */
  lastMessageAt: instantSchema,
  /** The open offer that waits for me, or else mine that waits for them. */
  waitingOffer: waitingOfferSchema.nullable(),
  lastSeq: z.number(),
  unreadCount: z.number(),
  /** I have read every message up to this seq. */
  readSeq: z.number(),
  /** They have read every message up to this seq. */
  otherReadSeq: z.number(),
  /** Null while messages and offers can be sent. */
  readOnlyReason: z.enum(READ_ONLY_REASONS).nullable(),
});
export type Conversation = z.infer<typeof conversationSchema>;
