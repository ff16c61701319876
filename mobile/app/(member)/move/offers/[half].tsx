export { OfferComparisonScreen as default } from '@/features/offers';
