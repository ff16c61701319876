import { normalizeIP } from '@fastify/rate-limit';
import type { AppContext } from '../../context';
import { forgive, spend } from '../../security/limits';
import { LIMITS, type GuessLimit } from './limits';

export function spendAttempt(ctx: AppContext, ip: string): Promise<void> {
  return spend(ctx, LIMITS.authByAddress, normalizeIP(ip));
}

/** The address is counted first, so the guesses that it is refused never count against the email. */
export async function spendGuess(ctx: AppContext, limit: GuessLimit, email: string, ip: string): Promise<void> {
  await spend(ctx, { ...limit, max: limit.maxByAddress }, [email, normalizeIP(ip)]);
  await spend(ctx, limit, email);
}

/** Other addresses keep their own counts. */
export function forgivePasswordGuesses(ctx: AppContext, email: string, ip: string): Promise<void> {
  return forgive(ctx, LIMITS.passwordGuesses, email, [email, normalizeIP(ip)]);
}
