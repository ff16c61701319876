import type { NewReport, Report } from '@movematch/domain';
import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { invalid, notFound, theRow } from '../../errors';
import { refreshScreens, STAFF } from '../../realtime/announce';
import { DAY_MINUTES, spend, type Limit } from '../../security/limits';
import { transactAs } from '../accounts';
import { conversationBetween, partnerIn } from './connections';
import { reports } from './tables';

const REPORTS: Limit = { what: 'reports', max: 30, minutes: DAY_MINUTES };

export function toReport(row: typeof reports.$inferSelect): Report {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

async function whoIsReported(ctx: AppContext, reporterId: string, report: NewReport): Promise<string> {
  const partnerId = report.conversationId ? await partnerIn(ctx, reporterId, report.conversationId) : undefined;
  const reportedId = report.reportedId ?? partnerId;
  if (!reportedId || reportedId === reporterId) throw invalid({ reportedId: "You can't report yourself." });
  if (partnerId && partnerId !== reportedId) throw invalid({ reportedId: "This member isn't in that conversation." });
  return reportedId;
}

/** The pair's conversation goes with it as evidence, wherever the report was started. A retry makes no second one. */
export async function fileReport(ctx: AppContext, reporterId: string, report: NewReport): Promise<Report> {
  const reportedId = await whoIsReported(ctx, reporterId, report);
  const { reason } = report;
  return transactAs(ctx, { id: reporterId, access: 'verified', withMember: reportedId }, async (work) => {
    if (!work.other) throw notFound('member');
    const [repeat] = await work.db
      .select()
      .from(reports)
      .where(
        and(
          eq(reports.reporterId, reporterId),
          eq(reports.reportedId, reportedId),
          eq(reports.reason, reason),
          eq(reports.status, 'open'),
        ),
      );
    if (repeat) return toReport(repeat);

    await spend(work, REPORTS, reporterId);
    const conversationId = await conversationBetween(work, reporterId, reportedId);
    const filed = await work.db
      .insert(reports)
      .values({ reporterId, reportedId, conversationId, reason, status: 'open', createdAt: work.clock.now() })
      .returning();
    refreshScreens(work, [STAFF], 'admin');
    return toReport(theRow(filed));
  });
}
