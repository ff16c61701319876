import { openSettings } from 'expo-linking';

/** Null where the app cannot open the system's settings. */
export const openDeviceSettings: (() => Promise<void>) | null = openSettings;
