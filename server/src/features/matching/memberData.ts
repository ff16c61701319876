import { and, eq, isNotNull, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { Work } from '../../db/transaction';
import type { MemberData } from '../../memberData';
import { refreshScreens } from '../../realtime/announce';
import { carryOverChoices } from './restoring';
import { connectNotes, matchChoices } from './tables';

/** Connects to and from the member were about their last move. Hides are about people, and stay. */
async function dropConnects(work: Work, memberId: string, only?: SQL): Promise<void> {
  const { userId, otherId, connectedAt, hiddenAt } = matchChoices;
  const theirs = or(eq(userId, memberId), eq(otherId, memberId));
  const dropped = await work.db
    .update(matchChoices)
    .set({ connectedAt: null })
    .where(and(theirs, isNotNull(connectedAt), only))
    .returning({ userId, otherId });
  await work.db.delete(matchChoices).where(and(theirs, isNull(connectedAt), isNull(hiddenAt)));
  refreshScreens(work, [...new Set(dropped.flatMap((choice) => [choice.userId, choice.otherId]))], 'matches');
}

const isUnanswered = sql`not exists (
  select from ${matchChoices} answer
  where answer.user_id = ${matchChoices.otherId} and answer.other_id = ${matchChoices.userId}
    and answer.connected_at is not null
)`;

export const memberData: MemberData = {
  onMoveEnded: (work, memberId) => dropConnects(work, memberId, isUnanswered),
  onNewMove: dropConnects,
  carryOver: carryOverChoices,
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
