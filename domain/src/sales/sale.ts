import { z } from 'zod';
import { personSchema } from '../accounts/user';
import { instantSchema } from '../api/shapes';
import { offerHomeSchema, SALE_STATUSES, termsSchema } from '../offers/offer';

export const SALE_ROLES = ['buyer', 'seller'] as const;
export type SaleRole = (typeof SALE_ROLES)[number];

/** In the order in which they usually happen. They are what members tick, not what we have checked. */
export const SALE_STEPS = ['viewed', 'agentsAppointed', 'contractSigned', 'inspectionsAndFinance', 'settled'] as const;
export type SaleStep = (typeof SALE_STEPS)[number];

export const MAX_CALL_OFF_REASON_LENGTH = 300;

const tickSchema = z.object({ step: z.enum(SALE_STEPS), tickedBy: z.enum(SALE_ROLES), tickedAt: instantSchema });
export type StepTick = z.infer<typeof tickSchema>;

/**
 * Our record that two members mean to go ahead, as one of them sees it. It is no contract.
 * After a block, `other`, `home`, `terms` and `reason` are null. Otherwise they go as an offer's do.
 */
export const saleSchema = z.object({
  id: z.string(),
  role: z.enum(SALE_ROLES),
  status: z.enum(SALE_STATUSES),
  /** The accepted offer that holds the current terms. */
  offerId: z.string(),
  conversationId: z.string(),
  isBlocked: z.boolean(),
  other: personSchema.nullable(),
  home: offerHomeSchema.extend({ thumbUrl: z.string().nullable() }).nullable(),
  terms: termsSchema.nullable(),
  /** The steps that are ticked. */
  steps: z.array(tickSchema),
  /** The home has other active sales, from before it could have only one, and its seller has yet to choose. */
  isContested: z.boolean(),
  startedAt: instantSchema,
  endedAt: instantSchema.nullable(),
  /** Null when a block, a suspension or a deletion called it off. */
  calledOffBy: z.enum(SALE_ROLES).nullable(),
  reason: z.string().nullable(),
});
export type Sale = z.infer<typeof saleSchema>;

/** The step after the furthest one ticked, so that a skipped step, such as viewing land, holds nothing up. */
export function nextStepOf({ status, steps }: Pick<Sale, 'status' | 'steps'>): SaleStep | null {
  if (status !== 'active') return null;
  const furthest = Math.max(-1, ...steps.map(({ step }) => SALE_STEPS.indexOf(step)));
  return SALE_STEPS[furthest + 1] ?? null;
}
