import { privacyRoutes, privacyStaffRoutes } from '@movematch/domain';
import { about, shortPage, type Prepare, type RouteCase } from './examples';
import { EVERYONE, SIGNED_IN, STAFF } from './outcomes';

const leaving: Prepare = async (scenes) => ({ client: (await scenes.openOffer(await scenes.newcomer())).member });

export const privacyCases: RouteCase[] = [
  [privacyRoutes.exportData, SIGNED_IN],
  [privacyRoutes.requestDeletion, SIGNED_IN, leaving],
  // Its random id is the permission.
  [privacyRoutes.deletionReceipt, EVERYONE, about((scenes) => scenes.waitingDeletion())('staff')],
  [privacyStaffRoutes.deletions, STAFF, shortPage],
  [privacyStaffRoutes.purgeNow, STAFF, about((scenes) => scenes.waitingDeletion())('staff')],
];
