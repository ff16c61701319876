import { and, eq, isNotNull, isNull, or } from 'drizzle-orm';
import type { Work } from '../../db/transaction';
import type { MemberData } from '../../memberData';
import { refreshScreens } from '../../realtime/announce';
import { connectNotes, matchChoices } from './tables';

/** Connects to and from the member were about their last move. Hides are about people, and stay. */
async function dropConnects(work: Work, memberId: string): Promise<void> {
  const { userId, otherId, connectedAt, hiddenAt } = matchChoices;
  const theirs = or(eq(userId, memberId), eq(otherId, memberId));
  const dropped = await work.db
    .update(matchChoices)
    .set({ connectedAt: null })
    .where(and(theirs, isNotNull(connectedAt)))
    .returning({ userId, otherId });
  await work.db.delete(matchChoices).where(and(theirs, isNull(hiddenAt)));
  refreshScreens(work, [...new Set(dropped.flatMap((choice) => [choice.userId, choice.otherId]))], 'matches');
}

export const memberData: MemberData = {
  onNewMove: dropConnects,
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
