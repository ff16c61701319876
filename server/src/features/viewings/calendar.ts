import { APP_NAME, displayName, viewingEnd, wallTimeIn } from '@movematch/domain';
import ical, { ICalAlarmType, ICalEventStatus } from 'ical-generator';
import type { AppContext } from '../../context';
import { Refusal } from '../../errors';
import { readSharedAddress } from '../details';
import { readViewing } from './reading';

const REMINDER_SECONDS = 60 * 60;

/** Times are in UTC, which every calendar shows in its own zone. The id and sequence let a new time replace the old. */
export async function viewingCalendar(
  ctx: AppContext,
  memberId: string,
  id: string,
): Promise<{ fileName: string; text: string }> {
  const viewing = await readViewing(ctx, memberId, id);
  const { status, role, other, home, timeZone, version } = viewing;
  if (status !== 'confirmed' || !other || !home) {
    const message = 'Only a confirmed viewing that is still to come can be added to a calendar.';
    throw new Refusal('viewing_not_confirmed', message, { details: { status } });
  }
  const [userId, recipientId] = role === 'owner' ? [memberId, other.id] : [other.id, memberId];
  const start = new Date(viewing.startsAt);

  const calendar = ical({ prodId: { company: APP_NAME, product: 'Viewings' } });
  calendar.createEvent({
    id,
    sequence: version,
    stamp: ctx.clock.now(),
    start,
    end: viewingEnd(viewing),
    status: ICalEventStatus.CONFIRMED,
    summary: role === 'owner' ? `${displayName(other)} views your home` : `Viewing with ${displayName(other)}`,
    location: (await readSharedAddress(ctx, { userId, recipientId })) ?? `${home.suburb} ${home.state}`,
    description: `Arranged in ${APP_NAME}. Check your chat before you set out: this entry does not change with it.`,
    alarms: [{ type: ICalAlarmType.display, trigger: REMINDER_SECONDS }],
  });
  return { fileName: `viewing-${wallTimeIn(timeZone, start).date}.ics`, text: `${calendar.toString()}\r\n` };
}
