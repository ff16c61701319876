import type { Feature } from '../../feature';
import { announceExpiredOffers } from './closing';
import { memberData } from './memberData';
import { endpoints } from './routes';

export { announceAnswer, setOfferStatus } from './answering';
export { announceOffers, isOpenNow, lockOpenOffers, withdrawWhere } from './closing';
export { makeOffer } from './making';
export { conversationOfOffer } from './queries';
export { acceptedOffersOf, isAgreedOffer, loadOffers } from './reading';
export { requireHomeOnOffer } from './subject';

export const offersFeature: Feature = {
  endpoints,
  memberData,
  jobs: [{ name: 'expired-offers', schedule: '* * * * *', run: announceExpiredOffers }],
};
