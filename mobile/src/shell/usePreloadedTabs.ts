import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect, useState } from 'react';
import { whenIdle } from '@/lib';

// Not Admin, which would fetch and hold other people's details before anyone had asked for them.
const PRELOADED = ['chats', 'team', 'profile', 'matches'];

/** Draws the other tabs out of sight, one at a time, so that the first tap only has to show them. */
export function usePreloadedTabs({ state, navigation }: Pick<BottomTabBarProps, 'state' | 'navigation'>): void {
  const [drawn, setDrawn] = useState(() => [state.routes[state.index]?.name]);
  const next = PRELOADED.find((name) => state.routeNames.includes(name) && !drawn.includes(name));
  useEffect(() => {
    if (!next) return undefined;
    return whenIdle(() => {
      navigation.preload(next);
      setDrawn((names) => [...names, next]);
    });
  }, [next, navigation]);
}
