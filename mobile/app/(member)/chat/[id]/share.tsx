export { ShareDetailsScreen as default } from '@/features/team';
