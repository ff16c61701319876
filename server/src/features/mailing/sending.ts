import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '@movematch/domain';
import { lte } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { AppContext } from '../../context';
import { notices } from '../notices/tables';
import { deliverTo, type Outgoing } from './delivery';

const AT_ONCE = 5;
/** Small, so that an offer never waits long behind the morning's digests. */
const BATCH = 25;

/** Spaces turns evenly. This is real time, which no clock setting should stretch or skip. */
function pace(perMinute: number, stopping: AbortSignal): Outgoing['takeTurn'] {
  let nextAt = 0;
  return async () => {
    const wait = Math.max(0, nextAt - performance.now());
    nextAt = performance.now() + wait + MINUTE_MS / perMinute;
    // At a slow rate, the few mails that are in hand would hold up a stop for minutes.
    await sleep(wait, undefined, { signal: stopping }).catch(() => undefined);
  };
}

async function nextMembers({ db, clock }: AppContext): Promise<string[]> {
  const due = await db
    .select({ userId: notices.userId })
    .from(notices)
    .where(lte(notices.mailDueAt, clock.now()))
    .orderBy(notices.isDigest, notices.mailDueAt)
    .limit(BATCH);
  return [...new Set(due.map(({ userId }) => userId))];
}

/** Only one server runs this at a time, so the rate is the whole installation's. */
export async function sendDueMail(ctx: AppContext, stopping: AbortSignal): Promise<void> {
  const { mailer, config } = ctx;
  if (!mailer) return;
  const out = { mailer, takeTurn: pace(config.MAIL_PER_MINUTE * config.RATE_LIMIT_SCALE, stopping) };
  const limit = pLimit(AT_ONCE);
  while (!stopping.aborted) {
    const members = await nextMembers(ctx);
    const outcomes = await limit.map(members, (id) => stopping.aborted || deliverTo(ctx, out, id));
    // Nothing is left, or the mail server is down and the rest can wait for the next minute.
    if (!outcomes.includes(true)) return;
  }
}
