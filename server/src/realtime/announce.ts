import type { ServerEvents, Topic } from '@movematch/domain';
import type { AppContext } from '../context';
import type { Work } from '../db/transaction';
import { forEachFeature } from '../memberData';

/** Stands in for a member id, to reach every admin who is connected. */
export const STAFF = 'staff';

/** Sends a socket event to these members' devices, on whichever server they are. Call it only after commit. */
export function emitTo<Event extends keyof ServerEvents>(
  ctx: AppContext,
  to: string[],
  event: Event,
  payload: Parameters<ServerEvents[Event]>[0],
): void {
  ctx.bus.publish('emit', { to, event, payload });
}

/** Makes these members' open screens read the topics again. */
export function refreshScreens(work: Work, to: string[], ...topics: Topic[]): void {
  work.afterCommit((ctx) => emitTo(ctx, to, 'changed', { topics }));
}

/** Call this for any change to a member's profile, photos, verification or standing. Matching follows it. */
export async function announceMemberChanged(work: Work, memberId: string): Promise<void> {
  await forEachFeature(work, ({ onChange }) => onChange?.(work, memberId));
  await work.bus.publishOnCommit(work, 'memberChanged', { memberId });
  refreshScreens(work, [memberId], 'account', 'profile', 'matches');
}
