import { sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { queryRows } from '../../db/database';
import { matchChoices } from '../matching/tables';
import { blocks } from '../moderation/tables';
import type { Entry } from './entry';
import { liveMarketOf } from './liveMarket';
import type { Market } from './market';
import { Outlook } from './outlook';
import { learnPlacesOf, readPlanRows, toPlan, type PlanRow } from './plans';
import { accountTakesPart, isLapsed, todayAt, type Today } from './takingPart';
import { inTurns, type Steps } from './turns';

export interface PlanChange {
  memberId: string;
  /** From `snapshotPlans`. Null when the member did not take part then, so that all their fits are new. */
  before: PlanRow | null;
}

/** What other members' changes have brought to one member. */
export interface NewFits {
  memberId: string;
  fits: number;
  buyers: number;
}

const BATCH_SIZE = 1000;

/** The plans of those of these members who take part, as plain JSON to be stored and given back as `before`. */
export async function snapshotPlans(ctx: AppContext, memberIds: string[]): Promise<PlanRow[]> {
  return (await readPlanRows(ctx, liveMarketOf(ctx).current.places, memberIds)).filter(accountTakesPart);
}

/** By changed member, the slots of those who are not to hear of them: a block either way, or their own Hide. */
async function readUninterested(ctx: AppContext, market: Market, ids: string[]): Promise<Map<string, Set<number>>> {
  const changed = sql`any(${sql.param(ids)}::uuid[])`;
  const rows = await queryRows<{ id: string; other: string }>(
    ctx.db,
    sql`select blocker_id as id, blocked_id as other from ${blocks} where blocker_id = ${changed}
      union all select blocked_id, blocker_id from ${blocks} where blocked_id = ${changed}
      union all select other_id, user_id from ${matchChoices} where other_id = ${changed} and hidden_at is not null`,
  );
  const uninterested = new Map<string, Set<number>>();
  for (const { id, other } of rows) {
    const slot = market.directory.find(other);
    if (slot !== undefined) uninterested.set(id, (uninterested.get(id) ?? new Set<number>()).add(slot));
  }
  return uninterested;
}

class Tally {
  /** Those with anything to be told, in the order that they were met. */
  readonly slots: number[] = [];
  readonly #counts: Record<'fits' | 'buyers', Int32Array>;

  constructor(
    private readonly market: Market,
    private readonly today: Today,
  ) {
    this.#counts = { fits: new Int32Array(market.directory.size), buyers: new Int32Array(market.directory.size) };
  }

  *add(changes: PlanChange[], uninterested: Map<string, Set<number>>): Steps {
    const { market, today } = this;
    for (const { memberId, before } of changes) {
      const entry = market.find(memberId);
      if (!entry || isLapsed(entry, today)) continue;
      const now = new Outlook(market, entry, today);
      const then = before && new Outlook(market, market.entryFor(toPlan(market.places, before)), today);
      const skipped = uninterested.get(memberId);
      for (const them of now.buyers) if (!then?.isBuyer(them)) this.#count('fits', them, skipped);
      for (const them of now.fits) if (!then?.compare(them).fitsMe) this.#count('buyers', them, skipped);
      yield;
    }
  }

  read(slot: number): NewFits {
    const { fits, buyers } = this.#counts;
    return { memberId: this.market.directory.idOf(slot), fits: fits[slot] as number, buyers: buyers[slot] as number };
  }

  #count(kind: 'fits' | 'buyers', { slot }: Entry, skipped: Set<number> | undefined): void {
    const { fits, buyers } = this.#counts;
    // A slot past the end is someone who joined during the count, to whom nothing is news.
    if (skipped?.has(slot) || slot >= fits.length) return;
    if (fits[slot] === 0 && buyers[slot] === 0) this.slots.push(slot);
    (this.#counts[kind][slot] as number)++;
  }
}

/**
 * Yields, in batches, each member whom a changed home newly fits or whose home a changed member would newly buy.
 * It searches the index twice for each change, and lets other requests in as it goes.
 */
export async function* countNewFits(ctx: AppContext, changes: PlanChange[]): AsyncGenerator<NewFits[]> {
  const market = liveMarketOf(ctx).current;
  const tally = new Tally(market, todayAt(ctx.clock.now()));
  for (let start = 0; start < changes.length; start += BATCH_SIZE) {
    const batch = changes.slice(start, start + BATCH_SIZE);
    const earlierRows = batch.flatMap(({ before }) => before ?? []);
    await learnPlacesOf(ctx, market.places, earlierRows);
    const ids = batch.map(({ memberId }) => memberId);
    await inTurns(tally.add(batch, await readUninterested(ctx, market, ids)));
  }
  for (let start = 0; start < tally.slots.length; start += BATCH_SIZE)
    yield tally.slots.slice(start, start + BATCH_SIZE).map((slot) => tally.read(slot));
}
