import {
  QUEUE_COUNT_CAP,
  REQUEST_STATUSES,
  type Page,
  type PageQuery,
  type QueuedRequest,
  type RequestCounts,
  type RequestKind,
  type RequestStatus,
} from '@movematch/domain';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { queryRows } from '../../db/database';
import { keyset } from '../../db/keyset';
import { theRow } from '../../errors';
import { pageOf } from '../../http/cursors';
import { users } from '../accounts/tables';
import { loadMoves } from './moves';
import { toTeamRequest, type RequestRow } from './requestRows';
import { IS_OPEN, teamRequests } from './tables';

interface QueueFilter {
  status?: RequestStatus;
  kind?: RequestKind;
}

function matching({ status, kind }: QueueFilter): SQL | undefined {
  return and(status ? eq(teamRequests.status, status) : IS_OPEN, kind && eq(teamRequests.kind, kind));
}

/** Ordering each count makes it walk its index and stop at the cap, where a table scan might read every row first. */
function countByStatus(ctx: AppContext, kind: RequestKind | undefined): Promise<RequestCounts> {
  const counts = REQUEST_STATUSES.map(
    (status) => sql`(
      select count(*)::int from (
        select from ${teamRequests} where ${matching({ status, kind })}
        order by ${teamRequests.createdAt} limit ${QUEUE_COUNT_CAP}
      ) capped
    ) as ${sql.identifier(status)}`,
  );
  return queryRows<RequestCounts>(ctx.db, sql`select ${sql.join(counts, sql`, `)}`).then(theRow);
}

/** Adds what staff need to act on each request. One whose member has just been purged is left out. */
export async function withMemberFacts(ctx: AppContext, rows: RequestRow[]): Promise<QueuedRequest[]> {
  const memberIds = [...new Set(rows.map((row) => row.userId))];
  const { id, firstName, lastInitial, email, status, verificationStatus } = users;
  const [members, moveOf] = await Promise.all([
    ctx.db
      .select({ id, firstName, lastInitial, email, status, verificationStatus })
      .from(users)
      .where(inArray(users.id, memberIds)),
    loadMoves(ctx, memberIds),
  ]);
  return rows.flatMap((row) => {
    const member = members.find((candidate) => candidate.id === row.userId);
    return member ? [{ ...toTeamRequest(row), ...moveOf(member.id), member }] : [];
  });
}

export async function readQueue(
  ctx: AppContext,
  query: QueueFilter & PageQuery,
): Promise<Page<QueuedRequest> & { counts: RequestCounts }> {
  const { where, orderBy } = keyset('oldest', teamRequests.createdAt, teamRequests.id, query.cursor);
  const [rows, counts] = await Promise.all([
    ctx.db
      .select()
      .from(teamRequests)
      .where(and(matching(query), where))
      .orderBy(...orderBy)
      .limit(query.limit + 1),
    countByStatus(ctx, query.kind),
  ]);
  const { items, nextCursor } = pageOf(rows, query.limit, (row) => [row.createdAt, row.id]);
  return { items: await withMemberFacts(ctx, items), nextCursor, counts };
}
