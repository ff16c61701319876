import { eq } from 'drizzle-orm';
import type { MemberData } from '../../memberData';
import { readAgent } from './agent';
import { closeOpenRequests } from './followMember';
import { closeRequestsClosedSince } from './restoring';
import { settlementAgents, teamRequests } from './tables';

export const memberData: MemberData = {
  textTables: [teamRequests, settlementAgents],
  exportSections: {
    teamRequests: ({ db }, id) =>
      db.select().from(teamRequests).where(eq(teamRequests.userId, id)).orderBy(teamRequests.createdAt),
    settlementAgent: (ctx, id) => readAgent(ctx, id),
    buyingAgent: (ctx, id) => readAgent(ctx, id, 'buying'),
  },
  // A member has one open request of each kind, so one from their last move would stand in the way of the next.
  onNewMove: (work, id) => closeOpenRequests(work, id, 'newMove'),
  onDeletionRequest: (work, id) => closeOpenRequests(work, id, 'accountDeleted'),
  carryOver: closeRequestsClosedSince,
};
