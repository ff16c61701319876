import { setImmediate } from 'node:timers/promises';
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

// A member is one line of text, because parsing fourteen cells each would take most of the load's time.
const DECLARE_CURSOR = sql`
  declare market no scroll cursor for
  select concat_ws(' ', user_id, type, suburb_id, beds, est_value_aud, wanted_types, beds_min, beds_max,
    price_min_aud, price_max_aud, area_suburb_ids, earliest, latest, finance_mode) as line
  from ${profiles} join ${users} on ${users.id} = ${profiles.userId}
  where ${isVerifiedAndActive}`;

const itemsOf = (array = ''): string[] => array.slice(1, -1).split(',');

function parseLine({ line }: { line: string }): PlanRow {
  const cells = line.split(' ');
  return {
    id: cells[0],
    type: cells[1],
    suburbId: Number(cells[2]),
    beds: Number(cells[3]),
    estValueAud: Number(cells[4]),
    wantedTypes: itemsOf(cells[5]),
    bedsMin: Number(cells[6]),
    bedsMax: Number(cells[7]),
    priceMinAud: Number(cells[8]),
    priceMaxAud: Number(cells[9]),
    areaSuburbIds: itemsOf(cells[10]).map(Number),
    earliest: cells[11],
    latest: cells[12],
    financeMode: cells[13],
  } as PlanRow;
}

async function* streamPlans(work: Work, places: Places): AsyncGenerator<MemberPlan[]> {
  await learnPlaces(work, places);
  // A cursor is otherwise planned for its first rows, not for all of them.
  await work.db.execute(sql`set local cursor_tuple_fraction = 1`);
  await work.db.execute(DECLARE_CURSOR);
  const fetchBatch = (): Promise<{ line: string }[]> => queryRows(work.db, sql.raw(`fetch ${BATCH_ROWS} from market`));
  for (let lines = await fetchBatch(); lines.length > 0;) {
    const rows = lines.map(parseLine);
    await learnPlacesOf(work, places, rows);
    // PostgreSQL prepares the next batch while this one is shelved.
    const next = fetchBatch();
    next.catch(() => {});
    await setImmediate();
    yield rows.map((row) => toPlan(places, row));
    lines = await next;
  }
}

/** One scan of the profiles, in batches, so that the rows are never all in memory. */
export function loadMarket(ctx: AppContext): Promise<Market> {
  return transact(ctx, (work) => Market.load((places) => streamPlans(work, places)));
}
