export { DeletionQueueScreen as default } from '@/features/privacy';
