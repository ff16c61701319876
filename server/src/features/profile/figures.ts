import {
  DAY_MS,
  MAX_NEW_FIGURES,
  NEW_FIGURE_DAYS,
  placeLabel,
  roundedRange,
  type DataExport,
  type PriceRange,
} from '@movematch/domain';
import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { Refusal } from '../../errors';
import { scaled, tooMany } from '../../security/limits';
import type { MemberWork } from '../accounts';
import { heldFigures, homes, suburbs, type profiles } from './tables';

type Stored = typeof profiles.$inferSelect;
type Figures = PriceRange & Pick<Stored, 'estValueAud' | 'suburbId'>;
type Held = typeof heldFigures.$inferSelect;

const LIMITED = [
  { figure: 'estimate', column: 'estValueAud', field: 'ownedProperty.estValueAud', what: 'new estimates' },
  { figure: 'suburb', column: 'suburbId', field: 'ownedProperty.suburb', what: 'new suburbs for your home' },
] as const;

/** How long until this figure can take another new value: 0 or less if it can now. */
function waitMs({ clock, config }: AppContext, held: Held[]): number {
  const newestFirst = held.flatMap(({ changedAt }) => changedAt?.getTime() ?? []).sort((a, b) => b - a);
  const oldestCounted = newestFirst[scaled(config, MAX_NEW_FIGURES) - 1];
  return oldestCounted === undefined ? 0 : oldestCounted + NEW_FIGURE_DAYS * DAY_MS - clock.now().getTime();
}

function tooManyNew({ field, what }: (typeof LIMITED)[number], ms: number): Refusal {
  const { code, message, details } = tooMany(`${what} in ${NEW_FIGURE_DAYS} days`, ms).body;
  const advice = `${message} You can go back to an earlier one now.`;
  return new Refusal(code, advice, { details, fields: { [field]: advice } });
}

/** Counts each value that the member has not held before, and refuses one too many. */
async function holdFigures(work: MemberWork, next: Figures, isFirstProfile: boolean, stored?: Stored): Promise<void> {
  const held = await work.db.select().from(heldFigures).where(eq(heldFigures.userId, work.me.id));
  const rows = LIMITED.flatMap((limited) => {
    const { figure, column } = limited;
    const earlier = held.filter((row) => row.figure === figure);
    const row = (value: number, changedAt: Date | null): Held => ({ userId: work.me.id, figure, value, changedAt });
    const current = stored ? [row(stored[column], null)] : [];
    if ([...earlier, ...current].some(({ value }) => value === next[column])) return current;
    const wait = waitMs(work, earlier);
    if (wait > 0) throw tooManyNew(limited, wait);
    return [...current, row(next[column], isFirstProfile ? null : work.clock.now())];
  });
  if (rows.length > 0) await work.db.insert(heldFigures).values(rows).onConflictDoNothing();
}

/**
 * Applies the rules that stop a member from homing in on another's figures by editing their own, and returns the
 * columns to save. Held figures outlive the profile, so starting a new move is no way round them.
 */
export async function guardFigures(work: MemberWork, next: Figures, stored?: Stored): Promise<Partial<Stored>> {
  const differs = (...columns: (keyof Figures)[]): boolean => columns.some((name) => next[name] !== stored?.[name]);
  if (work.me.verificationStatus !== 'verified')
    return stored && differs('estValueAud', 'priceMinAud', 'priceMaxAud')
      ? { unverifiedEdits: stored.unverifiedEdits + 1 }
      : {};
  if (!differs('estValueAud', 'suburbId')) return roundedRange(next, stored);

  const isFirstProfile = !stored && (await work.db.$count(homes, eq(homes.ownerId, work.me.id))) === 0;
  await holdFigures(work, next, isFirstProfile, stored);
  return isFirstProfile ? {} : roundedRange(next, stored);
}

export async function exportHeldFigures({ db }: AppContext, memberId: string): Promise<DataExport['heldFigures']> {
  const rows = await db
    .select()
    .from(heldFigures)
    .leftJoin(suburbs, and(eq(heldFigures.figure, 'suburb'), eq(suburbs.id, heldFigures.value)))
    .where(eq(heldFigures.userId, memberId))
    .orderBy(heldFigures.figure, heldFigures.changedAt);
  return rows.map(({ held_figures: { figure, value, changedAt }, suburbs: suburb }) => ({
    figure,
    value: suburb ? placeLabel({ ...suburb, suburb: suburb.name }) : value,
    changedAt: changedAt?.toISOString() ?? null,
  }));
}
