import { setImmediate } from 'node:timers/promises';

const TURN_MS = 4;

/** Cuts long work into turns of a few milliseconds, between which other requests get in. */
export class Turns {
  #endsAt = performance.now() + TURN_MS;

  get isOver(): boolean {
    return performance.now() >= this.#endsAt;
  }

  async pass(): Promise<void> {
    await setImmediate();
    this.#endsAt = performance.now() + TURN_MS;
  }
}

/** Long work that yields wherever it could pause. */
export type Steps<Result = void> = Generator<undefined, Result>;

export async function inTurns<Result>(steps: Steps<Result>, turns = new Turns()): Promise<Result> {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    if (turns.isOver) await turns.pass();
  }
}
