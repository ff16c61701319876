import { sql } from 'drizzle-orm';
import type { Work } from '../../db/transaction';
import { lockMembers, type Member } from '../accounts';
import { openConversation } from '../chat';
import { postNotes, readWaitingNote } from './requests';
import { matchChoices } from './tables';

/** Connects two members who have each agreed to it elsewhere. A pair keeps its chat. */
export async function introduce(
  work: Work,
  { buyerId, sellerId }: { buyerId: string; sellerId: string },
): Promise<void> {
  const [me, other] = (await lockMembers(work, [buyerId, sellerId])) as [Member, Member];
  const notes = {
    mine: await readWaitingNote(work, me.id, other.id),
    theirs: await readWaitingNote(work, other.id, me.id),
  };
  const connectedAt = work.clock.now();
  await work.db
    .insert(matchChoices)
    .values([
      { userId: buyerId, otherId: sellerId, connectedAt },
      { userId: sellerId, otherId: buyerId, connectedAt },
    ])
    .onConflictDoUpdate({
      target: [matchChoices.userId, matchChoices.otherId],
      set: { connectedAt: sql`coalesce(${matchChoices.connectedAt}, excluded.connected_at)` },
    });
  const conversationId = await openConversation(work, { memberIds: [buyerId, sellerId], pinnedOwnerId: sellerId });
  await postNotes({ ...work, me, other }, conversationId, notes);
}
