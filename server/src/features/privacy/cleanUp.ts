import { DAY_MS } from '@movematch/domain';
import { and, getTableName, isNotNull, isNull, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { rewriteFiles, sizeOfTables } from '../../db/rewrite';
import { OperatorError } from '../../errors';
import { deletions } from './tables';

/** The tables that hold what members typed. The rest hold only ids, dates and hashes, so they are never rewritten. */
export const personalTables = (ctx: AppContext): string[] =>
  ctx.memberData.flatMap(({ textTables = [] }) => textTables.map(getTableName));

/** Up to this size, a rewrite is too short to be worth putting off. */
const SMALL_BYTES = 16 * 2 ** 20;
/** 3 or 4 am in the east, and 1 am in Perth. */
const QUIET_HOUR_UTC = 17;

type Owed = { id: string; purgedAt: Date | null }[];

function findOwedCleanUps(ctx: AppContext): Promise<Owed> {
  return ctx.db
    .select({ id: deletions.id, purgedAt: deletions.purgedAt })
    .from(deletions)
    .where(and(isNotNull(deletions.purgedAt), isNull(deletions.cleanedAt)));
}

/** One rewrite serves every purge since the last. Returns what the database's role was not allowed to rewrite. */
export async function cleanUp(ctx: AppContext): Promise<string[]> {
  // A member purged between two steps is not among these, and so gets a rewrite of their own.
  const ids = (await findOwedCleanUps(ctx)).map(({ id }) => id);
  const left = await rewriteFiles(ctx, personalTables(ctx));
  // One parameter, since a long gap between clean-ups can owe more than a statement takes.
  const isOwed = sql`${deletions.id} = any(${sql.param(ids)}::uuid[])`;
  await ctx.db.update(deletions).set({ cleanedAt: ctx.clock.now() }).where(isOwed);
  return left;
}

async function isGoodTime(ctx: AppContext, owed: Owed): Promise<boolean> {
  const now = ctx.clock.now();
  if (now.getUTCHours() === QUIET_HOUR_UTC) return true;
  // An embedded server may be off every night. On PostgreSQL, a rewrite by day could be long.
  const isOverdue = owed.some(({ purgedAt }) => now.getTime() - Number(purgedAt) >= DAY_MS);
  if (isOverdue && ctx.database.kind === 'embedded') return true;
  return (await sizeOfTables(ctx.db, personalTables(ctx))) <= SMALL_BYTES;
}

/** A large database waits for the night. */
export async function cleanUpIfDue(ctx: AppContext): Promise<void> {
  if (ctx.config.CLEAN_UP === 'manual') return;
  const owed = await findOwedCleanUps(ctx);
  if (owed.length === 0 || !(await isGoodTime(ctx, owed))) return;
  try {
    const left = await cleanUp(ctx);
    if (left.length > 0) ctx.log.warn({ left }, 'purged bytes remain until clean-up is run as a superuser');
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    ctx.log.warn({ cause: error.message }, 'the clean-up will be tried again');
  }
}
