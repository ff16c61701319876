import * as ImagePicker from 'expo-image-picker';
import { i18n } from '@/i18n';
import { toastFailure } from '@/ui';
import { prepareForUpload } from './forUpload';
import { offerDeviceSettings } from './permissionPrompt';

async function pickWith(
  permission: 'photos' | 'camera',
  requestPermission: () => Promise<{ granted: boolean }>,
  launch: () => Promise<ImagePicker.ImagePickerResult>,
): Promise<string[]> {
  const uris: string[] = [];
  try {
    if (!(await requestPermission()).granted) await offerDeviceSettings(permission);
    // One at a time, because ten decoded camera photos would not fit in an older phone's memory.
    else for (const picked of (await launch()).assets ?? []) uris.push(await prepareForUpload(picked));
  } catch {
    toastFailure(i18n.t('common.photoUnreadable'));
  }
  return uris;
}

/** The local addresses of the chosen photos, ready to upload. A browser ignores `limit`, so it may return more. */
export function choosePhotos(limit: number): Promise<string[]> {
  return pickWith('photos', ImagePicker.requestMediaLibraryPermissionsAsync, () =>
    ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
    }),
  );
}

export async function takePhoto(facing: 'front' | 'back'): Promise<string | undefined> {
  const [uri] = await pickWith('camera', ImagePicker.requestCameraPermissionsAsync, () =>
    ImagePicker.launchCameraAsync({ mediaTypes: 'images', cameraType: ImagePicker.CameraType[facing] }),
  );
  return uri;
}
