export { MoveTeamScreen as default } from '@/features/team';
