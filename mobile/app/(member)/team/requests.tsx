export { MyRequestsScreen as default } from '@/features/team';
