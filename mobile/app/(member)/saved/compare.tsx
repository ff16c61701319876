export { CompareScreen as default } from '@/features/matches';
