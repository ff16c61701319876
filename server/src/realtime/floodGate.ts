import type { AppContext } from '../context';
import { scaled, tooMany, type Limit } from '../security/limits';

/** Counts uses in this server's memory, because a flood of frames must not become a flood of queries. */
export class FloodGate {
  /** In the order in which they lapse. */
  readonly #windows = new Map<string, { count: number; resetsAt: number }>();

  constructor(
    private readonly ctx: AppContext,
    private readonly limit: Limit,
  ) {}

  /** Counts one use, and refuses past the limit. */
  spend(subject: string): void {
    const now = this.ctx.clock.now().getTime();
    for (const [lapsed, { resetsAt }] of this.#windows) {
      if (resetsAt > now) break;
      this.#windows.delete(lapsed);
    }
    const window = this.#windows.get(subject) ?? { count: 0, resetsAt: now + this.limit.minutes * 60_000 };
    this.#windows.set(subject, window);
    if (++window.count > scaled(this.ctx.config, this.limit.max)) throw tooMany(this.limit.what, window.resetsAt - now);
  }
}
