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
import type { Viewer } from './viewer';

/** Changes of one kind in steps, the mildest first. Each step lists alternatives, all valid to save. */
export type Ladder = Widening[][];

const FURTHEST_AREA_KM = 100;
const AREAS_CONSIDERED = 12;

/** The places outside my areas with a home that would fit me if they were inside. */
function placesJustOutside({ outlook, plan, unwanted }: Viewer): Set<number> {
  const { market, me, today, masks } = outlook;
  const withinReach = plan.wantedAreas.flatMap((area) => market.places.within(area, FURTHEST_AREA_KM));
  const outside = [...new Set(withinReach)].map(({ ordinal }) => ordinal).filter((place) => !masks.inMyAreas[place]);
  const homes = market.sellers.fitting(me, today, outside).filter(({ slot }) => !unwanted.has(slot));
  return new Set(homes.map(({ place }) => place));
}

/** The closest suburbs that have such homes. */
function areas(viewer: Viewer): Ladder {
  const { wantedAreas } = viewer.plan;
  // A suburb picked for its homes would tell an unverified member where one of them is.
  if (viewer.standing !== 'matching' || wantedAreas.length >= MAX_WANTED_AREAS) return [];
  const closest = [...placesJustOutside(viewer)]
    .map((ordinal) => viewer.outlook.market.places.at(ordinal))
    .map((area) => ({ area, km: Math.min(...wantedAreas.map((mine) => distanceKm(mine, area))) }))
    .sort((a, b) => a.km - b.km)
    .slice(0, AREAS_CONSIDERED)
    .filter(({ area }) => findSuburb(area));
  return [closest.map(({ area }) => ({ kind: 'addArea', area }))];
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
