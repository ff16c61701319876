import Constants from 'expo-constants';
import { Platform } from 'react-native';

interface Extra {
  apiUrl?: string;
  devServerPort?: string;
  hasAndroidMapsKey?: boolean;
}

const extra: Extra = Constants.expoConfig?.extra ?? {};

function findServer(): string {
  // The web build is served by the server itself.
  if (Platform.OS === 'web' && !__DEV__) return window.location.origin;
  if (extra.apiUrl) return extra.apiUrl;
  // In development the server runs on the computer that serves the bundle.
  const developerHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return `http://${developerHost}:${extra.devServerPort}`;
}

export const config = {
  serverUrl: findServer(),
  version: Constants.expoConfig?.version ?? '',
  /** Android crashes on mounting a map without a key. */
  canShowMap: Platform.OS === 'ios' || (Platform.OS === 'android' && extra.hasAndroidMapsKey === true),
};
