import { z } from 'zod';
import { idSchema } from '../api/shapes';

/** The same for both members, and never stored. */
export function matchIdOf(memberId: string, otherId: string): string {
  return memberId < otherId ? `${memberId}_${otherId}` : `${otherId}_${memberId}`;
}

/** The other half of a match, or undefined when the member is no part of it. */
export function otherMemberOf(matchId: string, memberId: string): string | undefined {
  const otherId = matchId.split('_').find((id) => id !== memberId);
  return otherId !== undefined && matchIdOf(memberId, otherId) === matchId ? otherId : undefined;
}

function isMatchId(text: string): boolean {
  const ids = text.split('_');
  return ids.length === 2 && ids.every((id) => idSchema.safeParse(id).success);
}

const NOT_A_MATCH_ID = 'This is not the id of a match.';
export const matchIdSchema = z.string(NOT_A_MATCH_ID).toLowerCase().refine(isMatchId, NOT_A_MATCH_ID);
