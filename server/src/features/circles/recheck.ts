import { createHmac } from 'node:crypto';
import { valueBandOf, type Circle, type CircleHome, type Person } from '@movematch/domain';
import { eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { perDb } from '../../db/database';
import { jsonRow } from '../../db/jsonRow';
import { users } from '../accounts/tables';
import {
  amongMembers,
  circleAmong,
  learnPlacesOf,
  liveMarketOf,
  planColumns,
  standingOf,
  toPlan,
  todayAt,
  type Entry,
  type Market,
} from '../market';
import { blocks } from '../moderation/tables';
import { profiles } from '../profile/tables';

export interface LiveMember extends Person {
  homeId: string;
  home: CircleHome;
  entry: Entry;
  blockedIds: string[];
}

/** A circle that the database bears out now. */
export interface LiveCircle {
  id: string;
  members: LiveMember[];
  shared: Circle['shared'];
}

const membersQuery = perDb((db) =>
  db
    .select(
      jsonRow({
        ...planColumns,
        homeId: profiles.propertyId,
        firstName: users.firstName,
        lastInitial: users.lastInitial,
        blockedIds: sql<string[]>`array(select blocked_id from ${blocks} where blocker_id = ${profiles.userId})`,
      }),
    )
    .from(profiles)
    .innerJoin(users, eq(users.id, profiles.userId))
    .where(amongMembers)
    .prepare('circle-members'),
);

/** The same from whichever member it is read, and keyed, so that it gives none of them away. A new home makes a new circle. */
function circleIdOf(ctx: AppContext, members: LiveMember[]): string {
  const homeIds = members.map(({ homeId }) => homeId);
  const start = homeIds.indexOf(homeIds.toSorted()[0] as string);
  const inOrder = [...homeIds.slice(start), ...homeIds.slice(0, start)].join();
  const hex = createHmac('sha256', ctx.keys.for('circle')).update(inOrder).digest('hex');
  return hex.replace(/(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
}

/** Those of these members who take part. */
async function readMembers(ctx: AppContext, market: Market, ids: string[]): Promise<Map<string, LiveMember>> {
  const rows = (await membersQuery(ctx.db).execute({ ids })).map(({ row }) => row);
  await learnPlacesOf(ctx, market.places, rows);
  const today = todayAt(ctx.clock.now());
  const members = new Map<string, LiveMember>();
  for (const row of rows) {
    const plan = toPlan(market.places, row);
    const entry = market.entryFor(plan);
    if (standingOf(row, entry, today) !== 'matching') continue;
    const { id, firstName, lastInitial, homeId, type, beds, estValueAud, blockedIds } = row;
    const { suburb, state } = plan.ownedProperty.place;
    const home = { type, beds, suburb, state, valueBand: valueBandOf(estValueAud) };
    members.set(id, { id, firstName, lastInitial, homeId, home, entry, blockedIds });
  }
  return members;
}

/** For each list of members, the circle that they make in that order, if they still do. It takes one query for all. */
export async function recheck(ctx: AppContext, lists: string[][]): Promise<(LiveCircle | undefined)[]> {
  if (lists.length === 0) return [];
  // Taken once: a reload numbers the places afresh.
  const market = liveMarketOf(ctx).current;
  const known = await readMembers(ctx, market, [...new Set(lists.flat())]);
  return lists.map((ids) => {
    const members = ids.flatMap((id) => known.get(id) ?? []);
    const hasBlock = members.some(({ blockedIds }) => blockedIds.some((id) => ids.includes(id)));
    if (hasBlock || members.length < ids.length) return undefined;
    const entries = members.map(({ entry }) => entry);
    const terms = circleAmong(market, entries);
    return terms && { id: circleIdOf(ctx, members), members, shared: terms.shared };
  });
}
