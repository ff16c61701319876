import type { IdentityImage } from '@movematch/domain';
import { getPendingResultAsync, type ImagePickerAsset } from 'expo-image-picker';
import { draftStore, sweepPickedPhotos } from '@/storage';

// Android may destroy the app while the camera or the picker is open, and start it again with their result.

const KEY = 'picking';

/** What a photo is wanted for. An identity photo brings along those taken before it, which only the form knew of. */
export type PickPurpose = { for: 'home' } | { for: IdentityImage; taken: Partial<Record<IdentityImage, string>> };

export function isPicking(): boolean {
  return draftStore.read(KEY) !== undefined;
}

export function pickingFor<Result>(purpose: PickPurpose, launch: () => Promise<Result>): Promise<Result> {
  draftStore.write(KEY, purpose);
  return launch().finally(() => draftStore.remove(KEY));
}

/** For start-up. With nothing to recover, the picker's leftovers are swept away, ID photos among them. */
export async function recoverInterruptedPick(): Promise<{ purpose: PickPurpose; photos: ImagePickerAsset[] } | null> {
  const purpose = draftStore.read<PickPurpose>(KEY);
  draftStore.remove(KEY);
  const result = purpose && (await getPendingResultAsync().catch(() => null));
  if (purpose && result && 'assets' in result && result.assets) return { purpose, photos: result.assets };
  sweepPickedPhotos();
  return null;
}
