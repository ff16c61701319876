import { dayNumber } from '../values/dates';
import { offerStatusAt } from './lifecycle';
import { termsOf, type Offer, type OfferTerms } from './offer';

export interface SwapSide extends OfferTerms {
  offer: Offer;
}

/** Two offers read together, from one member's side. */
export interface Swap {
  /** For the other member's home. */
  buying: SwapSide;
  /** For this member's home. */
  selling: SwapSide;
  payer: 'me' | 'them' | 'nobody';
  differenceAud: number;
  /** Positive when this member's sale settles first, negative when their purchase does, 0 when the dates line up. */
  daysFromSaleToPurchase: number;
  isBothAccepted: boolean;
}

/** The latest word on a home is its newest open or accepted offer, whichever party wrote it. */
function latestSide(offers: readonly Offer[], role: 'buyer' | 'seller', memberId: string, now: Date): SwapSide | null {
  const [offer] = offers
    .filter((each) => each.buyer && each.seller && each[role]?.id === memberId)
    .filter((each) => ['open', 'accepted'].includes(offerStatusAt(each, now)))
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  const terms = offer && termsOf(offer);
  return offer && terms ? { ...terms, offer } : null;
}

/** The swap in one conversation's offers, when each member has an open or accepted offer on the other's home. */
export function findSwap(offers: readonly Offer[], memberId: string, now: Date): Swap | null {
  const buying = latestSide(offers, 'buyer', memberId, now);
  const selling = latestSide(offers, 'seller', memberId, now);
  if (!buying || !selling) return null;

  const owedAud = buying.amountAud - selling.amountAud;
  return {
    buying,
    selling,
    payer: owedAud > 0 ? 'me' : owedAud < 0 ? 'them' : 'nobody',
    differenceAud: Math.abs(owedAud),
    daysFromSaleToPurchase: dayNumber(buying.settlementDate) - dayNumber(selling.settlementDate),
    isBothAccepted: buying.offer.status === 'accepted' && selling.offer.status === 'accepted',
  };
}
