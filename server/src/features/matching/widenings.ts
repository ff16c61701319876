import {
  fromDayNumber,
  MAX_AMOUNT_AUD,
  MAX_ROOMS,
  MAX_TIMEFRAME_MONTHS,
  MAX_WANTED_AREAS,
  plusMonths,
  PRICE_STEP_AUD,
  PROPERTY_TYPES,
  wantsOnlyLand,
  type Widening,
} from '@movematch/domain';
import { distanceKm, findSuburb } from '@movematch/domain/suburbs';
import type { Place } from '../market';
import type { Viewer } from './viewer';

/** Changes of one kind in steps, the mildest first. Each step lists alternatives, all valid to save. */
export type Ladder = Widening[][];

const FURTHEST_AREA_KM = 100;
const AREAS_CONSIDERED = 12;

/** The suburbs within reach that are outside my areas, the closest first. */
function placesJustOutside({ outlook: { market, masks }, plan: { wantedAreas } }: Viewer): Place[] {
  const withinReach = new Set(wantedAreas.flatMap((area) => market.places.within(area, FURTHEST_AREA_KM)));
  return [...withinReach]
    .filter(({ ordinal }) => !masks.inMyAreas[ordinal])
    .map((place) => ({ place, km: Math.min(...wantedAreas.map((mine) => distanceKm(mine, place))) }))
    .sort((a, b) => a.km - b.km)
    .map(({ place }) => place);
}

/** The closest suburbs with a home that would fit me if they were in my areas. */
function areas(viewer: Viewer): Ladder {
  // A suburb picked for its homes would tell an unverified member where one of them is.
  if (viewer.standing !== 'matching' || viewer.plan.wantedAreas.length >= MAX_WANTED_AREAS) return [];
  const { market, me, today } = viewer.outlook;
  const closest: Widening[] = [];
  for (const area of placesJustOutside(viewer)) {
    const hasFit = market.sellers.fitting(me, today, [area.ordinal]).some(({ slot }) => !viewer.unwanted.has(slot));
    if (hasFit && findSuburb(area)) closest.push({ kind: 'addArea', area });
    if (closest.length === AREAS_CONSIDERED) break;
  }
  return [closest];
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
    .map((percent) => Math.ceil((wantedHome.priceMaxAud * percent) / 100 / PRICE_STEP_AUD) * PRICE_STEP_AUD)
    .filter((priceMaxAud) => priceMaxAud <= MAX_AMOUNT_AUD)
    .map((priceMaxAud) => [{ kind: 'raiseBudget', priceMaxAud }]);
}

function timeframes({ plan: { timeframe }, outlook: { today } }: Viewer): Ladder {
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
