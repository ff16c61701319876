import {
  personOf,
  purgeDate,
  type Deletion,
  type Page,
  type ParsedInput,
  type Person,
  type privacyStaffRoutes,
  type QueuedDeletion,
} from '@movematch/domain';
import { and, eq, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { keyset } from '../../db/keyset';
import { notFound } from '../../errors';
import { pageOf } from '../../http/cursors';
import { users } from '../accounts/tables';
import { reports } from '../moderation/tables';
import { deletions, type DeletionRow } from './tables';

export interface QueueEntry {
  deletion: DeletionRow;
  /** Null once their records have been erased. */
  member: Person | null;
  /** True only where the request was loaded into a database restored from before it. */
  isAccountOpen: boolean;
  hasOpenReport: boolean;
}

export function toDeletion({ id, requestedAt, purgeAt, purgedAt }: DeletionRow): Deletion {
  return {
    id,
    requestedAt: requestedAt.toISOString(),
    purgeAt: purgeAt.toISOString(),
    purgedAt: purgedAt?.toISOString() ?? null,
  };
}

export function isHeld(ctx: AppContext, { deletion, hasOpenReport }: QueueEntry): boolean {
  return hasOpenReport && ctx.clock.now() < purgeDate(deletion.requestedAt, true);
}

function selectEntries(ctx: AppContext, where: SQL | undefined, orderBy: SQL[] = [], limit = 1): Promise<QueueEntry[]> {
  // Counted, because the planner may answer `exists` by reading every open report.
  const openReports = ctx.db.$count(
    reports,
    and(eq(reports.reportedId, deletions.memberId), eq(reports.status, 'open')),
  );
  return ctx.db
    .select({
      deletion: deletions,
      member: personOf(users),
      isAccountOpen: sql<boolean>`${isNotNull(users.id)} and ${isNull(users.deletionRequestedAt)}`,
      hasOpenReport: sql<boolean>`${openReports} > 0`,
    })
    .from(deletions)
    .leftJoin(users, eq(users.id, deletions.memberId))
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
}

export async function readEntry(ctx: AppContext, id: string): Promise<QueueEntry> {
  const [entry] = await selectEntries(ctx, eq(deletions.id, id));
  if (!entry) throw notFound('deletion request');
  return entry;
}

type QueueQuery = ParsedInput<typeof privacyStaffRoutes.deletions>['query'];

export async function readQueue(ctx: AppContext, { status, limit, cursor }: QueueQuery): Promise<Page<QueueEntry>> {
  const isWaiting = status === 'waiting';
  const page = isWaiting
    ? keyset('oldest', deletions.purgeAt, deletions.id, cursor)
    : keyset('newest', deletions.purgedAt, deletions.id, cursor);
  const inStatus = (isWaiting ? isNull : isNotNull)(deletions.purgedAt);
  const entries = await selectEntries(ctx, and(inStatus, page.where), page.orderBy, limit + 1);
  return pageOf(entries, limit, ({ deletion: { purgedAt, purgeAt, id } }) => [(purgedAt ?? purgeAt).toISOString(), id]);
}

export async function listDeletions(ctx: AppContext, query: QueueQuery): Promise<Page<QueuedDeletion>> {
  const { items, nextCursor } = await readQueue(ctx, query);
  const shown = (entry: QueueEntry): QueuedDeletion => ({
    ...toDeletion(entry.deletion),
    member: entry.member,
    heldByReport: isHeld(ctx, entry),
  });
  return { items: items.map(shown), nextCursor };
}
