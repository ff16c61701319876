import { and, eq, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { conversations } from './tables';

export type Pair = readonly [string, string];

const { memberAId, memberBId } = conversations;

/** As a conversation stores them: member A, then member B. */
export const inOrder = ([one, other]: Pair): Pair => (one < other ? [one, other] : [other, one]);

export function isBetween(pair: Pair): SQL | undefined {
  const [lower, higher] = inOrder(pair);
  return and(eq(memberAId, lower), eq(memberBId, higher));
}

export const conversationsOf = (memberId: string): SQL | undefined =>
  or(eq(memberAId, memberId), eq(memberBId, memberId));

/** The home that this member brought to the conversation. */
export function homeIdOf(conversation: typeof conversations.$inferSelect, memberId: string): string | null {
  return conversation.memberAId === memberId ? conversation.homeAId : conversation.homeBId;
}

/** The other member's id, in a conversation of this member's. Null once they have been purged. */
export const partnerOf = (memberId: string | SQLWrapper): SQL<string | null> =>
  sql`case ${memberAId} when ${memberId} then ${memberBId} else ${memberAId} end`;
