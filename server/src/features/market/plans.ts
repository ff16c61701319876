import { fromDayNumber, PROPERTY_TYPES } from '@movematch/domain';
import { eq, inArray, sql, type InferColumnsDataTypes } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { perDb } from '../../db/database';
import { jsonRow } from '../../db/jsonRow';
import { users } from '../accounts/tables';
import { profiles, suburbs } from '../profile/tables';
import { typeBit, type Entry, type MemberPlan } from './entry';
import type { Places } from './places';

/** All that the index reads of a member, from profiles joined to users. */
export const planColumns = {
  id: profiles.userId,
  status: users.status,
  verificationStatus: users.verificationStatus,
  type: profiles.type,
  suburbId: profiles.suburbId,
  beds: profiles.beds,
  estValueAud: profiles.estValueAud,
  wantedTypes: profiles.wantedTypes,
  bedsMin: profiles.bedsMin,
  bedsMax: profiles.bedsMax,
  priceMinAud: profiles.priceMinAud,
  priceMaxAud: profiles.priceMaxAud,
  areaSuburbIds: profiles.areaSuburbIds,
  earliest: profiles.earliest,
  latest: profiles.latest,
  financeMode: profiles.financeMode,
  featuresPresent: profiles.featuresPresent,
  homeState: profiles.homeState,
  isLooking: profiles.isLooking,
  joinsCircles: users.joinsCircles,
};

export type PlanRow = InferColumnsDataTypes<typeof planColumns>;

export const amongMembers = sql`${profiles.userId} = any(${sql.placeholder('ids')}::uuid[])`;

const { id: suburbId, name: suburb, state, postcode, lat, lng } = suburbs;

const SUBURBS_AT_ONCE = 300;

/** Makes sure that `toPlan` knows every suburb of these rows. It seldom has anything to fetch. */
export async function learnPlacesOf(ctx: AppContext, places: Places, rows: PlanRow[]): Promise<void> {
  const unknown = new Set<number>();
  for (const row of rows) {
    if (!places.has(row.suburbId)) unknown.add(row.suburbId);
    for (const id of row.areaSuburbIds) if (!places.has(id)) unknown.add(id);
  }
  for (const ids = [...unknown]; ids.length > 0;) {
    const found = await ctx.db
      .select({ suburbId, suburb, state, postcode, lat, lng })
      .from(suburbs)
      .where(inArray(suburbId, ids.splice(-SUBURBS_AT_ONCE)));
    for (const place of found) places.add(place);
  }
}

export function toPlan(places: Places, row: PlanRow): MemberPlan {
  const { id, type, beds, estValueAud, bedsMin, bedsMax, priceMinAud, priceMaxAud, earliest, latest } = row;
  const place = places.ofSuburb(row.suburbId);
  return {
    id,
    ownedProperty: {
      type,
      beds,
      estValueAud,
      lat: place.lat,
      lng: place.lng,
      place,
      featuresPresent: row.featuresPresent,
    },
    wantedHome: { types: row.wantedTypes, bedsMin, bedsMax, priceMinAud, priceMaxAud },
    wantedAreas: row.areaSuburbIds.map((areaId) => places.ofSuburb(areaId)),
    timeframe: { earliest, latest },
    finance: { mode: row.financeMode },
    homeState: row.homeState,
    isLooking: row.isLooking,
    joinsCircles: row.joinsCircles,
  };
}

/** The index keeps only whether finance is decided, so a decided mode reads back as `cash`. */
export function toPlanRow(places: Places, id: string, entry: Entry): PlanRow {
  return {
    id,
    status: 'active',
    verificationStatus: 'verified',
    type: entry.type,
    beds: entry.beds,
    suburbId: places.at(entry.place).suburbId,
    estValueAud: entry.value,
    featuresPresent: entry.features,
    wantedTypes: PROPERTY_TYPES.filter((wanted) => entry.wantedTypes & typeBit(wanted)),
    bedsMin: entry.bedsMin,
    bedsMax: entry.bedsMax,
    priceMinAud: entry.priceMin,
    priceMaxAud: entry.priceMax,
    areaSuburbIds: entry.areas.map((area) => places.at(area).suburbId),
    earliest: fromDayNumber(entry.firstDay),
    latest: fromDayNumber(entry.lastDay),
    financeMode: entry.isFinanceDecided ? 'cash' : 'undecided',
    homeState: entry.homeState,
    isLooking: entry.isLooking,
    joinsCircles: entry.joinsCircles,
  };
}

const plansQuery = perDb((db) =>
  db
    .select(jsonRow(planColumns))
    .from(profiles)
    .innerJoin(users, eq(users.id, profiles.userId))
    .where(amongMembers)
    .prepare('match-plans'),
);

/** Members with no profile are left out. `places` learns the suburbs of the rest. */
export async function readPlanRows(ctx: AppContext, places: Places, ids: string[]): Promise<PlanRow[]> {
  if (ids.length === 0) return [];
  const rows = (await plansQuery(ctx.db).execute({ ids })).map(({ row }) => row);
  await learnPlacesOf(ctx, places, rows);
  return rows;
}
