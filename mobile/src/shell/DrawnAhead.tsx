import { useIsFocused } from 'expo-router';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { MayAnnounce } from '@/ui';

/** A screen that is out of sight stays quiet, and is drawn in slices so that it never holds up the one in front. */
function DrawnAhead({ children }: { children: ReactNode }): ReactNode {
  const isInFront = useIsFocused();
  const hasHadTime = useDeferredValue(true, isInFront);
  return <MayAnnounce value={isInFront}>{(isInFront || hasHadTime) && children}</MayAnnounce>;
}

/** A navigator's `screenLayout`. */
export const drawnAhead = ({ children }: { children: ReactNode }): ReactElement => <DrawnAhead>{children}</DrawnAhead>;
