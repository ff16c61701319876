import type { Feature } from '../../feature';
import { followBroadcasts } from './broadcasts';
import { refreshPartners } from './partners';
import { memberData } from './memberData';
import { endpoints, socketEvents } from './routes';

export { actInConversation, requireParticipant, type ChatWork, type JoinedConversation } from './access';
export { appendLine, appendMessage } from './append';
export { openConversation } from './lifecycle';
export { conversationsOf, homeIdOf, isBetween, partnerOf } from './pairs';
export { markUnreadNoticed } from './unreadNotices';

export const chatFeature: Feature = {
  endpoints,
  memberData,
  socketEvents,
  async start(ctx) {
    ctx.bus.subscribe('memberChanged', ({ memberId }) => refreshPartners(ctx, memberId));
    followBroadcasts(ctx);
    return undefined;
  },
};
