export { ChatOfferScreen as default } from '@/features/chat';
