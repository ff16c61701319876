import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

// Where the picker and the converter leave their copies, ID photos among them.
const WORKING_FOLDERS = ['ImagePicker', 'ImageManipulator'];

export async function wipePictures(): Promise<void> {
  for (const name of WORKING_FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
