import type { Message } from '@movematch/domain';
import type { AppContext } from '../../context';
import { appendTogether, type Draft } from './append';

const MAX_BATCH = 200;
const MAX_BATCHES_AT_ONCE = 3;

interface Waiting {
  draft: Draft;
  resolve(message: Message | null): void;
  reject(error: unknown): void;
}

/** Commits a draft at once when the database is idle. Under load, the drafts that pile up share one commit. */
export class GroupCommit {
  #waiting: Waiting[] = [];
  readonly #busyConversations = new Set<string>();
  #batches = 0;
  #isScheduled = false;

  /** Resolves with null if `appendTogether` passed the draft over. */
  add(ctx: AppContext, draft: Draft): Promise<Message | null> {
    return new Promise((resolve, reject) => {
      this.#waiting.push({ draft, resolve, reject });
      this.#schedule(ctx);
    });
  }

  /** Waits for the end of this turn of the event loop, so that frames which arrived together go together. */
  #schedule(ctx: AppContext): void {
    if (this.#isScheduled || this.#waiting.length === 0 || this.#batches === MAX_BATCHES_AT_ONCE) return;
    this.#isScheduled = true;
    setImmediate(() => {
      this.#isScheduled = false;
      const batch = this.#takeBatch();
      if (batch.length > 0) void this.#commit(ctx, batch);
    });
  }

  #takeBatch(): Waiting[] {
    const batch: Waiting[] = [];
    this.#waiting = this.#waiting.filter((waiting) => {
      const { conversationId } = waiting.draft;
      if (batch.length === MAX_BATCH || this.#busyConversations.has(conversationId)) return true;
      this.#busyConversations.add(conversationId);
      batch.push(waiting);
      return false;
    });
    return batch;
  }

  async #commit(ctx: AppContext, batch: Waiting[]): Promise<void> {
    const drafts = batch.map(({ draft }) => draft);
    this.#batches++;
    this.#schedule(ctx);
    try {
      const messages = await appendTogether(ctx, drafts);
      batch.forEach(({ resolve }, index) => resolve(messages[index] ?? null));
    } catch (error) {
      for (const { reject } of batch) reject(error);
    }
    for (const { conversationId } of drafts) this.#busyConversations.delete(conversationId);
    this.#batches--;
    this.#schedule(ctx);
  }
}
