import type { Message } from '@movematch/domain';

/** What this device holds of a conversation. */
export interface History {
  /** By seq. Unbroken from the first to `marker`; any after it are waiting for a gap to be filled. */
  messages: Message[];
  /** Nothing up to this seq is missing. It moves only over messages in hand, so a failed fetch never skips any. */
  marker: number;
}

export const NO_HISTORY: History = { messages: [], marker: 0 };

export const newestSeq = ({ messages }: History): number => messages.at(-1)?.seq ?? 0;
export const hasGap = (history: History): boolean => newestSeq(history) > history.marker;

/** The first seq that is held or awaited. */
export const floorOf = ({ messages, marker }: History): number => Math.min(messages[0]?.seq ?? Infinity, marker + 1);
export const hasOlder = (history: History): boolean => floorOf(history) > 1;

/** Whether the server has another message at a seq held here, as it can once it is restored from a backup. */
export function contradicts(history: History, { seq, id }: Message): boolean {
  const held = history.messages[seq - floorOf(history)];
  return held?.seq === seq && held.id !== id;
}

/** Adds what is new, in any order. With nothing new it returns the same history. */
export function merge(history: History, incoming: Message[]): History {
  const floor = floorOf(history);
  const unbrokenCount = history.marker - floor + 1;
  const waiting = new Map(history.messages.slice(unbrokenCount).map((message) => [message.seq, message]));
  const waitingBefore = waiting.size;
  for (const message of incoming)
    if (message.seq > history.marker && !waiting.has(message.seq)) waiting.set(message.seq, message);
  if (waiting.size === waitingBefore) return history;

  let { marker } = history;
  while (waiting.has(marker + 1)) marker += 1;
  const newer = [...waiting.values()].sort((one, other) => one.seq - other.seq);
  return { messages: [...history.messages.slice(0, unbrokenCount), ...newer], marker };
}

/** Starts again from the newest page, keeping whatever arrived while it was being fetched. */
export function restartFrom(history: History, page: Message[]): History {
  const marker = (page[0]?.seq ?? 1) - 1;
  return merge({ messages: [], marker }, [...history.messages, ...page]);
}

/** A page that no longer touches the history is dropped: the history was restarted while it was on its way. */
export function prepend(history: History, page: Message[]): History {
  if (page.at(-1)?.seq !== floorOf(history) - 1) return history;
  return { ...history, messages: [...page, ...history.messages] };
}

export function keepNewest(history: History, count: number): History {
  return history.messages.length > count ? { ...history, messages: history.messages.slice(-count) } : history;
}

/** Turns the other member's messages into the placeholders that the server keeps after a purge. */
export function eraseTheirs(history: History, myId: string): History {
  const erased = { senderId: null, clientId: null, text: null };
  const messages = history.messages.map((message) => (message.senderId === myId ? message : { ...message, ...erased }));
  return { ...history, messages };
}
