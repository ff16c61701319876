import { createContext, use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** False in a screen that is out of sight, since a phone would speak for it all the same. */
export const MayAnnounce = createContext(true);

/** Has a phone's screen reader say the text when it appears. In a browser, the element's live role does that. */
export function useAnnouncement(text: string | undefined): void {
  const spoken = use(MayAnnounce) ? text : undefined;
  useEffect(() => {
    if (spoken) AccessibilityInfo.announceForAccessibility(spoken);
  }, [spoken]);
}
