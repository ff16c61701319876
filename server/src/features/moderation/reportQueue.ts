import {
  personOf,
  type Page,
  type ParsedInput,
  type ReportReview,
  type ReportStatus,
  type staffRoutes,
} from '@movematch/domain';
import { and, eq, exists, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { AppContext } from '../../context';
import { keyset } from '../../db/keyset';
import { notFound, Refusal } from '../../errors';
import { pageOf } from '../../http/cursors';
import { refreshScreens, STAFF } from '../../realtime/announce';
import { users } from '../accounts/tables';
import { recordStaffAction } from '../audit';
import { connectNotes } from '../matching/tables';
import { toReport } from './reporting';
import { actOnMember, suspend } from './standing';
import { reports } from './tables';

const reporter = alias(users, 'reporter');

async function selectReviews(
  ctx: AppContext,
  where: SQL | undefined,
  orderBy: SQL[] = [],
  limit = 1,
): Promise<ReportReview[]> {
  const { id, firstName, lastInitial, role, status, suspendedAt } = users;
  const notes = ctx.db
    .select()
    .from(connectNotes)
    .where(and(eq(connectNotes.senderId, reports.reportedId), eq(connectNotes.recipientId, reports.reporterId)));
  const rows = await ctx.db
    .select({
      hasNotes: exists(notes).mapWith(Boolean),
      row: reports,
      reported: { id, firstName, lastInitial, role, status, suspendedAt },
      reporter: personOf(reporter),
    })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.reportedId))
    .leftJoin(reporter, eq(reporter.id, reports.reporterId))
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
  return rows.map(({ row, hasNotes, reported, reporter: complainant }) => {
    const isInForce = row.status === 'actioned' && !row.isSuspensionLifted && reported.status === 'suspended';
    return {
      ...toReport(row),
      reporter: complainant,
      reported: { ...reported, suspendedAt: reported.suspendedAt?.toISOString() ?? null },
      hasEvidence: (row.status === 'open' || isInForce) && (row.conversationId !== null || hasNotes),
    };
  });
}

export async function listReports(
  ctx: AppContext,
  { status, limit, cursor }: ParsedInput<typeof staffRoutes.reports>['query'],
): Promise<Page<ReportReview>> {
  const page = keyset(status === 'open' ? 'oldest' : 'newest', reports.createdAt, reports.id, cursor);
  const reviews = await selectReviews(ctx, and(eq(reports.status, status), page.where), page.orderBy, limit + 1);
  return pageOf(reviews, limit, (review) => [review.createdAt, review.id]);
}

export async function readReport(ctx: AppContext, id: string): Promise<ReportReview> {
  const [review] = await selectReviews(ctx, eq(reports.id, id));
  if (!review) throw notFound('report');
  return review;
}

/** The reported member's lock makes staff take turns: the first decision stands, and the second is told of it. */
export async function decideReport(
  ctx: AppContext,
  staffId: string,
  id: string,
  outcome: Exclude<ReportStatus, 'open'>,
): Promise<ReportReview> {
  const { reportedId } = await readReport(ctx, id);
  if (reportedId === staffId) throw new Refusal('forbidden', 'Another staff member must decide a report about you.');
  return actOnMember(ctx, staffId, reportedId, async (work, reported) => {
    const { status } = await readReport(work, id);
    if (status !== 'open') {
      throw new Refusal('already_decided', `This report has already been ${status}.`, { details: { status } });
    }
    if (outcome === 'actioned') await suspend(work, reported);
    await work.db.update(reports).set({ status: outcome }).where(eq(reports.id, id));
    const action = outcome === 'actioned' ? 'member.suspend' : 'report.dismiss';
    await recordStaffAction(work, { staffId, action, memberId: reportedId, recordId: id });
    refreshScreens(work, [STAFF], 'admin');
    return readReport(work, id);
  });
}
