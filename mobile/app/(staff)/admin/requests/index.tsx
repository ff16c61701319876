export { RequestsQueueScreen as default } from '@/features/admin';
