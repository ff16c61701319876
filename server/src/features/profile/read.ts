import { todayIn, type CalendarDate, type Profile, type WantedArea } from '@movematch/domain';
import { eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { homeColumns, toPublicProperty } from './homes';
import { profiles, suburbs } from './tables';

const wantedAreas = sql<WantedArea[]>`(
  select coalesce(json_agg(json_build_object(
    'id', area.id::text, 'suburb', area.name, 'state', area.state, 'postcode', area.postcode, 'lat', area.lat, 'lng', area.lng
  ) order by array_position(${profiles.areaSuburbIds}, area.id)), '[]')
  from ${suburbs} area where area.id = any(${profiles.areaSuburbIds})
)`;

/** A member's own profile, private fields included, or null before it is first saved. */
export async function readProfile(ctx: AppContext, userId: string): Promise<Profile | null> {
  const [row] = await ctx.db
    .select({
      home: homeColumns,
      wantedHome: {
        types: profiles.wantedTypes,
        bedsMin: profiles.bedsMin,
        bedsMax: profiles.bedsMax,
        priceMinAud: profiles.priceMinAud,
        priceMaxAud: profiles.priceMaxAud,
        mustHaves: profiles.mustHaves,
      },
      wantedAreas,
      timeframe: { earliest: profiles.earliest, latest: profiles.latest },
      finance: { mode: profiles.financeMode },
      updatedAt: profiles.updatedAt,
    })
    .from(profiles)
    .innerJoin(suburbs, eq(suburbs.id, profiles.suburbId))
    .where(eq(profiles.userId, userId));
  if (!row) return null;

  const { home, updatedAt, ...plans } = row;
  const ownOnly = { userId, estValueAud: home.estValueAud, updatedAt: updatedAt.toISOString() };
  return { ownedProperty: { ...toPublicProperty(ctx, home, userId), ...ownOnly }, ...plans };
}

/** Today in the state of the member's home, or in Sydney until they have said where that is. */
export async function memberToday(ctx: AppContext, userId: string): Promise<CalendarDate> {
  const [home] = await ctx.db
    .select({ state: suburbs.state })
    .from(profiles)
    .innerJoin(suburbs, eq(suburbs.id, profiles.suburbId))
    .where(eq(profiles.userId, userId));
  return todayIn(home?.state ?? 'NSW', ctx.clock.now());
}
