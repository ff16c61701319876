import type { Feature } from '../../feature';
import { announceExpiredOffers } from './closing';
import { endpoints } from './routes';

export { eraseOffersOf, withdrawOpenOffers } from './closing';
export { acceptedOffersOf } from './reading';

export const offersFeature: Feature = {
  endpoints,
  jobs: [{ name: 'expired-offers', schedule: '* * * * *', run: announceExpiredOffers }],
};
