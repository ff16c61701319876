import { z } from 'zod';
import { userSchema } from '../accounts/user';
import { instantSchema } from '../api/shapes';
import { messageSchema } from '../chat/message';
import { circleRecordsSchema } from '../circles/routes';
import { typedDetailsSchema } from '../details/details';
import { photoRemovalSchema } from '../moderation/listing';
import { reportSchema } from '../moderation/reports';
import { noticeRecordSchema } from '../notices/routes';
import { offerHomeSchema, offerSchema } from '../offers/offer';
import { profileSchema } from '../profile/profile';
import { saleSchema } from '../sales/sale';
import { settlementAgentSchema } from '../team/contacts';
import { teamRequestSchema } from '../team/requests';
import { verificationSchema } from '../verification/schemas';
import { viewingSchema } from '../viewings/viewing';
import { worksheetSchema } from '../worksheet/worksheet';

const offerRecordSchema = offerSchema.pick({
  id: true,
  conversationId: true,
  home: true,
  amountAud: true,
  settlementDate: true,
  status: true,
  parentOfferId: true,
  createdAt: true,
  expiresAt: true,
  closedAt: true,
});

/** Everything held about a member. Other members appear only as ids, and their words not at all. */
export const dataExportSchema = z.object({
  exportedAt: instantSchema,
  /** What is held but left out, and why. */
  notIncluded: z.array(z.string()),
  account: userSchema,
  sessions: z.array(z.object({ expiresAt: instantSchema })),
  knownSources: z.array(z.object({ kind: z.string(), lastUsedAt: instantSchema })),
  resetCodes: z.array(z.object({ expiresAt: instantSchema })),
  profile: profileSchema.nullable(),
  homes: z.array(
    z.object({
      id: z.string(),
      soldElsewhereAt: instantSchema.nullable(),
      boughtElsewhereAt: instantSchema.nullable(),
      movedOutAt: instantSchema.nullable(),
      /** Null for the home in `profile`. */
      lastFacts: offerHomeSchema.nullable(),
    }),
  ),
  /** Each estimate and home suburb held since verification. `changedAt` is set on those that counted as changes. */
  heldFigures: z.array(
    z.object({
      figure: z.enum(['estimate', 'suburb']),
      value: z.union([z.number(), z.string()]),
      changedAt: instantSchema.nullable(),
    }),
  ),
  verifications: z.array(verificationSchema),
  matchChoices: z.array(
    z.object({
      otherId: z.string(),
      connectedAt: instantSchema.nullable(),
      hiddenAt: instantSchema.nullable(),
      isAboutOwnHome: z.boolean(),
    }),
  ),
  connectNotes: z.array(z.object({ recipientId: z.string(), text: z.string(), sentAt: instantSchema })),
  connectsReceived: z.array(z.object({ otherId: z.string(), connectedAt: instantSchema.nullable() })),
  savedHomes: z.array(z.object({ ownerId: z.string(), note: z.string(), savedAt: instantSchema })),
  conversations: z.array(
    z.object({
      id: z.string(),
      pinsMyHome: z.boolean(),
      /** How far the member had read. Null once the conversation was closed by a block. */
      readSeq: z.number().nullable(),
      createdAt: instantSchema,
    }),
  ),
  messages: z.array(messageSchema),
  offersMade: z.array(offerRecordSchema.extend(offerSchema.pick({ conditions: true, swapNote: true }).shape)),
  offersReceived: z.array(offerRecordSchema),
  /** `reason` is given only where it is the member's own. */
  sales: z.array(saleSchema.omit({ other: true, home: true, terms: true })),
  teamRequests: z.array(teamRequestSchema.omit({ contactName: true })),
  settlementAgent: settlementAgentSchema.nullable(),
  buyingAgent: settlementAgentSchema.nullable(),
  viewings: z.array(viewingSchema.omit({ other: true })),
  sharedDetails: z.array(
    typedDetailsSchema.extend({ recipientId: z.string(), isAddressHeld: z.boolean(), sharesAgent: z.boolean() }),
  ),
  worksheet: worksheetSchema,
  circles: circleRecordsSchema,
  notices: z.array(noticeRecordSchema),
  mailRefusals: z.array(z.object({ refusedAt: instantSchema })),
  planChanges: z.array(z.object({ before: z.unknown() })),
  blocks: z.array(z.object({ blockedId: z.string(), createdAt: instantSchema })),
  reports: z.array(reportSchema),
  photoRemovals: z.array(photoRemovalSchema),
  staffActions: z.array(z.object({ action: z.string(), byMe: z.boolean(), at: instantSchema })),
  /** The files themselves, because their addresses stop working with the deletion. */
  photos: z.array(z.object({ name: z.string(), jpegBase64: z.string() })),
});
export type DataExport = z.infer<typeof dataExportSchema>;
