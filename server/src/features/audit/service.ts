import type { AuditEntry, Page } from '@movematch/domain';
import { eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { AppContext } from '../../context';
import { keyset } from '../../db/keyset';
import { pageOf } from '../../http/cursors';
import { users } from '../accounts/tables';
import { auditLog } from './tables';

interface StaffAction {
  staffId: string;
  /** Such as "verification.approve". Never text that anyone typed. */
  action: `${string}.${string}`;
  memberId: string | null;
  recordId?: string;
}

export async function recordStaffAction(ctx: AppContext, action: StaffAction): Promise<void> {
  await ctx.db.insert(auditLog).values({ ...action, at: ctx.clock.now() });
}

const staff = alias(users, 'staff');

export async function listStaffActions(ctx: AppContext, limit: number, cursor?: string): Promise<Page<AuditEntry>> {
  const page = keyset('newest', auditLog.at, auditLog.id, cursor);
  const rows = await ctx.db
    .select({
      entry: auditLog,
      staff: { id: staff.id, firstName: staff.firstName, lastInitial: staff.lastInitial },
      member: { id: users.id, firstName: users.firstName, lastInitial: users.lastInitial },
    })
    .from(auditLog)
    .leftJoin(staff, eq(staff.id, auditLog.staffId))
    .leftJoin(users, eq(users.id, auditLog.memberId))
    .where(page.where)
    .orderBy(...page.orderBy)
    .limit(limit + 1);
  const entries = rows.map(({ entry, ...people }) => ({ ...entry, ...people, at: entry.at.toISOString() }));
  return pageOf(entries, limit, (entry) => [entry.at, entry.id]);
}
