import { fromDayNumber } from '@movematch/domain';
import { and, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { perDb } from '../../db/database';
import { blocks } from '../moderation/tables';
import { termsOf, withLink, type RankedCircle, type Terms } from './circleRanking';
import { searchCircles } from './circleSearch';
import type { Entry } from './entry';
import type { Market } from './market';
import type { Outlook } from './outlook';
import { fits } from './rules';
import { inTurns } from './turns';

export interface CircleSeeker {
  id: string;
  outlook: Outlook;
  /** The slots of the members whom I have hidden, or with whom there is a block. */
  unwanted: ReadonlySet<number>;
  /** From `brokenCirclesOf`. These are not found again. */
  broken?: string[];
}

/** Each is its other members' ids in order, with commas between. A member with a new home makes it a new circle. */
export const brokenCirclesOf = (memberId: Placeholder): SQL<string[]> => sql`to_json(array(
  select (
    select string_agg(coalesce(owner.user_id::text, 'moved'), ',' order by seat.position < mine.position, seat.position)
    from circle_members as seat
    left join profiles as owner on owner.user_id = seat.user_id and owner.property_id = seat.home_id
    where seat.circle_id = mine.circle_id and (seat.user_id <> mine.user_id or owner.user_id is null))
  from circle_members as mine join circles on circles.id = mine.circle_id
  where mine.user_id = ${memberId} and circles.status = 'broken'))`;

export interface CircleTerms {
  weakestScore: number;
  /** The dates that all its members share. */
  shared: { from: string; to: string; days: number };
}

export interface FoundCircle extends CircleTerms {
  /** Starts with me. Each buys the next one's home, and the last buys mine. */
  memberIds: string[];
}

interface CircleOptions {
  /** Up to three members to keep together: circles with more of them come first. */
  keep?: string[];
  /** Saves a trip to the database, for a caller who looks for blocks between the others itself. */
  ignoresBlocks?: boolean;
}

const blocksAmong = perDb((db) => {
  const members = sql`any(${sql.placeholder('ids')}::uuid[])`;
  return db
    .select({ blockerId: blocks.blockerId, blockedId: blocks.blockedId })
    .from(blocks)
    .where(and(sql`${blocks.blockerId} = ${members}`, sql`${blocks.blockedId} = ${members}`))
    .prepare('blocks-among');
});

const toCircleTerms = ({ weakestScore, firstDay, lastDay }: Terms): CircleTerms => ({
  weakestScore,
  shared: { from: fromDayNumber(firstDay), to: fromDayNumber(lastDay), days: lastDay - firstDay + 1 },
});

/** Blocks between other members are rare, so they are looked up only among the circles found, which may mean a repeat. */
export async function searchUnblocked(
  ctx: AppContext,
  { outlook, unwanted: excluded, broken = [] }: Omit<CircleSeeker, 'id'>,
  { keep = [], ignoresBlocks, takesAny }: CircleOptions & { takesAny: boolean },
): Promise<RankedCircle[]> {
  const { directory } = outlook.market;
  const slotsOf = (ids: string[]): number[] => [...new Set(ids)].flatMap((id) => directory.find(id) ?? []);
  const brokenSlots = new Set(
    broken.map((ids) =>
      ids
        .split(',')
        .map((id) => directory.find(id) ?? 'gone')
        .join(),
    ),
  );
  const hasBroken = (members: Entry[]): boolean =>
    brokenSlots.size > 0 && brokenSlots.has(members.map(({ slot }) => slot).join());
  const blockedBy = new Map<number | undefined, Set<number | undefined>>();
  const mayMeet = (members: Entry[]): boolean =>
    !hasBroken(members) && !members.some((one) => members.some((other) => blockedBy.get(one.slot)?.has(other.slot)));

  for (;;) {
    const circles = await inTurns(searchCircles({ outlook, excluded, kept: slotsOf(keep), mayMeet, takesAny }));
    if (circles.length === 0 || ignoresBlocks) return circles;
    const slots = new Set(circles.flatMap(({ others }) => others.map(({ slot }) => slot)));
    for (const block of await blocksAmong(ctx.db).execute({ ids: [...slots].map((slot) => directory.idOf(slot)) })) {
      const blocker = directory.find(block.blockerId);
      blockedBy.set(blocker, (blockedBy.get(blocker) ?? new Set()).add(directory.find(block.blockedId)));
    }
    if (circles.every(({ others }) => mayMeet(others))) return circles;
  }
}

/** My best circles as the index has them, in order, with no block between any two of their members. */
export async function findCircles(
  ctx: AppContext,
  seeker: CircleSeeker,
  options: CircleOptions = {},
): Promise<FoundCircle[]> {
  const { directory } = seeker.outlook.market;
  const circles = await searchUnblocked(ctx, seeker, { ...options, takesAny: false });
  return circles.map(({ others, terms }) => ({
    memberIds: [seeker.id, ...others.map(({ slot }) => directory.idOf(slot))],
    ...toCircleTerms(terms),
  }));
}

/** How many `findCircles` would give. It is quicker, since it need not find the best. */
export async function countCircles(ctx: AppContext, seeker: CircleSeeker): Promise<number> {
  return (await searchUnblocked(ctx, seeker, { takesAny: true })).length;
}

/**
 * The terms of the circle that these members make in this order, or undefined when they make none. It is for entries
 * read afresh from the database, and judges their plans alone: not their standing, nor blocks between them.
 */
export function circleAmong({ places }: Market, members: Entry[]): CircleTerms | undefined {
  let terms = termsOf(members[0] as Entry);
  for (const [at, buyer] of members.entries()) {
    const seller = members[(at + 1) % members.length] as Entry;
    const isInArea = places.isInAnyOf(buyer.areas, seller.place);
    if (!buyer.joinsCircles || !fits(buyer, seller, isInArea)) return undefined;
    terms = withLink(terms, buyer, seller);
  }
  return terms.firstDay <= terms.lastDay ? toCircleTerms(terms) : undefined;
}
