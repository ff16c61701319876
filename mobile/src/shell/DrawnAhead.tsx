import { useIsFocused } from 'expo-router';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { MayAnnounce } from '@/ui';

/** Draws a screen that is still out of sight a little at a time, so that it never holds up the one in front, and keeps it quiet. */
function DrawnAhead({ children }: { children: ReactNode }): ReactNode {
  const isInFront = useIsFocused();
  const hasHadTime = useDeferredValue(true, isInFront);
  return <MayAnnounce value={isInFront}>{(isInFront || hasHadTime) && children}</MayAnnounce>;
}

/** A navigator's `screenLayout`. */
export const drawnAhead = ({ children }: { children: ReactNode }): ReactElement => <DrawnAhead>{children}</DrawnAhead>;
