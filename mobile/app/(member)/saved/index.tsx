export { SavedHomesScreen as default } from '@/features/matches';
