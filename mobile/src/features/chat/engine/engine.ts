import { chatRoutes, type MessageAck, type ServerEvents } from '@movematch/domain';
import { Job } from './job';
import { Outbox } from './outbox';
import type { ChatPorts } from './ports';
import { dropThread, savedThreadIds } from './savedThreads';
import { Thread } from './thread';

/** The most recently active conversations are saved for reading offline, and as many others that were opened. */
const SAVED_THREADS = 20;

type Handlers = Partial<ServerEvents> & Record<'connect' | 'disconnect', () => void>;

/** One member's chats on one device. It joins the socket's events to the outbox and the threads. */
export class ChatEngine {
  readonly outbox: Outbox;
  readonly #threads = new Map<string, Thread>();
  readonly #catchUp: Job;
  #isStopped = false;

  readonly #handlers: Handlers = {
    connect: () => {
      this.outbox.resume();
      this.#catchUp.request();
    },
    disconnect: () => this.outbox.pause(),
    changed: ({ topics }) => void (topics.includes('conversations') && this.#catchUp.request()),
    'message.new': (message) => this.thread(message.conversationId).receive(message),
    'message.ack': (ack) => this.#acknowledge(ack),
    'message.error': (refusal) => this.outbox.refuse(refusal),
    'message.read': (receipt) => this.thread(receipt.conversationId).receiveReceipt(receipt),
    'conversation.blocked': ({ conversationId }) => this.thread(conversationId).markGone(),
  };

  constructor(private readonly ports: ChatPorts) {
    this.outbox = new Outbox(ports);
    this.#catchUp = new Job(ports.timers, () => this.#refreshThreads());
  }

  start(): void {
    this.#listen('off');
    this.#listen('on');
    if (this.ports.connection.socket.connected) this.#handlers.connect();
  }

  /** Fetches whatever the socket has not brought. */
  catchUp(): void {
    this.#catchUp.request();
  }

  /** For good: the next session makes a new engine. */
  stop(): void {
    this.#isStopped = true;
    this.#listen('off');
    this.#catchUp.stop();
    this.outbox.pause();
    for (const thread of this.#threads.values()) thread.stop();
  }

  thread(id: string): Thread {
    const thread = this.#threads.get(id) ?? new Thread(id, this.ports, this.outbox);
    this.#threads.set(id, thread);
    return thread;
  }

  #listen(method: 'on' | 'off'): void {
    for (const [event, handler] of Object.entries(this.#handlers))
      this.ports.connection.socket[method](event as never, handler as never);
  }

  #acknowledge(ack: MessageAck): void {
    const entry = this.outbox.find(ack.clientId);
    if (!entry) return;
    const content = { kind: 'text', text: entry.text, offerId: null, readAt: null } as const;
    this.thread(entry.conversationId).receive({ ...ack, ...content, senderId: this.ports.memberId });
  }

  /** Events are not replayed, so this finds the messages, ticks, blocks and departures that were missed. */
  async #refreshThreads(): Promise<void> {
    const { items, nextCursor } = await this.ports.call(chatRoutes.list, { query: { limit: SAVED_THREADS } });
    if (this.#isStopped) return;
    for (const conversation of items) this.thread(conversation.id).describe(conversation);

    const { history } = this.ports.stores;
    const open = [...this.#threads.values()].filter((thread) => thread.isOpen).map(({ id }) => id);
    const unsent = this.outbox.unsent.get().map(({ conversationId }) => conversationId);
    const inUse = new Set([...open, ...unsent]);
    const others = [...new Set([...inUse, ...savedThreadIds(history)])]
      .filter((id) => !items.some((conversation) => conversation.id === id))
      .map((id) => this.thread(id))
      .sort((one, other) => other.state.get().openedAt - one.state.get().openedAt);
    others.forEach((thread, rank) => {
      // Missing from a list that is whole, it was closed by a block, which reading it confirms.
      if (nextCursor === null || inUse.has(thread.id) || (rank < SAVED_THREADS && thread.state.get().openedAt > 0))
        thread.refresh();
      else dropThread(history, thread.id);
    });
  }
}
