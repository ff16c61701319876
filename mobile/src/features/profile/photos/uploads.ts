import { profileRoutes, type Page, type Photo } from '@movematch/domain';
import { keys, Problem, queryClient, refreshTopics, request, toProblem } from '@/api';
import { currentUser } from '@/auth';
import { i18n } from '@/i18n';
import { observable } from '@/lib';
import { copyForUpload, discardPhoto, type PickedPhoto } from '@/photos';

export interface Upload extends PickedPhoto {
  memberId: string;
  /** Set once it has failed. */
  problem?: Problem;
}

/** Photos that the server does not have yet. They live outside React, so they keep going as the member moves on. */
export const uploads = observable<Upload[]>([]);

let isSending = false;

function drop(isDropped: (upload: Upload) => boolean): void {
  const dropped = uploads.get().filter(isDropped);
  uploads.set(uploads.get().filter((upload) => !isDropped(upload)));
  for (const { uri } of dropped) discardPhoto(uri);
}

// One member's photos must never be sent with the next member's token.
currentUser.subscribe(() => drop(({ memberId }) => memberId !== currentUser.get()?.id));

function showAdded(photo: Photo): void {
  queryClient.setQueryData<Page<Photo>>(keys.single(profileRoutes.photos), (list) => ({
    items: [...(list?.items ?? []).filter(({ id }) => id !== photo.id), photo],
    nextCursor: null,
  }));
  void refreshTopics('profile');
}

async function send(upload: Upload): Promise<void> {
  const isWanted = (): boolean => uploads.get().includes(upload);
  const copy = await copyForUpload(upload).catch(() => undefined);
  try {
    if (!copy) throw new Problem('invalid_input', i18n.t('common.photoUnreadable'));
    if (!isWanted()) return;
    const photo = await request(profileRoutes.addPhoto, { files: { photo: copy } });
    if (isWanted()) showAdded(photo);
    drop((other) => other === upload);
  } catch (error) {
    uploads.set(uploads.get().map((other) => (other === upload ? { ...upload, problem: toProblem(error) } : other)));
  } finally {
    if (copy) discardPhoto(copy);
  }
}

/** One at a time, so that photos keep their order. Nor would ten decoded ones fit in an older phone's memory. */
async function sendWaiting(): Promise<void> {
  if (isSending) return;
  isSending = true;
  const next = (): Upload | undefined => uploads.get().find(({ problem }) => !problem);
  for (let upload = next(); upload; upload = next()) await send(upload);
  isSending = false;
}

export function startUploads(memberId: string, picked: PickedPhoto[]): Promise<void> {
  uploads.set([...uploads.get(), ...picked.map(({ uri, width }) => ({ uri, width, memberId }))]);
  return sendWaiting();
}

/** Only failures that may pass by themselves: a file that is no photo would be refused again. */
export function retryUploads(): Promise<void> {
  uploads.set(
    uploads.get().map((upload) => (upload.problem?.isTemporary ? { ...upload, problem: undefined } : upload)),
  );
  return sendWaiting();
}

export function dismissFailedUploads(): void {
  drop(({ problem }) => problem !== undefined);
}
