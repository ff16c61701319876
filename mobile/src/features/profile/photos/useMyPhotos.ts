import { MAX_PHOTOS, profileRoutes, type Page, type Photo } from '@movematch/domain';
import { storeRead, useRead } from '@/api';
import { i18n } from '@/i18n';
import { useObserved } from '@/lib';
import { choosePhotos, discardPhoto } from '@/photos';
import { dismissToast, toast, toastFailure, useToastedAction } from '@/ui';
import { useProfile } from '../useProfile';
import { dropChange, photoQueue, queueAdditions, queueRemoval, UNDO_MS } from './queue';

interface MyPhotos {
  photos: Photo[];
  /** Those still to be sent. */
  waitingIds: string[];
  /** How many more can be added. */
  room: number;
  add: () => Promise<void>;
  reorder: (photo: Photo, toIndex: number) => void;
  remove: (photo: Photo) => void;
}

const SHOW_RESULT = { onSuccess: (list: Page<Photo>): void => storeRead(profileRoutes.photos, {}, list) };

export function useWithoutRemoved(photos: Photo[]): Photo[] {
  const changes = useObserved(photoQueue);
  return photos.filter((photo) => !changes.some(({ id, kind }) => id === photo.id && kind === 'remove'));
}

/** How many changes to photos exist only on this device. */
export function useUnsentPhotoCount(): number {
  return useObserved(photoQueue).filter((change) => change.kind === 'remove' || !change.refusal).length;
}

export function useMyPhotos(): MyPhotos {
  const inProfile = useProfile().data?.ownedProperty.photos;
  const photos = useWithoutRemoved(useRead(profileRoutes.photos).data?.items ?? inProfile ?? []);
  // A photo whose reply was lost is both listed and waiting.
  const waitingIds = useObserved(photoQueue).flatMap((change) =>
    change.kind === 'add' && !change.refusal && !photos.some(({ id }) => id === change.id) ? change.id : [],
  );
  const order = useToastedAction(profileRoutes.orderPhotos, SHOW_RESULT);
  const room = MAX_PHOTOS - photos.length - waitingIds.length;

  return {
    photos,
    waitingIds,
    room,
    async add() {
      const picked = await choosePhotos(room);
      if (picked.length === 0) return;
      // It may offer an Undo that adding takes away.
      dismissToast();
      const extra = picked.splice(room);
      for (const { uri } of extra) discardPhoto(uri);
      if (extra.length > 0) toastFailure(i18n.t('profile.photos.tooMany', { max: MAX_PHOTOS, count: extra.length }));
      await queueAdditions(picked);
    },
    reorder(photo, toIndex) {
      const ids = photos.map(({ id }) => id).filter((id) => id !== photo.id);
      ids.splice(toIndex, 0, photo.id);
      order.mutate({ body: { ids } });
    },
    remove({ id }) {
      queueRemoval(id, UNDO_MS);
      toast(i18n.t('profile.photos.removing'), { label: i18n.t('common.undo'), onPress: () => dropChange(id) });
    },
  };
}
