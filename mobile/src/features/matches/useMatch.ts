import type { Match } from '@movematch/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Problem } from '@/api';
import { useExpectedChoices, withChoices } from './choices';
import { fetchMatch, findListedMatch, matchKey } from './savedMatches';

interface MatchRead {
  /** Null for one that has gone. */
  match: Match | null | undefined;
  query: UseQueryResult<Match | null | undefined, Problem>;
}

/** A card holds all that there is to show, so a screen opens from the list's copy while that is checked. */
export function useMatch(id: string): MatchRead {
  const expected = useExpectedChoices();
  const query = useQuery({
    queryKey: matchKey(id),
    queryFn: () => fetchMatch(id),
    initialData: () => findListedMatch(id),
    staleTime: 0,
  });
  const match = query.data === undefined ? findListedMatch(id) : query.data;
  return { match: match && withChoices(match, expected), query };
}
