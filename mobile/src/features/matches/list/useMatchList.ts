import {
  matchRoutes,
  type MatchCard,
  type MatchCounts,
  type MatchFilterInput,
  type MatchStanding,
} from '@movematch/domain';
import { usePages, type PagedRead } from '@/api';
import { useExpectedChoices, withChoices } from '../choices';
import { shareCards } from '../savedMatches';

/** They are all the same drawing, so more would say nothing. */
const MOST_LOCKED_CARDS = 3;

function belongsIn(view: MatchFilterInput['view'], card: MatchCard): boolean {
  if (card.locked) return true;
  if (card.status === 'hidden') return view === 'hidden';
  return view !== 'hidden' && (view !== 'waiting' || card.iConnected);
}

/** The cards as my latest taps have left them. */
export function useShownCards(saved: MatchCard[], view?: MatchFilterInput['view']): MatchCard[] {
  const expected = useExpectedChoices();
  // A home whose score changed between two pages can be in both.
  const seen = new Set<string>();
  return saved
    .filter((card, at) => (card.locked ? at < MOST_LOCKED_CARDS : !seen.has(card.id) && seen.add(card.id)))
    .map((card) => (card.locked ? card : withChoices(card, expected)))
    .filter((card) => belongsIn(view, card));
}

export interface MatchList {
  list: PagedRead<MatchCard, unknown>;
  standing: MatchStanding | undefined;
  /** Only for the main list, and for its own filters. */
  counts: MatchCounts | undefined;
}

export function useMatchList(filter: MatchFilterInput): MatchList {
  const { items: saved, query } = usePages(matchRoutes.list, { query: filter }, { onPage: shareCards });
  const items = useShownCards(saved, filter.view);
  const firstPage = query.data?.pages[0];
  return { list: { items, query }, standing: firstPage?.standing, counts: firstPage?.overview?.counts };
}
