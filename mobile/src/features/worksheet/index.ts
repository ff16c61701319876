export { WorksheetButton } from './WorksheetButton';
export { WorksheetScreen } from './WorksheetScreen';
