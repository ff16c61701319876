export { CallOffScreen } from './CallOffScreen';
export { MoveSummary } from './MoveSummary';
export { MyMoveScreen } from './MyMoveScreen';
