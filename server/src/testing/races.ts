import { setTimeout as sleep } from 'node:timers/promises';

/** How long the second action waits, in milliseconds. A negative one makes the first wait. */
export const HEAD_STARTS = [-20, -3, 0, 0, 3, 8, 20, 60];

export function race<First, Second>(
  headStart: number,
  first: () => Promise<First>,
  second: () => Promise<Second>,
): Promise<[First, Second]> {
  return Promise.all([sleep(Math.max(0, -headStart)).then(first), sleep(Math.max(0, headStart)).then(second)]);
}
