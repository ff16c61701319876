import { DONE, offerRoutes, saleRoutes as routes } from '@movematch/domain';
import { handle } from '../../http/endpoint';
import { acceptOffer } from './accepting';
import { callOffSale, chooseSale } from './callingOff';
import { finishMove, readMove, setDoneElsewhere, startNewMove } from './move';
import { listMoveOffers } from './moveOffers';
import { listSales } from './reading';
import { tickStep, untickStep } from './steps';

export const endpoints = [
  handle(offerRoutes.accept, ({ ctx, caller, params, body }) =>
    acceptOffer(ctx, caller.id, params.id, body.replaceSaleId),
  ),
  handle(routes.list, ({ ctx, caller, query }) => listSales(ctx, caller.id, query)),
  handle(routes.callOff, ({ ctx, caller, params, body }) => callOffSale(ctx, caller.id, params.id, body.reason)),
  handle(routes.choose, ({ ctx, caller, params }) => chooseSale(ctx, caller.id, params.id)),
  handle(routes.tickStep, ({ ctx, caller, params }) => tickStep(ctx, caller.id, params.id, params.step)),
  handle(routes.untickStep, ({ ctx, caller, params }) => untickStep(ctx, caller.id, params.id, params.step)),
  handle(routes.offers, ({ ctx, caller, params, query }) => listMoveOffers(ctx, caller.id, params.half, query)),
  handle(routes.move, ({ ctx, caller }) => readMove(ctx, caller.id)),
  handle(routes.markDoneElsewhere, ({ ctx, caller, params }) => setDoneElsewhere(ctx, caller.id, params.half, true)),
  handle(routes.unmarkDoneElsewhere, ({ ctx, caller, params }) => setDoneElsewhere(ctx, caller.id, params.half, false)),
  handle(routes.finishMove, ({ ctx, caller }) => finishMove(ctx, caller.id)),
  handle(routes.startNewMove, ({ ctx, caller }) => startNewMove(ctx, caller.id).then(() => DONE)),
];
