import type { Query } from '@tanstack/react-query';
import { observable } from '@/lib';
import { clearImageCache } from '@/storage';
import { queryClient } from './queryClient';

// These go by ids wherever they appear, so that a new kind of read is covered without being listed.

function mentions(value: unknown, ids: string[]): boolean {
  const text = JSON.stringify(value ?? null);
  return ids.some((id) => text.includes(id));
}

const isAbout = ({ queryKey, state }: Query, ids: string[]): boolean => mentions([queryKey, state.data], ids);

/** For a member who has left. Open screens read their topics again, but the other reads would keep their name and home. */
export function dropUnshownReads(...ids: string[]): void {
  queryClient.removeQueries({ type: 'inactive', predicate: (query) => isAbout(query, ids) });
}

/** A list, or the pages of one, without the items that mention these ids. Anything else is returned as it is. */
function withoutItems(data: unknown, ids: string[]): unknown {
  const { pages, items } = (data ?? {}) as { pages?: unknown[]; items?: unknown[] };
  if (pages) return { ...(data as object), pages: pages.map((page) => withoutItems(page, ids)) };
  return items ? { ...(data as object), items: items.filter((item) => !mentions(item, ids)) } : data;
}

const erasedIds = observable<string[]>([]);

/** Also true of an id that is made from an erased one, as a match's is from its members'. */
export const wasErased = (id: string): boolean => mentions(id, erasedIds.get());

/** For what is kept outside the query cache. */
export const onErase = erasedIds.subscribe;

/** For a block. Reading again is not enough then, because a read that is refused keeps what it last had. */
export function eraseReads(...ids: string[]): void {
  erasedIds.set([...erasedIds.get(), ...ids]);
  for (const query of queryClient.getQueryCache().findAll({ predicate: (read) => isAbout(read, ids) })) {
    const exactly = { queryKey: query.queryKey, exact: true };
    const data = withoutItems(query.state.data, ids);
    if (mentions([query.queryKey, data], ids)) {
      void queryClient.resetQueries(exactly);
    } else {
      // An answer that is on its way may be from before the block.
      void query.cancel({ silent: true });
      query.setState({ data, fetchStatus: 'idle' });
      void queryClient.invalidateQueries(exactly);
    }
  }
  void clearImageCache();
}
