export { MatchesScreen } from './MatchesScreen';
export const useIncomingCount = (): number => 0;
