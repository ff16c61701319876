import { perServer, type AppContext } from '../context';
import { Refusal } from '../errors';

const MEGABYTE = 2 ** 20;

/**
 * The free space that a write must find. The embedded database dies if it cannot begin its next 16 MB log file.
 * Sessions go on for longer, because nobody can read without one. A rewrite begins a log file itself.
 */
export const ROOM_NEEDED = { writes: 40 * MEGABYTE, sessions: 20 * MEGABYTE, rewrites: 56 * MEGABYTE };

const diskOf = perServer(() => ({ isNearlyFull: false }));

/** Also logs the disk's filling up and its recovery, once each. */
export function hasRoom(ctx: AppContext, bytes = ROOM_NEEDED.writes): boolean {
  const [free, disk] = [ctx.database.freeBytes(), diskOf(ctx)];
  const isNearlyFull = free < ROOM_NEEDED.writes;
  if (isNearlyFull !== disk.isNearlyFull) {
    const figures = { freeMegabytes: Math.floor(free / MEGABYTE) };
    if (isNearlyFull) ctx.log.error(figures, 'the disk is nearly full, so writes are refused');
    else ctx.log.warn(figures, 'the disk has room again');
  }
  disk.isNearlyFull = isNearlyFull;
  return free >= bytes;
}

export function requireRoom(ctx: AppContext, bytes?: number): void {
  if (hasRoom(ctx, bytes)) return;
  throw new Refusal('unavailable', "We can't save changes just now, because our disk is full. Please try again later.");
}
