import { DAY_MS } from '../values/dates';
import type { Offer, OfferStatus } from './offer';

export const OFFER_LIFETIME_DAYS = 7;

/** Every action there is. Each starts from `open`, and no status leads anywhere else. */
export const OFFER_ACTIONS = {
  accept: { by: 'toUserId', leadsTo: 'accepted' },
  counter: { by: 'toUserId', leadsTo: 'countered' },
  decline: { by: 'toUserId', leadsTo: 'declined' },
  withdraw: { by: 'fromUserId', leadsTo: 'withdrawn' },
} as const satisfies Record<string, { by: keyof Offer; leadsTo: OfferStatus }>;

export type OfferAction = keyof typeof OFFER_ACTIONS;
export type ClosedOfferStatus = Exclude<OfferStatus, 'open'>;

interface Timed {
  status: OfferStatus;
  expiresAt: Date | string;
}
type Addressed = Timed & Pick<Offer, 'fromUserId' | 'toUserId'>;

/** Exactly 168 hours on, whatever daylight saving does meanwhile. */
export function offerExpiry(madeAt: Date): Date {
  return new Date(madeAt.getTime() + OFFER_LIFETIME_DAYS * DAY_MS);
}

/** The clock alone expires an offer, so a stored or cached `open` is never trusted without this. */
export function offerStatusAt(offer: Timed, now: Date): OfferStatus {
  return offer.status === 'open' && now >= new Date(offer.expiresAt) ? 'expired' : offer.status;
}

/** Whether the offer holds the current terms of a sale that is active or settled. */
export function isAgreed({ sale }: Pick<Offer, 'sale'>): boolean {
  return sale?.status === 'active' || sale?.status === 'settled';
}

type OfferRuling =
  | { ok: true; status: ClosedOfferStatus }
  | { ok: false; reason: 'wrongParty' }
  | { ok: false; reason: 'closed'; status: ClosedOfferStatus };

export function ruleOnOfferAction(offer: Addressed, action: OfferAction, actorId: string, now: Date): OfferRuling {
  const rule = OFFER_ACTIONS[action];
  if (offer[rule.by] !== actorId) return { ok: false, reason: 'wrongParty' };
  const status = offerStatusAt(offer, now);
  return status === 'open' ? { ok: true, status: rule.leadsTo } : { ok: false, reason: 'closed', status };
}

export function offerActionsFor(offer: Addressed, memberId: string, now: Date): OfferAction[] {
  const actions = Object.keys(OFFER_ACTIONS) as OfferAction[];
  return actions.filter((action) => ruleOnOfferAction(offer, action, memberId, now).ok);
}

/** A member may have one open offer in a conversation. */
export function openOfferFrom<T extends Addressed>(offers: readonly T[], memberId: string, now: Date): T | undefined {
  return offers.find((offer) => offer.fromUserId === memberId && offerStatusAt(offer, now) === 'open');
}

/** Replies and socket events can cross, but an offer never reopens: a late `open` copy is the stale one. */
export function laterOfferCopy<T extends Timed>(held: T | undefined, arrived: T): T {
  return held && held.status !== 'open' && arrived.status === 'open' ? held : arrived;
}
