import * as ImagePicker from 'expo-image-picker';
import { i18n } from '@/i18n';
import { toastFailure } from '@/ui';
import { copyForUpload, discardPhoto } from './forUpload';
import { pickingFor, type PickPurpose } from './interruptedPick';
import { offerDeviceSettings } from './permissionPrompt';

export type PickedPhoto = Pick<ImagePicker.ImagePickerAsset, 'uri' | 'width'>;

const sayUnreadable = (): undefined => void toastFailure(i18n.t('common.photoUnreadable'));

async function pickWith(
  purpose: PickPurpose,
  permission: 'photos' | 'camera',
  requestPermission: () => Promise<{ granted: boolean }>,
  launch: () => Promise<ImagePicker.ImagePickerResult>,
): Promise<PickedPhoto[]> {
  try {
    if ((await requestPermission()).granted) return (await pickingFor(purpose, launch)).assets ?? [];
    await offerDeviceSettings(permission);
  } catch {
    sayUnreadable();
  }
  return [];
}

/** Each needs `copyForUpload` before it is sent. A browser ignores `limit`, so it may return more. */
export function choosePhotos(limit: number): Promise<PickedPhoto[]> {
  return pickWith({ for: 'home' }, 'photos', ImagePicker.requestMediaLibraryPermissionsAsync, () =>
    ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
    }),
  );
}

/** Swaps a picked photo for the local address of its converted copy. */
export function readyToUpload(picked: PickedPhoto): Promise<string | undefined> {
  return copyForUpload(picked)
    .catch(sayUnreadable)
    .finally(() => discardPhoto(picked.uri));
}

/** The local address of the photo, ready to upload. */
export async function takePhoto(facing: 'front' | 'back', purpose: PickPurpose): Promise<string | undefined> {
  const [taken] = await pickWith(purpose, 'camera', ImagePicker.requestCameraPermissionsAsync, () =>
    ImagePicker.launchCameraAsync({ mediaTypes: 'images', cameraType: ImagePicker.CameraType[facing] }),
  );
  return taken && readyToUpload(taken);
}
