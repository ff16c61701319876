export { SuggestTimeScreen as default } from '@/features/viewings';
