import { performance } from 'node:perf_hooks';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { RefreshQueue } from './refreshQueue';

let now: number;
let refreshed: string[];
let queue: RefreshQueue;

beforeEach(() => {
  [now, refreshed] = [0, []];
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  vi.spyOn(performance, 'eventLoopUtilization').mockImplementation(() => ({ idle: now, active: 0, utilization: 0 }));
  queue = new RefreshQueue((id) => !id.startsWith('gone') && refreshed.push(id) > 0);
});
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

const members = (count: number) => Array.from({ length: count }, (_, at) => `member ${at}`);
const addAll = (ids: string[]) => ids.forEach((id) => queue.add(id));

/** Fires the timer once after each spell of idleness, and returns how many members each firing let out. */
function fireAfter(gaps: number[]) {
  return gaps.map((gap) => {
    const before = refreshed.length;
    now += gap;
    vi.advanceTimersToNextTimer();
    return refreshed.length - before;
  });
}

test('on an idle server fifty leave in a second, one at a time and oldest first', () => {
  addAll(members(200));
  const sizes = Array.from({ length: 100 }, () => {
    const before = refreshed.length;
    now += 10;
    vi.advanceTimersByTime(10);
    return refreshed.length - before;
  });
  expect(sizes).toEqual(Array.from({ length: 50 }, () => [0, 1]).flat());
  expect(refreshed).toEqual(members(50));
});

test('a busy server lets out fewer, and one with no time to spare none', () => {
  addAll(members(200));
  expect(fireAfter([5, 5, 5, 5, 0, 0, 0, 0, 20])).toEqual([0, 0, 0, 1, 0, 0, 0, 0, 1]);
});

test('a late timer keeps the rate, and a stall ends in no burst', () => {
  addAll(members(200));
  expect(fireAfter([30, 30, 30, 30])).toEqual([1, 2, 1, 2]);
  expect(fireAfter([5000, 20])).toEqual([5, 1]);
});

test('a member waits once, and one who has gone or been told takes no turn', () => {
  addAll(['first', 'gone', 'told', 'last', 'first']);
  queue.delete('told');
  expect(fireAfter([20, 20, 20])).toEqual([1, 1, 0]);
  expect(refreshed).toEqual(['first', 'last']);
});

test('an empty queue keeps no timer and saves up no turns', () => {
  queue.add('early');
  fireAfter([20]);
  expect(vi.getTimerCount()).toBe(0);
  now += 60_000;
  addAll(members(10));
  expect(fireAfter([20])).toEqual([1]);
});
