import { privacyRoutes, privacyStaffRoutes } from '@movematch/domain';
import { about, shortPage, type Prepare, type RouteCase } from './examples';
import { SIGNED_IN, STAFF } from './outcomes';

const leaving: Prepare = async (scenes) => ({ client: (await scenes.openOffer(await scenes.newcomer())).member });

export const privacyCases: RouteCase[] = [
  [privacyRoutes.exportData, SIGNED_IN],
  [privacyRoutes.requestDeletion, SIGNED_IN, leaving],
  [privacyStaffRoutes.deletions, STAFF, shortPage],
  [privacyStaffRoutes.purgeNow, STAFF, about((scenes) => scenes.waitingDeletion())('staff')],
];
