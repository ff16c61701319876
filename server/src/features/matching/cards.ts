import {
  answerTo,
  areOppositeMoves,
  fitForThem,
  isTwoWay,
  matchIdOf,
  moneyGap,
  moveDirection,
  ownDirection,
  scoreParts,
  type Match,
} from '@movematch/domain';
import { eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { perDb } from '../../db/database';
import { jsonRow } from '../../db/jsonRow';
import { users } from '../accounts/tables';
import { amongMembers, learnPlacesOf, planColumns, standingOf, toPlan, type MemberPlan } from '../market';
import { homeDetailColumns, toPublicProperty } from '../profile';
import { profiles } from '../profile/tables';
import { verifications } from '../verification/tables';
import { isSwap, pairWith, type Pairing } from './pairing';
import { readRequests, type ConnectionRequest } from './requests';
import { NO_TIE } from './ties';
import type { Viewer } from './viewer';

const listedAt = sql<string>`greatest(
  ${profiles.updatedAt},
  (select max(${verifications.reviewedAt}) from ${verifications} where ${verifications.userId} = ${profiles.userId})
)`;

const candidatesQuery = perDb((db) =>
  db
    .select(
      jsonRow({
        ...planColumns,
        ...homeDetailColumns,
        firstName: users.firstName,
        lastInitial: users.lastInitial,
        listedAt,
      }),
    )
    .from(profiles)
    .innerJoin(users, eq(users.id, profiles.userId))
    .where(amongMembers)
    .prepare('match-candidates'),
);

type CandidateRow = Awaited<ReturnType<ReturnType<typeof candidatesQuery>['execute']>>[number]['row'];

/** Another member as the database has them now, whatever the index believes. */
export interface Candidate extends Pairing {
  id: string;
  takesPart: boolean;
  row: CandidateRow;
  plan: MemberPlan;
  request: ConnectionRequest | null;
}

/** In the order given, leaving out members with no profile. */
export async function readCandidates(ctx: AppContext, viewer: Viewer, ids: string[]): Promise<Candidate[]> {
  if (ids.length === 0) return [];
  const { market, today } = viewer.outlook;
  const rows = (await candidatesQuery(ctx.db).execute({ ids })).map(({ row }) => row);
  const requests = await readRequests(ctx, viewer, ids);
  await learnPlacesOf(ctx, market.places, rows);
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return ids.flatMap((id) => {
    const row = rowsById.get(id);
    if (!row) return [];
    const plan = toPlan(market.places, row);
    const pairing = pairWith(viewer, market.entryFor(plan), viewer.ties.get(id) ?? NO_TIE);
    const takesPart = standingOf(row, pairing.them, today) === 'matching';
    return Object.assign(pairing, { id, takesPart, row, plan, request: requests.get(id) ?? null });
  });
}

export function toMatch(ctx: AppContext, viewer: Viewer, candidate: Candidate): Match {
  const { id, row, plan: them, tie, myScore, theirScore } = candidate;
  const me = viewer.plan;
  const property = toPublicProperty(ctx, Object.assign(row, them.ownedProperty.place), viewer.id);
  const mine = ownDirection(me.ownedProperty, me.wantedHome);
  const theirs = ownDirection(them.ownedProperty, them.wantedHome);
  const { types, bedsMin, bedsMax } = them.wantedHome;
  return {
    locked: false,
    id: matchIdOf(viewer.id, id),
    score: myScore,
    twoWay: isTwoWay(myScore, theirScore),
    fitsMe: candidate.fitsMe,
    isBuyer: candidate.isBuyer,
    isSwap: isSwap(candidate),
    status: tie.hidden ? 'hidden' : tie.conversationId ? 'connected' : 'suggested',
    iConnected: tie.iConnected,
    theyConnected: tie.theyConnected,
    conversationId: tie.conversationId,
    request: candidate.request,
    saved: viewer.savedHomes[id] ?? null,
    owner: { id, firstName: row.firstName, lastInitial: row.lastInitial },
    property: Object.assign(property, { underOffer: them.homeState === 'underOffer' }),
    listedAt: new Date(row.listedAt).toISOString(),
    theirProgress: { homeState: them.homeState, isLooking: them.isLooking },
    mustHaves: viewer.mustHaves.map((feature) => ({ feature, answer: answerTo(feature, property.features) })),
    inMyAreas: candidate.isInMyAreas,
    direction: moveDirection(me.ownedProperty, them.ownedProperty),
    why: scoreParts(me, them),
    fitForThem: fitForThem(scoreParts(them, me)),
    theyWant: { types: [...types], bedsMin, bedsMax },
    moves: { mine, theirs, areOpposite: areOppositeMoves(mine, theirs) },
    moneyGap: moneyGap(me.ownedProperty.estValueAud, property.valueBand),
  };
}
