import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Work } from '../../db/transaction';
import { theRow } from '../../errors';
import { emitTo, refreshScreens } from '../../realtime/announce';
import { profiles } from '../profile/tables';
import { inOrder, isBetween, type Pair } from './pairs';
import { conversations, inboxEntries } from './tables';

const currentHomeOf = (memberId: string): SQL =>
  sql`(select ${profiles.propertyId} from ${profiles} where ${eq(profiles.userId, memberId)})`;

/** The id of the pair's conversation, which is made if they have none. */
export async function openConversation(
  work: Work,
  { memberIds, pinnedOwnerId }: { memberIds: Pair; pinnedOwnerId: string },
): Promise<string> {
  const [memberAId, memberBId] = inOrder(memberIds);
  const now = work.clock.now();
  const subject = { homeAId: currentHomeOf(memberAId), homeBId: currentHomeOf(memberBId), pinnedOwnerId };
  const [created] = await work.db
    .insert(conversations)
    .values({ memberAId, memberBId, ...subject, lastMessageAt: now, createdAt: now })
    .onConflictDoNothing()
    .returning({ id: conversations.id });
  if (!created) {
    // A pair who connect again after one has moved keep their chat, which is now about their current homes.
    const hasNewHome = sql`(${conversations.homeAId}, ${conversations.homeBId}) is distinct from (${subject.homeAId}, ${subject.homeBId})`;
    await work.db
      .update(conversations)
      .set(subject)
      .where(and(isBetween(memberIds), hasNewHome));
    refreshScreens(work, [...memberIds], 'conversations');
    return theRow(await work.db.select().from(conversations).where(isBetween(memberIds))).id;
  }

  await work.db
    .insert(inboxEntries)
    .values(memberIds.map((userId) => ({ conversationId: created.id, userId, lastMessageAt: now })));
  refreshScreens(work, [...memberIds], 'conversations');
  return created.id;
}

/** Closes the pair's conversation and hides it from both. */
export async function markBlocked(work: Work, oneId: string, otherId: string): Promise<void> {
  const [blocked] = await work.db
    .update(conversations)
    .set({ blockedAt: sql`coalesce(${conversations.blockedAt}, ${work.clock.now().toISOString()})` })
    .where(isBetween([oneId, otherId]))
    .returning({ conversationId: conversations.id });
  if (!blocked) return;

  await work.db.delete(inboxEntries).where(eq(inboxEntries.conversationId, blocked.conversationId));
  work.afterCommit((ctx) => emitTo(ctx, [oneId, otherId], 'conversation.blocked', blocked));
  refreshScreens(work, [oneId, otherId], 'conversations');
}
