import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { useObserved } from './observable';

/** Makes the query client's idea of "online" and "in front" the device's. Everything else reads them from there. */
export function followDeviceState(): void {
  // NetInfo would otherwise poll a Google address. Our own requests show whether the server answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
  );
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
