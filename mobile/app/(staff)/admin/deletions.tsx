export { DeletionQueueScreen as default } from '@/features/admin';
