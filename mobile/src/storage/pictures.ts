import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { SHARED_FILES_FOLDER } from './stores';

// Where the picker and the converter leave their copies, ID photos among them.
const WORKING_FOLDERS = ['ImagePicker', 'ImageManipulator', SHARED_FILES_FOLDER];

export async function wipePictures(): Promise<void> {
  for (const name of WORKING_FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
