import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import type { FileKind } from './fileKinds';
import { SHARED_FILES_FOLDER } from './stores';

// Where the picker and the converter leave their copies, ID photos among them.
const PICKED_PHOTO_FOLDERS = ['ImagePicker', 'ImageManipulator'];

function removeFolders(names: string[]): void {
  for (const name of names) {
    const folder = new Directory(Paths.cache, name);
    try {
      if (folder.exists) folder.delete();
    } catch {
      // A file that will not go must not stop the app from opening, or a member from signing out.
    }
  }
}

/** For start-up: an app that was closed halfway through a form had no chance to remove its photos. */
export function sweepPickedPhotos(): void {
  removeFolders(PICKED_PHOTO_FOLDERS);
}

/** A viewing's calendar file holds the address. */
export function removeCalendarFiles(): void {
  removeFolders([`${SHARED_FILES_FOLDER}/${'calendar' satisfies FileKind}`]);
}

/** The cache cannot forget one picture, so the rest are fetched again as they are shown. */
export async function clearImageCache(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

export async function wipePictures(): Promise<void> {
  removeFolders([...PICKED_PHOTO_FOLDERS, SHARED_FILES_FOLDER]);
  await clearImageCache();
}
