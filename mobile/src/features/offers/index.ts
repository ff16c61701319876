export { dropOfferDrafts } from './drafts';
export { OfferCard } from './OfferCard';
export { OfferFormScreen } from './OfferFormScreen';
export { OfferHistoryScreen } from './OfferHistoryScreen';
export { SwapBanner } from './SwapBanner';
export { useOffers, useOfferUpdates } from './useOffers';
