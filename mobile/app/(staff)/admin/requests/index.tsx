export { RequestsQueueScreen as default } from '@/features/team';
