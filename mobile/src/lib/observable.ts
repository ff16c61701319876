import { useSyncExternalStore } from 'react';

/** A value that lives outside React. */
export interface Observable<Value> {
  get(): Value;
  set(value: Value): void;
  subscribe(listener: () => void): () => void;
}

export function observable<Value>(initial: Value): Observable<Value> {
  let current = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => current,
    set(value) {
      current = value;
      for (const listener of listeners) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export function useObserved<Value>(source: Pick<Observable<Value>, 'get' | 'subscribe'>): Value {
  return useSyncExternalStore(source.subscribe, source.get);
}
