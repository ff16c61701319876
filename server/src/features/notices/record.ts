import {
  DAY_MS,
  kindsTimed,
  MINUTE_MS,
  NOTICE_DAYS,
  NOTICE_RULES,
  type NoticeKind,
  type NoticeTiming,
} from '@movematch/domain';
import { and, eq, inArray, isNotNull, isNull, lt, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Work } from '../../db/transaction';
import { refreshScreens } from '../../realtime/announce';
import { notices, type NoticeRow } from './tables';

/** The mail job runs each minute, so `soon` arrives within five. */
export const MAIL_WAIT_MINUTES = { always: 0, soon: 3, unanswered: 15 } satisfies Partial<Record<NoticeTiming, number>>;

interface Details extends Partial<Pick<NoticeRow, 'otherId' | 'conversationId' | 'recordId' | 'onceKey'>> {
  /** The conversation's newest line tells of it. */
  isInChat?: boolean;
}

function mailDueAt({ mailer, clock }: AppContext, kind: NoticeKind): Date | null {
  const minutes = (MAIL_WAIT_MINUTES as Partial<Record<NoticeTiming, number>>)[NOTICE_RULES[kind].timing];
  return mailer && minutes !== undefined ? new Date(clock.now().getTime() + minutes * MINUTE_MS) : null;
}

/** Call this in the transaction that causes it. A repeat of a `onceKey` starts afresh, unless the first was mailed. */
export async function recordNotice(work: Work, userId: string, kind: NoticeKind, details: Details = {}): Promise<void> {
  const fresh = { createdAt: work.clock.now(), seenAt: null, mailDueAt: mailDueAt(work, kind) };
  const seq = details.isInChat ? sql`(select last_seq from conversations where id = ${details.conversationId})` : null;
  await work.db
    .insert(notices)
    .values({ userId, kind, ...details, seq, ...fresh })
    .onConflictDoUpdate({
      target: [notices.userId, notices.kind, notices.onceKey],
      set: fresh,
      setWhere: isNull(notices.mailedAt),
    });
  refreshScreens(work, [userId], 'notices');
}

/** The old address also gets any other word about the account that is still to go, as the new one is unconfirmed. */
export async function recordEmailChange(work: Work, userId: string, formerEmail: string): Promise<void> {
  await recordNotice(work, userId, 'emailChanged');
  const isToGo = and(isNotNull(notices.mailDueAt), isNull(notices.formerEmail));
  await work.db
    .update(notices)
    .set({ formerEmail })
    .where(and(eq(notices.userId, userId), inArray(notices.kind, kindsTimed('always')), isToGo));
}

export async function dropOldNotices({ db, clock }: AppContext): Promise<void> {
  await db.delete(notices).where(lt(notices.createdAt, new Date(clock.now().getTime() - NOTICE_DAYS * DAY_MS)));
}
