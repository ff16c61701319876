export { BuyersScreen as default } from '@/features/matches';
