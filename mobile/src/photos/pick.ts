import * as ImagePicker from 'expo-image-picker';
import { i18n } from '@/i18n';
import { toastFailure } from '@/ui';
import { copyForUpload, discardPhoto } from './forUpload';
import { offerDeviceSettings } from './permissionPrompt';

export type PickedPhoto = Pick<ImagePicker.ImagePickerAsset, 'uri' | 'width'>;

const sayUnreadable = (): undefined => void toastFailure(i18n.t('common.photoUnreadable'));

async function pickWith(
  permission: 'photos' | 'camera',
  requestPermission: () => Promise<{ granted: boolean }>,
  launch: () => Promise<ImagePicker.ImagePickerResult>,
): Promise<PickedPhoto[]> {
  try {
    if ((await requestPermission()).granted) return (await launch()).assets ?? [];
    await offerDeviceSettings(permission);
  } catch {
    sayUnreadable();
  }
  return [];
}

/** Each needs `copyForUpload` before it is sent. A browser ignores `limit`, so it may return more. */
export function choosePhotos(limit: number): Promise<PickedPhoto[]> {
  return pickWith('photos', ImagePicker.requestMediaLibraryPermissionsAsync, () =>
    ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
    }),
  );
}

/** The local address of the photo, ready to upload. */
export async function takePhoto(facing: 'front' | 'back'): Promise<string | undefined> {
  const [taken] = await pickWith('camera', ImagePicker.requestCameraPermissionsAsync, () =>
    ImagePicker.launchCameraAsync({ mediaTypes: 'images', cameraType: ImagePicker.CameraType[facing] }),
  );
  return (
    taken &&
    copyForUpload(taken)
      .catch(sayUnreadable)
      .finally(() => discardPhoto(taken.uri))
  );
}
