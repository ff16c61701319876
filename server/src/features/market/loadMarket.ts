import { setImmediate } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { queryRows } from '../../db/database';
import { jsonRow, rowReader } from '../../db/jsonRow';
import { transact, type Work } from '../../db/transaction';
import { users } from '../accounts/tables';
import { profiles } from '../profile/tables';
import type { MemberPlan } from './entry';
import { Market } from './market';
import type { Places } from './places';
import { learnPlacesOf, planColumns, toPlan } from './plans';
import { accountTakesPart } from './takingPart';

// Small enough that other requests hardly wait, and that a batch is garbage before a collection has to copy it.
const BATCH_ROWS = 200;

const DECLARE_CURSOR = sql`
  declare market no scroll cursor for
  select ${jsonRow(planColumns).row} as cells from ${profiles} join ${users} on ${users.id} = ${profiles.userId}`;

const readRow = rowReader(planColumns);

async function* streamPlans(work: Work, places: Places): AsyncGenerator<MemberPlan[]> {
  // A cursor is otherwise planned for its first rows, not for all of them.
  await work.db.execute(sql`set local cursor_tuple_fraction = 1`);
  await work.db.execute(DECLARE_CURSOR);
  const fetchBatch = (): Promise<{ cells: unknown[] }[]> =>
    queryRows(work.db, sql.raw(`fetch ${BATCH_ROWS} from market`));
  for (let batch = await fetchBatch(); batch.length > 0;) {
    const rows = batch.map(({ cells }) => readRow(cells)).filter(accountTakesPart);
    await learnPlacesOf(work, places, rows);
    // PostgreSQL prepares the next batch while this one is packed.
    const next = fetchBatch();
    next.catch(() => {});
    await setImmediate();
    yield rows.map((row) => toPlan(places, row));
    batch = await next;
  }
}

/** One scan of the profiles, in batches, so that the rows are never all in memory. */
export function loadMarket(ctx: AppContext): Promise<Market> {
  return transact(ctx, async (work) =>
    Market.load(await work.db.$count(profiles), (places) => streamPlans(work, places)),
  );
}
