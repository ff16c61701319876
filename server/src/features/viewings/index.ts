import type { Feature } from '../../feature';
import { memberData } from './memberData';
import { endpoints } from './routes';

export { acceptViewing, proposeViewing } from './arranging';

export const viewingsFeature: Feature = { endpoints, memberData };
