import type { Feature } from '../../feature';

export const auditFeature: Feature = { endpoints: [] };
export { recordStaffAction } from './service';
