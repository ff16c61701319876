import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { FILE_KINDS, type FileKind } from './fileKinds';
import { SHARED_FILES_FOLDER } from './stores';

/** Offers the file through the share sheet. It stays for now, because Android's receiver may read it later. */
export async function saveFile(name: string, text: string, kind: FileKind): Promise<void> {
  const file = new File(new Directory(Paths.cache, SHARED_FILES_FOLDER, kind), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  await shareAsync(file.uri, FILE_KINDS[kind]);
}
