import { useDeferredValue, type ReactNode } from 'react';

/** What lies below the first screenful is drawn a moment later, so that the tap which opened it is answered at once. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
