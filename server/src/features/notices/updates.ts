import {
  displayName,
  kindsTimed,
  NOTICE_RULES,
  screenFor,
  type NoticeKind,
  type Page,
  type Person,
  type Update,
} from '@movematch/domain';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { keyset } from '../../db/keyset';
import { pageOf } from '../../http/cursors';
import { emitTo } from '../../realtime/announce';
import { users } from '../accounts/tables';
import { notices } from './tables';

/** Reminders and digests say only what the app already shows. */
export const UPDATE_KINDS: NoticeKind[] = kindsTimed('always', 'soon', 'unanswered', 'never');

/** A condition on `notices`. */
export const IS_SEEN = sql<boolean>`(notices.seen_at is not null or coalesce(notices.seq <= (
  select read_seq from inbox_entries
  where conversation_id = notices.conversation_id and user_id = notices.user_id), false))`;

export function headlineOf(kind: NoticeKind, other: Omit<Person, 'id'> | null): string {
  return NOTICE_RULES[kind].headline(other ? displayName(other) : '');
}

export async function listUpdates(
  ctx: AppContext,
  memberId: string,
  { limit, cursor }: { limit: number; cursor?: string },
): Promise<Page<Update>> {
  const page = keyset('newest', notices.createdAt, notices.id, cursor);
  const rows = await ctx.db
    .select({ notice: notices, other: { firstName: users.firstName, lastInitial: users.lastInitial }, isSeen: IS_SEEN })
    .from(notices)
    .leftJoin(users, eq(users.id, notices.otherId))
    .where(and(eq(notices.userId, memberId), inArray(notices.kind, UPDATE_KINDS), page.where))
    .orderBy(...page.orderBy)
    .limit(limit + 1);
  const updates = rows.map(({ notice, other, isSeen }) => ({
    id: notice.id,
    kind: notice.kind,
    headline: headlineOf(notice.kind, other),
    screen: screenFor(notice.kind, notice),
    createdAt: notice.createdAt.toISOString(),
    isSeen,
  }));
  return pageOf(updates, limit, (update) => [update.createdAt, update.id]);
}

export async function markSeen(ctx: AppContext, memberId: string, ids: string[]): Promise<void> {
  const marked = await ctx.db
    .update(notices)
    .set({ seenAt: ctx.clock.now() })
    .where(and(eq(notices.userId, memberId), inArray(notices.id, ids), isNull(notices.seenAt)))
    .returning({ id: notices.id });
  if (marked.length > 0) emitTo(ctx, [memberId], 'changed', { topics: ['notices'] });
}
