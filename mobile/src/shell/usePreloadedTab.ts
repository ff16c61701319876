import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect } from 'react';

// Leaves the start of the app to the tab that is open.
const SETTLE_MS = 300;

/** Draws a tab out of sight when the app has nothing else to do, so that the first tap only has to show it. */
export function usePreloadedTab(
  { state, navigation }: Pick<BottomTabBarProps, 'state' | 'navigation'>,
  name: string,
): void {
  const hasTab = state.routeNames.includes(name);
  useEffect(() => {
    if (!hasTab) return undefined;
    let idleCall: number | undefined;
    const preload = (): void => navigation.preload(name);
    const timer = setTimeout(() => {
      // Safari has no idle callbacks.
      if (typeof requestIdleCallback === 'function') idleCall = requestIdleCallback(preload);
      else preload();
    }, SETTLE_MS);
    return () => {
      clearTimeout(timer);
      if (idleCall !== undefined) cancelIdleCallback(idleCall);
    };
  }, [hasTab, name, navigation]);
}
