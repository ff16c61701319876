import { isIPv6 } from 'node:net';
import { MINUTE_MS } from '@movematch/domain';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { inArray, lte, sql } from 'drizzle-orm';
import { Address6 } from 'ip-address';
import type { Config } from '../config';
import { perServer, type AppContext } from '../context';
import { Refusal, theRow } from '../errors';
import { rateLimits } from './tables';

export interface Limit {
  /** Completes "Too many ...", and names the count. */
  what: string;
  max: number;
  minutes: number;
  /** What else the member can do, besides wait. */
  advice?: string;
}

interface Count {
  count: number;
  resetsAt: Date;
}

export const DAY_MINUTES = 24 * 60;

/** What an address is counted as. A home is usually given a whole IPv6 /56. */
export function networkOf(ip: string): string {
  if (!isIPv6(ip)) return ip;
  const address = new Address6(ip);
  return (
    address.isMapped4() ? address.to4() : new Address6(`${address.correctForm()}/56`).startAddress()
  ).correctForm();
}

const resetTime = (now: Date, limit: Limit): Date => new Date(now.getTime() + limit.minutes * MINUTE_MS);

export function scaled(config: Config, max: number): number {
  return Math.ceil(max * config.RATE_LIMIT_SCALE);
}

export function tooMany(what: string, waitMs: number, advice?: string): Refusal {
  const retryAfterSeconds = Math.max(1, Math.ceil(waitMs / 1000));
  const wait = formatDistanceStrict(retryAfterSeconds * 1000, 0, { roundingMethod: 'ceil' });
  const message = `Too many ${what}. Try again in ${wait}${advice ? `, or ${advice}` : ''}.`;
  return new Refusal('rate_limited', message, { details: { retryAfterSeconds } });
}

function refusePast(ctx: AppContext, { what, max, advice }: Limit, { count, resetsAt }: Count): void {
  if (count > scaled(ctx.config, max)) throw tooMany(what, resetsAt.getTime() - ctx.clock.now().getTime(), advice);
}

const keyOf = (ctx: AppContext, limit: Limit, subject: string): string =>
  ctx.keys.sign('limits', `${limit.what}:${subject}`);

/** Counts one use, in the database so that the limit holds across servers and is undone with its transaction. */
export function countUse(ctx: AppContext, limit: Limit, subject: string): Promise<Count> {
  const now = ctx.clock.now();
  const lapsed = lte(rateLimits.resetsAt, now);
  return ctx.db
    .insert(rateLimits)
    .values({ key: keyOf(ctx, limit, subject), count: 1, resetsAt: resetTime(now, limit) })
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
export async function spend(ctx: AppContext, limit: Limit, subject: string): Promise<void> {
  refusePast(ctx, limit, await countUse(ctx, limit, subject));
}

/** Each limit's counts by subject, in the order in which they lapse. */
const localCounts = perServer(() => new Map<Limit, Map<string, Count>>());

/** As `spend`, but in this server's memory, because a flood of requests must not become a flood of queries. */
export function spendLocally(ctx: AppContext, limit: Limit, subject: string): void {
  const now = ctx.clock.now();
  const counts = localCounts(ctx).get(limit) ?? new Map<string, Count>();
  localCounts(ctx).set(limit, counts);
  for (const [lapsed, { resetsAt }] of counts) {
    if (resetsAt > now) break;
    counts.delete(lapsed);
  }
  const current = counts.get(subject) ?? { count: 0, resetsAt: resetTime(now, limit) };
  counts.set(subject, current);
  current.count++;
  refusePast(ctx, limit, current);
}

export async function resetCounts(ctx: AppContext, limit: Limit, ...subjects: string[]): Promise<void> {
  const keys = subjects.map((subject) => keyOf(ctx, limit, subject));
  await ctx.db.delete(rateLimits).where(inArray(rateLimits.key, keys));
}

export async function dropLapsedLimits(ctx: AppContext): Promise<void> {
  await ctx.db.delete(rateLimits).where(lte(rateLimits.resetsAt, ctx.clock.now()));
}
