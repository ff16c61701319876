import { dayNumber } from '../values/dates';
import { isAgreed, offerStatusAt } from './lifecycle';
import { termsOf, type Offer, type OfferTerms } from './offer';

export interface SwapSide extends OfferTerms {
  offer: Offer;
  /** An open offer that would replace the agreed terms, and counts for nothing until it is accepted. */
  proposal: OfferTerms | null;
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

/** A home's agreed terms, or until there are any its newest open offer, whichever party wrote it. */
function sideOf(offers: readonly Offer[], role: 'buyer' | 'seller', memberId: string, now: Date): SwapSide | null {
  const onHome = offers
    .filter((each) => each.buyer && each.seller && each[role]?.id === memberId)
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  const agreed = onHome.find(isAgreed);
  const open = onHome.find((each) => offerStatusAt(each, now) === 'open');
  const offer = agreed ?? open;
  const terms = offer && termsOf(offer);
  return offer && terms ? { ...terms, offer, proposal: agreed && open ? termsOf(open) : null } : null;
}

/** The swap in one conversation's offers, when each home has agreed terms or an open offer. */
export function findSwap(offers: readonly Offer[], memberId: string, now: Date): Swap | null {
  const buying = sideOf(offers, 'buyer', memberId, now);
  const selling = sideOf(offers, 'seller', memberId, now);
  if (!buying || !selling) return null;

  const owedAud = buying.amountAud - selling.amountAud;
  return {
    buying,
    selling,
    payer: owedAud > 0 ? 'me' : owedAud < 0 ? 'them' : 'nobody',
    differenceAud: Math.abs(owedAud),
    daysFromSaleToPurchase: dayNumber(buying.settlementDate) - dayNumber(selling.settlementDate),
    isBothAccepted: isAgreed(buying.offer) && isAgreed(selling.offer),
  };
}
