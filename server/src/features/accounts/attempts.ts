import type { AppContext } from '../../context';
import { networkOf, resetCounts, spend } from '../../security/limits';
import { LIMITS, type AttemptLimit } from './limits';
import { recognise, type Source } from './sources';

/** What is being tried: an email, whether or not it has an account. */
interface Target {
  subject: string;
  userId: string | undefined;
}

const OTHER_WAYS = 'use a device that you have signed in on before, or contact support';

const byDevice = (subject: string, { deviceId }: Source): string => `${subject} device ${deviceId}`;
const byNetwork = (subject: string, { ip }: Source): string => `${subject} network ${networkOf(ip)}`;

export function spendFromNetwork(ctx: AppContext, { ip }: Source): Promise<void> {
  return spend(ctx, LIMITS.authByAddress, networkOf(ip));
}

/**
 * A member's own device has a count that nobody else can touch, and a network that they have used is not stopped by
 * tries from others. A network is counted first, so the tries that it is refused never count against anyone else.
 */
export async function spendAttempt(
  ctx: AppContext,
  limit: AttemptLimit,
  { subject, userId }: Target,
  source: Source,
): Promise<void> {
  const known = await recognise(ctx, userId, source);
  if (known === 'device') return spend(ctx, limit, byDevice(subject, source));
  await spendFromNetwork(ctx, source);
  await spend(ctx, limit, byNetwork(subject, source));
  if (known !== 'network') await spend(ctx, { what: limit.what, ...limit.allUnknown, advice: OTHER_WAYS }, subject);
}

/** Other devices and networks keep their own counts. */
export function resetAttempts(ctx: AppContext, limit: AttemptLimit, subject: string, source: Source): Promise<void> {
  return resetCounts(ctx, limit, subject, byDevice(subject, source), byNetwork(subject, source));
}
