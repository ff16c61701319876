import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { inArray, lte, sql } from 'drizzle-orm';
import type { Config } from '../config';
import type { AppContext } from '../context';
import { Refusal, theRow } from '../errors';
import { rateLimits } from './tables';

export interface Limit {
  /** Completes "Too many ...". */
  what: string;
  max: number;
  minutes: number;
}

export const DAY_MINUTES = 24 * 60;

export function scaled(config: Config, max: number): number {
  return Math.ceil(max * config.RATE_LIMIT_SCALE);
}

export function tooMany(what: string, waitMs: number): Refusal {
  const retryAfterSeconds = Math.max(1, Math.ceil(waitMs / 1000));
  const wait = formatDistanceStrict(retryAfterSeconds * 1000, 0, { roundingMethod: 'ceil' });
  return new Refusal('rate_limited', `Too many ${what}. Try again in ${wait}.`, { details: { retryAfterSeconds } });
}

/** With a part, a count of its own within the subject's, such as one address's guesses at an email. */
type Subject = string | [subject: string, part: string];

function keyOf(ctx: AppContext, limit: Limit, subject: Subject): string {
  const sign = (text: string): string => ctx.keys.sign('limits', `${limit.what}:${text}`);
  return typeof subject === 'string' ? sign(subject) : sign(subject[0]) + sign(subject.join(' '));
}

/** Counts one use, in the database so that the limit holds across servers. */
export function countUse(ctx: AppContext, limit: Limit, subject: Subject): Promise<{ count: number; resetsAt: Date }> {
  const now = ctx.clock.now();
  const lapsed = lte(rateLimits.resetsAt, now);
  return ctx.db
    .insert(rateLimits)
    .values({ key: keyOf(ctx, limit, subject), count: 1, resetsAt: new Date(now.getTime() + limit.minutes * 60_000) })
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: {
        count: sql`case when ${lapsed} then 1 else ${rateLimits.count} + 1 end`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else ${rateLimits.resetsAt} end`,
      },
    })
    .returning()
    .then(theRow);
}

/** Counts one use, and refuses past the limit. */
export async function spend(ctx: AppContext, limit: Limit, subject: Subject): Promise<void> {
  const { count, resetsAt } = await countUse(ctx, limit, subject);
  if (count > scaled(ctx.config, limit.max)) throw tooMany(limit.what, resetsAt.getTime() - ctx.clock.now().getTime());
}

export async function forgive(ctx: AppContext, limit: Limit, ...subjects: Subject[]): Promise<void> {
  const keys = subjects.map((subject) => keyOf(ctx, limit, subject));
  await ctx.db.delete(rateLimits).where(inArray(rateLimits.key, keys));
}

/** This scans the table, so it is for rare events. */
export async function forgiveWithParts(ctx: AppContext, limit: Limit, subject: string): Promise<void> {
  await ctx.db.delete(rateLimits).where(sql`starts_with(${rateLimits.key}, ${keyOf(ctx, limit, subject)})`);
}

export async function dropLapsedLimits(ctx: AppContext): Promise<void> {
  await ctx.db.delete(rateLimits).where(lte(rateLimits.resetsAt, ctx.clock.now()));
}
