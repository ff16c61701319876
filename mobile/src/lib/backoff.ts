const FIRST_DELAY_MS = 500;
const LONGEST_DELAY_MS = 15_000;

/** The wait before retry number `attempt`, from 0. Jitter keeps every phone from returning at once. */
export function backoffMs(attempt: number): number {
  return Math.min(FIRST_DELAY_MS * 2 ** attempt, LONGEST_DELAY_MS) * (0.5 + Math.random() / 2);
}
