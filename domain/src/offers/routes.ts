import { z } from 'zod';
import { defineRoutes } from '../api/route';
import { clientIdSchema, idParams, idSchema, pageQueryFields, pageSchema } from '../api/shapes';
import { offerSchema } from './offer';
import { offerInputSchema } from './terms';

const makeOfferSchema = offerInputSchema.extend({
  /** Chosen by the sender. A repeat with the same one gets the first offer back. */
  clientId: clientIdSchema.nullish(),
});
export type MakeOffer = z.output<typeof makeOfferSchema>;

const counterOfferSchema = makeOfferSchema.extend({
  /** The sender's own open offer, to be withdrawn in the same step. */
  withdrawOfferId: idSchema.nullish(),
});
export type CounterOffer = z.output<typeof counterOfferSchema>;

const actionRoute = { method: 'POST', access: 'verified', params: idParams, response: offerSchema } as const;

export const offerRoutes = defineRoutes('offers', {
  list: {
    method: 'GET',
    path: '/conversations/:id/offers',
    access: 'verified',
    summary: "A conversation's offers, newest first",
    params: idParams,
    query: z.object(pageQueryFields),
    response: pageSchema(offerSchema).extend({
      /** Whatever the page: the open offers, and the agreed one on each home. Four at most. */
      standing: z.array(offerSchema),
    }),
  },
  read: {
    method: 'GET',
    path: '/offers/:id',
    access: 'verified',
    summary: 'One offer',
    params: idParams,
    response: offerSchema,
  },
  make: {
    ...actionRoute,
    path: '/conversations/:id/offers',
    summary: "Make a non-binding offer for the other member's home",
    body: makeOfferSchema,
  },
  counter: {
    ...actionRoute,
    path: '/offers/:id/counter',
    summary: 'Answer an offer with a new one for the same home. A swap note that is left out is carried over',
    body: counterOfferSchema,
  },
  accept: {
    ...actionRoute,
    path: '/offers/:id/accept',
    summary: 'Accept an offer, which starts a sale and creates no contract',
    body: z.object({
      /** Another buyer's active sale of my home, to be called off in the same step. */
      replaceSaleId: idSchema.nullish(),
    }),
  },
  decline: { ...actionRoute, path: '/offers/:id/decline', summary: 'Decline an offer' },
  withdraw: { ...actionRoute, path: '/offers/:id/withdraw', summary: 'Withdraw your own offer' },
});
