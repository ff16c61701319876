import type { Feature } from '../../feature';
import { announceExpiredOffers } from './closing';
import { endpoints } from './routes';

export { withdrawOpenOffers } from './closing';
export { eraseOffersOf } from './erasing';
export { acceptedOffersOf } from './reading';

export const offersFeature: Feature = {
  endpoints,
  jobs: [{ name: 'expired-offers', schedule: '* * * * *', run: announceExpiredOffers }],
};
