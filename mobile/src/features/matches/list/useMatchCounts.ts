import { matchRoutes, type MatchCounts } from '@movematch/domain';
import { useRead } from '@/api';
import { useOptionalUser } from '@/auth';
import { countQuery, NO_FILTERS } from './filters';

export function useMatchCounts(filters = NO_FILTERS): MatchCounts | undefined {
  const enabled = useOptionalUser()?.hasProfile === true;
  return useRead(matchRoutes.counts, { query: countQuery(filters) }, { enabled }).data;
}

/** How many members are waiting for my answer. */
export function useIncomingCount(): number {
  return useMatchCounts()?.incoming ?? 0;
}
