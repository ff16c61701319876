export { OtherMailScreen as default } from '@/features/settings';
