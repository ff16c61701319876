import { profileRoutes, type Page, type Photo } from '@movematch/domain';
import { keys, queryClient, refreshTopics, request, toProblem, type Problem } from '@/api';
import { currentUser } from '@/auth';
import { observable } from '@/lib';
import { discardPhoto } from '@/photos';

export interface Upload {
  uri: string;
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
  try {
    const photo = await request(profileRoutes.addPhoto, { files: { photo: upload.uri } });
    if (uploads.get().includes(upload)) showAdded(photo);
    drop((other) => other === upload);
  } catch (error) {
    uploads.set(uploads.get().map((other) => (other === upload ? { ...upload, problem: toProblem(error) } : other)));
  }
}

/** One at a time, so that photos keep the order they were picked in. */
async function sendWaiting(): Promise<void> {
  if (isSending) return;
  isSending = true;
  const next = (): Upload | undefined => uploads.get().find(({ problem }) => !problem);
  for (let upload = next(); upload; upload = next()) await send(upload);
  isSending = false;
}

export function startUploads(memberId: string, uris: string[]): Promise<void> {
  uploads.set([...uploads.get(), ...uris.map((uri) => ({ uri, memberId }))]);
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
