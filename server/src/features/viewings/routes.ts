import { viewingRoutes as routes } from '@movematch/domain';
import { handle } from '../../http/endpoint';
import { acceptViewing, cancelViewing, proposeViewing, suggestTime } from './arranging';
import { viewingCalendar } from './calendar';
import { listUpcoming, readViewing } from './reading';

export const endpoints = [
  handle(routes.upcoming, async ({ ctx, caller }) => ({ items: await listUpcoming(ctx, caller.id) })),
  handle(routes.read, ({ ctx, caller, params }) => readViewing(ctx, caller.id, params.id)),
  handle(routes.propose, ({ ctx, caller, params, body }) => proposeViewing(ctx, caller.id, params.id, body)),
  handle(routes.accept, ({ ctx, caller, params, body }) => acceptViewing(ctx, caller.id, params.id, body)),
  handle(routes.suggest, ({ ctx, caller, params, body }) => suggestTime(ctx, caller.id, params.id, body)),
  handle(routes.cancel, ({ ctx, caller, params }) => cancelViewing(ctx, caller.id, params.id)),
  handle(routes.calendar, ({ ctx, caller, params }) => viewingCalendar(ctx, caller.id, params.id)),
];
