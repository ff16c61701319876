import { offerRoutes as routes } from '@movematch/domain';
import { handle } from '../../http/endpoint';
import { answerOffer } from './answering';
import { counterOffer, makeOffer } from './making';
import { listOffers, readOffer } from './queries';

export const endpoints = [
  handle(routes.list, ({ ctx, caller, params, query }) => listOffers(ctx, caller.id, params.id, query)),
  handle(routes.read, ({ ctx, caller, params }) => readOffer(ctx, caller.id, params.id)),
  handle(routes.make, ({ ctx, caller, params, body }) => makeOffer(ctx, caller.id, params.id, body)),
  handle(routes.counter, ({ ctx, caller, params, body }) => counterOffer(ctx, caller.id, params.id, body)),
  handle(routes.decline, ({ ctx, caller, params }) => answerOffer(ctx, caller.id, params.id, 'decline')),
  handle(routes.withdraw, ({ ctx, caller, params }) => answerOffer(ctx, caller.id, params.id, 'withdraw')),
];
