import type { IdentityImage } from '@movematch/domain';
import { router } from 'expo-router';
import { observable } from '@/lib';
import { readyToUpload, type PickedPhoto } from '@/photos';

type Photos = Partial<Record<IdentityImage, string>>;

/** Photos on their way to the identity form, which takes them when it opens. */
export const recoveredPhotos = observable<Photos | null>(null);

/** Returns the member to the form that Android closed behind the camera, with their photos in place. */
export async function resumeIdentityForm(image: IdentityImage, photo: PickedPhoto, taken: Photos): Promise<void> {
  recoveredPhotos.set({ ...taken, [image]: await readyToUpload(photo) });
  router.navigate('/verify');
}
