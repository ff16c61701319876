import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { useObserved } from './observable';
import { watchSignal } from './watchSignal';

/** Makes the query client's idea of "online" and "in front" the device's. Everything else reads them from there. */
export function followDeviceState(): void {
  onlineManager.setEventListener(watchSignal);
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => setFocused(state !== 'background'));
    return () => subscription.remove();
  });
}

const online = {
  get: (): boolean => onlineManager.isOnline(),
  subscribe: (listener: () => void): (() => void) => onlineManager.subscribe(listener),
};

export function useIsOnline(): boolean {
  return useObserved(online);
}

/** For waiting on a read, which pauses when the connection drops and does not end until it returns. */
export function untilDoneOrOffline(reading: Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    const stop = onlineManager.subscribe((isOnline) => isOnline || resolve());
    void reading.then(resolve, reject).finally(stop);
  });
}
