import { z } from 'zod';
import { instantSchema } from '../api/shapes';
import { SALE_ROLES, SALE_STEPS } from '../sales/sale';

/** In the order in which those with no deadline are listed. */
export const WAITING_KINDS = [
  'offer',
  'viewing',
  'circleInvited',
  'datesLapsing',
  'datesLapsed',
  'identityRejected',
  'chooseBuyer',
  'choosePurchase',
  'saleStep',
  'connectRequested',
] as const;
export type WaitingKind = (typeof WAITING_KINDS)[number];

/** Of each kind. Answering one brings up the next. */
export const MAX_WAITING = 20;

export const waitingItemSchema = z.object({
  kind: z.enum(WAITING_KINDS),
  /** The offer, viewing, sale, circle or member that it is about. */
  id: z.string(),
  /** The other member, if there is one. */
  name: z.string().nullable(),
  dueAt: instantSchema.nullable(),
  /** For `saleStep`. */
  sale: z.object({ role: z.enum(SALE_ROLES), step: z.enum(SALE_STEPS) }).nullable(),
  screen: z.string(),
});
export type WaitingItem = z.infer<typeof waitingItemSchema>;

export const waitingSchema = z.object({
  /** Soonest deadline first. */
  items: z.array(waitingItemSchema),
  /** The newest notices that the member has not seen. Opening a notice's screen counts as seeing it. */
  unseen: z.array(z.object({ id: z.string(), screen: z.string(), isUpdate: z.boolean() })),
});
export type Waiting = z.infer<typeof waitingSchema>;
