import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import { conversations } from '../chat/tables';
import { blocks } from '../moderation/tables';
import { matchChoices } from './tables';

/** What has passed between me and one other member. */
export interface Tie {
  iConnected: boolean;
  theyConnected: boolean;
  /** By me. Their Hide is private to them. */
  hidden: boolean;
  /** By either of us. */
  blocked: boolean;
  conversationId?: string;
}

export const NO_TIE: Readonly<Tie> = { iConnected: false, theyConnected: false, hidden: false, blocked: false };

type TieFact = [otherId: string, flag: Exclude<keyof Tie, 'conversationId'> | null, conversationId: string | null];

/** A JSON list of `TieFact`s. Every branch is an index look-up, so the cost follows the member's own activity. */
export function tieFactsOf(me: Placeholder): SQL<TieFact[]> {
  return sql`(
    select coalesce(json_agg(json_build_array(other, flag, conversation)), '[]') from (
      select other_id, 'iConnected', null::uuid from ${matchChoices} where user_id = ${me} and connected_at is not null
      union all select other_id, 'hidden', null from ${matchChoices} where user_id = ${me} and hidden_at is not null
      union all select user_id, 'theyConnected', null from ${matchChoices}
        where other_id = ${me} and connected_at is not null
      union all select blocked_id, 'blocked', null from ${blocks} where blocker_id = ${me}
      union all select blocker_id, 'blocked', null from ${blocks} where blocked_id = ${me}
      union all select member_b_id, null, id from ${conversations} where member_a_id = ${me}
      union all select member_a_id, null, id from ${conversations} where member_b_id = ${me}
    ) as facts (other, flag, conversation) where other is not null
  )`;
}

export function tiesFrom(facts: TieFact[]): Map<string, Tie> {
  const ties = new Map<string, Tie>();
  for (const [otherId, flag, conversationId] of facts) {
    const tie = ties.get(otherId) ?? { ...NO_TIE };
    if (flag) tie[flag] = true;
    if (conversationId) tie.conversationId = conversationId;
    ties.set(otherId, tie);
  }
  // A pair keeps its conversation when one of them starts a new move, but is no longer connected.
  for (const tie of ties.values()) if (!tie.iConnected || !tie.theyConnected) tie.conversationId = undefined;
  return ties;
}
