import { setImmediate } from 'node:timers/promises';
import { SUGGESTED_SCORE } from '@movematch/domain';
import { sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { queryRows } from '../../db/database';
import { liveMarketOf, Outlook, readPlanRows, toPlan, todayAt, type Entry, type MarketChange } from '../market';
import { RefreshQueue } from './refreshQueue';
import { matchChoices } from './tables';

const TICK_MS = 1000;
/** With more changed plans than this in a tick, nearly everyone is concerned and checking would be a waste. */
const MAX_PLANS_CHECKED = 100;
const MEMBERS_PER_TURN = 100;

/** Whether the changed member is on this member's list, or among their buyers. */
function concerns(changed: Outlook, member: Entry): boolean {
  const { theirScore, fitsMe } = changed.compare(member);
  return member.slot !== changed.me.slot && (theirScore >= SUGGESTED_SCORE || fitsMe);
}

/** Tells the members connected to this server when someone else's change has altered their matches. */
export class OpenScreens {
  #changes: MarketChange[] = [];
  readonly #stale = new RefreshQueue((id) => this.#refresh(id));
  #today = '';
  #ticking: Promise<void> | undefined;
  readonly #timer: NodeJS.Timeout;

  constructor(private readonly ctx: AppContext) {
    this.#timer = setInterval(() => {
      this.#ticking ??= this.#tick()
        .catch((err: unknown) => {
          this.refreshEveryone();
          ctx.log.warn({ err }, 'could not tell whose matches changed');
        })
        .finally(() => (this.#ticking = undefined));
    }, TICK_MS);
  }

  note(change: MarketChange): void {
    this.#changes.push(change);
  }

  refreshEveryone(): void {
    for (const id of this.ctx.connections.memberIds()) this.#stale.add(id);
  }

  async stop(): Promise<void> {
    clearInterval(this.#timer);
    await this.#ticking;
    this.#stale.clear();
  }

  async #tick(): Promise<void> {
    const changes = this.#changes;
    this.#changes = [];
    this.#noticeMidnight();
    const connected = this.ctx.connections.memberIds();
    if (connected.length === 0) return this.#stale.clear();

    const partners = new Set(await this.#partnersOf(changes));
    for (const id of partners) {
      this.#stale.delete(id);
      this.#refresh(id);
    }
    const others = connected.filter((id) => !partners.has(id));
    await this.#markConcerned(others, changes);
  }

  /** Returns whether the member is connected. */
  #refresh(memberId: string): boolean {
    this.ctx.connections.emit([memberId], 'changed', { topics: ['matches'] });
    return this.ctx.connections.of(memberId).length > 0;
  }

  /** Timeframes lapse at midnight in each state, with no write to announce it. */
  #noticeMidnight(): void {
    const today = Object.values(todayAt(this.ctx.clock.now()).in).join();
    if (this.#today && today !== this.#today) this.refreshEveryone();
    this.#today = today;
  }

  /** Those with a Connect to or from a changed member. They are few, and never wait in the queue. */
  async #partnersOf(changes: MarketChange[]): Promise<string[]> {
    if (changes.length === 0) return [];
    const changed = sql`any(${sql.param(changes.map((change) => change.memberId))}::uuid[])`;
    const rows = await queryRows<{ id: string }>(
      this.ctx.db,
      sql`select other_id as id from ${matchChoices} where user_id = ${changed} and connected_at is not null
        union select user_id from ${matchChoices} where other_id = ${changed} and connected_at is not null`,
    );
    return rows.map((row) => row.id);
  }

  async #markConcerned(connected: string[], changes: MarketChange[]): Promise<void> {
    const market = liveMarketOf(this.ctx).current;
    // A reload, which replaces the market, refreshes everyone anyway.
    const entries = changes.flatMap((change) => (change.market === market ? change.entries : []));
    if (entries.length === 0) return;
    if (entries.length > MAX_PLANS_CHECKED) return connected.forEach((id) => this.#stale.add(id));

    const today = todayAt(this.ctx.clock.now());
    const outlooks = entries.map((entry) => new Outlook(market, entry, today));
    const check = (id: string, member: Entry): void => {
      if (outlooks.some((changed) => concerns(changed, member))) this.#stale.add(id);
    };
    const unchecked = connected.filter((id) => !this.#stale.has(id));
    while (unchecked.length > 0) {
      const notIndexed: string[] = [];
      for (const id of unchecked.splice(-MEMBERS_PER_TURN)) {
        const member = market.find(id);
        if (member) check(id, member);
        else notIndexed.push(id);
      }
      // The unverified are not in the market, but they do watch their count.
      for (const row of await readPlanRows(this.ctx, market.places, notIndexed))
        check(row.id, market.entryFor(toPlan(market.places, row)));
      await setImmediate();
    }
  }
}
