import type { VerificationStatus } from '@movematch/domain';
import { and, eq, isNotNull, isNull, ne, type SQL } from 'drizzle-orm';
import type { Work } from '../../db/transaction';
import { users } from './tables';

/** Says whether anything changed. The caller holds the member's lock, and announces the change. */
async function change(work: Work, id: string, to: Partial<typeof users.$inferInsert>, differs: SQL): Promise<boolean> {
  const changed = await work.db
    .update(users)
    .set(to)
    .where(and(eq(users.id, id), differs))
    .returning({ id: users.id });
  return changed.length > 0;
}

export const markPaused = (work: Work, id: string, paused: boolean): Promise<boolean> =>
  change(work, id, { paused }, ne(users.paused, paused));

export const markJoinsCircles = (work: Work, id: string, joinsCircles: boolean): Promise<boolean> =>
  change(work, id, { joinsCircles }, ne(users.joinsCircles, joinsCircles));

export const markSuspended = (work: Work, id: string): Promise<boolean> =>
  change(work, id, { suspendedAt: work.clock.now() }, isNull(users.suspendedAt));

export const clearSuspension = (work: Work, id: string): Promise<boolean> =>
  change(work, id, { suspendedAt: null }, isNotNull(users.suspendedAt));

export const markVerification = (work: Work, id: string, verificationStatus: VerificationStatus): Promise<boolean> =>
  change(work, id, { verificationStatus }, ne(users.verificationStatus, verificationStatus));
