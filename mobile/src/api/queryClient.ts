import type { Topic } from '@movematch/domain';
import { QueryClient, type QueryFilters } from '@tanstack/react-query';
import type { Problem } from './problem';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: Problem;
  }
}

const TRIES_WHILE_BUSY = 6;

/** Spread out, so that those who were turned away together don't come back together. */
function retryDelay(failures: number, { details }: Problem): number {
  return details.retryAfterSeconds ? Number(details.retryAfterSeconds) * 1000 * (failures + 1 + Math.random()) : 1000;
}

export const queryClient = new QueryClient({
  defaultOptions: {
    // The socket says when something changes, so age is only a safety net.
    queries: {
      gcTime: Infinity,
      staleTime: 60_000,
      retry: (failures, problem) => problem.isTemporary && failures < (problem.code === 'busy' ? TRIES_WHILE_BUSY : 1),
      retryDelay,
    },
    // By default an offline action would wait and fire later, which an offer must never do.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

// Other people's details stay in memory only while staff are looking at them.
queryClient.setQueryDefaults(['admin'], { gcTime: 0, staleTime: 0 });

async function refresh(filters: QueryFilters): Promise<void> {
  const wasFetching = queryClient.isFetching(filters) > 0;
  await queryClient.invalidateQueries(filters, { cancelRefetch: false });
  // A read that was already under way may have missed the change.
  if (wasFetching) await queryClient.invalidateQueries(filters, { cancelRefetch: false });
}

function about(...topics: Topic[]): QueryFilters {
  return { predicate: ({ queryKey }) => topics.includes(queryKey[0] as Topic) };
}

/** Reads these topics again in the background. Screens keep showing what they have. */
export function refreshTopics(...topics: Topic[]): Promise<void> {
  return refresh(about(...topics));
}

/** A read that is under way may have been answered before a change that was just stored, and would overwrite it. */
export function isReading(topic: Topic): boolean {
  return queryClient.isFetching(about(topic)) > 0;
}

export function refreshEverything(): Promise<void> {
  return refresh({});
}
