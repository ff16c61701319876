import type { Feature } from '../../feature';
import { memberData } from './memberData';
import { endpoints } from './routes';

export const salesFeature: Feature = { endpoints, memberData };
