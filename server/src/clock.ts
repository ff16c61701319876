import { Cron } from 'croner';

/** The server's only source of time. SQL's `now()` is never used, so tests can move the clock. */
export interface Clock {
  now(): Date;
  /** Calls `task` at the times of a cron pattern, skipping any at which it is still running. Returns what stops that. */
  repeat(pattern: string, task: () => Promise<void>): () => void;
}

export const systemClock: Clock = {
  now: () => new Date(),
  repeat(pattern, task) {
    const cron = new Cron(pattern, { protect: true }, task);
    return () => cron.stop();
  },
};
