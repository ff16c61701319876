import { isDeepStrictEqual } from 'node:util';
import {
  fieldErrors,
  homeSchemasAfter,
  packFeatures,
  placeLabel,
  timeframeSchemaOn,
  todayIn,
  type FinanceMode,
  type Profile,
  type User,
  type ValidProfileInput,
} from '@movematch/domain';
import { and, eq, ne } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context';
import type { Work } from '../../db/transaction';
import { invalid, theRow } from '../../errors';
import { markPaused, readUser, transactAs } from '../accounts';
import { announceChange, announceWithdrawal } from './changes';
import { guardFigures } from './figures';
import { refuseIfMovedOut } from './progress';
import { readProfile } from './read';
import { resolvePlace, storeSuburbs, type SuburbRow } from './suburbs';
import { homes, profiles } from './tables';

/** Runs in the transaction that changes a member's finance mode, holding their lock. */
export type FinanceFollower = (work: Work, memberId: string, mode: FinanceMode) => Promise<void>;

/** Applies the rules that need the clock, the saved profile or the suburb file. Returns the home's suburb, then the wanted ones. */
function checkInContext(ctx: AppContext, input: ValidProfileInput, saved: Profile | null): SuburbRow[] {
  const today = todayIn(input.ownedProperty.state, ctx.clock.now());
  const rules = { ...homeSchemasAfter(saved ?? undefined), timeframe: timeframeSchemaOn(today, saved?.timeframe) };
  const { error } = z.object(rules).safeParse(input);
  const causes = error ? fieldErrors(error) : {};

  const found = [input.ownedProperty, ...input.wantedAreas].flatMap((place, index) => {
    const suburb = resolvePlace(place, saved);
    const field = index === 0 ? 'ownedProperty.suburb' : `wantedAreas.${index - 1}.suburb`;
    if (!suburb) causes[field] = `We can't find the suburb ${placeLabel(place)}. Check its name, state and postcode.`;
    return suburb ?? [];
  });
  if (Object.keys(causes).length > 0) throw invalid(causes);
  return found;
}

async function addHome(work: Work, ownerId: string): Promise<string> {
  return theRow(await work.db.insert(homes).values({ ownerId }).returning({ id: homes.id })).id;
}

/** Writes one row. Matches are computed when they are read, so this costs the same in a market of any size. */
export function saveProfile(
  ctx: AppContext,
  userId: string,
  input: ValidProfileInput,
  followFinance: FinanceFollower,
): Promise<Profile> {
  return transactAs(ctx, { id: userId, access: 'member' }, async (work) => {
    await refuseIfMovedOut(work, userId);
    const saved = await readProfile(work, userId);
    const places = checkInContext(work, input, saved);

    const [suburbId, ...areaIds] = await storeSuburbs(work, places);
    const { suburb, state, postcode, features, strataQuarterlyAud, ...home } = input.ownedProperty;
    const { types, ...wanted } = input.wantedHome;
    const previousMode = saved?.finance.mode ?? 'undecided';
    const entered = {
      ...home,
      ...packFeatures(home.type, features ?? saved?.ownedProperty.features ?? {}),
      ...(strataQuarterlyAud !== undefined && { strataQuarterlyAud }),
      ...wanted,
      ...input.timeframe,
      suburbId: suburbId as number,
      wantedTypes: types,
      areaSuburbIds: [...new Set(areaIds)],
      financeMode: input.finance?.mode ?? previousMode,
    };
    const [stored] = await work.db.select().from(profiles).where(eq(profiles.userId, userId));
    const row = { ...entered, ...(await guardFigures(work, entered, stored)) };
    if (saved && isDeepStrictEqual({ ...stored, ...row }, stored)) return saved;

    const change = { ...row, updatedAt: work.clock.now() };
    const propertyId = stored?.propertyId ?? (await addHome(work, userId));
    await work.db
      .insert(profiles)
      .values({ userId, propertyId, ...change })
      .onConflictDoUpdate({ target: profiles.userId, set: change });
    if (row.financeMode !== previousMode) await followFinance(work, userId, row.financeMode);
    await announceChange(work, userId);
    return (await readProfile(work, userId)) as Profile;
  });
}

/** For a caller that holds the member's lock and looks after the broker request itself. Needs a saved profile. */
export async function setFinanceMode(work: Work, userId: string, financeMode: FinanceMode): Promise<void> {
  const [changed] = await work.db
    .update(profiles)
    .set({ financeMode })
    .where(and(eq(profiles.userId, userId), ne(profiles.financeMode, financeMode)))
    .returning({ userId: profiles.userId });
  if (changed) await announceChange(work, userId);
}

export function setPaused(ctx: AppContext, userId: string, paused: boolean): Promise<User> {
  return transactAs(ctx, { id: userId, access: 'member' }, async (work) => {
    const changed = await markPaused(work, userId, paused);
    if (changed) await (paused ? announceWithdrawal(work, userId) : announceChange(work, userId));
    return readUser(work, userId);
  });
}
