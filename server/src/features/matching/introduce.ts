import { sql } from 'drizzle-orm';
import type { Work } from '../../db/transaction';
import { openConversation } from '../chat';
import { matchChoices } from './tables';

/** Connects two members who have each agreed to it elsewhere. Their rows must be locked. A pair keeps its chat. */
export async function introduce(
  work: Work,
  { buyerId, sellerId }: { buyerId: string; sellerId: string },
): Promise<void> {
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
  await openConversation(work, { memberIds: [buyerId, sellerId], pinnedOwnerId: sellerId });
}
