import { DAY_MS, MINUTE_MS } from '@movematch/domain';
import { sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { instantOf } from '../../db/columns';
import { markUnreadNoticed } from '../chat';
import { insertReminders, MAIL_WAIT_MINUTES } from '../notices';
import { SUBURB_TIME_ZONE } from '../waiting';
import { MORNING, nextMorning } from './morning';
import { isLapsing, isTomorrow } from './relevance';

const EXPIRY_WARNING_MS = 2 * DAY_MS;

export async function noticeUnreadMessages({ db, clock }: AppContext): Promise<void> {
  const now = instantOf(clock.now());
  const unreadBefore = instantOf(new Date(clock.now().getTime() - MAIL_WAIT_MINUTES.unanswered * MINUTE_MS));
  const found = sql`
    select user_id, other.id, conversation_id, read_seq + 1, null::uuid, null, ${now}
    from marked join conversations on conversations.id = conversation_id
    join users as other on other.id = case member_a_id when user_id then member_b_id else member_a_id end
    where other.status in ('active', 'paused')`;
  await db.execute(sql`with marked as (${markUnreadNoticed(unreadBefore)}) ${insertReminders('message', now, found)}`);
}

/** Each has a key, so it is recorded once however often this runs. */
export async function noticeDeadlines({ db, clock }: AppContext): Promise<void> {
  const now = instantOf(clock.now());
  const soon = instantOf(new Date(clock.now().getTime() + EXPIRY_WARNING_MS));
  const offers = sql`
    select to_user_id, from_user_id, conversation_id, null::int, id, id::text, ${now} from offers
    where status = 'open' and expires_at between ${now} and ${soon}`;
  // One that was agreed today needs no reminder.
  const viewings = sql`
    select party.id, party.other_id, conversation_id, null::int, viewings.id, viewings.id || ' ' || version, ${now}
    from viewings, lateral (values (owner_id, visitor_id), (visitor_id, owner_id)) as party(id, other_id)
    where status = 'confirmed' and starts_at between ${now} and ${soon} and ${isTomorrow(now)}
      and extract(hour from ${now} at time zone time_zone) >= ${MORNING.from}
      and (changed_at at time zone time_zone)::date < (${now} at time zone time_zone)::date`;
  const dates = sql`
    select user_id, null::uuid, null::uuid, null::int, null::uuid, latest::text, ${nextMorning(now, SUBURB_TIME_ZONE)}
    from profiles join suburbs on suburbs.id = suburb_id join users on users.id = user_id
    where ${isLapsing(now)} and status = 'active' and email_confirmed_at is not null`;
  await db.execute(insertReminders('offerExpiring', now, offers));
  await db.execute(insertReminders('viewingTomorrow', now, viewings));
  await db.execute(insertReminders('datesLapsing', now, dates));
}
