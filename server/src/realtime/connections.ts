import type { ServerEvents } from '@movematch/domain';
import type { Socket } from 'socket.io';
import type { Caller } from '../features/accounts';
import { STAFF } from './announce';

export type MemberSocket = Socket<
  Record<string, never>,
  Record<string, (payload?: unknown) => void>,
  never,
  { caller: Caller }
>;

const audiencesOf = ({ data: { caller } }: MemberSocket): string[] =>
  caller.role === 'admin' ? [caller.id, STAFF] : [caller.id];

/** The sockets that are open on this server, by member. */
export class Connections {
  readonly #sockets = new Map<string, Set<MemberSocket>>();

  add(socket: MemberSocket): void {
    for (const audience of audiencesOf(socket)) {
      const sockets = this.#sockets.get(audience) ?? new Set();
      this.#sockets.set(audience, sockets.add(socket));
      socket.once('disconnect', () => {
        sockets.delete(socket);
        if (sockets.size === 0) this.#sockets.delete(audience);
      });
    }
  }

  of(memberId: string): MemberSocket[] {
    return [...(this.#sockets.get(memberId) ?? [])];
  }

  memberIds(): string[] {
    return [...this.#sockets.keys()].filter((audience) => audience !== STAFF);
  }

  /** Reaches this server's sockets only: for bus subscribers, which run on every server. */
  emit<Event extends keyof ServerEvents>(
    to: string[],
    event: Event,
    payload: Parameters<ServerEvents[Event]>[0],
  ): void {
    for (const memberId of to)
      for (const socket of this.#sockets.get(memberId) ?? []) socket.emit<string>(event, payload);
  }
}
