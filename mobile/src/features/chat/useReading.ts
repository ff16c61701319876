import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import type { Thread } from './engine';

const watchApp = (listener: () => void): (() => void) => focusManager.subscribe(listener);

/** Whether the app is in the foreground with no other screen over this one. */
export function useIsInFront(): boolean {
  const isAppInFront = useSyncExternalStore(watchApp, () => focusManager.isFocused());
  return useIsFocused() && isAppInFront;
}

/** Lets the thread send read receipts, for as long as its newest messages can really be seen. */
export function useReading(thread: Thread, canSeeNewest: boolean): void {
  useEffect(() => {
    thread.setInFront(canSeeNewest);
    return () => thread.setInFront(false);
  }, [thread, canSeeNewest]);
}
