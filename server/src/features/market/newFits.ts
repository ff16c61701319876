import { sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { queryRows } from '../../db/database';
import { matchChoices } from '../matching/tables';
import { blocks } from '../moderation/tables';
import { circleAmong, searchUnblocked } from './circles';
import type { Entry } from './entry';
import { liveMarketOf } from './liveMarket';
import type { Market } from './market';
import { Outlook } from './outlook';
import { learnPlacesOf, toPlan, toPlanRow, type PlanRow } from './plans';
import { isLapsed, todayAt } from './takingPart';
import { inTurns, Turns } from './turns';

export interface PlanChange {
  memberId: string;
  /** From `indexedPlanRow`. Null when the member did not take part then, so that all their fits are new. */
  before: PlanRow | null;
}

/** For one member, a changed member who has brought them each kind of news. */
export interface NewFits {
  memberId: string;
  fitOwnerId?: string;
  buyerId?: string;
  /** In a circle of four this can be the member whom they are not yet shown. */
  circleMemberId?: string;
}

type Kind = Exclude<keyof NewFits, 'memberId'>;

const BATCH_SIZE = 1000;

/** The plan that the index has for a member who takes part, as plain JSON. Until a change commits, it is the old one. */
export function indexedPlanRow(ctx: AppContext, memberId: string): PlanRow | null {
  const market = liveMarketOf(ctx).current;
  const entry = market.find(memberId);
  return entry && !isLapsed(entry, todayAt(ctx.clock.now())) ? toPlanRow(market.places, memberId, entry) : null;
}

/** For each of these members, the slots of those who are not to hear of them: a block either way, or their own Hide. */
async function readUninterested(ctx: AppContext, market: Market, ids: string[]): Promise<Map<string, Set<number>>> {
  const members = sql`any(${sql.param(ids)}::uuid[])`;
  const rows = await queryRows<{ id: string; other: string }>(
    ctx.db,
    sql`select blocker_id as id, blocked_id as other from ${blocks} where blocker_id = ${members}
      union all select blocked_id, blocker_id from ${blocks} where blocked_id = ${members}
      union all select other_id, user_id from ${matchChoices} where other_id = ${members} and hidden_at is not null`,
  );
  const uninterested = new Map<string, Set<number>>();
  for (const { id, other } of rows) {
    const slot = market.directory.find(other);
    if (slot !== undefined) uninterested.set(id, (uninterested.get(id) ?? new Set<number>()).add(slot));
  }
  return uninterested;
}

/** Who has news, by slot. Most of a large market can, so it is kept in arrays. */
class News {
  readonly slots: number[] = [];
  readonly #hasNews: Uint8Array;
  /** One more than the slot of the member who brought it. */
  readonly #sources: Record<Kind, Int32Array>;

  constructor(private readonly market: Market) {
    const { size } = market.directory;
    this.#hasNews = new Uint8Array(size);
    this.#sources = {
      fitOwnerId: new Int32Array(size),
      buyerId: new Int32Array(size),
      circleMemberId: new Int32Array(size),
    };
  }

  /** A slot past the end is someone who joined meanwhile, to whom nothing is news. */
  add(kind: Kind, recipients: Entry[], source: Entry): void {
    const sources = this.#sources[kind];
    for (const { slot } of recipients) {
      if (this.#hasNews[slot] === 0) this.slots.push(slot);
      this.#hasNews[slot] = 1;
      sources[slot] = source.slot + 1;
    }
  }

  read(slot: number): NewFits {
    const { directory } = this.market;
    const news: NewFits = { memberId: directory.idOf(slot) };
    for (const [kind, sources] of Object.entries(this.#sources))
      if (sources[slot]) news[kind as Kind] = directory.idOf(sources[slot] - 1);
    return news;
  }
}

/** The others in those of the member's best circles that their earlier plan was no part of. */
async function newlyInCircles(
  ctx: AppContext,
  outlook: Outlook,
  before: Entry | undefined,
  unwanted: Set<number>,
): Promise<Entry[]> {
  const { market } = outlook;
  const circles = (await searchUnblocked(ctx, { outlook, unwanted }, { takesAny: false }))
    .map(({ others }) => others)
    .filter((others) => !before || !circleAmong(market, [before, ...others]));
  if (circles.length === 0) return [];
  const idOf = ({ slot }: Entry): string => market.directory.idOf(slot);
  const uninterested = await readUninterested(ctx, market, circles.flat().map(idOf));
  return circles.flatMap((others) =>
    others.filter(({ slot }) => !others.some((other) => uninterested.get(idOf(other))?.has(slot))),
  );
}

/**
 * Yields, in batches, each member to whom these changes have brought a home that fits, a buyer or a circle. It costs a
 * few searches of the index for each change, and lets other requests in as it goes.
 */
export async function* findNewFits(ctx: AppContext, changes: PlanChange[]): AsyncGenerator<NewFits[]> {
  const market = liveMarketOf(ctx).current;
  const today = todayAt(ctx.clock.now());
  const [news, turns] = [new News(market), new Turns()];

  async function follow({ memberId, before }: PlanChange, unwanted = new Set<number>()): Promise<void> {
    const me = market.copyOf(memberId);
    if (!me || isLapsed(me, today)) return;
    const now = new Outlook(market, me, today);
    const then = before ? new Outlook(market, market.entryFor(toPlan(market.places, before)), today) : undefined;
    await inTurns(now.findFitsAndBuyers(), turns);
    const newBuyers = now.buyers.filter((them) => !unwanted.has(them.slot) && !then?.isBuyer(them));
    const newSellers = now.fits.filter((them) => !unwanted.has(them.slot) && !then?.fitsMe(them));
    news.add('fitOwnerId', newBuyers, me);
    news.add('buyerId', newSellers, me);
    if (newBuyers.length + newSellers.length === 0) return;
    if (turns.isOver) await turns.pass();
    news.add('circleMemberId', await newlyInCircles(ctx, now, then?.me, unwanted), me);
  }

  for (let start = 0; start < changes.length; start += BATCH_SIZE) {
    const batch = changes.slice(start, start + BATCH_SIZE);
    const [ids, earlierRows] = [batch.map(({ memberId }) => memberId), batch.flatMap(({ before }) => before ?? [])];
    await learnPlacesOf(ctx, market.places, earlierRows);
    const uninterested = await readUninterested(ctx, market, ids);
    for (const change of batch) {
      await follow(change, uninterested.get(change.memberId));
      if (turns.isOver) await turns.pass();
    }
  }
  for (let start = 0; start < news.slots.length; start += BATCH_SIZE)
    yield news.slots.slice(start, start + BATCH_SIZE).map((slot) => news.read(slot));
}
