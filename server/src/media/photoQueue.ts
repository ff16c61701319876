import pLimit from 'p-limit';
import { Refusal } from '../errors';

const MAX_QUEUED_BYTES = 200 * 1024 * 1024;

// One photo at a time in each lane caps memory, and leaves half of Node's thread pool to files and passwords.
const lanes = { quick: pLimit(1), slow: pLimit(1) };
let queuedBytes = 0;

/** Runs `task` in its turn. A slow photo never holds up the small ones that the app sends. */
export async function inTurn<Result>(
  lane: keyof typeof lanes,
  bytes: number,
  task: () => Promise<Result>,
): Promise<Result> {
  if (queuedBytes + bytes > MAX_QUEUED_BYTES) {
    throw new Refusal('unavailable', "We're handling a lot of photos just now. Please try again in a minute.");
  }
  queuedBytes += bytes;
  try {
    return await lanes[lane](task);
  } finally {
    queuedBytes -= bytes;
  }
}
