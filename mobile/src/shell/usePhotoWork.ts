import { useEffect } from 'react';
import { queueAdditions, startPhotoQueue } from '@/features/profile';
import { resumeIdentityForm } from '@/features/verification';
import { recoverInterruptedPick } from '@/photos';

async function finishInterruptedPick(): Promise<void> {
  const { purpose, photos: [first, ...rest] = [] } = (await recoverInterruptedPick()) ?? {};
  if (!purpose || !first) return;
  if (purpose.for === 'home') await queueAdditions([first, ...rest]);
  else await resumeIdentityForm(purpose.for, first, purpose.taken);
}

/** Carries on with the photos that were being picked or sent when the app last closed. */
export function usePhotoWork(): void {
  useEffect(() => {
    const stop = startPhotoQueue();
    void finishInterruptedPick();
    return stop;
  }, []);
}
