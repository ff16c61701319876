export { MatchesScreen } from './list/MatchesScreen';
export { useIncomingCount } from './list/useMatchCounts';
export { MyHomeScreen } from './property/MyHomeScreen';
export { PropertyScreen } from './property/PropertyScreen';
export { moneyGapText } from './property/reasons';
