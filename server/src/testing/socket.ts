import type { ClientEvents, ServerEvents } from '@movematch/domain';
import { io, type Socket } from 'socket.io-client';

type Payload<Event extends keyof ServerEvents> = Parameters<ServerEvents[Event]>[0];

const WAIT_MS = 30_000;

/** A member's real socket, which keeps every event so that a test never misses one that came early. */
export class RecordingSocket {
  readonly #unclaimed: { event: string; payload: unknown }[] = [];
  readonly #waiting = new Set<() => void>();

  private constructor(readonly io: Socket<ServerEvents, ClientEvents>) {
    io.onAny((event: string, payload: unknown) => {
      this.#unclaimed.push({ event, payload });
      for (const check of this.#waiting) check();
    });
  }

  static open(baseUrl: string, token: string | undefined): Promise<RecordingSocket> {
    const socket = new RecordingSocket(
      io(baseUrl, { transports: ['websocket'], auth: { token }, reconnection: false, forceNew: true }),
    );
    return new Promise((resolve, reject) =>
      socket.io.once('connect', () => resolve(socket)).once('connect_error', reject),
    );
  }

  /** Takes the first such event, waiting for it if need be. */
  next<Event extends keyof ServerEvents>(
    event: Event,
    matches: (payload: Payload<Event>) => boolean = () => true,
  ): Promise<Payload<Event>> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => reject(new Error(`No ${event} arrived`)), WAIT_MS);
      const check = (): void => {
        const at = this.#unclaimed.findIndex(
          (entry) => entry.event === event && matches(entry.payload as Payload<Event>),
        );
        if (at < 0) return;
        clearTimeout(timer);
        this.#waiting.delete(check);
        resolve(this.#unclaimed.splice(at, 1)[0]?.payload as Payload<Event>);
      };
      this.#waiting.add(check);
      check();
    });
  }

  /** The events of this name that `next` has not taken. */
  unclaimed<Event extends keyof ServerEvents>(event: Event): Payload<Event>[] {
    return this.#unclaimed.filter((entry) => entry.event === event).map((entry) => entry.payload as Payload<Event>);
  }
}
