export { MyHomeScreen as default } from '@/features/matches';
