import { circleRoutes as routes } from '@movematch/domain';
import type { Feature } from '../../feature';
import { handle } from '../../http/endpoint';
import { chooseCircles, dropExpiredCircles, leaveCircle } from './breaking';
import { joinCircle } from './joining';
import { memberData } from './memberData';
import { listCircles, listFormed, readCircle } from './reading';

export { joinCircle, listCircles };

const endpoints = [
  handle(routes.circles, async ({ ctx, caller }) => ({ items: await listCircles(ctx, caller.id), nextCursor: null })),
  handle(routes.formedCircles, async ({ ctx, caller }) => ({
    ...(await listFormed(ctx, caller.id)),
    nextCursor: null,
  })),
  handle(routes.chooseCircles, ({ ctx, caller, body }) =>
    chooseCircles(ctx, caller.id, body.joinsCircles).then(() => body),
  ),
  handle(routes.circle, ({ ctx, caller, params }) => readCircle(ctx, caller.id, params.id)),
  handle(routes.joinCircle, ({ ctx, caller, params }) => joinCircle(ctx, caller.id, params.id)),
  handle(routes.leaveCircle, ({ ctx, caller, params }) => leaveCircle(ctx, caller.id, params.id)),
];

export const circlesFeature: Feature = {
  endpoints,
  memberData,
  jobs: [{ name: 'expired-circles', schedule: '*/15 * * * *', run: dropExpiredCircles }],
};
