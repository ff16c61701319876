import { randomUUID } from 'expo-crypto';
import { onReconnect, toProblem } from '@/api';
import { i18n } from '@/i18n';
import { observable } from '@/lib';
import { backoffMs } from '@/lib/backoff';
import type { PickedPhoto } from '@/photos';
import { photoQueueStore, waitingPhotos } from '@/storage';
import { sendChange } from './sendChange';

// A little longer than the toast that offers Undo.
export const UNDO_MS = 11_000;

/** `id` is the photo's id on the server too, which is what makes sending it twice harmless. */
export type PhotoChange = { id: string; position: number } & (
  { kind: 'add'; width: number; refusal?: string } | { kind: 'remove'; dueAt: number }
);

/** Changes that the server has not acknowledged, oldest first. Each is on disk before it is shown or sent. */
export const photoQueue = observable<PhotoChange[]>([]);
/** The photo on its way, and the share of it that has left. */
export const photoProgress = observable<{ id: string; share: number } | null>(null);
/** True between an attempt that failed and the next that works. */
export const isQueueStalled = observable(false);

let isSending = false;
let failures = 0;
let timer: ReturnType<typeof setTimeout> | undefined;

const nextPosition = (): number => (photoQueue.get().at(-1)?.position ?? 0) + 1;
const isQueued = (change: PhotoChange): boolean => photoQueue.get().includes(change);

function put(change: PhotoChange): void {
  photoQueueStore.write(change.id, change);
  const others = photoQueue.get().filter(({ id }) => id !== change.id);
  photoQueue.set([...others, change].sort((one, other) => one.position - other.position));
}

/** Takes a change off the queue: it is done, undone or given up. */
export function dropChange(id: string): void {
  photoQueueStore.remove(id);
  photoQueue.set(photoQueue.get().filter((change) => change.id !== id));
  void waitingPhotos.drop(id).catch(() => undefined);
}

function sendAfter(ms: number): void {
  clearTimeout(timer);
  timer = setTimeout(() => void sendWaiting(), ms);
}

/** Removals go first, since an addition may need the room. */
function nextToSend(): PhotoChange | undefined {
  const changes = photoQueue.get();
  return (
    changes.find((change) => change.kind === 'remove' && change.dueAt <= Date.now()) ??
    changes.find((change) => change.kind === 'add' && !change.refusal)
  );
}

/** Resolves with how long to wait, when it is worth trying again. */
async function attempt(change: PhotoChange): Promise<number | undefined> {
  try {
    await sendChange(change, (share) => photoProgress.set({ id: change.id, share }));
    if (isQueued(change)) dropChange(change.id);
  } catch (failure) {
    const { code, isTemporary, message, details } = toProblem(failure);
    if (!isQueued(change)) return undefined;
    if (isTemporary || code === 'rate_limited')
      return Math.max(backoffMs(failures++), Number(details.retryAfterSeconds ?? 0) * 1000);
    if (change.kind === 'add') put({ ...change, refusal: message });
    else dropChange(change.id);
  } finally {
    photoProgress.set(null);
  }
  failures = 0;
  return undefined;
}

/** One at a time, so that photos keep their order. Nor would ten decoded ones fit in an older phone's memory. */
export async function sendWaiting(): Promise<void> {
  if (isSending) return;
  isSending = true;
  let wait: number | undefined;
  for (let change = nextToSend(); change && wait === undefined; change = nextToSend()) {
    wait = await attempt(change);
    isQueueStalled.set(wait !== undefined);
  }
  isSending = false;

  const dueTimes = photoQueue.get().flatMap((change) => (change.kind === 'remove' ? change.dueAt : []));
  if (wait !== undefined) sendAfter(wait);
  else if (dueTimes.length > 0) sendAfter(Math.min(...dueTimes) - Date.now());
}

/** Ends the chance to undo earlier removals, whose room these may need. */
export async function queueAdditions(picked: PickedPhoto[]): Promise<void> {
  for (const change of photoQueue.get()) if (change.kind === 'remove') put({ ...change, dueAt: 0 });
  const first = nextPosition();
  const keep = async ({ uri, width }: PickedPhoto, index: number): Promise<PhotoChange> => {
    const change = { kind: 'add', id: randomUUID(), position: first + index, width } as const;
    // Ahead of its file, so that an app closed between the two reports the photo instead of losing it unseen.
    photoQueueStore.write(change.id, change);
    return waitingPhotos.keep(change.id, uri).then(
      () => change,
      () => ({ ...change, refusal: i18n.t('common.photoUnreadable') }),
    );
  };
  for (const change of await Promise.all(picked.map(keep))) put(change);
  await sendWaiting();
}

/** Also stops a photo that is waiting, since one whose reply was lost may be on the server already. */
export function queueRemoval(id: string, delayMs = 0): void {
  put({ kind: 'remove', id, position: nextPosition(), dueAt: Date.now() + delayMs });
  void sendWaiting();
}

/** Carries on with what the member left unsent. Returns a function that stops, for sign-out. */
export function startPhotoQueue(): () => void {
  for (const id of photoQueueStore.keys()) put(photoQueueStore.read(id) as PhotoChange);
  void sendWaiting();
  const stopListening = onReconnect(() => void sendWaiting());
  return () => {
    stopListening();
    clearTimeout(timer);
    photoQueue.set([]);
    isQueueStalled.set(false);
  };
}
