import { sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { queryRows } from '../../db/database';
import { transact, type Work } from '../../db/transaction';
import { users } from '../accounts/tables';
import { profiles } from '../profile/tables';
import { Market, type MemberPlan } from './market/market';
import type { Places } from './market/places';
import { isVerifiedAndActive, learnPlaces, learnPlacesOf, toPlan, type PlanRow } from './plans';

// Small enough that a reload never holds up other requests for long.
const BATCH_ROWS = 2000;

// Arrays are read as text, because the driver's general array parser would take most of the load's time.
type StreamedRow = Omit<PlanRow, 'wantedTypes' | 'areaSuburbIds'> & { wantedTypes: string; areaSuburbIds: string };

const DECLARE_CURSOR = sql`
  declare market no scroll cursor for
  select user_id as id, type, suburb_id as "suburbId", beds, est_value_aud as "estValueAud",
    wanted_types::text as "wantedTypes", beds_min as "bedsMin", beds_max as "bedsMax",
    price_min_aud as "priceMinAud", price_max_aud as "priceMaxAud", area_suburb_ids::text as "areaSuburbIds",
    earliest::text, latest::text, finance_mode as "financeMode"
  from ${profiles} join ${users} on ${users.id} = ${profiles.userId}
  where ${isVerifiedAndActive}`;

const itemsOf = (arrayText: string): string[] => arrayText.slice(1, -1).split(',');

function unpack(row: StreamedRow): PlanRow {
  const wantedTypes = itemsOf(row.wantedTypes) as PlanRow['wantedTypes'];
  return { ...row, wantedTypes, areaSuburbIds: itemsOf(row.areaSuburbIds).map(Number) };
}

async function* streamPlans(work: Work, places: Places): AsyncGenerator<MemberPlan[]> {
  await learnPlaces(work, places);
  // A cursor is otherwise planned for its first rows, not for all of them.
  await work.db.execute(sql`set local cursor_tuple_fraction = 1`);
  await work.db.execute(DECLARE_CURSOR);
  for (;;) {
    const rows = (await queryRows<StreamedRow>(work.db, sql.raw(`fetch ${BATCH_ROWS} from market`))).map(unpack);
    if (rows.length === 0) return;
    await learnPlacesOf(work, places, rows);
    yield rows.map((row) => toPlan(places, row));
  }
}

/** One scan of the profiles, in batches, so that the rows are never all in memory. */
export function loadMarket(ctx: AppContext): Promise<Market> {
  return transact(ctx, (work) => Market.load((places) => streamPlans(work, places)));
}
