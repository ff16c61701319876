import { z } from 'zod';
import { personSchema } from '../accounts/user';
import { instantSchema } from '../api/shapes';
import { homeFactsSchema } from '../profile/property';
import { valueBandSchema } from '../values/money';

export const OFFER_STATUSES = ['open', 'accepted', 'declined', 'countered', 'withdrawn', 'expired'] as const;
export type OfferStatus = (typeof OFFER_STATUSES)[number];

export const SALE_STATUSES = ['active', 'calledOff', 'settled'] as const;

/** The home as it was when the offer was made, with a band in place of its value. */
export const offerHomeSchema = homeFactsSchema.extend({ id: z.string(), valueBand: valueBandSchema });
export type OfferHome = z.infer<typeof offerHomeSchema>;

export const termsSchema = z.object({ amountAud: z.number(), settlementDate: z.string(), conditions: z.string() });
export type OfferTerms = z.infer<typeof termsSchema>;

/**
 * A party is null ("Former member") once they have asked for deletion, and so is the home if they were its seller.
 * The terms are null once the member who wrote them has been purged.
 */
export const offerSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  clientId: z.string().nullable(),
  propertyId: z.string().nullable(),
  fromUserId: z.string().nullable(),
  toUserId: z.string().nullable(),
  buyer: personSchema.nullable(),
  seller: personSchema.nullable(),
  home: offerHomeSchema.nullable(),
  amountAud: z.number().nullable(),
  settlementDate: z.string().nullable(),
  conditions: z.string().nullable(),
  swapNote: z.string().nullable(),
  status: z.enum(OFFER_STATUSES),
  /** The sale that accepting it began or changed. Null again once newer terms have replaced these. */
  sale: z.object({ id: z.string(), status: z.enum(SALE_STATUSES) }).nullable(),
  /** It is open, and the home is under offer to another buyer. */
  isBackUp: z.boolean(),
  parentOfferId: z.string().nullable(),
  /** What the offer that this one counters had proposed. */
  parentTerms: termsSchema.nullable(),
  createdAt: instantSchema,
  expiresAt: instantSchema,
  /** When it stopped being open. */
  closedAt: instantSchema.nullable(),
});
export type Offer = z.infer<typeof offerSchema>;

export function termsOf(offer: Pick<Offer, keyof OfferTerms>): OfferTerms | null {
  const { amountAud, settlementDate, conditions } = offer;
  if (amountAud === null || settlementDate === null) return null;
  return { amountAud, settlementDate, conditions: conditions ?? '' };
}
