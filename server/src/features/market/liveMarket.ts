import { EventEmitter } from 'node:events';
import { perServer, type AppContext } from '../../context';
import type { Entry } from './entry';
import { loadMarket } from './loadMarket';
import { Market } from './market';
import { readPlanRows, toPlan } from './plans';
import { accountTakesPart } from './takingPart';

export interface MarketChange {
  memberId: string;
  market: Market;
  /** The member's entry before and after, for as far as they took part. */
  entries: Entry[];
}

const RETRY_MS = 1000;

/**
 * This server's market, kept in step with the database. A change is only a prompt to read that member again, and the
 * reads take turns, so an older row can never overwrite a newer one.
 */
class LiveMarket extends EventEmitter<{ changed: [MarketChange]; reloaded: [] }> {
  current = new Market();

  #turn: Promise<unknown> = Promise.resolve();
  readonly #unread = new Set<string>();
  #nextRead: Promise<void> | undefined;
  #loading: Promise<unknown> = Promise.resolve();
  #nextLoad: Promise<void> | undefined;
  #changedDuringLoad: Set<string> | undefined;
  #isStopped = false;

  /** Resolves once the market shows what was committed before the call. Changes that pile up share one read. */
  refresh(ctx: AppContext, memberId: string): Promise<void> {
    this.#changedDuringLoad?.add(memberId);
    this.#unread.add(memberId);
    return (this.#nextRead ??= this.#inTurn(async () => {
      const memberIds = [...this.#unread];
      this.#unread.clear();
      this.#nextRead = undefined;
      await this.#orRetry(this.#read(ctx, this.current, memberIds), () =>
        Promise.all(memberIds.map((id) => this.refresh(ctx, id))),
      );
    }));
  }

  /** Builds a new market beside the current one, which goes on serving and following changes until the swap. */
  reload(ctx: AppContext): Promise<void> {
    if (this.#nextLoad) return this.#nextLoad;
    const load = this.#loading.then(() => {
      this.#nextLoad = undefined;
      return this.#orRetry(this.#load(ctx), () => this.reload(ctx));
    });
    this.#loading = load.catch(() => {});
    return (this.#nextLoad = load);
  }

  async stop(): Promise<void> {
    this.#isStopped = true;
    await this.#loading;
    await this.#turn;
  }

  async #load(ctx: AppContext): Promise<void> {
    const changed = (this.#changedDuringLoad = new Set());
    try {
      const loaded = await loadMarket(ctx);
      await this.#inTurn(async () => {
        await this.#read(ctx, loaded, [...changed]);
        this.current = loaded;
        this.emit('reloaded');
      });
    } finally {
      this.#changedDuringLoad = undefined;
    }
  }

  async #read(ctx: AppContext, market: Market, memberIds: string[]): Promise<void> {
    const found = await readPlanRows(ctx, market.places, memberIds);
    const rows = new Map(found.filter(accountTakesPart).map((row) => [row.id, row]));
    for (const memberId of memberIds) {
      const [before, row] = [market.copyOf(memberId), rows.get(memberId)];
      if (row) market.put(toPlan(market.places, row));
      else market.remove(memberId);
      const entries = [before, market.copyOf(memberId)].filter((entry) => entry !== undefined);
      this.emit('changed', { memberId, market, entries });
    }
  }

  #inTurn(task: () => Promise<void>): Promise<void> {
    const done = this.#turn.then(task);
    this.#turn = done.catch(() => {});
    return done;
  }

  /** The failure still reaches the caller, but the market catches up by itself once the database is back. */
  async #orRetry(attempt: Promise<void>, retry: () => Promise<unknown>): Promise<void> {
    try {
      await attempt;
    } catch (error) {
      setTimeout(() => this.#isStopped || retry().catch(() => {}), RETRY_MS).unref();
      throw error;
    }
  }
}

export const liveMarketOf = perServer(() => new LiveMarket());
