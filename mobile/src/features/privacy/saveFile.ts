import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { SHARED_FILES_FOLDER } from '@/storage';

/** Offers the file through the share sheet. It stays until sign-out, because Android's receiver may read it later. */
export async function saveJsonFile(name: string, json: string): Promise<void> {
  const file = new File(new Directory(Paths.cache, SHARED_FILES_FOLDER), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}
