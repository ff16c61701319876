/** Tells the operator what a long command is doing. */
export type Progress = (step: string) => void;

const EVERY_MS = 2000;

/** Counts things, and reports the total now and then. */
export function counter(progress: Progress, describe: (total: number) => string): (added?: number) => void {
  let total = 0;
  let reportedAt = performance.now();
  return (added = 1) => {
    total += added;
    if (performance.now() - reportedAt < EVERY_MS) return;
    reportedAt = performance.now();
    progress(describe(total));
  };
}
