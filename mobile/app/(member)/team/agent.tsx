export { OwnAgentScreen as default } from '@/features/team';
