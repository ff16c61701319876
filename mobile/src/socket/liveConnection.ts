import type { ClientEvents, ErrorBody, ServerEvents } from '@movematch/domain';
import { io, type Socket } from 'socket.io-client';
import { backoffMs } from '../lib/backoff';

export type LiveSocket = Socket<ServerEvents, ClientEvents>;

const CONNECT_TIMEOUT_MS = 10_000;

/** A socket that keeps itself connected while it is wanted, with a fresh token each time. */
export class LiveConnection {
  readonly socket: LiveSocket;
  #isWanted = false;
  #isFetchingToken = false;
  #failures = 0;
  #retry: ReturnType<typeof setTimeout> | undefined;
  #token: string | undefined;
  #refusedToken: string | undefined;

  constructor(
    serverUrl: string,
    private readonly accessToken: (refused?: string) => Promise<string>,
  ) {
    // Socket.IO's own reconnection gives up after a refusal and cannot wait for a token.
    this.socket = io(serverUrl, {
      transports: ['websocket'],
      autoConnect: false,
      reconnection: false,
      forceNew: true,
      timeout: CONNECT_TIMEOUT_MS,
      auth: (send) => send({ token: this.#token }),
    });
    this.socket.on('connect', () => (this.#failures = 0));
    this.socket.on('disconnect', () => this.#retryLater());
    this.socket.on('connect_error', (error: Error & { data?: ErrorBody }) => {
      if (error.data?.code === 'unauthenticated') this.#refusedToken = this.#token;
      this.#retryLater();
    });
    // Asking for a new token is what makes the device find out, and sign out.
    this.socket.on('session.ended', () => void this.accessToken(this.#token).catch(() => undefined));
  }

  /** Connects now. An open socket is replaced, because one that slept in the background can be dead unnoticed. */
  reconnect(): void {
    this.close();
    this.#isWanted = true;
    void this.#connect();
  }

  close(): void {
    this.#isWanted = false;
    clearTimeout(this.#retry);
    this.socket.disconnect();
    // Frames left here would go out on the next connection, perhaps as the next member.
    this.socket.sendBuffer = [];
  }

  async #connect(): Promise<void> {
    if (this.#isFetchingToken) return;
    this.#isFetchingToken = true;
    try {
      this.#token = await this.accessToken(this.#refusedToken);
      if (this.#isWanted) this.socket.connect();
    } catch {
      this.#retryLater();
    } finally {
      this.#isFetchingToken = false;
    }
  }

  #retryLater(): void {
    clearTimeout(this.#retry);
    if (this.#isWanted) this.#retry = setTimeout(() => void this.#connect(), backoffMs(this.#failures++));
  }
}
