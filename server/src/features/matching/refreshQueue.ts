import { performance } from 'node:perf_hooks';

/**
 * One home can be a match for a large share of the market, and a refetch costs more the larger that is. So one is let
 * out for each 20 ms that the server has been idle: at most 50 a second, and never in place of other work.
 */
const GAP_MS = 20;
/** A late timer makes up the turns that it missed, but so few that they are no burst. */
const MAX_AT_ONCE = 5;

const idleMs = (): number => performance.eventLoopUtilization().idle;

/** Members waiting for a refresh, oldest first. They leave evenly spaced, so other requests get in between. */
export class RefreshQueue {
  readonly #waiting = new Set<string>();
  #timer: NodeJS.Timeout | undefined;
  #lastTurnAt = 0;

  /** `refresh` returns false for a member who is no longer connected, whose turn then goes to the next. */
  constructor(private readonly refresh: (memberId: string) => boolean) {}

  has(memberId: string): boolean {
    return this.#waiting.has(memberId);
  }

  /** However many changes concern a member, they wait once and keep their place. */
  add(memberId: string): void {
    this.#waiting.add(memberId);
    if (this.#timer) return;
    this.#lastTurnAt = idleMs();
    this.#timer = setInterval(() => this.#letOut(), GAP_MS).unref();
  }

  delete(memberId: string): void {
    this.#waiting.delete(memberId);
  }

  clear(): void {
    this.#waiting.clear();
    clearInterval(this.#timer);
    this.#timer = undefined;
  }

  #letOut(): void {
    const elapsedTurns = Math.floor((idleMs() - this.#lastTurnAt) / GAP_MS);
    this.#lastTurnAt += elapsedTurns * GAP_MS;
    let turns = Math.min(elapsedTurns, MAX_AT_ONCE);
    for (const memberId of this.#waiting) {
      if (turns === 0) return;
      this.#waiting.delete(memberId);
      if (this.refresh(memberId)) turns--;
    }
    this.clear();
  }
}
