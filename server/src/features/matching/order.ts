import { isTwoWay, type MatchFilter, type MatchSort } from '@movematch/domain';

export type Order = MatchSort | 'buyers';

export const orderOf = ({ view, sort }: MatchFilter): Order => sort ?? (view === 'buyers' ? 'buyers' : 'twoWay');

const SCORE_BITS = 7;
const LEADS = 1 << (2 * SCORE_BITS);

/** Higher comes first: those that lead in this order, then by one member's score, then by the other's. */
export function rankOf(order: Order, myScore: number, theirScore: number, isSwap: boolean): number {
  const leads = order === 'twoWay' ? isTwoWay(myScore, theirScore) : order !== 'score' && isSwap;
  const scores = order === 'buyers' ? (theirScore << SCORE_BITS) | myScore : (myScore << SCORE_BITS) | theirScore;
  return leads ? LEADS | scores : scores;
}

/** No score of mine below this can reach the rank, however well my home suits them. Swaps are not considered. */
export function scoreToReach(order: MatchSort, rank: number): number {
  return order === 'twoWay' && rank < LEADS ? 0 : (rank % LEADS) >> SCORE_BITS;
}
