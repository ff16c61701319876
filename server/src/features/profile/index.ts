import type { Feature } from '../../feature';

export const profileFeature: Feature = { endpoints: [] };
