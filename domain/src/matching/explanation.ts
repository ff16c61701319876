import { z } from 'zod';
import { wantsOnlyLand } from '../profile/homes';
import { distanceKm, type Point } from '../suburbs/distance';
import { dayNumber } from '../values/dates';
import { valueBandOf } from '../values/money';
import type { MovePlan, NamedPoint } from './plan';
import {
  areaPoints,
  bedsOutside,
  financePoints,
  highestValueFor,
  homePoints,
  isFinanceDecided,
  isWithinArea,
  lowestValueFor,
  sharedDays,
  SUGGESTED_SCORE,
  timePoints,
} from './score';

/** The four parts of my score for their home, with what missed. */
export const scorePartsSchema = z.object({
  home: z.object({
    points: z.number(),
    isTypeWanted: z.boolean(),
    /** Bedrooms above (positive) or below (negative) my range. 0 when I want only land. */
    bedsOutside: z.number(),
    /** Against my price range with its 10% leeway. By how much would give away the exact value. */
    price: z.enum(['under', 'within', 'over']),
    /** Within only thanks to the leeway, as far as its band shows: the band reaches above my top price. */
    mayBeAboveTopPrice: z.boolean(),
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
    /** Whose timeframe is the shorter, which the shared days are a share of. */
    measuredAgainst: z.enum(['mine', 'theirs']),
  }),
  finance: z.object({ points: z.number(), iHaveDecided: z.boolean(), theyHaveDecided: z.boolean() }),
});
export type ScoreParts = z.infer<typeof scorePartsSchema>;

function explainHome({ wantedHome: wanted }: MovePlan, { ownedProperty: home }: MovePlan): ScoreParts['home'] {
  const isTypeWanted = wanted.types.includes(home.type);
  const beds = wantsOnlyLand(wanted.types) ? 0 : bedsOutside(home, wanted.bedsMin, wanted.bedsMax);
  const isUnder = home.estValueAud < lowestValueFor(wanted.priceMinAud);
  const price = isUnder ? 'under' : home.estValueAud > highestValueFor(wanted.priceMaxAud) ? 'over' : 'within';
  return {
    points: homePoints(isTypeWanted, beds === 0 && price === 'within'),
    isTypeWanted,
    bedsOutside: beds,
    price,
    mayBeAboveTopPrice: price === 'within' && valueBandOf(home.estValueAud).maxAud > wanted.priceMaxAud,
  };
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
  const days = sharedDays(myFirst, myLast, theirFirst, theirLast);
  const from = myFirst > theirFirst ? mine.earliest : theirs.earliest;
  const to = myLast < theirLast ? mine.latest : theirs.latest;
  return {
    points: timePoints(myFirst, myLast, theirFirst, theirLast),
    shared: days > 0 ? { from, to, days } : null,
    measuredAgainst: myLast - myFirst <= theirLast - theirFirst ? 'mine' : 'theirs',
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

/** What a home must meet to fit. */
export const FIT_TESTS = ['type', 'beds', 'price', 'area', 'dates'] as const;
export type FitTest = (typeof FIT_TESTS)[number];

function missesOf({ home, area, time }: ScoreParts): FitTest[] {
  const isMet: Record<FitTest, boolean> = {
    type: home.isTypeWanted,
    beds: home.bedsOutside === 0,
    price: home.price === 'within',
    area: area.points > 0,
    dates: time.shared !== null,
  };
  return FIT_TESTS.filter((test) => !isMet[test]);
}

/** How my home suits them. It says what misses and never by how much, which would spell out their budget and areas. */
export const fitForThemSchema = z.object({
  /** With no miss, one miss, or more. */
  level: z.enum(['strong', 'fair', 'weak']),
  misses: z.array(z.enum(FIT_TESTS)),
  isTypeWanted: z.boolean(),
  /** My bedrooms above (positive) or below (negative) their range. 0 when they want only land. */
  bedsOutside: z.number(),
  /** Whether my home scores enough to be on their list. */
  isSuggested: z.boolean(),
});
type FitForThem = z.infer<typeof fitForThemSchema>;

export function fitForThem(theirParts: ScoreParts): FitForThem {
  const misses = missesOf(theirParts);
  return {
    level: misses.length === 0 ? 'strong' : misses.length === 1 ? 'fair' : 'weak',
    misses,
    isTypeWanted: theirParts.home.isTypeWanted,
    bedsOutside: theirParts.home.bedsOutside,
    isSuggested: totalOf(theirParts) >= SUGGESTED_SCORE,
  };
}
