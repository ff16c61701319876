import type { Feature } from '../../feature';
import { announceExpiredOffers } from './closing';
import { memberData } from './memberData';
import { endpoints } from './routes';

export { acceptedOffersOf } from './reading';

export const offersFeature: Feature = {
  endpoints,
  memberData,
  jobs: [{ name: 'expired-offers', schedule: '* * * * *', run: announceExpiredOffers }],
};
