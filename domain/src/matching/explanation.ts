import { z } from 'zod';
import { distanceKm, type Point } from '../suburbs/distance';
import { dayNumber, fromDayNumber } from '../values/dates';
import type { MovePlan, NamedPoint } from './plan';
import {
  areaPoints,
  bedsOutside,
  financePoints,
  homePoints,
  isFinanceDecided,
  isOverBudget,
  isUnderBudget,
  isWithinArea,
  SUGGESTED_SCORE,
  timePoints,
} from './score';

/** The four parts of my score for their home, with what missed. */
export const scorePartsSchema = z.object({
  home: z.object({
    points: z.number(),
    isTypeWanted: z.boolean(),
    /** Bedrooms above (positive) or below (negative) my range. */
    bedsOutside: z.number(),
    /** Against my price range with its 10% leeway. By how much would give away the exact value. */
    price: z.enum(['under', 'within', 'over']),
  }),
  area: z.object({
    points: z.number(),
    /** The closest of my areas. */
    suburb: z.string(),
    /** Rounded up to 100 m, so that a home outside my areas never reads as 10 km. */
    distanceKm: z.number(),
  }),
  time: z.object({
    points: z.number(),
    shared: z.object({ from: z.string(), to: z.string(), days: z.number() }).nullable(),
  }),
  finance: z.object({ points: z.number(), iHaveDecided: z.boolean(), theyHaveDecided: z.boolean() }),
});
export type ScoreParts = z.infer<typeof scorePartsSchema>;

function explainHome({ wantedHome: wanted }: MovePlan, { ownedProperty: home }: MovePlan): ScoreParts['home'] {
  const isTypeWanted = wanted.types.includes(home.type);
  const beds = bedsOutside(home, wanted.bedsMin, wanted.bedsMax);
  const isUnder = isUnderBudget(home.estValueAud, wanted.priceMinAud);
  const price = isUnder ? 'under' : isOverBudget(home.estValueAud, wanted.priceMaxAud) ? 'over' : 'within';
  return { points: homePoints(isTypeWanted, beds === 0 && price === 'within'), isTypeWanted, bedsOutside: beds, price };
}

function explainArea(areas: readonly NamedPoint[], home: Point): ScoreParts['area'] {
  const { suburb, km } = areas
    .map((area) => ({ suburb: area.suburb, km: distanceKm(area, home) }))
    .reduce((closest, area) => (area.km < closest.km ? area : closest));
  return { points: areaPoints(isWithinArea(km)), suburb, distanceKm: Math.ceil(km * 10) / 10 };
}

function explainTime(mine: MovePlan['timeframe'], theirs: MovePlan['timeframe']): ScoreParts['time'] {
  const [myFirst, myLast] = [dayNumber(mine.earliest), dayNumber(mine.latest)];
  const [theirFirst, theirLast] = [dayNumber(theirs.earliest), dayNumber(theirs.latest)];
  const [first, last] = [Math.max(myFirst, theirFirst), Math.min(myLast, theirLast)];
  return {
    points: timePoints(myFirst, myLast, theirFirst, theirLast),
    shared: first <= last ? { from: fromDayNumber(first), to: fromDayNumber(last), days: last - first + 1 } : null,
  };
}

export function scoreParts(mine: MovePlan, theirs: MovePlan): ScoreParts {
  const iHaveDecided = isFinanceDecided(mine.finance.mode);
  const theyHaveDecided = isFinanceDecided(theirs.finance.mode);
  return {
    home: explainHome(mine, theirs),
    area: explainArea(mine.wantedAreas, theirs.ownedProperty),
    time: explainTime(mine.timeframe, theirs.timeframe),
    finance: { points: financePoints(iHaveDecided && theyHaveDecided), iHaveDecided, theyHaveDecided },
  };
}

export function totalOf({ home, area, time, finance }: ScoreParts): number {
  return home.points + area.points + time.points + finance.points;
}

/** How my home suits them. It has no number, since their score would spell out their budget and areas. */
export const fitForThemSchema = z.object({
  /** `weak` means that my home is not among their suggestions. */
  level: z.enum(['strong', 'fair', 'weak']),
  isTypeWanted: z.boolean(),
  /** My bedrooms above (positive) or below (negative) their range. */
  bedsOutside: z.number(),
});
type FitForThem = z.infer<typeof fitForThemSchema>;

const STRONG_SCORE = 80;

export function fitForThem(theirParts: ScoreParts): FitForThem {
  const score = totalOf(theirParts);
  const level = score >= STRONG_SCORE ? 'strong' : score >= SUGGESTED_SCORE ? 'fair' : 'weak';
  return { level, isTypeWanted: theirParts.home.isTypeWanted, bedsOutside: theirParts.home.bedsOutside };
}
