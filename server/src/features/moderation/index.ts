import type { Feature } from '../../feature';
import { memberData } from './memberData';
import { endpoints } from './routes';

export { countQueues } from './queueCounts';

export const moderationFeature: Feature = { endpoints, memberData };
