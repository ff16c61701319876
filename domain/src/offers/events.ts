import type { Offer } from './offer';

export interface OfferServerEvents {
  'offer.updated': (offer: Offer) => void;
}
