import { observable, useObserved } from '@/lib';
import { cacheStore } from '@/storage';
import { NO_FILTERS, type Filters } from './filters';

const KEY = 'matches.filters';

const writes = observable(0);
// Read from the member's own store each time, so that the next member on this device inherits nothing.
const stored = { get: () => cacheStore.readText(KEY), subscribe: writes.subscribe };

export function setFilters(filters: Filters): void {
  cacheStore.write(KEY, filters);
  writes.set(writes.get() + 1);
}

export function useFilters(): Filters {
  const text = useObserved(stored);
  return text ? { ...NO_FILTERS, ...(JSON.parse(text) as Filters) } : NO_FILTERS;
}
