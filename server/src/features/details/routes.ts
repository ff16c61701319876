import { detailsRoutes as routes } from '@movematch/domain';
import { handle } from '../../http/endpoint';
import { readBrief } from './brief';
import { readDetails } from './reading';
import { changeDetails } from './sharing';

export const endpoints = [
  handle(routes.read, ({ ctx, caller, params }) => readDetails(ctx, caller.id, params.id)),
  handle(routes.change, ({ ctx, caller, params, body }) =>
    changeDetails(ctx, caller.id, params.id, body).then(() => readDetails(ctx, caller.id, params.id)),
  ),
  handle(routes.brief, ({ ctx, caller, params }) => readBrief(ctx, caller.id, params.id)),
];
