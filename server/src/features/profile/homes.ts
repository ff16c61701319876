import {
  unpackFeatures,
  valueBandOf,
  type HomeFacts,
  type PackedFeatures,
  type PublicProperty,
} from '@movematch/domain';
import { eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { perDb } from '../../db/database';
import { jsonRow } from '../../db/jsonRow';
import { linkPhoto, type Signer } from './photoLinks';
import { photos, profiles, suburbs } from './tables';

/** A home as it is stored, with its suburb joined and its photos' ids in order. */
export interface HomeRow extends HomeFacts, PackedFeatures {
  propertyId: string;
  lat: number;
  lng: number;
  estValueAud: number;
  description: string;
  strataQuarterlyAud: number | null;
  photoIds: string[];
}

/** What is shown of a home, beyond its suburb and the facts that are scored. */
export const homeDetailColumns = {
  propertyId: profiles.propertyId,
  baths: profiles.baths,
  cars: profiles.cars,
  landSqm: profiles.landSqm,
  description: profiles.description,
  featuresPresent: profiles.featuresPresent,
  featuresAbsent: profiles.featuresAbsent,
  strataQuarterlyAud: profiles.strataQuarterlyAud,
  photoIds: sql<string[]>`array(
    select ${photos.id}::text from ${photos} where ${photos.userId} = ${profiles.userId} order by ${photos.position}
  )`,
};

/** Selects a `HomeRow` from profiles joined to suburbs. */
export const homeColumns = {
  ...homeDetailColumns,
  type: profiles.type,
  suburb: suburbs.name,
  state: suburbs.state,
  postcode: suburbs.postcode,
  lat: suburbs.lat,
  lng: suburbs.lng,
  beds: profiles.beds,
  estValueAud: profiles.estValueAud,
};

/** Names each field, so that nothing private rides along from a wider row. Photos need a viewer to address them to. */
export function toPublicProperty(signer: Signer, row: HomeRow, viewerId: string | undefined): PublicProperty {
  return {
    id: row.propertyId,
    type: row.type,
    suburb: row.suburb,
    state: row.state,
    postcode: row.postcode,
    lat: row.lat,
    lng: row.lng,
    beds: row.beds,
    baths: row.baths,
    cars: row.cars,
    landSqm: row.landSqm,
    valueBand: valueBandOf(row.estValueAud),
    description: row.description,
    features: unpackFeatures(row),
    strataQuarterlyAud: row.strataQuarterlyAud,
    photos: viewerId ? row.photoIds.map((id) => linkPhoto(signer, id, viewerId)) : [],
  };
}

const homesQuery = perDb((db) =>
  db
    .select(jsonRow({ userId: profiles.userId, ...homeColumns }))
    .from(profiles)
    .innerJoin(suburbs, eq(suburbs.id, profiles.suburbId))
    .where(sql`${profiles.userId} = any(${sql.placeholder('memberIds')}::uuid[])`)
    .prepare('public-homes'),
);

/** By member id, leaving out members with no profile. Whether the caller may see them is for the caller to check. */
export async function loadPublicHomes(
  ctx: AppContext,
  memberIds: string[],
  viewerId?: string,
): Promise<Map<string, PublicProperty>> {
  if (memberIds.length === 0) return new Map();
  const rows = await homesQuery(ctx.db).execute({ memberIds });
  return new Map(rows.map(({ row }) => [row.userId, toPublicProperty(ctx, row, viewerId)]));
}
