import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';

/** How much of this screen's foot the dock floats over, home bar included. Zero outside the tabs. */
export function useDockHeight(): number {
  return use(BottomTabBarHeightContext) ?? 0;
}
