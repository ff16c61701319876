import { kindsTimed, LAPSE_WARNING_DAYS, type NoticeKind } from '@movematch/domain';
import { inArray, sql, type SQL } from 'drizzle-orm';
import { instantOf } from '../../db/columns';
import { IS_SEEN } from '../notices';
import { notices } from '../notices/tables';
import { IS_UNANSWERED, isInvited } from '../waiting';

const identityIs = (status: string): SQL =>
  sql`select from users where id = notices.user_id and verification_status = ${status}`;

/** The member and whoever brought them the news. */
const bothStill = (condition: SQL): SQL => sql`select from profiles as mine, profiles as theirs
  where mine.user_id = notices.user_id and theirs.user_id = notices.other_id and ${condition}
    and not exists (select from users where id in (mine.user_id, theirs.user_id) and status <> 'active')`;

/** Finds a row if anything that came after that time still waits for staff. */
export const staffWorkSince = (time: Date): SQL => sql`
  select from verifications where status = 'pending' and submitted_at > ${instantOf(time)}
  union all select from team_requests where status = 'submitted' and created_at > ${instantOf(time)}
  union all select from reports where status = 'open' and created_at > ${instantOf(time)}
  union all select from deletions where purged_at is null and requested_at > ${instantOf(time)}`;

/** For the kinds that can be overtaken: a query that finds a row while the notice is still true. */
function stillTrue(now: SQL): Partial<Record<NoticeKind, SQL>> {
  const openOffer = sql`select from offers where id = notices.record_id and status = 'open' and expires_at > ${now}`;
  const viewing = (status: string): SQL =>
    sql`select from viewings where id = notices.record_id and status = ${status} and starts_at > ${now}`;
  return {
    offerMade: openOffer,
    offerCountered: openOffer,
    offerExpiring: openOffer,
    offerAccepted: sql`select from sales where offer_id = notices.record_id and status <> 'calledOff'`,
    viewingProposed: sql`${viewing('proposed')}
      and notices.other_id = case proposed_by when 'owner' then owner_id else visitor_id end`,
    viewingConfirmed: viewing('confirmed'),
    viewingTomorrow: sql`${viewing('confirmed')} and ${isTomorrow(now)}`,
    identityVerified: identityIs('verified'),
    identityRejected: identityIs('rejected'),
    contactAssigned: sql`select from team_requests where id = notices.record_id and status = 'contactAssigned'`,
    circleInvited: sql`select from circle_members as seat join circles on id = circle_id
      where id = notices.record_id and seat.user_id = notices.user_id and ${isInvited(now)}`,
    circleFormed: sql`select from circles where id = notices.record_id and status = 'formed'`,
    // The job that records this takes no member's lock, so a block or a deletion can cross with it.
    message: sql`select from inbox_entries join users on users.id = notices.other_id
      where conversation_id = notices.conversation_id and user_id = notices.user_id and status in ('active', 'paused')`,
    connectRequested: sql`select from match_choices as theirs
      where theirs.user_id = notices.other_id and theirs.other_id = notices.user_id and ${IS_UNANSWERED}`,
    datesLapsing: sql`select from profiles where user_id = notices.user_id and ${isLapsing(now)}`,
    newFits: bothStill(sql`theirs.home_state = 'forSale' and mine.is_looking`),
    newBuyers: bothStill(sql`theirs.is_looking and mine.home_state = 'forSale'`),
    newCircles: bothStill(sql`theirs.is_looking and mine.is_looking
      and (select joins_circles from users where id = mine.user_id)`),
    staffQueues: staffWorkSince(new Date(0)),
  };
}

/** A condition on `viewings`, by the calendar where the home is. */
export const isTomorrow = (now: SQL): SQL =>
  sql`(starts_at at time zone time_zone)::date = (${now} at time zone time_zone)::date + 1`;

/** A condition on `profiles`. Perth's day is the last to begin, so nobody is warned early. */
export const isLapsing = (now: SQL): SQL => sql`(is_looking or home_state = 'forSale')
  and latest - (${now} at time zone 'Australia/Perth')::date between 0 and ${LAPSE_WARNING_DAYS}`;

/** A column of `notices`: false once it has been seen, answered or overtaken. */
export function isWorthMailing(now: Date): SQL<boolean> {
  const cases = Object.entries(stillTrue(instantOf(now))).map(
    ([kind, query]) => sql`when ${kind} then exists (${query})`,
  );
  return sql`(${inArray(notices.kind, kindsTimed('always'))}
    or not ${IS_SEEN} and case notices.kind ${sql.join(cases, sql` `)} else true end)`;
}
