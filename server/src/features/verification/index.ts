import type { Feature } from '../../feature';

export const verificationFeature: Feature = { endpoints: [] };
