import { Directory, File, Paths } from 'expo-file-system';

// Not in the cache, which the system may empty before the signal returns.
const folder = (): Directory => new Directory(Paths.document, 'WaitingPhotos');

/** The files of photos that the server does not have yet. */
export const waitingPhotos = {
  /** Takes over the picker's copy. */
  async keep(id: string, pickedUri: string): Promise<void> {
    folder().create({ idempotent: true });
    await new File(pickedUri).move(new File(folder(), id));
  },
  /** Looked up each time, because iOS moves the app's folder at an update. */
  uriOf: async (id: string): Promise<string> => new File(folder(), id).uri,
  async drop(id: string): Promise<void> {
    const file = new File(folder(), id);
    if (file.exists) file.delete();
  },
  async clear(): Promise<void> {
    if (folder().exists) folder().delete();
  },
};
