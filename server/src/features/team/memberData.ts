import { eq } from 'drizzle-orm';
import type { MemberData } from '../../memberData';
import { closeOpenRequests } from './followMember';
import { settlementAgents, teamRequests } from './tables';

export const memberData: MemberData = {
  textTables: [teamRequests, settlementAgents],
  exportSections: {
    teamRequests: ({ db }, id) =>
      db.select().from(teamRequests).where(eq(teamRequests.userId, id)).orderBy(teamRequests.createdAt),
    settlementAgent: async ({ db }, id) =>
      (await db.select().from(settlementAgents).where(eq(settlementAgents.userId, id)))[0] ?? null,
  },
  onDeletionRequest: closeOpenRequests,
};
