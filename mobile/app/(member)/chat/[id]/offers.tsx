export { OfferHistoryScreen as default } from '@/features/offers';
