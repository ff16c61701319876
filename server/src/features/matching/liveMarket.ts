import { perServer, type AppContext } from '../../context';
import { loadMarket } from './loadMarket';
import { Market, type MemberPlan } from './market/market';
import { readPlans } from './plans';

export interface MarketChange {
  memberId: string;
  /** The member's plan before and after, for as far as they took part. */
  plans: MemberPlan[];
}

const RETRY_MS = 1000;

/**
 * This server's market, kept in step with the database. A change is only a prompt to read that member again, and the
 * reads take turns, so an older row can never overwrite a newer one.
 */
class LiveMarket {
  current = new Market();
  onChange: (change: MarketChange) => void = () => {};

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
      });
    } finally {
      this.#changedDuringLoad = undefined;
    }
  }

  async #read(ctx: AppContext, market: Market, memberIds: string[]): Promise<void> {
    const found = await readPlans(ctx, market.places, memberIds);
    const plans = new Map(found.filter((row) => row.takesPart).map(({ plan }) => [plan.id, plan]));
    for (const memberId of memberIds) {
      const [before, after] = [market.planOf(memberId), plans.get(memberId)];
      if (after) market.put(after);
      else market.remove(memberId);
      this.onChange({ memberId, plans: [before, after].filter((plan) => plan !== undefined) });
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
