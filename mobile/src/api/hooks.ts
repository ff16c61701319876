import { BACKGROUND_HEADER, type Page, type Route, type RouteOutput, type Topic } from '@movematch/domain';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseMutationOptions,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { keys } from './keys';
import type { Problem } from './problem';
import { queryClient, refreshTopics } from './queryClient';
import { request, type RequestArguments, type RequestInput } from './request';

/** These keep going however busy the server is. */
const URGENT_TOPICS: Topic[] = ['conversations', 'offers'];

const canWait = (route: Route, queryKey: QueryKey): boolean =>
  !URGENT_TOPICS.includes(route.topic) && queryClient.getQueryData(queryKey) !== undefined;

function send<R extends Route>(route: R, input: object | undefined, isBackground = false): Promise<RouteOutput<R>> {
  const options = isBackground ? { headers: { [BACKGROUND_HEADER]: '1' } } : undefined;
  return request(route, ...([input, options] as unknown as RequestArguments<R>));
}

interface RouteQuery<Data> {
  queryKey: QueryKey;
  queryFn: () => Promise<Data>;
}

/** For `queryClient.prefetchQuery` and the like. */
export function routeQuery<R extends Route>(route: R, ...[input]: RequestArguments<R>): RouteQuery<RouteOutput<R>> {
  const queryKey = keys.single(route, input);
  return { queryKey, queryFn: () => send(route, input, canWait(route, queryKey)) };
}

type ReadOptions<Data> = Omit<UseQueryOptions<Data, Problem>, 'queryKey' | 'queryFn'>;

/** Reads a route, showing the saved copy at once while it is checked. */
export function useRead<R extends Route>(
  route: R,
  ...[input, options]: RequestArguments<R, ReadOptions<RouteOutput<R>>>
): UseQueryResult<RouteOutput<R>, Problem> {
  return useQuery({ ...options, ...routeQuery(route, ...([input] as unknown as RequestArguments<R>)) });
}

/** Stores what an action returned as the answer to a read, so that screens show it without asking again. */
export function storeRead<R extends Route>(route: R, input: RequestInput<R>, data: RouteOutput<R>): void {
  queryClient.setQueryData(keys.single(route, input), data);
}

type ItemOf<R extends Route> = RouteOutput<R> extends Page<infer Item> ? Item : never;

export interface PagedRead<Item, PageData = Page<Item>> {
  items: Item[];
  query: UseInfiniteQueryResult<InfiniteData<PageData>, Problem>;
}

interface PagesQuery<PageData> {
  queryKey: QueryKey;
  queryFn: (context: { pageParam: string | undefined }) => Promise<PageData>;
  initialPageParam: string | undefined;
  getNextPageParam: (page: PageData) => string | null;
}

/** For `queryClient.prefetchInfiniteQuery` and the like. `onPage` is given each page as it arrives. */
export function pagesQuery<R extends Route>(
  route: R,
  input: RequestInput<R> | undefined,
  onPage?: (page: RouteOutput<R>) => void,
): PagesQuery<RouteOutput<R>> {
  const queryKey = keys.pages(route, input);
  return {
    queryKey,
    async queryFn({ pageParam }) {
      const query = { ...(input as { query?: object })?.query, cursor: pageParam };
      const page = await send(route, { ...input, query }, pageParam === undefined && canWait(route, queryKey));
      onPage?.(page);
      return page;
    },
    initialPageParam: undefined,
    getNextPageParam: (page) => (page as Page<unknown>).nextCursor,
  };
}

interface PagesOptions<PageData> {
  enabled?: boolean;
  staleTime?: number | 'static';
  onPage?: (page: PageData) => void;
}

/** Reads a list route page by page. */
export function usePages<R extends Route>(
  route: R,
  ...[input, options]: RequestArguments<R, PagesOptions<RouteOutput<R>>>
): PagedRead<ItemOf<R>, RouteOutput<R>> {
  const { onPage, ...when } = options ?? {};
  const query = useInfiniteQuery({ ...when, ...pagesQuery(route, input, onPage) });
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => (page as Page<ItemOf<R>>).items) ?? [], [pages]);
  return { items, query };
}

type ActionOptions<Data, Input> = Omit<UseMutationOptions<Data, Problem, Input>, 'mutationFn'> & {
  /** Topics to read again afterwards, besides the route's own. */
  refreshes?: Topic[];
};

/** An action on a route. Offline it fails at once with "You're offline". */
export function useAction<R extends Route>(
  route: R,
  { refreshes = [], ...options }: ActionOptions<RouteOutput<R>, RequestInput<R>> = {},
): UseMutationResult<RouteOutput<R>, Problem, RequestInput<R>> {
  return useMutation({
    ...options,
    // Also after a failure: a refusal often means that the screen was out of date.
    mutationFn: (input) => send(route, input).finally(() => void refreshTopics(route.topic, ...refreshes)),
  });
}
