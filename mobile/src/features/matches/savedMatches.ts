import {
  DAY_MS,
  matchRoutes,
  savedHomeRoutes,
  type Match,
  type MatchCard,
  type MatchView,
  type RouteOutput,
} from '@movematch/domain';
import { replaceEqualDeep, type InfiniteData, type Query, type QueryKey } from '@tanstack/react-query';
import { keys, pagesQuery, queryClient, request, routeQuery, toProblem, type RequestInput } from '@/api';

// One match can sit in several lists and in its own read. This module keeps those copies in step.

type ListPage = RouteOutput<typeof matchRoutes.list>;
type SavedList = InfiniteData<ListPage>;
type SavedHomes = RouteOutput<typeof savedHomeRoutes.savedHomes>;

const cache = queryClient.getQueryCache();
const savedLists = (): Query[] => cache.findAll({ queryKey: keys.route(matchRoutes.list) });
const savedHomes = (): Query | undefined => cache.find({ queryKey: keys.single(savedHomeRoutes.savedHomes) });
const cardsOf = ({ items, overview }: ListPage): MatchCard[] => [...items, ...(overview?.fits ?? [])];

export const matchKey = (id: string): QueryKey => keys.single(matchRoutes.detail, { params: { id } });

const cardIn = (list: unknown, id: string): Match | undefined =>
  (list as SavedList | undefined)?.pages.flatMap(cardsOf).find((card): card is Match => !card.locked && card.id === id);

export function findListedMatch(id: string): Match | undefined {
  const saved = (savedHomes()?.state.data as SavedHomes | undefined)?.items.find((home) => home.id === id);
  return [...savedLists().map(({ state }) => cardIn(state.data, id)), saved?.match ?? undefined].find(Boolean);
}

/** Unlike `setQueryData`, this does not pass the rest of the read off as just checked. */
function amend<Data>(query: Query | undefined, change: (data: Data) => Data): void {
  const data = query?.state.data;
  if (data === undefined) return;
  const changed = replaceEqualDeep(data, change(data as Data));
  if (changed !== data) query?.setState({ data: changed });
}

function replaceMatches(newest: Map<string, Match | null>): void {
  const replaceCards = (cards: MatchCard[]): MatchCard[] =>
    cards.flatMap((card) => (!card.locked && newest.has(card.id) ? (newest.get(card.id) ?? []) : card));
  const replaceIn = ({ overview, ...page }: ListPage): ListPage => ({
    ...page,
    items: replaceCards(page.items),
    ...(overview && { overview: { ...overview, fits: replaceCards(overview.fits) } }),
  });
  amend<SavedHomes>(savedHomes(), (saved) => ({
    ...saved,
    items: saved.items.map((home) => (newest.has(home.id) ? { ...home, match: newest.get(home.id) ?? null } : home)),
  }));
  for (const list of savedLists()) amend<SavedList>(list, (saved) => ({ ...saved, pages: saved.pages.map(replaceIn) }));
  for (const [id, match] of newest) amend(cache.find({ queryKey: matchKey(id) }), () => match);
}

/** Replaces every saved copy of a match or, given null, drops them all. */
export function replaceMatch(id: string, match: Match | null): void {
  replaceMatches(new Map([[id, match]]));
}

/** The `onPage` of every list of matches: a card that has just been read is the newest copy anywhere. */
export function shareCards(page: ListPage): void {
  replaceMatches(new Map(cardsOf(page).flatMap((card) => (card.locked ? [] : [[card.id, card]]))));
}

const anyCopyOf = (id: string): Match | null | undefined =>
  findListedMatch(id) ?? queryClient.getQueryData<Match | null>(matchKey(id));

/** For a save that the server has taken, so that it shows even if the lists cannot be read again. */
export function storeSaved(id: string, saved: Match['saved']): void {
  const match = anyCopyOf(id);
  if (match) replaceMatch(id, { ...match, saved });
  amend<SavedHomes>(savedHomes(), (list) => {
    const isListed = list.items.some((home) => home.id === id);
    const items = isListed || !match ? list.items : [{ id, note: '', match: { ...match, saved } }, ...list.items];
    return { ...list, items: items.flatMap((home) => (home.id === id ? (saved ? { ...home, ...saved } : []) : home)) };
  });
}

/** Puts a match at the top of a saved view, which could otherwise say "empty" until it is next read. */
export function addToView(view: MatchView, id: string): void {
  const match = anyCopyOf(id);
  amend<SavedList>(cache.find({ queryKey: keys.pages(matchRoutes.list, { query: { view } }) }), (saved) => {
    if (!match || cardIn(saved, id)) return saved;
    return { ...saved, pages: saved.pages.map((page, at) => (at ? page : { ...page, items: [match, ...page.items] })) };
  });
}

/** Null for a home that has gone. */
export async function fetchMatch(id: string): Promise<Match | null> {
  const match = await request(matchRoutes.detail, { params: { id } }).catch((error: unknown) => {
    const { code } = toProblem(error);
    if (code !== 'not_found' && code !== 'invalid_input') throw error;
    return null;
  });
  replaceMatch(id, match);
  return match;
}

/**
 * A home that is never looked at again would otherwise stay on this device after its owner had left.
 * Nothing is dropped unread: a signal does not mean that the server can be reached.
 */
export async function recheckOldMatches(): Promise<void> {
  const isOld = (query: Query): boolean => !query.isActive() && query.state.dataUpdatedAt < Date.now() - DAY_MS;
  for (const { queryKey } of savedLists().filter(isOld)) {
    const input = queryKey.at(-1) as RequestInput<typeof matchRoutes.list>;
    await queryClient.prefetchInfiniteQuery({ ...pagesQuery(matchRoutes.list, input, shareCards), pages: 1 });
  }
  const saved = savedHomes();
  if (saved && isOld(saved)) await queryClient.prefetchQuery(routeQuery(savedHomeRoutes.savedHomes));
  for (const { queryKey, state } of cache.findAll({ queryKey: keys.route(matchRoutes.detail) }).filter(isOld)) {
    const match = state.data as Match | null | undefined;
    if (match) await queryClient.prefetchQuery({ queryKey, queryFn: () => fetchMatch(match.id) });
  }
}
