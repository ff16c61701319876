import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { PickedPhoto } from './pick';

const MAX_WIDTH = 1600;

/** A JPEG copy: iPhones return HEIC, and any camera's file is far larger than a screen needs. */
export async function copyForUpload(picked: PickedPhoto): Promise<string> {
  const editor = ImageManipulator.manipulate(picked.uri);
  if (picked.width > MAX_WIDTH) editor.resize({ width: MAX_WIDTH });
  const image = await editor.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  editor.release();
  image.release();
  return uri;
}

/** Removes the app's own copy of a picked photo. */
export function discardPhoto(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
