import type { Feature } from '../../feature';

export const moderationFeature: Feature = { endpoints: [] };
