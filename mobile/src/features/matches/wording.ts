import {
  dayNumber,
  formatAud,
  formatDate,
  groupDigits,
  todayIn,
  wantsOnlyLand,
  type HomeFacts,
  type Match,
  type State,
} from '@movematch/domain';
import { i18n } from '@/i18n';

const EXACT_BELOW_KM = 11;

type Dates = Record<'from' | 'to', string>;

/** For a string that is pluralised by a count and shows it with commas. */
export const counted = (count: number): { count: number; total: string } => ({ count, total: groupDigits(count) });

/** "houses, units or villas". Hermes has no list format. */
function eitherOf(words: string[]): string {
  const [others, last = ''] = [words.slice(0, -1).join(', '), words.at(-1)];
  return others ? i18n.t('matches.either', { others, last }) : last;
}

/** "5 Feb to 4 Aug 2027" */
export function datesText(from: string, to: string): string {
  if (from === to) return formatDate(to);
  const start = formatDate(from).replace(` ${to.slice(0, 4)}`, '');
  return i18n.t('matches.range', { from: start, to: formatDate(to) });
}

export function bedroomsText({ bedsMin, bedsMax }: { bedsMin: number; bedsMax: number }): string {
  return bedsMin === bedsMax
    ? i18n.t('matches.bedrooms', { count: bedsMin })
    : i18n.t('matches.bedroomRange', { from: bedsMin, to: bedsMax });
}

/** "2-bed villa, Claremont" */
export function shortTitle({ type, beds, suburb }: HomeFacts): string {
  const name = i18n.t(`common.home.type.${type}`);
  if (type === 'land' || beds === 0) return i18n.t('matches.card.withoutBeds', { type: name, suburb });
  return i18n.t('matches.card.withBeds', { beds, type: name.toLowerCase(), suburb });
}

/** Their budget and areas are theirs alone. */
export function wantsText({ theyWant }: Match): string {
  const types = eitherOf(theyWant.types.map((type) => i18n.t(`matches.widen.types.${type}`)));
  if (wantsOnlyLand(theyWant.types)) return i18n.t('matches.buyer.wants', { types });
  return i18n.t('matches.buyer.wantsRooms', { types, beds: bedroomsText(theyWant) });
}

export function strataText(quarterlyAud: number): string {
  return quarterlyAud === 0
    ? i18n.t('common.home.noStrata')
    : i18n.t('common.home.strata', { amount: formatAud(quarterlyAud) });
}

export function distanceText({ inMyAreas, why: { area } }: Match): string {
  const { suburb, distanceKm } = area;
  if (distanceKm === 0) return i18n.t('matches.card.inArea', { suburb });
  // Rounding 10.2 down would put a home inside the areas that it is just outside.
  const km = distanceKm < EXACT_BELOW_KM ? distanceKm : groupDigits(Math.round(distanceKm));
  return i18n.t(inMyAreas ? 'matches.card.nearArea' : 'matches.card.outsideAreas', { km, suburb });
}

/** The score counts both timeframes whole, but nobody can move on a day that has gone. */
export function datesAhead(shared: Dates | null, state: State, now: Date): (Dates & { days: number }) | null {
  const today = todayIn(state, now);
  if (!shared || shared.to < today) return null;
  const from = shared.from < today ? today : shared.from;
  return { from, to: shared.to, days: dayNumber(shared.to) - dayNumber(from) + 1 };
}

export function sharedDatesText(match: Match, now: Date): string {
  const shared = datesAhead(match.why.time.shared, match.property.state, now);
  return shared
    ? i18n.t('matches.card.sharedDates', { dates: datesText(shared.from, shared.to) })
    : i18n.t('matches.card.noSharedDates');
}
