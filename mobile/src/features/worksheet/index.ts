export { openWorksheet } from './subject';
export { WorksheetButton } from './WorksheetButton';
export { WorksheetScreen } from './WorksheetScreen';
