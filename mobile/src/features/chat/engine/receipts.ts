import type { Cancel, ChatPorts } from './ports';

/** Keeps a lively chat well within the server's limit on frames. */
export const RECEIPT_INTERVAL_MS = 500;

/** Tells the server how far one conversation has been read: at once, then at most once an interval. */
export class Receipts {
  #sentSeq = 0;
  #cancelPause: Cancel | undefined;

  constructor(
    private readonly ports: ChatPorts,
    private readonly conversationId: string,
    private readonly markers: () => { seenSeq: number; readSeq: number },
  ) {}

  send(): void {
    const { connection, timers } = this.ports;
    const { seenSeq, readSeq } = this.markers();
    if (this.#cancelPause || !connection.socket.connected || seenSeq <= Math.max(readSeq, this.#sentSeq)) return;
    this.#sentSeq = seenSeq;
    this.#cancelPause = timers.after(RECEIPT_INTERVAL_MS, () => {
      this.#cancelPause = undefined;
      this.send();
    });
    connection.socket.emit('message.read', { conversationId: this.conversationId, upTo: seenSeq });
  }

  /** A receipt that the server has not confirmed may have been lost. */
  resend(): void {
    this.#sentSeq = 0;
    this.send();
  }

  stop(): void {
    this.#cancelPause?.();
  }
}
