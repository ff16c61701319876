import { noticeRoutes } from '@movematch/domain';
import type { Feature } from '../../feature';
import { handle } from '../../http/endpoint';
import { readWaiting } from './read';

export { IS_UNANSWERED, isInvited, SUBURB_TIME_ZONE } from './sources';

export const waitingFeature: Feature = {
  endpoints: [handle(noticeRoutes.waiting, ({ ctx, caller }) => readWaiting(ctx, caller.id))],
};
