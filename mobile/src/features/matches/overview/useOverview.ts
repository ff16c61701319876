import { matchRoutes, type MatchCounts, type MatchOverview } from '@movematch/domain';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { pagesQuery } from '@/api';
import { useOptionalUser } from '@/auth';
import { mainQuery } from '../list/filters';
import { useFilters } from '../list/rememberedFilters';
import { shareCards } from '../savedMatches';

/**
 * One part of the overview, which arrives with the main list's first page. It stays while another filter loads, and
 * its reader is drawn again only when that part changes.
 */
export function useOverview<Part extends keyof MatchOverview>(part: Part): MatchOverview[Part] | undefined {
  return useInfiniteQuery({
    ...pagesQuery(matchRoutes.list, { query: mainQuery(useFilters()) }, shareCards),
    enabled: useOptionalUser()?.hasProfile === true,
    placeholderData: keepPreviousData,
    select: ({ pages }) => pages[0]?.overview?.[part],
  }).data;
}

export const useCounts = (): MatchCounts | undefined => useOverview('counts');

/** How many members are waiting for my answer. */
export function useIncomingCount(): number {
  return useCounts()?.incoming ?? 0;
}
