import { MINUTE_MS, todayIn, type NoticeKind } from '@movematch/domain';
import { eq, gt, lte, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { instantOf } from '../../db/columns';
import { serverState } from '../../db/tables';
import { transact, type Work } from '../../db/transaction';
import { findNewFits, indexedPlanRow, type NewFits, type PlanChange } from '../market';
import { recordDigests } from '../notices';
import { SUBURB_TIME_ZONE } from '../waiting';
import { MORNING, nextMorning } from './morning';
import { staffWorkSince } from './relevance';
import { planChanges } from './tables';

const LAST_DIGEST = 'digest';
const READ_BATCH = 1000;

const NEWS = { newFits: 'fitOwnerId', newBuyers: 'buyerId', newCircles: 'circleMemberId' } as const;

/** The index learns of a change only after its commit, so here it still has the plan as it was. */
export async function notePlanChange(work: Work, userId: string): Promise<void> {
  if (!work.mailer) return;
  const changedAt = work.clock.now();
  await work.db
    .insert(planChanges)
    .values({ userId, before: indexedPlanRow(work, userId), changedAt })
    .onConflictDoUpdate({ target: planChanges.userId, set: { changedAt } });
}

/** A digest's day begins an hour before the first member's morning. */
const dayOf = (time: Date): string => todayIn('NSW', new Date(time.getTime() - (MORNING.from - 1) * 60 * MINUTE_MS));

async function readChanges({ db }: AppContext): Promise<PlanChange[]> {
  const changes: PlanChange[] = [];
  for (;;) {
    const last = changes.at(-1);
    const batch = await db
      .select({ memberId: planChanges.userId, before: planChanges.before })
      .from(planChanges)
      .where(last && gt(planChanges.userId, last.memberId))
      .orderBy(planChanges.userId)
      .limit(READ_BATCH);
    changes.push(...(batch as PlanChange[]));
    if (batch.length < READ_BATCH) return changes;
  }
}

/** `news` gives `user_id, other_id`. */
function record(ctx: AppContext, kind: NoticeKind, news: SQL): Promise<void> {
  const now = instantOf(ctx.clock.now());
  const found = sql`
    select news.user_id, other.id, ${nextMorning(now, sql`coalesce(${SUBURB_TIME_ZONE}, 'Australia/Sydney')`)}
    from (${news}) as news(user_id, other_id)
    join users on users.id = news.user_id
    left join users as other on other.id = news.other_id
    left join profiles on profiles.user_id = news.user_id
    left join suburbs on suburbs.id = suburb_id
    where users.email_confirmed_at is not null and users.notifications ->> 'digest' is distinct from 'false'`;
  return recordDigests(ctx, kind, now, found);
}

async function recordNews(ctx: AppContext, batch: NewFits[]): Promise<void> {
  for (const [kind, cause] of Object.entries(NEWS)) {
    const told = batch.filter((news) => news[cause]);
    const column = (field: keyof NewFits): SQL => sql`${sql.param(told.map((news) => news[field]))}::uuid[]`;
    if (told.length > 0)
      await record(ctx, kind as NoticeKind, sql`select * from unnest(${column('memberId')}, ${column(cause)})`);
  }
}

/** Once a day, searches the index from each member who has changed, and never from those who have not. */
export async function prepareDigest(ctx: AppContext, stopping: AbortSignal): Promise<void> {
  const startedAt = ctx.clock.now();
  const [last] = await ctx.db.select().from(serverState).where(eq(serverState.key, LAST_DIGEST));
  const since = new Date(last?.value ?? 0);
  if (dayOf(since) >= dayOf(startedAt)) return;

  const staff = sql`select id, null::uuid from users where role = 'admin' and exists (${staffWorkSince(since)})`;
  await record(ctx, 'staffQueues', staff);
  for await (const batch of findNewFits(ctx, await readChanges(ctx))) {
    if (stopping.aborted) return;
    await recordNews(ctx, batch);
  }
  await transact(ctx, async ({ db }) => {
    await db.delete(planChanges).where(lte(planChanges.changedAt, startedAt));
    const value = startedAt.toISOString();
    await db
      .insert(serverState)
      .values({ key: LAST_DIGEST, value })
      .onConflictDoUpdate({ target: serverState.key, set: { value } });
  });
}
