import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** iCloud backs up MMKV's usual folder, where chats would outlive sign-out and deletion. Android backs up nothing. */
export const cacheFolder: string | undefined =
  Platform.OS === 'ios' ? decodeURIComponent(Paths.join(Paths.cache, 'mmkv').replace('file://', '')) : undefined;
