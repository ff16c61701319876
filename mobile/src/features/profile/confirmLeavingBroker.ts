import { isOpenRequest, teamRoutes } from '@movematch/domain';
import { request } from '@/api';
import { i18n } from '@/i18n';
import { ask } from '@/ui';

/** Any choice of finance but the broker closes an open request for one, so the member is asked first. */
export async function confirmLeavingBroker(): Promise<boolean> {
  const { broker } = (await request(teamRoutes.overview)).latest;
  return !broker || !isOpenRequest(broker) || ask(i18n.t('profile.timeframe.leaveBroker', { returnObjects: true }));
}
