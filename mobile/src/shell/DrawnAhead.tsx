import { useIsFocused } from 'expo-router';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';

/** Draws a screen that is still out of sight a little at a time, so that it never holds up the one in front. */
function DrawnAhead({ children }: { children: ReactNode }): ReactNode {
  const isInFront = useIsFocused();
  const hasHadTime = useDeferredValue(true, isInFront);
  return (isInFront || hasHadTime) && children;
}

/** A navigator's `screenLayout`. */
export const drawnAhead = ({ children }: { children: ReactNode }): ReactElement => <DrawnAhead>{children}</DrawnAhead>;
