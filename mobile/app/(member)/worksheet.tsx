export { WorksheetScreen as default } from '@/features/worksheet';
