import { setImmediate } from 'node:timers/promises';

const TURN_MS = 4;

/** Long work that yields wherever it could pause. */
export type Steps<Result = void> = Generator<undefined, Result>;

/** Runs the steps to their end, and lets other requests in every few milliseconds. */
export async function inTurns<Result>(steps: Steps<Result>): Promise<Result> {
  for (let turnEndsAt = performance.now() + TURN_MS; ;) {
    const step = steps.next();
    if (step.done) return step.value;
    if (performance.now() < turnEndsAt) continue;
    await setImmediate();
    turnEndsAt = performance.now() + TURN_MS;
  }
}
