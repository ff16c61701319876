import { and, eq, notLike, or, sql } from 'drizzle-orm';
import type { MemberData } from '../../memberData';
import { auditLog } from './tables';

export const memberData: MemberData = {
  exportSections: {
    staffActions: ({ db }, id) =>
      db
        .select({ action: auditLog.action, byMe: sql`${eq(auditLog.staffId, id)} is true`, at: auditLog.at })
        .from(auditLog)
        // What staff did about a report would give away that there was one.
        .where(or(eq(auditLog.staffId, id), and(eq(auditLog.memberId, id), notLike(auditLog.action, 'report.%'))))
        .orderBy(auditLog.at),
  },
};
