import type { AppContext } from '../../context';
import { auditLog } from './tables';

export interface StaffAction {
  staffId: string;
  /** Such as "verification.approve". Never text that anyone typed. */
  action: `${string}.${string}`;
  memberId: string | null;
  recordId?: string;
}

export async function recordStaffAction(ctx: AppContext, action: StaffAction): Promise<void> {
  await ctx.db.insert(auditLog).values({ ...action, at: ctx.clock.now() });
}
