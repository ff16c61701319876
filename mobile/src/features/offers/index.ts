export { dropOfferDrafts } from './drafts';
export { OfferCard } from './OfferCard';
export { OfferComparisonScreen } from './OfferComparisonScreen';
export { OfferFormScreen } from './OfferFormScreen';
export { OfferHistoryScreen } from './OfferHistoryScreen';
export { OutcomeLine, WaitingOfferLine, waitingOfferText } from './OfferLines';
export { SwapBanner } from './SwapBanner';
export { useMove } from './useMove';
export { useOffers, useOfferUpdates } from './useOffers';
