export { dropOfferDrafts } from './drafts';
export { OfferCard } from './OfferCard';
export { OfferComparisonScreen } from './OfferComparisonScreen';
export { OfferFormScreen } from './OfferFormScreen';
export { OfferHistoryScreen } from './OfferHistoryScreen';
export { OutcomeLine } from './OutcomeLine';
export { SwapBanner } from './SwapBanner';
export { useMove } from './useMove';
export { useIsAgreedHere, useOfferUpdates } from './useOffers';
