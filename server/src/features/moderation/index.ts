import type { Feature } from '../../feature';
import { endpoints } from './routes';

export const moderationFeature: Feature = { endpoints };
