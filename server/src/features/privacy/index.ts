import type { Feature } from '../../feature';

export const privacyFeature: Feature = { endpoints: [] };
