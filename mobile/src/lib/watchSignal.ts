import NetInfo from '@react-native-community/netinfo';

/** Reports whether the device is connected: now, and at each change until the returned function is called. */
export function watchSignal(report: (isOnline: boolean) => void): () => void {
  // NetInfo would otherwise poll a Google address. Our own requests show whether the server answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener((state) => report(state.isConnected !== false));
}
