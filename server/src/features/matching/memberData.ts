import { and, eq, isNotNull } from 'drizzle-orm';
import type { MemberData } from '../../memberData';
import { matchChoices } from './tables';

export const memberData: MemberData = {
  exportSections: {
    matchChoices: ({ db }, id) => db.select().from(matchChoices).where(eq(matchChoices.userId, id)),
    connectsReceived: ({ db }, id) =>
      db
        .select({ otherId: matchChoices.userId, connectedAt: matchChoices.connectedAt })
        .from(matchChoices)
        .where(and(eq(matchChoices.otherId, id), isNotNull(matchChoices.connectedAt))),
  },
};
