import { matchRoutes as routes } from '@movematch/domain';
import { handle } from '../../http/endpoint';
import { connect, hide, unhide, withdraw } from './choices';
import { readCounts } from './counts';
import { readMatch } from './detail';
import { listMatches } from './list';
import { suggestChanges } from './suggestions';

export const endpoints = [
  handle(routes.list, ({ ctx, caller, query }) => listMatches(ctx, caller, query)),
  handle(routes.counts, ({ ctx, caller, query }) => readCounts(ctx, caller, query)),
  handle(routes.suggestions, async ({ ctx, caller }) => ({
    items: await suggestChanges(ctx, caller),
    nextCursor: null,
  })),
  handle(routes.detail, ({ ctx, caller, params }) => readMatch(ctx, caller, params.id)),
  handle(routes.connect, ({ ctx, caller, params, body }) => connect(ctx, caller.id, params.id, body)),
  handle(routes.withdraw, ({ ctx, caller, params }) => withdraw(ctx, caller.id, params.id)),
  handle(routes.hide, ({ ctx, caller, params }) => hide(ctx, caller.id, params.id)),
  handle(routes.unhide, ({ ctx, caller, params }) => unhide(ctx, caller.id, params.id)),
];
