import { backoffMs } from '../../../lib/backoff';
import type { CallFailure, Cancel, Timers } from './ports';

/** Asking again cannot change these answers. */
const FINAL_CODES = ['verification_required', 'suspended', 'session_ended', 'conversation_blocked', 'not_found'];

/** Runs a task one at a time, once more if it was asked for meanwhile, and with backoff until it succeeds. */
export class Job {
  #isRunning = false;
  #isWanted = false;
  #isStopped = false;
  #failures = 0;
  #cancelRetry: Cancel | undefined;

  constructor(
    private readonly timers: Timers,
    private readonly task: () => Promise<void>,
  ) {}

  request(): void {
    this.#isWanted = true;
    if (!this.#isRunning) void this.#run();
  }

  stop(): void {
    this.#isStopped = true;
    this.#cancelRetry?.();
  }

  async #run(): Promise<void> {
    this.#isRunning = true;
    while (this.#isWanted && !this.#isStopped) {
      this.#isWanted = false;
      this.#cancelRetry?.();
      try {
        await this.task();
        this.#failures = 0;
      } catch (error) {
        if (this.#isStopped || FINAL_CODES.includes((error as CallFailure).code)) continue;
        this.#cancelRetry = this.timers.after(backoffMs(this.#failures++), () => this.request());
      }
    }
    this.#isRunning = false;
  }
}
