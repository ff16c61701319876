import { QUEUE_COUNT_CAP, type QueueCounts } from '@movematch/domain';
import { eq, isNull, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { AppContext } from '../../context';
import { deletions } from '../privacy/tables';
import { teamRequests } from '../team/tables';
import { verifications } from '../verification/tables';
import { reports } from './tables';

export async function countQueues(ctx: AppContext): Promise<QueueCounts> {
  // Reading in the queue's own order keeps the planner on its index, where it stops at the cap.
  const count = async (queueOrder: PgColumn, isWaiting: SQL): Promise<number> => {
    const waiting = await ctx.db
      .select({ queueOrder })
      .from(queueOrder.table)
      .where(isWaiting)
      .orderBy(queueOrder)
      .limit(QUEUE_COUNT_CAP);
    return waiting.length;
  };
  return {
    verifications: await count(verifications.submittedAt, eq(verifications.status, 'pending')),
    requests: await count(teamRequests.createdAt, eq(teamRequests.status, 'submitted')),
    reports: await count(reports.createdAt, eq(reports.status, 'open')),
    deletions: await count(deletions.purgeAt, isNull(deletions.purgedAt)),
  };
}
