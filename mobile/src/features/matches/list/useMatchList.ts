import { matchRoutes, type MatchCard, type MatchStanding, type MatchView } from '@movematch/domain';
import { useMemo } from 'react';
import { usePages, type PagedRead } from '@/api';
import { useExpectedChoices, withChoices } from '../choices';
import { shareCards } from '../savedMatches';
import { listQuery, NO_FILTERS } from './filters';

function belongsIn(view: MatchView, card: MatchCard): boolean {
  if (card.locked) return true;
  if (card.status === 'hidden') return view === 'hidden';
  return view !== 'hidden' && (view !== 'waiting' || card.iConnected);
}

/** The filters narrow only the main list, so that they can never hide a member who is waiting for an answer. */
export function useMatchList(
  view: MatchView,
  filters = NO_FILTERS,
): { list: PagedRead<MatchCard, unknown>; standing: MatchStanding | undefined } {
  const { items: saved, query } = usePages(
    matchRoutes.list,
    { query: view === 'all' ? listQuery(filters) : { view } },
    { onPage: shareCards },
  );
  const expected = useExpectedChoices();
  const items = useMemo(() => {
    // A home whose score changed between two pages can be in both.
    const seen = new Set<string>();
    return saved
      .filter((card) => card.locked || (!seen.has(card.id) && seen.add(card.id)))
      .map((card) => (card.locked ? card : withChoices(card, expected)))
      .filter((card) => belongsIn(view, card));
  }, [saved, expected, view]);
  return { list: { items, query }, standing: query.data?.pages[0]?.standing };
}
