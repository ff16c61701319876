import type { AppContext } from '../context';
import { mailRefusals } from '../db/schema';
import { transact } from '../db/transaction';
import { recordEmailChange } from '../features/notices';
import { announceMemberChanged } from '../realtime/announce';

/** What a server that sends mail holds about a member while its mail server is down. */
export function leaveMailRecords(ctx: AppContext, userId: string, formerEmail: string): Promise<void> {
  const isDown = (): Promise<never> => Promise.reject(new Error('The mail server is down'));
  return transact({ ...ctx, mailer: { send: isDown, check: isDown } }, async (work) => {
    await recordEmailChange(work, userId, formerEmail);
    await announceMemberChanged(work, userId);
    await work.db.insert(mailRefusals).values({ userId, addressHash: 'hash', refusedAt: work.clock.now() });
  });
}
