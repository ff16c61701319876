export { OfferFormScreen as default } from '@/features/offers';
