export { AssistanceScreen as default } from '@/features/team';
