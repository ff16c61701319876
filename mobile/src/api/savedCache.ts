import type { Topic } from '@movematch/domain';
import { createSyncStoragePersister } from '@tanstack/query-sync-storage-persister';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import { persistQueryClient, removeOldestQuery, type PersistedClient } from '@tanstack/react-query-persist-client';
import { config } from '@/config';
import { cacheStore } from '@/storage';
import { queryClient } from './queryClient';

// These keep saving and start-up quick however much has been browsed.
const MAX_QUERIES = 200;
const MAX_PAGES = 3;
const SAVE_EVERY_MS = 500;

// Other people's details, blocked members' names, and the member's legal name and birth date.
const NEVER_SAVED: Topic[] = ['admin', 'verification', 'details', 'safety'];

type SavedQuery = DehydratedState['queries'][number];

/** A query whose last refetch failed is saved as the good data that it still holds. */
function tidy(query: SavedQuery): SavedQuery {
  const { pages, pageParams } = query.state.data as Partial<InfiniteData<unknown>>;
  const data =
    pages && pageParams
      ? { pages: pages.slice(0, MAX_PAGES), pageParams: pageParams.slice(0, MAX_PAGES) }
      : query.state.data;
  return {
    ...query,
    state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null, isInvalidated: true },
  };
}

function serialize(client: PersistedClient): string {
  const newestFirst = [...client.clientState.queries].sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  return JSON.stringify({
    ...client,
    clientState: { mutations: [], queries: newestFirst.slice(0, MAX_QUERIES).map(tidy) },
  });
}

/** Loads the member's saved reads and keeps saving them. Resolves with a function that stops it for good. */
export async function restoreSavedCache(): Promise<() => void> {
  let isStopped = false;
  const persister = createSyncStoragePersister({
    key: 'queries',
    serialize,
    throttleTime: SAVE_EVERY_MS,
    retry: removeOldestQuery,
    storage: {
      getItem: (key) => cacheStore.readText(key) ?? null,
      // A throttled write can land after sign-out, when the store may be the next member's.
      setItem: (key, text) => void (isStopped || cacheStore.writeText(key, text)),
      removeItem: (key) => cacheStore.remove(key),
    },
  });
  const [unsubscribe, restored] = persistQueryClient({
    queryClient,
    persister,
    maxAge: Infinity,
    buster: config.version,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryKey, state }) => state.data != null && !NEVER_SAVED.includes(queryKey[0] as Topic),
    },
  });
  await restored;
  return () => {
    isStopped = true;
    unsubscribe();
  };
}
