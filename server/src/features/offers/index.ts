import type { Feature } from '../../feature';

export const offersFeature: Feature = { endpoints: [] };
