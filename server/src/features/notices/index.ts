import { DONE, noticeRoutes } from '@movematch/domain';
import type { Feature } from '../../feature';
import { handle } from '../../http/endpoint';
import { memberData } from './memberData';
import { dropOldNotices } from './record';
import { listUpdates, markSeen } from './updates';

export { claimDueMail, insertReminders, recordDigests, settleMail } from './mailQueue';
export { MAIL_WAIT_MINUTES, recordEmailChange, recordNotice } from './record';
export { headlineOf, IS_SEEN, UPDATE_KINDS } from './updates';

export const noticesFeature: Feature = {
  endpoints: [
    handle(noticeRoutes.updates, ({ ctx, caller, query }) => listUpdates(ctx, caller.id, query)),
    handle(noticeRoutes.markSeen, ({ ctx, caller, body }) => markSeen(ctx, caller.id, body.ids).then(() => DONE)),
  ],
  memberData,
  jobs: [{ name: 'old-notices', schedule: '19 * * * *', run: dropOldNotices }],
};
