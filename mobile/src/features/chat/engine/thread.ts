import { chatRoutes, type Conversation, type Message, type ReadReceipt } from '@movematch/domain';
import { observable, type Observable } from '../../../lib/observable';
import * as held from './history';
import { Job } from './job';
import type { Outbox } from './outbox';
import type { CallFailure, Cancel, ChatPorts } from './ports';
import { Receipts } from './receipts';
import { dropThread, EMPTY_THREAD, loadThread, SAVED_MESSAGES, saveThread, type SavedThread } from './savedThreads';

const PAGE_SIZE = 50;
/** Further behind than this, a thread starts again from the newest page, so opening never depends on length. */
export const LONGEST_BACKFILL = 200;
const GONE_CODES = ['conversation_blocked', 'not_found'];

export interface ThreadState extends SavedThread {
  /** Blocked, or never this member's. */
  isGone: boolean;
  /** Why the last attempt to bring it up to date failed. */
  failure: CallFailure | null;
  olderPage: 'idle' | 'loading' | 'failed';
}

/** One conversation on this device: its history, ticks and draft, kept in step with the server. */
export class Thread {
  readonly state: Observable<ThreadState>;
  readonly draft: Observable<string>;
  readonly #sync: Job;
  readonly #receipts: Receipts;
  #needsDetails = false;
  #screens = 0;
  #screensInFront = 0;
  #isStopped = false;

  constructor(
    readonly id: string,
    private readonly ports: ChatPorts,
    private readonly outbox: Outbox,
  ) {
    const saved = loadThread(ports.stores.history, id);
    this.state = observable<ThreadState>({ ...saved, isGone: false, failure: null, olderPage: 'idle' });
    this.draft = observable(ports.stores.drafts.read<string>(`chat/${id}`) ?? '');
    this.#sync = new Job(ports.timers, () => this.#catchUp());
    this.#receipts = new Receipts(ports, id, this.state.get);
  }

  get isOpen(): boolean {
    return this.#screens > 0;
  }

  saveDraft(text: string): void {
    this.draft.set(text);
    if (text) this.ports.stores.drafts.write(`chat/${this.id}`, text);
    else this.ports.stores.drafts.remove(`chat/${this.id}`);
  }

  /** For as long as a screen shows it. */
  open(): Cancel {
    this.#screens += 1;
    this.#change({ openedAt: this.ports.timers.now() });
    this.refresh();
    return () => {
      this.#screens -= 1;
      if (this.state.get().isGone) this.#discardUnsent();
      else this.#change({});
    };
  }

  /** For as long as its newest messages can really be seen. Only then do they count as read. */
  watch(): Cancel {
    this.#screensInFront += 1;
    this.#noteSeen();
    return () => void (this.#screensInFront -= 1);
  }

  refresh(): void {
    this.#needsDetails = true;
    this.#sync.request();
  }

  /** Takes the server's description, and fetches whatever it shows to be missing. */
  describe(conversation: Conversation): void {
    this.#takeDetails(conversation);
    this.#sync.request();
  }

  receive(message: Message): void {
    this.#add([message]);
    if (held.hasGap(this.#history) || !this.state.get().conversation) this.#sync.request();
  }

  receiveReceipt({ readerId, upTo }: ReadReceipt): void {
    const marker = readerId === this.ports.memberId ? 'readSeq' : 'otherReadSeq';
    if (upTo > this.state.get()[marker]) this.#change({ [marker]: upTo });
  }

  async loadOlder(): Promise<void> {
    if (this.state.get().olderPage === 'loading' || !held.hasOlder(this.#history)) return;
    this.#change({ olderPage: 'loading' });
    try {
      const page = await this.#fetch({ before: held.floorOf(this.#history) });
      this.#change({ history: held.prepend(this.#history, page), olderPage: 'idle' });
    } catch {
      this.#change({ olderPage: 'failed' });
    }
  }

  /** Leaves nothing of a blocked conversation on the device. */
  markGone(): void {
    if (this.#isStopped) return;
    const other = this.state.get().conversation?.other;
    this.stop();
    dropThread(this.ports.stores.history, this.id);
    this.saveDraft('');
    this.state.set({ ...EMPTY_THREAD, isGone: true, failure: null, olderPage: 'idle' });
    this.#discardUnsent();
    this.ports.listener?.closed(other ? [this.id, other.id] : [this.id]);
    if (other) this.ports.listener?.otherLeft(this.id, other.id);
  }

  /** An answer that arrives later changes nothing: by then the stores may be another member's. */
  stop(): void {
    this.#isStopped = true;
    this.#sync.stop();
    this.#receipts.stop();
  }

  get #history(): held.History {
    return this.state.get().history;
  }

  async #catchUp(): Promise<void> {
    const needsDetails = this.#needsDetails || !this.state.get().conversation;
    this.#needsDetails = false;
    try {
      if (needsDetails) this.#takeDetails(await this.ports.call(chatRoutes.conversation, { params: { id: this.id } }));
      await this.#fillGap();
      await this.#eraseIfPurged();
      if (this.state.get().failure) this.#change({ failure: null });
    } catch (error) {
      const failure = error as CallFailure;
      this.#needsDetails ||= needsDetails;
      if (GONE_CODES.includes(failure.code)) this.markGone();
      else this.#change({ failure });
      throw error;
    }
  }

  async #fillGap(): Promise<void> {
    while (held.hasGap(this.#history) && !this.#isStopped) {
      const { marker } = this.#history;
      const isFarBehind = held.newestSeq(this.#history) - marker > (marker === 0 ? PAGE_SIZE : LONGEST_BACKFILL);
      const page = await this.#fetch(isFarBehind ? { latest: true } : { after: marker });
      if (page.length === 0) return this.#startAfresh();
      if (isFarBehind) this.#change({ history: held.restartFrom(this.#history, page) });
      this.#add(page);
    }
  }

  /** A purge erases all of a member's messages at once, so one of them tells about the rest. */
  async #eraseIfPurged(): Promise<void> {
    const { memberId } = this.ports;
    if (this.state.get().conversation?.readOnlyReason !== 'formerMember') return;
    const theirs = this.#history.messages.find(({ senderId }) => senderId !== null && senderId !== memberId);
    if (!theirs?.senderId) return;
    const [current] = await this.#fetch({ after: theirs.seq - 1, limit: 1 });
    if (current?.senderId !== null || this.#isStopped) return;
    this.#change({ history: held.eraseTheirs(this.#history, memberId) });
    this.ports.listener?.otherLeft(this.id, theirs.senderId);
  }

  async #fetch(query: { after?: number; before?: number; latest?: true; limit?: number }): Promise<Message[]> {
    const input = { params: { id: this.id }, query: { limit: PAGE_SIZE, ...query } };
    return (await this.ports.call(chatRoutes.messages, input)).items;
  }

  #takeDetails({ lastMessage, ...details }: Conversation): void {
    if (this.#isStopped) return;
    const { conversation: before, readSeq, otherReadSeq } = this.state.get();
    this.#change({
      conversation: { ...details, lastMessage: null },
      readSeq: Math.max(readSeq, details.readSeq),
      otherReadSeq: Math.max(otherReadSeq, details.otherReadSeq),
    });
    if (lastMessage) this.#add([lastMessage]);
    if (before?.other && !details.other) this.ports.listener?.otherLeft(this.id, before.other.id);
    this.#receipts.resend();
  }

  /** The history is saved before the outbox lets go, so a message is always in one of the two. */
  #add(messages: Message[]): void {
    if (messages.some((message) => held.contradicts(this.#history, message))) this.#startAfresh();
    const history = held.merge(this.#history, messages);
    if (history !== this.#history) this.#change({ history });
    for (const { senderId, clientId } of messages)
      if (clientId && senderId === this.ports.memberId) this.outbox.remove(clientId);
    this.#noteSeen();
  }

  /** When this device and the server disagree, the server is right. */
  #startAfresh(): void {
    this.#change({ history: held.NO_HISTORY, seenSeq: 0, readSeq: 0, otherReadSeq: 0 });
    this.refresh();
  }

  #noteSeen(): void {
    if (this.#screensInFront === 0 || this.#isStopped) return;
    const { history, seenSeq } = this.state.get();
    const isTheirs = ({ seq, senderId }: Message): boolean => seq <= history.marker && senderId !== this.ports.memberId;
    // Their unread messages may all be further back than the page that is held.
    const upTo = history.messages.findLast(isTheirs)?.seq ?? held.floorOf(history) - 1;
    if (upTo <= seenSeq) return;
    this.#change({ seenSeq: upTo });
    this.#receipts.send();
    this.ports.listener?.seen(this.id, history.marker);
  }

  /** An open screen keeps them, to show that they were not sent. */
  #discardUnsent(): void {
    if (!this.isOpen) for (const { clientId } of this.outbox.inConversation(this.id)) this.outbox.remove(clientId);
  }

  #change(change: Partial<ThreadState>): void {
    if (this.#isStopped) return;
    const next = { ...this.state.get(), ...change };
    if (!this.isOpen) next.history = held.keepNewest(next.history, SAVED_MESSAGES);
    const { isGone, failure, olderPage, ...saved } = next;
    saveThread(this.ports.stores.history, this.id, saved);
    this.state.set(next);
  }
}
