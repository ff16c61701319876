export { ViewingScreen as default } from '@/features/viewings';
