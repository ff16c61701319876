import { readMustHaves, unverifiedPlan, type HomeFeature, type Match, type MatchStanding } from '@movematch/domain';
import { eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { perDb } from '../../db/database';
import { jsonRow } from '../../db/jsonRow';
import type { Member } from '../accounts';
import { users } from '../accounts/tables';
import {
  brokenCirclesOf,
  learnPlacesOf,
  liveMarketOf,
  Outlook,
  planColumns,
  standingOf,
  toPlan,
  todayAt,
  type CircleSeeker,
  type MemberPlan,
} from '../market';
import { profiles } from '../profile/tables';
import { savedHomes } from '../savedHomes/tables';
import { tieFactsOf, tiesFrom, type Tie } from './ties';

type SavedHomes = Record<string, Match['saved'] | undefined>;

/** The member who is asking, as the database has them now, and the market that they look at. */
export interface Viewer extends CircleSeeker {
  standing: MatchStanding;
  plan: MemberPlan;
  /** Those of my must-haves that name a listed feature. */
  mustHaves: HomeFeature[];
  /** By the id of each home's owner. */
  savedHomes: SavedHomes;
  ties: Map<string, Tie>;
  /** The same ties, for those members whom the index knows. */
  tiesBySlot: Map<number, Tie>;
}

const mySavedHomes = sql<SavedHomes>`(
  select coalesce(json_object_agg(owner_id, json_build_object('note', note)), '{}')
  from ${savedHomes} where user_id = ${sql.placeholder('id')}
)`;

const viewerQuery = perDb((db) =>
  db
    .select(
      jsonRow({
        ...planColumns,
        mustHaves: profiles.mustHaves,
        unverifiedEdits: profiles.unverifiedEdits,
        savedHomes: mySavedHomes,
        facts: tieFactsOf(sql.placeholder('id')),
        broken: brokenCirclesOf(sql.placeholder('id')),
      }),
    )
    .from(profiles)
    .innerJoin(users, eq(users.id, profiles.userId))
    .where(eq(profiles.userId, sql.placeholder('id')))
    .prepare('match-viewer'),
);

/** Undefined until the member has saved a profile. */
export async function readViewer(ctx: AppContext, { id }: Pick<Member, 'id'>): Promise<Viewer | undefined> {
  const row = (await viewerQuery(ctx.db).execute({ id }))[0]?.row;
  if (!row) return undefined;
  const market = liveMarketOf(ctx).current;
  await learnPlacesOf(ctx, market.places, [row]);
  const saved = toPlan(market.places, row);
  const plan = row.verificationStatus === 'verified' ? saved : unverifiedPlan(saved, row.unverifiedEdits);
  const outlook = new Outlook(market, market.entryFor(plan), todayAt(ctx.clock.now()));

  const ties = tiesFrom(row.facts);
  const [tiesBySlot, unwanted] = [new Map<number, Tie>(), new Set<number>()];
  for (const [otherId, tie] of ties) {
    const slot = market.directory.find(otherId);
    if (slot === undefined) continue;
    tiesBySlot.set(slot, tie);
    if (tie.hidden || tie.blocked) unwanted.add(slot);
  }
  const standing = standingOf(row, outlook.me, outlook.today);
  return {
    id,
    standing,
    plan,
    mustHaves: readMustHaves(row.mustHaves).features,
    savedHomes: row.savedHomes,
    outlook,
    ties,
    tiesBySlot,
    unwanted,
    broken: row.broken,
  };
}

export function seesMatches(viewer: Viewer): boolean {
  return viewer.standing === 'matching' || viewer.standing === 'unverified';
}
