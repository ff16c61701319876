import { z } from 'zod';
import { valueBandSchema } from '../values/money';
import { homeFactsSchema } from './property';

/** `sold` covers a settled sale, one marked as done elsewhere, and a home that its owner has moved out of. */
export const HOME_STATES = ['forSale', 'underOffer', 'sold'] as const;
export type HomeState = (typeof HOME_STATES)[number];

/** Enough of a home for a row or a header. Property detail has the rest, until its owner moves out. */
export const homeSummarySchema = homeFactsSchema.extend({
  id: z.string(),
  ownerId: z.string(),
  valueBand: valueBandSchema,
  thumbUrl: z.string().nullable(),
  homeState: z.enum(HOME_STATES),
  hasMovedOut: z.boolean(),
});
export type HomeSummary = z.infer<typeof homeSummarySchema>;
