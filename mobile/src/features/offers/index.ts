export { dropOfferDrafts } from './drafts';
export { OfferCard } from './OfferCard';
export { OfferFormScreen } from './OfferFormScreen';
export { OfferHistoryScreen } from './OfferHistoryScreen';
export { SwapBanner } from './SwapBanner';
export { useOfferUpdates } from './useOffers';
