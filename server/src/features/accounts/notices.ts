import { displayName, type Notice, type Person } from '@movematch/domain';
import type { AppContext } from '../../context';
import { emitTo } from '../../realtime/announce';
import type { Member } from './caller';

/** Raises an in-app notice, unless the member has switched that kind off. Call it only after commit. */
export function sendNotice(
  ctx: AppContext,
  to: Pick<Member, 'id' | 'notifications'>,
  from: Pick<Person, 'firstName' | 'lastInitial'>,
  notice: Omit<Notice, 'fromName'>,
): void {
  if (to.notifications[notice.kind]) emitTo(ctx, [to.id], 'notice', { ...notice, fromName: displayName(from) });
}
