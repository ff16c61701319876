export { DeletionScreen as default } from '@/features/privacy';
