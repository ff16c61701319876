import type { ClientEvents } from '@movematch/domain';
import type { AppContext } from './context';
import type { Endpoint } from './http/endpoint';
import type { Job } from './jobs/scheduler';
import type { MemberData } from './memberData';
import type { MemberSocket } from './realtime/connections';

/** Frames arrive unvalidated, and the handler answers on the socket itself. */
export type SocketHandler = (ctx: AppContext, socket: MemberSocket, frame: unknown) => Promise<void>;

/** Everything that a feature plugs into the server. */
export interface Feature {
  endpoints: Endpoint[];
  socketEvents?: Partial<Record<keyof ClientEvents, SocketHandler>>;
  jobs?: Job[];
  memberData?: MemberData;
  /** Runs before the server listens. What it returns is called at shutdown. */
  start?: (ctx: AppContext) => Promise<(() => unknown) | undefined>;
}
