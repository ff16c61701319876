import type { MoveTeam, RequestKind, TeamRequest } from '@movematch/domain';
import { desc, eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { profiles } from '../profile/tables';
import { readAgent } from './agent';
import { loadMoves } from './moves';
import { toTeamRequest } from './requestRows';
import { IS_OPEN, teamRequests } from './tables';

export async function readMoveTeam(ctx: AppContext, memberId: string): Promise<MoveTeam> {
  const [agent, moveOf, [profile], rows] = await Promise.all([
    readAgent(ctx, memberId),
    loadMoves(ctx, [memberId]),
    ctx.db.select({ financeMode: profiles.financeMode }).from(profiles).where(eq(profiles.userId, memberId)),
    ctx.db
      .selectDistinctOn([teamRequests.kind])
      .from(teamRequests)
      .where(eq(teamRequests.userId, memberId))
      .orderBy(teamRequests.kind, desc(IS_OPEN), desc(teamRequests.createdAt)),
  ]);
  const latest = (kind: RequestKind): TeamRequest | null =>
    rows.map(toTeamRequest).find((request) => request.kind === kind) ?? null;

  return {
    ...moveOf(memberId),
    agent,
    financeMode: profile?.financeMode ?? 'undecided',
    latest: { broker: latest('broker'), settlementFind: latest('settlementFind'), agentAssist: latest('agentAssist') },
  };
}
