import { MINUTE_MS, personOf, type AuditEntry, type Page, type PageQuery } from '@movematch/domain';
import { and, eq, gt } from 'drizzle-orm';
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

const STAFF_REF_LENGTH = 6;

export async function recordStaffAction(ctx: AppContext, action: StaffAction): Promise<void> {
  const staffRef = action.staffId.slice(0, STAFF_REF_LENGTH).toUpperCase();
  await ctx.db.insert(auditLog).values({ ...action, staffRef, at: ctx.clock.now() });
}

const ONE_READING_MS = 15 * MINUTE_MS;

/** An open screen reads its record again whenever any queue changes, so repeats within a sitting make one entry. */
export async function recordStaffRead(
  ctx: AppContext,
  read: Required<StaffAction> & { memberId: string },
): Promise<void> {
  const isRepeat = and(
    eq(auditLog.memberId, read.memberId),
    eq(auditLog.recordId, read.recordId),
    eq(auditLog.staffId, read.staffId),
    eq(auditLog.action, read.action),
    gt(auditLog.at, new Date(ctx.clock.now().getTime() - ONE_READING_MS)),
  );
  if ((await ctx.db.$count(auditLog, isRepeat)) === 0) await recordStaffAction(ctx, read);
}

const staff = alias(users, 'staff');

export async function listStaffActions(ctx: AppContext, { limit, cursor }: PageQuery): Promise<Page<AuditEntry>> {
  const page = keyset('newest', auditLog.at, auditLog.id, cursor);
  const rows = await ctx.db
    .select({
      entry: auditLog,
      staff: { ...personOf(staff), email: staff.email },
      member: personOf(users),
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
