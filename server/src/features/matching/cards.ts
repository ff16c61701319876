import {
  areOppositeMoves,
  fitForThem,
  isTwoWay,
  matchIdOf,
  moneyGap,
  moveDirection,
  ownDirection,
  type LockedMatch,
  type Match,
  type Person,
  type UserStatus,
} from '@movematch/domain';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { perDb } from '../../db/database';
import { users } from '../accounts/tables';
import { homeDetailColumns, toPublicProperty, type HomeRow } from '../profile';
import { profiles } from '../profile/tables';
import { jsonRow } from '../../db/jsonRow';
import { pairWith, type Pairing } from './pairing';
import { amongMembers, isVerifiedAndActive, learnPlacesOf, planColumns, toPlan } from './plans';
import type { Viewer } from './viewer';

/** Another member as the database has them now, whatever the index believes. */
export interface Candidate extends Pairing {
  owner: Person;
  status: UserStatus;
  takesPart: boolean;
  home: HomeRow;
}

const candidatesQuery = perDb((db) =>
  db
    .select(
      jsonRow({
        ...planColumns,
        ...homeDetailColumns,
        firstName: users.firstName,
        lastInitial: users.lastInitial,
        status: users.status,
        takesPart: isVerifiedAndActive,
      }),
    )
    .from(profiles)
    .innerJoin(users, eq(users.id, profiles.userId))
    .where(amongMembers)
    .prepare('match-candidates'),
);

/** In the order given, leaving out members with no profile. */
export async function readCandidates(ctx: AppContext, viewer: Viewer, ids: string[]): Promise<Candidate[]> {
  if (ids.length === 0) return [];
  const { places } = viewer.market;
  const rows = (await candidatesQuery(ctx.db).execute({ ids })).map(({ row }) => row);
  await learnPlacesOf(ctx, places, rows);
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return ids.flatMap((id) => {
    const row = rowsById.get(id);
    if (!row) return [];
    const { firstName, lastInitial, status, takesPart } = row;
    const home = Object.assign(row, places.ofSuburb(row.suburbId));
    return Object.assign(pairWith(viewer, toPlan(places, row)), {
      owner: { id, firstName, lastInitial },
      status,
      takesPart,
      home,
    });
  });
}

export function toMatch(ctx: AppContext, { id, plan: me }: Viewer, candidate: Candidate): Match {
  const { them, tie, myParts, theirParts, myScore, theirScore } = candidate;
  const property = toPublicProperty(ctx, candidate.home, id);
  const mine = ownDirection(me.ownedProperty, me.wantedHome);
  const theirs = ownDirection(them.ownedProperty, them.wantedHome);
  const { types, bedsMin, bedsMax } = them.wantedHome;
  return {
    locked: false,
    id: matchIdOf(id, them.id),
    score: myScore,
    twoWay: isTwoWay(myScore, theirScore),
    status: tie.hidden ? 'hidden' : tie.conversationId ? 'connected' : 'suggested',
    iConnected: tie.iConnected,
    theyConnected: tie.theyConnected,
    conversationId: tie.conversationId,
    owner: candidate.owner,
    property,
    inMyAreas: myParts.area.points > 0,
    direction: moveDirection(me.ownedProperty, them.ownedProperty),
    why: myParts,
    fitForThem: fitForThem(theirParts),
    theyWant: { types: [...types], bedsMin, bedsMax },
    moves: { mine, theirs, areOpposite: areOppositeMoves(mine, theirs) },
    moneyGap: moneyGap(me.ownedProperty.estValueAud, property.valueBand),
  };
}

export function toLockedMatch({ score, twoWay, status, inMyAreas, direction, property }: Match): LockedMatch {
  const { type, beds, baths, cars, valueBand } = property;
  return {
    locked: true,
    score,
    twoWay,
    status,
    inMyAreas,
    direction,
    property: { type, beds, baths, cars, valueBand },
  };
}
