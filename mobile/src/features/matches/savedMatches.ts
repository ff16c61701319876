import { DAY_MS, matchRoutes, type Match, type MatchCard, type Page } from '@movematch/domain';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { keys, queryClient, request, toProblem } from '@/api';

// One match can sit in several lists and in its own read. This module keeps those copies in step.

type SavedList = InfiniteData<Page<MatchCard>>;

const LISTS = { queryKey: keys.route(matchRoutes.list) };

export const matchKey = (id: string): QueryKey => keys.single(matchRoutes.detail, { params: { id } });

const cardIn = (list: SavedList | undefined, id: string): Match | undefined =>
  list?.pages.flatMap((page) => page.items).find((card): card is Match => !card.locked && card.id === id);

/** The newest copy in any list. */
export function findListedMatch(id: string): Match | undefined {
  const lists = queryClient.getQueryCache().findAll(LISTS);
  lists.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  return lists.map(({ state }) => cardIn(state.data as SavedList | undefined, id)).find(Boolean);
}

/** Replaces every saved copy of a match or, given null, drops them all. */
export function replaceMatch(id: string, match: Match | null): void {
  const replaceIn = (page: Page<MatchCard>): Page<MatchCard> => ({
    ...page,
    items: page.items.flatMap((card) => (!card.locked && card.id === id ? (match ?? []) : card)),
  });
  queryClient.setQueriesData<SavedList>(LISTS, (list) =>
    list && cardIn(list, id) ? { ...list, pages: list.pages.map(replaceIn) } : undefined,
  );
  queryClient.setQueryData<Match | null>(matchKey(id), (opened) => (opened === undefined ? undefined : match));
}

/** Null for a home that has gone. */
export async function fetchMatch(id: string): Promise<Match | null> {
  try {
    return await request(matchRoutes.detail, { params: { id } });
  } catch (error) {
    const { code } = toProblem(error);
    if (code !== 'not_found' && code !== 'invalid_input') throw error;
    replaceMatch(id, null);
    return null;
  }
}

/** A home that is never opened again would otherwise stay on this device after its owner had left. */
export async function recheckOldMatches(): Promise<void> {
  const cache = queryClient.getQueryCache();
  const old = cache.findAll({ type: 'inactive', predicate: ({ state }) => state.dataUpdatedAt < Date.now() - DAY_MS });
  for (const list of cache.findAll(LISTS)) if (old.includes(list)) cache.remove(list);
  for (const opened of cache.findAll({ queryKey: keys.route(matchRoutes.detail) })) {
    const match = opened.state.data as Match | null | undefined;
    if (match && old.includes(opened))
      await queryClient.prefetchQuery({ queryKey: opened.queryKey, queryFn: () => fetchMatch(match.id) });
  }
}
