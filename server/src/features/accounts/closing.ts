import { and, eq, isNull, ne, sql } from 'drizzle-orm';
import type { Work } from '../../db/transaction';
import { Refusal } from '../../errors';
import { announceMemberChanged } from '../../realtime/announce';
import { endSessions } from './sessions';
import { resetCodes, users } from './tables';

/** Staff who leave take turns, so that the last two cannot each count on the other. */
export async function requireAnotherAdmin(work: Work, leavingId: string): Promise<void> {
  await work.db.execute(sql`select pg_advisory_xact_lock(hashtext('staff leaving'))`);
  const [other] = await work.db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.role, 'admin'), ne(users.id, leavingId), isNull(users.deletionRequestedAt)))
    .limit(1);
  if (!other)
    throw new Refusal(
      'last_admin',
      'You are the only admin. Have another made first, so that members can be approved.',
    );
}

/** The member's row must already be locked. */
export async function closeAccount(work: Work, memberId: string, requestedAt: Date): Promise<void> {
  await work.db.update(users).set({ deletionRequestedAt: requestedAt, pushToken: null }).where(eq(users.id, memberId));
  await work.db.delete(resetCodes).where(eq(resetCodes.userId, memberId));
  await endSessions(work, memberId);
  await announceMemberChanged(work, memberId);
}

/** Foreign keys delete or unlink every row that refers to the member. */
export async function eraseAccount(work: Work, memberId: string): Promise<void> {
  await work.db.delete(users).where(eq(users.id, memberId));
}
