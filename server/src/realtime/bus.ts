import { randomUUID } from 'node:crypto';
import type { ServerEvents } from '@movematch/domain';
import { sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import type { Work } from '../db/transaction';
import type { Logger } from '../log';

interface BusMessages {
  /** A socket event for some members, or for all staff. */
  emit: { to: string[]; event: keyof ServerEvents; payload: unknown };
  sessionsEnded: { memberId: string; onlyId?: string; exceptId?: string };
  /** A member's profile, verification or standing has changed. */
  memberChanged: { memberId: string };
  /** Messages may have been missed: rebuild whatever is derived from them. */
  gap: Record<string, never>;
}

type Kind = keyof BusMessages;
type Envelope = [kind: Kind, message: unknown];
type Subscriber<K extends Kind> = (message: BusMessages[K]) => unknown;

const CHANNEL = 'movematch';
// NOTIFY carries under 8,000 bytes, and base64 makes every piece one byte a character.
const PIECE_LENGTH = 7800;
const RESEND_DELAY_MS = 250;
const MAX_BACKLOG = 50_000;

/** Tells every server, this one included, what happened. Between servers it rides on LISTEN and NOTIFY, in order. */
export class Bus {
  readonly #origin = randomUUID();
  readonly #subscribers = new Map<Kind, Subscriber<never>[]>();
  readonly #partial = new Map<string, string>();
  #backlog: Envelope[] = [];
  #sending: Promise<void> | null = null;
  #isClosed = false;

  constructor(
    private readonly database: Database,
    private readonly log: Logger,
  ) {}

  async start(): Promise<void> {
    await this.database.listen(CHANNEL, {
      onPayload: (piece) => this.#receive(piece),
      onGap: () => void this.#deliver(['gap', {}]),
    });
  }

  subscribe<K extends Kind>(kind: K, subscriber: Subscriber<K>): void {
    this.#subscribers.set(kind, [...(this.#subscribers.get(kind) ?? []), subscriber]);
  }

  /** For what is already committed. Messages that pile up while one batch is being sent share the next. */
  publish<K extends Kind>(kind: K, message: BusMessages[K]): void {
    void this.#deliver([kind, message]);
    if (this.database.kind === 'embedded') return;
    if (this.#backlog.length >= MAX_BACKLOG) this.#backlog = [['gap', {}]];
    this.#backlog.push([kind, message]);
    this.#sending ??= this.#sendBacklog();
  }

  /** Sent by the commit itself, so other servers hear of it even if this one dies straight afterwards. */
  async publishOnCommit<K extends Kind>(work: Work, kind: K, message: BusMessages[K]): Promise<void> {
    work.afterCommit(() => this.#deliver([kind, message]));
    if (this.database.kind === 'embedded') return;
    for (const piece of this.#encode([[kind, message]]))
      await work.db.execute(sql`select pg_notify(${CHANNEL}, ${piece})`);
  }

  async close(): Promise<void> {
    this.#isClosed = true;
    await this.#sending;
  }

  async #sendBacklog(): Promise<void> {
    await new Promise(setImmediate);
    while (this.#backlog.length > 0) {
      const batch = this.#backlog.splice(0);
      try {
        const statement = 'select pg_notify($1, piece) from unnest($2::text[]) as piece';
        await this.database.run('notify', statement, [CHANNEL, this.#encode(batch)]);
      } catch {
        if (this.#isClosed) break;
        this.#backlog = batch.concat(this.#backlog);
        await new Promise((resolve) => setTimeout(resolve, RESEND_DELAY_MS));
      }
    }
    this.#sending = null;
  }

  /** Each piece is numbered. One transaction's notifications arrive together and in order. */
  #encode(batch: Envelope[]): string[] {
    const text = Buffer.from(JSON.stringify(batch)).toString('base64');
    const count = Math.ceil(text.length / PIECE_LENGTH);
    return Array.from({ length: count }, (_, index) => {
      const slice = text.slice(index * PIECE_LENGTH, (index + 1) * PIECE_LENGTH);
      return `${this.#origin} ${index + 1} ${count} ${slice}`;
    });
  }

  #receive(piece: string): void {
    if (piece.startsWith(this.#origin)) return;
    const [origin = '', number, count, slice = ''] = piece.split(' ');
    // A first piece also discards whatever a lost connection left unfinished.
    const text = number === '1' ? slice : this.#partial.get(origin) + slice;
    if (number !== count) return void this.#partial.set(origin, text);
    this.#partial.delete(origin);
    for (const envelope of JSON.parse(Buffer.from(text, 'base64').toString()) as Envelope[])
      void this.#deliver(envelope);
  }

  async #deliver([kind, message]: Envelope): Promise<void> {
    const subscribers = this.#subscribers.get(kind) ?? [];
    const tell = async (subscriber: Subscriber<never>): Promise<unknown> => subscriber(message as never);
    for (const outcome of await Promise.allSettled(subscribers.map(tell))) {
      if (outcome.status === 'rejected') this.log.error({ err: outcome.reason, kind }, 'a bus subscriber failed');
    }
  }
}
