export { SwapsScreen as default } from '@/features/matches';
