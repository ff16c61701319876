export { MoveTeamScreen } from './MoveTeamScreen';
