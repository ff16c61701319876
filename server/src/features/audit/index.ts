import { staffRoutes } from '@movematch/domain';
import type { Feature } from '../../feature';
import { handle } from '../../http/endpoint';
import { memberData } from './memberData';
import { listStaffActions } from './service';

export { recordStaffAction, recordStaffRead } from './service';

export const auditFeature: Feature = {
  endpoints: [handle(staffRoutes.auditLog, ({ ctx, query }) => listStaffActions(ctx, query))],
  memberData,
};
