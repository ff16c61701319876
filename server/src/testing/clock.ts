import type { Clock } from '../clock';

/** Runs like a real clock, but can be moved. */
export class MovableClock implements Clock {
  #offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.#offsetMs);
  }

  /** Tests run jobs themselves, so that none runs in the middle of a test because a real minute has begun. */
  repeat(): () => void {
    return () => undefined;
  }

  advance(ms: number): void {
    this.#offsetMs += ms;
  }

  set(time: Date | string): void {
    this.#offsetMs = new Date(time).getTime() - Date.now();
  }
}
