import { normalizeIP } from '@fastify/rate-limit';
import type { AppContext } from '../../context';
import { spend } from '../../security/limits';
import { LIMITS } from './limits';

export function spendAttempt(ctx: AppContext, ip: string): Promise<void> {
  return spend(ctx, LIMITS.authByAddress, normalizeIP(ip));
}
