import pLimit from 'p-limit';
import { Refusal } from '../errors';

/** For the uploads that are arriving, and again for those that wait here. */
export const MAX_HELD_BYTES = 200 * 1024 * 1024;

export function tooBusy(): Refusal {
  return new Refusal('unavailable', "We're handling a lot of photos just now. Please try again in a minute.");
}

// One photo at a time in each lane caps memory, and leaves half of Node's thread pool to files and passwords.
const lanes = { quick: pLimit(1), slow: pLimit(1) };
let queuedBytes = 0;

/** Runs `task` in its turn. A slow photo never holds up the small ones that the app sends. */
export async function inTurn<Result>(
  lane: keyof typeof lanes,
  bytes: number,
  task: () => Promise<Result>,
): Promise<Result> {
  if (queuedBytes + bytes > MAX_HELD_BYTES) throw tooBusy();
  queuedBytes += bytes;
  try {
    return await lanes[lane](task);
  } finally {
    queuedBytes -= bytes;
  }
}
