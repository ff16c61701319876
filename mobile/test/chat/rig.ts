import type { Message } from '@movematch/domain';
import { ChatEngine, type ChatPorts } from '../../src/features/chat/engine';
import { FakeSocket, type ScriptedEvent } from './fakeSocket';
import { memoryStores } from './memoryStore';

export const [ME, THEM, CHAT] = ['me', 'them', 'chat'];
const NOON = '2027-01-06T01:00:00.000Z';

export function message(seq: number, overrides: Partial<Message> = {}): Message {
  const content = { kind: 'text', text: `Message ${seq}`, offerId: null, sentAt: NOON, readAt: null } as const;
  return { id: `id-${seq}`, conversationId: CHAT, seq, senderId: THEM, clientId: null, ...content, ...overrides };
}

export const range = (first: number, last: number) => Array.from({ length: last - first + 1 }, (_, at) => first + at);
export const arrives = (seq: number, overrides?: Partial<Message>): ScriptedEvent => [
  'message.new',
  message(seq, overrides),
];
export const acknowledged = (clientId: string, seq: number): ScriptedEvent => [
  'message.ack',
  { clientId, id: `id-${seq}`, conversationId: CHAT, seq, sentAt: NOON },
];

/** An engine on a fake socket, a hand-wound clock and one conversation's worth of scripted HTTP answers. */
export class Rig {
  readonly stores = memoryStores();
  readonly server = { messages: [] as Message[], details: {}, isBlocked: false, failing: '' };
  readonly calls: { name: string; query?: object }[] = [];
  readonly otherLeft: string[] = [];
  socket!: FakeSocket;
  engine!: ChatEngine;
  reconnects = 0;
  #now = Date.parse(NOON);
  #timers = new Set<{ at: number; task: () => void }>();
  #ids = 0;

  constructor(storedMessages = 0) {
    this.server.messages = range(1, storedMessages).map((seq) => message(seq));
    this.launch();
  }

  get thread() {
    return this.engine.thread(CHAT);
  }

  get seqs() {
    return this.thread.state.get().history.messages.map(({ seq }) => seq);
  }

  get sentTexts() {
    return this.socket.sent('message.send').map((frame) => (frame as Message).text);
  }

  /** A cold start: only the stores are kept. */
  launch() {
    this.engine?.stop();
    this.socket = new FakeSocket();
    const after = (ms: number, task: () => void) => {
      const timer = { at: this.#now + ms, task };
      this.#timers.add(timer);
      return () => this.#timers.delete(timer);
    };
    const reconnect = () => {
      this.reconnects += 1;
      this.socket.replay(['disconnect']);
    };
    this.engine = new ChatEngine({
      memberId: ME,
      connection: { socket: this.socket, reconnect },
      call: async ({ name }, { query }) => this.#answer(name, query),
      stores: this.stores,
      timers: { now: () => this.#now, after },
      newId: () => `client-${++this.#ids}`,
      listener: { seen() {}, closed() {}, otherLeft: (_, otherId) => this.otherLeft.push(otherId) },
    } as ChatPorts);
    this.engine.start();
  }

  async play(...script: ScriptedEvent[]) {
    this.socket.replay(...script);
    await this.wait(0);
  }

  async wait(ms: number) {
    this.#now += ms;
    for (const timer of [...this.#timers]) if (timer.at <= this.#now && this.#timers.delete(timer)) timer.task();
    await new Promise((resolve) => setTimeout(resolve));
  }

  #answer(name: string, query?: { after?: number; before?: number; limit: number }) {
    const { messages, details, isBlocked, failing } = this.server;
    this.calls.push({ name, query });
    if (name === failing) throw { code: 'timeout' };
    const other = { id: THEM, firstName: 'Blair', lastInitial: 'T' };
    const conversation = { id: CHAT, other, lastMessage: messages.at(-1), readSeq: 0, otherReadSeq: 0, ...details };
    if (name === 'list') return { items: isBlocked ? [] : [conversation] };
    if (isBlocked) throw { code: 'conversation_blocked' };
    if (!query) return conversation;
    const { after, before = Infinity, limit } = query;
    if (after !== undefined) return { items: messages.slice(after, after + limit) };
    return { items: messages.slice(0, before - 1).slice(-limit) };
  }
}
