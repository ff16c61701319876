import { MINUTE_MS, type Totals } from '@movematch/domain';
import { sql } from 'drizzle-orm';
import { perServer, type AppContext } from '../../context';
import { queryRows } from '../../db/database';
import { theRow } from '../../errors';
import { STAFF } from '../../realtime/announce';
import { users } from '../accounts/tables';
import { conversations } from '../chat/tables';
import { offers } from '../offers/tables';
import { homes, profiles } from '../profile/tables';
import { sales } from '../sales/tables';

/** Up to here, counting takes a few milliseconds and is done for every request. */
export const MEMBERS_COUNTED_LIVE = 2000;
const KEPT_MS = 10 * MINUTE_MS;

const stateAt = perServer<{ latest?: Totals; counting?: Promise<Totals> }>(() => ({}));

async function countTotals(ctx: AppContext): Promise<Totals> {
  const countedAt = ctx.clock.now().toISOString();
  const counts = await queryRows<Omit<Totals, 'countedAt'>>(
    ctx.db,
    sql`select count(*)::int as members, count(*) filter (where verification_status = 'verified')::int as verified,
      (select count(*)::int from ${profiles}) as profiles,
      (select count(*)::int from ${conversations}) as connections,
      (select count(*)::int from ${offers}) as offers,
      (select count(*)::int from ${sales} where status <> 'calledOff') as sales,
      (select count(*)::int from ${homes} where moved_out_at is not null) as moves
    from ${users} where role = 'member' and deletion_requested_at is null`,
  ).then(theRow);
  return { ...counts, countedAt };
}

/** One count at a time, however many staff are asking. */
function recount(ctx: AppContext): Promise<Totals> {
  const state = stateAt(ctx);
  return (state.counting ??= countTotals(ctx)
    .then((totals) => (state.latest = totals))
    .finally(() => delete state.counting));
}

/** A large market is answered from its last count. An old one is renewed meanwhile, and open screens then follow. */
export async function readTotals(ctx: AppContext): Promise<Totals> {
  const { latest, counting } = stateAt(ctx);
  if (!latest || latest.members <= MEMBERS_COUNTED_LIVE) return recount(ctx);
  if (!counting && ctx.clock.now().getTime() - Date.parse(latest.countedAt) >= KEPT_MS)
    recount(ctx).then(
      () => ctx.connections.emit([STAFF], 'changed', { topics: ['admin'] }),
      (err: unknown) => ctx.log.warn({ err }, 'the totals could not be counted'),
    );
  return latest;
}
