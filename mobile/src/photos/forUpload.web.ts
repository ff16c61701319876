import type { ImagePickerAsset } from 'expo-image-picker';

/** Most browsers cannot decode HEIC, so the file goes as it is and the server converts it. */
export async function prepareForUpload(picked: ImagePickerAsset): Promise<string> {
  return picked.uri;
}

export function discardPhoto(uri: string): void {
  URL.revokeObjectURL(uri);
}
