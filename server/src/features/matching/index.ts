import type { Feature } from '../../feature';

export const matchingFeature: Feature = { endpoints: [] };
