import { mailRoutes } from '@movematch/domain';
import { eq } from 'drizzle-orm';
import type { Feature } from '../../feature';
import { handle } from '../../http/endpoint';
import type { Job } from '../../jobs/scheduler';
import { notePlanChange, prepareDigest } from './digest';
import { readMailStatus, resumeMail } from './recipient';
import { noticeDeadlines, noticeUnreadMessages } from './reminders';
import { sendDueMail } from './sending';
import { mailRefusals, planChanges } from './tables';
import { unsubscribe, unsubscribePath } from './unsubscribe';

export { prepareDigest, unsubscribePath };

const withMail =
  (run: Job['run']): Job['run'] =>
  async (ctx, stopping) =>
    ctx.mailer ? run(ctx, stopping) : undefined;

export const mailingFeature: Feature = {
  endpoints: [
    handle(mailRoutes.mailStatus, ({ ctx, caller }) => readMailStatus(ctx, caller.id)),
    handle(mailRoutes.resumeMail, ({ ctx, caller }) => resumeMail(ctx, caller.id)),
    handle(mailRoutes.unsubscribe, ({ ctx, params }) => unsubscribe(ctx, params)),
  ],
  memberData: {
    textTables: [planChanges],
    onChange: notePlanChange,
    exportSections: {
      planChanges: ({ db }, id) => db.select().from(planChanges).where(eq(planChanges.userId, id)),
      mailRefusals: ({ db }, id) => db.select().from(mailRefusals).where(eq(mailRefusals.userId, id)),
    },
  },
  jobs: [
    { name: 'unread-messages', schedule: '* * * * *', run: withMail(noticeUnreadMessages) },
    { name: 'deadlines', schedule: '*/15 * * * *', run: withMail(noticeDeadlines) },
    { name: 'digest', schedule: '*/15 * * * *', isSlow: true, run: withMail(prepareDigest) },
    { name: 'mail', schedule: '* * * * *', isSlow: true, run: sendDueMail },
  ],
};
