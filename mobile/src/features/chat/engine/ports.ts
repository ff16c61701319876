import type { Route, RouteInput, RouteOutput } from '@movematch/domain';
import type { LiveSocket } from '../../../socket/liveConnection';

export interface Store {
  read<Value>(key: string): Value | undefined;
  write(key: string, value: unknown): void;
  remove(key: string): void;
  keys(): string[];
}

export type Cancel = () => void;

export interface Timers {
  now(): number;
  after(ms: number, task: () => void): Cancel;
}

/** How a call fails. `code` is the server's, or the caller's own when no answer came. */
export interface CallFailure {
  code: string;
  message: string;
}

/** All that the engine knows of the device and the network, so that the app and Node can both drive it. */
export interface ChatPorts {
  memberId: string;
  connection: { socket: Pick<LiveSocket, 'connected' | 'on' | 'off' | 'emit'>; reconnect(): void };
  /** Rejects with a `CallFailure`. */
  call<R extends Route>(route: R, input: RouteInput<R>): Promise<RouteOutput<R>>;
  stores: { outbox: Store; history: Store; drafts: Store };
  timers: Timers;
  newId(): string;
  /** For whatever else the app keeps about a conversation. */
  listener?: {
    /** The member has seen every message up to this seq, whether or not the server knows yet. */
    seen(conversationId: string, upTo: number): void;
    /** The other member has left, has been purged or is blocked. */
    otherLeft(conversationId: string, otherId: string): void;
    /** A block has closed a conversation. Gives its id and, if known, the other member's. */
    closed(ids: string[]): void;
  };
}
