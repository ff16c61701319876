import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const watchApp = (listener: () => void): (() => void) => focusManager.subscribe(listener);

export function useIsAppInFront(): boolean {
  return useSyncExternalStore(watchApp, () => focusManager.isFocused());
}
