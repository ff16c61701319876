export { ConfirmViewingScreen as default } from '@/features/viewings';
