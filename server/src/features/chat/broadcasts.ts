import type { Message } from '@movematch/domain';
import { perServer, type AppContext } from '../../context';

/** A repeat follows within moments. One that comes later is broadcast again, which does no harm. */
const REMEMBERED = 10_000;

/** The ids of the messages that the bus carried lately, in two generations so that forgetting costs nothing. */
const heardBy = perServer(() => ({ newer: new Set<string>(), older: new Set<string>() }));

export function followBroadcasts(ctx: AppContext): void {
  const heard = heardBy(ctx);
  ctx.bus.subscribe('emit', ({ event, payload }) => {
    if (event !== 'message.new') return;
    if (heard.newer.size === REMEMBERED) Object.assign(heard, { older: heard.newer, newer: new Set() });
    heard.newer.add((payload as Message).id);
  });
}

/**
 * Whether the server that stored this message may have died before the others heard of it. An embedded database has
 * one server, whose sockets all end with it and catch up when they return.
 */
export function mayBeUnheard(ctx: AppContext, { id }: Message): boolean {
  const { newer, older } = heardBy(ctx);
  return ctx.database.kind === 'postgres' && !newer.has(id) && !older.has(id);
}
