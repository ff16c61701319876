import type { Conversation } from '@movematch/domain';
import { keepNewest, NO_HISTORY, type History } from './history';
import type { Store } from './ports';

export const SAVED_MESSAGES = 100;
const PREFIX = 'chat.v1/';

/** The part of a thread that outlives the app. */
export interface SavedThread {
  /** For its people, its homes and whether it is read-only. The fields below are fresher than its own. */
  conversation: Conversation | null;
  history: History;
  /** The member has had their messages on screen up to this seq. */
  seenSeq: number;
  /** The server knows that they have read up to this seq. */
  readSeq: number;
  otherReadSeq: number;
  openedAt: number;
}

export const EMPTY_THREAD: SavedThread = {
  conversation: null,
  history: NO_HISTORY,
  seenSeq: 0,
  readSeq: 0,
  otherReadSeq: 0,
  openedAt: 0,
};

export function savedThreadIds(store: Store): string[] {
  return store.keys().flatMap((key) => (key.startsWith(PREFIX) ? [key.slice(PREFIX.length)] : []));
}

export function loadThread(store: Store, id: string): SavedThread {
  return store.read<SavedThread>(PREFIX + id) ?? EMPTY_THREAD;
}

export function saveThread(store: Store, id: string, thread: SavedThread): void {
  try {
    store.write(PREFIX + id, { ...thread, history: keepNewest(thread.history, SAVED_MESSAGES) });
  } catch {
    // A full disk must not stop the chat, and the copy left behind might hold what has since been erased.
    dropThread(store, id);
  }
}

export function dropThread(store: Store, id: string): void {
  store.remove(PREFIX + id);
}
