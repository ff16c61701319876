import { offerHomeSchema, type HomeSummary } from '@movematch/domain';
import { eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { perDb } from '../../db/database';
import { jsonRow } from '../../db/jsonRow';
import type { Work } from '../../db/transaction';
import { announceMemberChanged } from '../../realtime/announce';
import { homeColumns, toPublicProperty } from './homes';
import { destroyPhotos } from './photos';
import { readProfile } from './read';
import { homes, profiles, suburbs } from './tables';

const summariesQuery = perDb((db) =>
  db
    .select(
      jsonRow({
        ...homeColumns,
        homeState: profiles.homeState,
        ownerId: homes.ownerId,
        hasMovedOut: sql<boolean>`${homes.movedOutAt} is not null`,
        lastFacts: homes.lastFacts,
      }),
    )
    .from(homes)
    .leftJoin(profiles, eq(profiles.propertyId, homes.id))
    .leftJoin(suburbs, eq(suburbs.id, profiles.suburbId))
    .where(sql`${homes.id} = any(${sql.placeholder('homeIds')}::uuid[])`)
    .prepare('home-summaries'),
);

/** By home id, former homes included. Thumbnails need a viewer. Whether they may see the homes is for the caller to check. */
export async function loadHomeSummaries(
  ctx: AppContext,
  homeIds: (string | null | undefined)[],
  viewerId?: string,
): Promise<Map<string | null, HomeSummary>> {
  const wanted = [...new Set(homeIds)].filter(Boolean);
  const rows = wanted.length === 0 ? [] : await summariesQuery(ctx.db).execute({ homeIds: wanted });
  const summaries = rows.map(({ row }): HomeSummary => {
    const { ownerId, hasMovedOut, lastFacts, homeState } = row;
    if (lastFacts) return { ...lastFacts, ownerId, hasMovedOut, homeState: 'sold', thumbUrl: null };
    const home = toPublicProperty(ctx, { ...row, photoIds: row.photoIds.slice(0, 1) }, viewerId);
    return { ...home, ownerId, hasMovedOut, homeState, thumbUrl: home.photos[0]?.thumbUrl ?? null };
  });
  return new Map(summaries.map((summary) => [summary.id, summary]));
}

/** Leaves the member with no profile, so that the next one they save is of a new home. */
export async function retireHome(work: Work, ownerId: string): Promise<void> {
  const lastFacts = offerHomeSchema.parse((await readProfile(work, ownerId))?.ownedProperty);
  await work.db.update(homes).set({ lastFacts }).where(eq(homes.id, lastFacts.id));
  await work.db.delete(profiles).where(eq(profiles.userId, ownerId));
  await announceMemberChanged(work, ownerId);
  await destroyPhotos(work, ownerId);
}
