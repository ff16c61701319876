import { observable } from '@/lib';

// The Date header counts whole seconds and arrives late, so a smaller change says nothing about the device's clock.
const NOTICEABLE_MS = 30_000;

const serverAheadMs = observable(0);

export function noteServerTime(dateHeader: unknown): void {
  const gap = Date.parse(String(dateHeader)) - Date.now();
  if (Math.abs(gap - serverAheadMs.get()) > NOTICEABLE_MS) serverAheadMs.set(gap);
}

/** The time by the server's clock, for deadlines that the server enforces. Until it has answered, the device's. */
export function serverNow(): Date {
  return new Date(Date.now() + serverAheadMs.get());
}

export const onServerClockChange = serverAheadMs.subscribe;
