import { placeLabel, type Place, type Profile } from '@movematch/domain';
import { findSuburb } from '@movematch/domain/suburbs';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { transact } from '../../db/transaction';
import { suburbs } from './tables';

export type SuburbRow = Omit<typeof suburbs.$inferSelect, 'id'>;

const labelOf = ({ name, state, postcode }: SuburbRow): string => placeLabel({ suburb: name, state, postcode });

/** Looks in the bundled file, then in the member's saved profile, whose suburbs may since have left that file. */
export function resolvePlace(place: Place, saved: Profile | null): SuburbRow | undefined {
  const bundled = findSuburb(place);
  if (bundled) return bundled;
  const savedPlaces = saved ? [saved.ownedProperty, ...saved.wantedAreas] : [];
  const kept = savedPlaces.find((other) => placeLabel(other).toLowerCase() === placeLabel(place).toLowerCase());
  return kept && { name: kept.suburb, state: kept.state, postcode: kept.postcode, lat: kept.lat, lng: kept.lng };
}

/** One parameter for the whole column, so that the statement is the same for one suburb as for all of them. */
function columnOf(rows: readonly SuburbRow[], key: keyof SuburbRow): SQL {
  const type = key === 'lat' || key === 'lng' ? 'float8' : 'text';
  return sql`${sql.param(rows.map((row) => row[key]))}::${sql.raw(type)}[]`;
}

async function storedIds(ctx: AppContext, rows: readonly SuburbRow[]): Promise<Map<string, number>> {
  const keys = sql`unnest(${columnOf(rows, 'name')}, ${columnOf(rows, 'state')}, ${columnOf(rows, 'postcode')})`;
  const stored = await ctx.db
    .select()
    .from(suburbs)
    .where(sql`(${suburbs.name}, ${suburbs.state}, ${suburbs.postcode}) in (select * from ${keys})`);
  return new Map(stored.map((row) => [labelOf(row), row.id]));
}

/** The ids of these suburbs, in the order given. Only new ones are inserted, which keeps ids small and dense. */
export async function storeSuburbs(ctx: AppContext, rows: readonly SuburbRow[]): Promise<number[]> {
  let ids = await storedIds(ctx, rows);
  const missing = rows.filter((row) => !ids.has(labelOf(row)));
  if (missing.length > 0) {
    const columns = (['name', 'state', 'postcode', 'lat', 'lng'] as const).map((key) => columnOf(missing, key));
    // Sorted, so that two members saving the same new suburbs wait for each other and cannot deadlock.
    await ctx.db.execute(sql`
      insert into ${suburbs} (name, state, postcode, lat, lng)
      select distinct * from unnest(${sql.join(columns, sql`, `)}) order by 1, 2, 3
      on conflict do nothing`);
    ids = await storedIds(ctx, rows);
  }
  return rows.map((row) => ids.get(labelOf(row)) as number);
}

/** Moves stored centres to where the bundled file now has them. A suburb that has left the file keeps its last centre. */
export async function followSuburbFile(ctx: AppContext): Promise<void> {
  const stored = await ctx.db.select().from(suburbs);
  const moved = stored.flatMap((row) => {
    const { lat, lng } = findSuburb({ ...row, suburb: row.name }) ?? row;
    return lat === row.lat && lng === row.lng ? [] : [{ id: row.id, lat, lng }];
  });
  if (moved.length === 0) return;
  await transact(ctx, async (work) => {
    const centres = sql`json_to_recordset(${JSON.stringify(moved)}::text::json) as moved(id int, lat float8, lng float8)`;
    await work.db
      .update(suburbs)
      .set({ lat: sql`moved.lat`, lng: sql`moved.lng` })
      .from(centres)
      .where(eq(suburbs.id, sql`moved.id`));
    // Servers that are already running hold the old centres in their match indexes.
    await work.bus.publishOnCommit(work, 'gap', {});
  });
}
