export { FitsScreen as default } from '@/features/matches';
