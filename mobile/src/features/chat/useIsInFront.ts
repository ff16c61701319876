import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

const watchApp = (listener: () => void): (() => void) => focusManager.subscribe(listener);

/** Whether the app is in the foreground with no other screen over this one. */
export function useIsInFront(): boolean {
  const isAppInFront = useSyncExternalStore(watchApp, () => focusManager.isFocused());
  return useIsFocused() && isAppInFront;
}
