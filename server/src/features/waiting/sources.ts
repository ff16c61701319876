import { LAPSE_WARNING_DAYS, SALE_STEPS, STATE_TIME_ZONES } from '@movematch/domain';
import { sql, type SQL } from 'drizzle-orm';

export const ME = sql`$1::uuid`;
const NOW = sql`$2::text::timestamptz`;

/** The time zone of a row of `suburbs`. */
export const SUBURB_TIME_ZONE = sql.raw(`('${JSON.stringify(STATE_TIME_ZONES)}'::jsonb ->> suburbs.state)`);

/** A condition on a row of `match_choices` called `theirs`. A row of mine exists only if I connected or hid them. */
export const IS_UNANSWERED = sql`theirs.connected_at is not null
  and not exists (select from match_choices where user_id = theirs.other_id and other_id = theirs.user_id)
  and not exists (select from blocks where blocker_id = theirs.other_id and blocked_id = theirs.user_id)
  and not exists (select from blocks where blocker_id = theirs.user_id and blocked_id = theirs.other_id)
  and exists (select from users where id = theirs.user_id and status = 'active')`;

/** For a row of `profiles` and its row of `suburbs`. */
const LAPSES_AT = sql`(latest + 1)::timestamp at time zone ${SUBURB_TIME_ZONE}`;

/** A condition on `circles` and a member's row of `circle_members` called `seat`. Dates lapse with no write. */
export const isInvited = (now: SQL): SQL => sql`status = 'forming' and expires_at > ${now} and seat.joined_at is null
  and not exists (select from circle_members as other join match_choices on other_id = other.user_id
    where other.circle_id = seat.circle_id and match_choices.user_id = seat.user_id and hidden_at is not null)
  and not exists (select from circle_members as other join profiles using (user_id) join suburbs on suburbs.id = suburb_id
    where other.circle_id = seat.circle_id and ${LAPSES_AT} <= ${now})`;

const STEPS = sql.raw(`'{${SALE_STEPS.join()}}'::text[]`);

/** The domain's `nextStepOf`, for a row of `sales`. */
const NEXT_STEP = sql`(${STEPS})[1 + (
  select coalesce(max(array_position(${STEPS}, step)), 0) from sale_steps where sale_id = sales.id)]`;

/** Each gives `kind, id, other_id, conversation_id, due_at, sale`. */
export const SOURCES: SQL[] = [
  sql`select 'offer', id, from_user_id, conversation_id, expires_at, null::json from offers
    where to_user_id = ${ME} and status = 'open' and expires_at > ${NOW} order by expires_at`,

  sql`select 'viewing', id, case ${ME} when owner_id then visitor_id else owner_id end, conversation_id, starts_at, null
    from viewings
    where status = 'proposed' and starts_at > ${NOW}
      and (owner_id = ${ME} and proposed_by = 'visitor' or visitor_id = ${ME} and proposed_by = 'owner')
    order by starts_at`,

  sql`select 'circleInvited', id, null, null, expires_at, null
    from circle_members as seat join circles on id = circle_id
    where seat.user_id = ${ME} and ${isInvited(NOW)} order by expires_at`,

  sql`select case when lapses_at > ${NOW} then 'datesLapsing' else 'datesLapsed' end, user_id, null, null,
      lapses_at - interval '1 minute', null
    from profiles join suburbs on suburbs.id = suburb_id,
    lateral (select ${LAPSES_AT} as lapses_at) as dates
    where user_id = ${ME} and (is_looking or home_state = 'forSale')
      and lapses_at <= ${NOW} + interval '${sql.raw(String(LAPSE_WARNING_DAYS + 1))} days'`,

  sql`select 'identityRejected', id, null, null, null, null from users
    where id = ${ME} and verification_status = 'rejected'`,

  sql`select case role when 'seller' then 'chooseBuyer' else 'choosePurchase' end, ${ME}, null, null, null, null
    from sales,
      lateral (values ('seller', seller_id, home_id), ('buyer', buyer_id, buyer_home_id)) as party(role, member, home)
    where ${ME} in (buyer_id, seller_id) and member = ${ME} and status <> 'calledOff'
    group by role, home having count(*) > 1 and bool_or(status = 'active')`,

  sql`select 'saleStep', id, case ${ME} when buyer_id then seller_id else buyer_id end, conversation_id, null,
      json_build_object('role', case ${ME} when buyer_id then 'buyer' else 'seller' end, 'step', ${NEXT_STEP})
    from sales where ${ME} in (buyer_id, seller_id) and status = 'active' and not is_contested order by started_at`,

  sql`select 'connectRequested', theirs.user_id, theirs.user_id, null, null, null
    from match_choices as theirs join profiles using (user_id) join suburbs on suburbs.id = suburb_id
    where theirs.other_id = ${ME} and ${IS_UNANSWERED} and ${LAPSES_AT} > ${NOW} order by theirs.connected_at`,
];
