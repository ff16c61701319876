import {
  AREA_RADIUS_KM,
  fromDayNumber,
  MAX_AMOUNT_AUD,
  MAX_ROOMS,
  MAX_TIMEFRAME_MONTHS,
  MAX_WANTED_AREAS,
  plusMonths,
  PROPERTY_TYPES,
  SUGGESTED_SCORE,
  wantsOnlyLand,
  type Widening,
} from '@movematch/domain';
import { distanceKm, findSuburb } from '@movematch/domain/suburbs';
import type { Place } from './market/places';
import { Scan } from './market/scan';
import { slotsToSkip } from './search';
import type { Viewer } from './viewer';

/** Changes of one kind in steps, the mildest first. Each step lists alternatives, all valid to save. */
export type Ladder = Widening[][];

const FURTHEST_AREA_KM = 100;
const AREAS_CONSIDERED = 12;
const BUDGET_ROUNDING_AUD = 10_000;

/** How many homes in each place outside my areas would be suggested if it were inside them. */
function homesJustOutside(viewer: Viewer): Map<Place, number> {
  const { market, plan, today } = viewer;
  const scan = new Scan(market, plan, today, FURTHEST_AREA_KM);
  const skipped = slotsToSkip(viewer);
  const tally = new Int32Array(market.places.size);
  for (const stretch of scan.stretches(SUGGESTED_SCORE, true, () => true)) {
    scan.visit(stretch, SUGGESTED_SCORE, ({ columns }, row) => {
      if (!skipped.has(columns.slot[row])) (tally[columns.place[row] as number] as number)++;
    });
  }
  const inside = market.places.mask(plan.wantedAreas, AREA_RADIUS_KM);
  const homes = new Map<Place, number>();
  for (const [ordinal, count] of tally.entries())
    if (count > 0 && !inside[ordinal]) homes.set(market.places.at(ordinal), count);
  return homes;
}

/** Of the closest suburbs that have such homes, the one whose own 10 km takes in the most. */
function areas(viewer: Viewer): Ladder {
  const { wantedAreas } = viewer.plan;
  // A suburb picked for its homes would tell an unverified member where one of them is.
  if (viewer.standing !== 'matching' || wantedAreas.length >= MAX_WANTED_AREAS) return [];
  const homes = homesJustOutside(viewer);
  const reachOf = (area: Place): number =>
    viewer.market.places.within(area, AREA_RADIUS_KM).reduce((sum, place) => sum + (homes.get(place) ?? 0), 0);
  const [best] = [...homes.keys()]
    .map((area) => ({ area, km: Math.min(...wantedAreas.map((mine) => distanceKm(mine, area))) }))
    .sort((a, b) => a.km - b.km)
    .slice(0, AREAS_CONSIDERED)
    .filter(({ area }) => findSuburb(area))
    .map(({ area }) => ({ area, reach: reachOf(area) }))
    .sort((a, b) => b.reach - a.reach);
  return best ? [[{ kind: 'addArea', area: best.area }]] : [];
}

/** Land and a home are different searches, so neither is offered to someone who wants the other. */
function types({ plan: { wantedHome } }: Viewer): Ladder {
  if (wantsOnlyLand(wantedHome.types)) return [];
  const others = PROPERTY_TYPES.filter((type) => type !== 'land' && !wantedHome.types.includes(type));
  return [others.map((type) => ({ kind: 'addType', type }))];
}

function bedrooms({ plan: { wantedHome } }: Viewer): Ladder {
  const { bedsMin, bedsMax } = wantedHome;
  if (wantsOnlyLand(wantedHome.types)) return [];
  const fewer: Widening[] = bedsMin > 1 ? [{ kind: 'widenBeds', bedsMin: bedsMin - 1, bedsMax }] : [];
  const more: Widening[] = bedsMax < MAX_ROOMS ? [{ kind: 'widenBeds', bedsMin, bedsMax: bedsMax + 1 }] : [];
  return [[...fewer, ...more]];
}

function budgets({ plan: { wantedHome } }: Viewer): Ladder {
  return [110, 125]
    .map((percent) => Math.ceil((wantedHome.priceMaxAud * percent) / 100 / BUDGET_ROUNDING_AUD) * BUDGET_ROUNDING_AUD)
    .filter((priceMaxAud) => priceMaxAud <= MAX_AMOUNT_AUD)
    .map((priceMaxAud) => [{ kind: 'raiseBudget', priceMaxAud }]);
}

function timeframes({ plan: { timeframe }, today }: Viewer): Ladder {
  // Tomorrow, so that a suggestion read before midnight can still be saved after it.
  const soonest = fromDayNumber(today.latest + 1);
  return [2, 6, 12].map((months) => {
    const sooner = plusMonths(timeframe.earliest, -months);
    const later = { ...timeframe, latest: plusMonths(timeframe.latest, months) };
    const earlier = { ...timeframe, earliest: sooner < soonest ? soonest : sooner };
    return [later, ...(earlier.earliest < timeframe.earliest ? [earlier] : [])]
      .filter(({ earliest, latest }) => latest <= plusMonths(earliest, MAX_TIMEFRAME_MONTHS))
      .map((dates) => ({ kind: 'extendTimeframe', ...dates }));
  });
}

export const LADDERS: ((viewer: Viewer) => Ladder)[] = [areas, timeframes, types, bedrooms, budgets];
