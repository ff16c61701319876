import type { NoticeKind } from '@movematch/domain';
import { and, eq, gt, inArray, isNotNull, lte, or, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { instantOf } from '../../db/columns';
import { notices } from './tables';

const LONGEST_RETRY_MINUTES = 30;

/**
 * Takes a member's due notices by putting off their next try: 2 minutes, doubling to half an hour. So a failure or a
 * kill needs no write of its own, and no other server takes them meanwhile. Those already waiting for a retry come too.
 */
export async function claimDueMail({ db, clock }: AppContext, memberId: string): Promise<string[]> {
  const now = clock.now();
  const { userId, mailDueAt, attempts } = notices;
  const minutes = sql`least(2 << least(${attempts}, 5), ${LONGEST_RETRY_MINUTES})`;
  const isAnyDue = sql`exists (select from notices where user_id = ${memberId} and mail_due_at <= ${instantOf(now)})`;
  const claimed = await db
    .update(notices)
    .set({ mailDueAt: sql`${instantOf(now)} + ${minutes} * interval '1 minute'`, attempts: sql`${attempts} + 1` })
    .where(and(eq(userId, memberId), isNotNull(mailDueAt), or(lte(mailDueAt, now), gt(attempts, 0)), isAnyDue))
    .returning({ id: notices.id });
  return claimed.map(({ id }) => id);
}

/** Takes notices out of the queue for good, whether or not they were mailed. */
export async function settleMail({ db }: AppContext, ids: string[], mailedAt?: Date): Promise<void> {
  if (ids.length === 0) return;
  await db
    .update(notices)
    .set({ mailDueAt: null, formerEmail: null, attempts: 0, mailedAt })
    .where(inArray(notices.id, ids));
}

/** A statement. `found` gives `user_id, other_id, conversation_id, seq, record_id, once_key, mail_due_at`. */
export const insertReminders = (kind: NoticeKind, now: SQL, found: SQL): SQL => sql`
  insert into notices (user_id, other_id, conversation_id, seq, record_id, once_key, mail_due_at, kind, created_at)
  select *, ${kind}, ${now} from (${found}) as found on conflict do nothing`;

/**
 * `found` gives `user_id, other_id, mail_due_at`. A member has one row of each kind, which is used again each day, but
 * never twice in one: a digest that was interrupted starts over.
 */
export async function recordDigests({ db }: AppContext, kind: NoticeKind, now: SQL, found: SQL): Promise<void> {
  await db.execute(sql`
    insert into notices (user_id, other_id, mail_due_at, kind, once_key, is_digest, created_at)
    select *, ${kind}, '', true, ${now} from (${found}) as found
    on conflict (user_id, kind, once_key) do update
    set other_id = excluded.other_id, created_at = excluded.created_at, mail_due_at = excluded.mail_due_at,
      seen_at = null, mailed_at = null
    where notices.mailed_at is null or notices.mailed_at < excluded.mail_due_at - interval '12 hours'`);
}
