import { profileRoutes, type Page, type Photo } from '@movematch/domain';
import { keys, Problem, queryClient, refreshTopics, request, sessionEnded, storeRead } from '@/api';
import { currentUser } from '@/auth';
import { i18n } from '@/i18n';
import { copyForUpload, discardPhoto } from '@/photos';
import { waitingPhotos } from '@/storage';

type OnProgress = (share: number) => void;

async function add(id: string, width: number, onProgress: OnProgress): Promise<void> {
  const memberId = currentUser.get()?.id;
  onProgress(0);
  const copy = await waitingPhotos
    .uriOf(id)
    .then((uri) => copyForUpload({ uri, width }))
    .catch(() => undefined);
  if (!copy) throw new Problem('invalid_input', i18n.t('common.photoUnreadable'));
  try {
    // Converting takes a while, and one member's photo must never go with the next member's token.
    if (currentUser.get()?.id !== memberId) throw sessionEnded();
    const photo = await request(
      profileRoutes.addPhoto,
      { query: { id }, files: { photo: copy } },
      { onUploadProgress: ({ progress = 0 }) => onProgress(progress) },
    );
    queryClient.setQueryData<Page<Photo>>(keys.single(profileRoutes.photos), (list) => ({
      items: [...(list?.items ?? []).filter((other) => other.id !== id), photo],
      nextCursor: null,
    }));
  } finally {
    discardPhoto(copy);
  }
}

/** Sends one change of the queue and shows its result. Either kind is safe to send again. */
export async function sendChange(
  change: { id: string } & ({ kind: 'add'; width: number } | { kind: 'remove' }),
  onProgress: OnProgress,
): Promise<void> {
  if (change.kind === 'add') await add(change.id, change.width, onProgress);
  else storeRead(profileRoutes.photos, {}, await request(profileRoutes.removePhoto, { params: { id: change.id } }));
  void refreshTopics('profile');
}
