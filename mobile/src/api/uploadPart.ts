import { File } from 'expo-file-system';
import { i18n } from '@/i18n';
import { Problem } from './problem';

export async function uploadPart(uri: string): Promise<Blob> {
  const file = new File(uri);
  // The system may empty the cache at any time, and a missing file would otherwise read as "offline".
  if (!file.exists) throw new Problem('invalid_input', i18n.t('common.photoUnreadable'));
  // React Native's FormData streams a file described this way.
  return { uri, name: file.name, type: 'image/jpeg' } as unknown as Blob;
}
