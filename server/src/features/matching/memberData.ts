import { and, eq, isNotNull } from 'drizzle-orm';
import type { MemberData } from '../../memberData';
import { connectNotes, matchChoices } from './tables';

export const memberData: MemberData = {
  textTables: [connectNotes],
  exportSections: {
    matchChoices: ({ db }, id) => db.select().from(matchChoices).where(eq(matchChoices.userId, id)),
    connectNotes: ({ db }, id) =>
      db.select().from(connectNotes).where(eq(connectNotes.senderId, id)).orderBy(connectNotes.sentAt),
    connectsReceived: ({ db }, id) =>
      db
        .select({ otherId: matchChoices.userId, connectedAt: matchChoices.connectedAt })
        .from(matchChoices)
        .where(and(eq(matchChoices.otherId, id), isNotNull(matchChoices.connectedAt))),
  },
};
