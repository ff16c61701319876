import type { MatchStanding, MovePlan } from '@movematch/domain';
import { eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { perDb } from '../../db/database';
import type { Member } from '../accounts';
import { profiles } from '../profile/tables';
import { liveMarketOf } from './liveMarket';
import type { Market } from './market/market';
import { isLapsed, todayAt, type Today } from './market/today';
import { learnPlacesOf, planColumns, toPlan } from './plans';
import { tieFactsOf, tiesFrom, type Tie } from './ties';

/** The member who is asking, as the database has them now, and the market that they look at. */
export interface Viewer {
  id: string;
  standing: MatchStanding;
  plan: MovePlan;
  ties: Map<string, Tie>;
  market: Market;
  today: Today;
}

const viewerQuery = perDb((db) =>
  db
    .select({ ...planColumns, facts: tieFactsOf(sql.placeholder('id')) })
    .from(profiles)
    .where(eq(profiles.userId, sql.placeholder('id')))
    .prepare('match-viewer'),
);

function standingOf(member: Member, hasLapsed: boolean): MatchStanding {
  if (member.status !== 'active') return 'paused';
  if (hasLapsed) return 'timeframeLapsed';
  return member.verificationStatus === 'verified' ? 'matching' : 'unverified';
}

/** Undefined until the member has saved a profile. */
export async function readViewer(ctx: AppContext, member: Member): Promise<Viewer | undefined> {
  const [row] = await viewerQuery(ctx.db).execute({ id: member.id });
  if (!row) return undefined;
  const market = liveMarketOf(ctx).current;
  await learnPlacesOf(ctx, market.places, [row]);
  const plan = toPlan(market.places, row);
  const today = todayAt(ctx.clock.now());
  const standing = standingOf(member, isLapsed(plan, today));
  return { id: member.id, standing, plan, ties: tiesFrom(row.facts), market, today };
}

export function seesMatches(viewer: Viewer): boolean {
  return viewer.standing === 'matching' || viewer.standing === 'unverified';
}
