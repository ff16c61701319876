import { isRetryable, type FrameRefusal, type SendFrame } from '@movematch/domain';
import { backoffMs } from '../../../lib/backoff';
import { observable } from '../../../lib/observable';
import type { Cancel, ChatPorts } from './ports';

export const ACK_TIMEOUT_MS = 10_000;

export interface Unsent extends SendFrame {
  /** Its place in the queue. The clock could go back, so it is not the time. */
  position: number;
  queuedAt: string;
  /** Why it was refused. Until then it is "Sending". */
  refusal?: string;
}

/** A conversation's one message on its way, or waiting to go again. A second could overtake it. */
interface Attempt {
  clientId: string;
  failures: number;
  cancelTimer: Cancel;
}

/** Messages that the server has not acknowledged. Each is on disk before it is shown or sent. */
export class Outbox {
  readonly unsent;
  readonly #attempts = new Map<string, Attempt>();
  #isSending = false;

  constructor(private readonly ports: ChatPorts) {
    const store = ports.stores.outbox;
    const saved = store.keys().flatMap((key) => store.read<Unsent>(key) ?? []);
    this.unsent = observable(saved.sort((one, other) => one.position - other.position));
  }

  find(clientId: string): Unsent | undefined {
    return this.unsent.get().find((entry) => entry.clientId === clientId);
  }

  inConversation(conversationId: string): Unsent[] {
    return this.unsent.get().filter((entry) => entry.conversationId === conversationId);
  }

  /** Throws if the device cannot store the message, which is then not sent. */
  add(conversationId: string, text: string): void {
    this.#enqueue({ clientId: this.ports.newId(), conversationId, text });
  }

  /** Puts a refused message at the back of the queue. */
  retry(clientId: string): void {
    const entry = this.find(clientId);
    if (entry?.refusal) this.#enqueue(entry);
  }

  /** For a message that the server has stored, or that the member gave up on. */
  remove(clientId: string): void {
    const entry = this.find(clientId);
    if (!entry) return;
    this.ports.stores.outbox.remove(clientId);
    this.unsent.set(this.unsent.get().filter((other) => other !== entry));
    this.#moveOn(entry);
  }

  refuse(refusal: FrameRefusal): void {
    const entry = this.find(refusal.clientId ?? '');
    const attempt = entry && this.#attempts.get(entry.conversationId);
    if (!entry || attempt?.clientId !== entry.clientId) return;
    if (!isRetryable(refusal))
      return this.#markRefused(entry, Object.values(refusal.fields ?? {})[0] ?? refusal.message);

    const wait = Math.max(backoffMs(attempt.failures), Number(refusal.details?.retryAfterSeconds ?? 0) * 1000);
    attempt.cancelTimer();
    attempt.cancelTimer = this.ports.timers.after(wait, () => this.#transmit(entry, attempt.failures + 1));
  }

  /** For a new socket: whatever had no answer goes again, and its `clientId` keeps it from doubling. */
  resume(): void {
    this.pause();
    this.#isSending = true;
    for (const conversationId of new Set(this.unsent.get().map((entry) => entry.conversationId)))
      this.#sendNext(conversationId);
  }

  pause(): void {
    this.#isSending = false;
    for (const attempt of this.#attempts.values()) attempt.cancelTimer();
    this.#attempts.clear();
  }

  #enqueue({ clientId, conversationId, text }: SendFrame): void {
    const queue = this.unsent.get();
    const queuedAt = new Date(this.ports.timers.now()).toISOString();
    const entry = { clientId, conversationId, text, queuedAt, position: (queue.at(-1)?.position ?? 0) + 1 };
    this.ports.stores.outbox.write(clientId, entry);
    this.unsent.set([...queue.filter((other) => other.clientId !== clientId), entry]);
    this.#sendNext(conversationId);
  }

  #markRefused(entry: Unsent, refusal: string): void {
    const refused = { ...entry, refusal };
    this.ports.stores.outbox.write(entry.clientId, refused);
    this.unsent.set(this.unsent.get().map((other) => (other === entry ? refused : other)));
    this.#moveOn(entry);
  }

  #moveOn({ clientId, conversationId }: Unsent): void {
    const attempt = this.#attempts.get(conversationId);
    if (attempt?.clientId !== clientId) return;
    attempt.cancelTimer();
    this.#attempts.delete(conversationId);
    this.#sendNext(conversationId);
  }

  #sendNext(conversationId: string): void {
    if (!this.#isSending || this.#attempts.has(conversationId)) return;
    const next = this.inConversation(conversationId).find((entry) => !entry.refusal);
    if (next) this.#transmit(next, 0);
  }

  #transmit({ clientId, conversationId, text }: Unsent, failures: number): void {
    const { connection, timers } = this.ports;
    // Silence means that the socket is dead, even if it still looks open.
    const cancelTimer = timers.after(ACK_TIMEOUT_MS, () => {
      this.pause();
      connection.reconnect();
    });
    this.#attempts.set(conversationId, { clientId, failures, cancelTimer });
    connection.socket.emit('message.send', { clientId, conversationId, text });
  }
}
