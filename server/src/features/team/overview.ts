import type { AgentPurpose, MoveTeam, RequestKind, TeamRequest } from '@movematch/domain';
import { desc, eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { profiles } from '../profile/tables';
import { readAgent } from './agent';
import { loadMoves } from './moves';
import { toTeamRequest } from './requestRows';
import { IS_OPEN, teamRequests } from './tables';

export async function readMoveTeam(ctx: AppContext, memberId: string): Promise<MoveTeam> {
  const [agent, buyingAgent, moveOf, [profile], rows] = await Promise.all([
    readAgent(ctx, memberId),
    readAgent(ctx, memberId, 'buying'),
    loadMoves(ctx, [memberId]),
    ctx.db.select({ financeMode: profiles.financeMode }).from(profiles).where(eq(profiles.userId, memberId)),
    ctx.db
      .selectDistinctOn([teamRequests.kind, teamRequests.purpose])
      .from(teamRequests)
      .where(eq(teamRequests.userId, memberId))
      .orderBy(teamRequests.kind, teamRequests.purpose, desc(IS_OPEN), desc(teamRequests.createdAt)),
  ]);
  const latest = (kind: RequestKind, purpose: AgentPurpose = 'main'): TeamRequest | null =>
    rows.map(toTeamRequest).find((request) => request.kind === kind && request.purpose === purpose) ?? null;

  return {
    ...moveOf(memberId),
    agent,
    buyingAgent,
    financeMode: profile?.financeMode ?? 'undecided',
    latest: {
      broker: latest('broker'),
      settlementFind: latest('settlementFind'),
      buyingAgentFind: latest('settlementFind', 'buying'),
      agentAssist: latest('agentAssist'),
    },
  };
}
