import { MAX_PHOTOS, profileRoutes, type Page, type Photo } from '@movematch/domain';
import { storeRead, useRead } from '@/api';
import { useUser } from '@/auth';
import { i18n } from '@/i18n';
import { useObserved } from '@/lib';
import { choosePhotos, discardPhoto } from '@/photos';
import { toastFailure, useToastedAction } from '@/ui';
import { useProfile } from '../useProfile';
import { startUploads, uploads, type Upload } from './uploads';

interface MyPhotos {
  photos: Photo[];
  sending: Upload[];
  /** How many more can be added. */
  room: number;
  add: () => Promise<void>;
  move: (photo: Photo, toIndex: number) => void;
  remove: (photo: Photo) => void;
}

const SHOW_RESULT = { onSuccess: (list: Page<Photo>): void => storeRead(profileRoutes.photos, {}, list) };

export function useMyPhotos(): MyPhotos {
  const user = useUser();
  const inProfile = useProfile().data?.ownedProperty.photos;
  const photos = useRead(profileRoutes.photos).data?.items ?? inProfile ?? [];
  const sending = useObserved(uploads).filter(({ problem }) => !problem);
  const order = useToastedAction(profileRoutes.orderPhotos, SHOW_RESULT);
  const removal = useToastedAction(profileRoutes.removePhoto, SHOW_RESULT);
  const room = MAX_PHOTOS - photos.length - sending.length;

  return {
    photos,
    sending,
    room,
    async add() {
      const picked = await choosePhotos(room);
      const extra = picked.splice(room);
      for (const { uri } of extra) discardPhoto(uri);
      if (extra.length > 0) toastFailure(i18n.t('profile.photos.tooMany', { max: MAX_PHOTOS, count: extra.length }));
      await startUploads(user.id, picked);
    },
    move(photo, toIndex) {
      const ids = photos.map(({ id }) => id).filter((id) => id !== photo.id);
      ids.splice(toIndex, 0, photo.id);
      order.mutate({ body: { ids } });
    },
    remove: ({ id }) => removal.mutate({ params: { id } }),
  };
}
