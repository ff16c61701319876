import type { FinanceMode } from '../profile/property';
import type { HomeSize } from './plan';

// The formula, on plain numbers so that the server's scan and the explanation can share every line of it.

export const MAX_POINTS = { home: 40, area: 30, time: 20, finance: 10 } as const;
export const MAX_SCORE = 100;
export const SUGGESTED_SCORE = 50;
export const AREA_RADIUS_KM = 10;

const TYPE_ONLY_POINTS = 20;
const { home: HOME_POINTS, area: AREA_POINTS, time: TIME_POINTS, finance: FINANCE_POINTS } = MAX_POINTS;

/** Bedrooms above (positive) or below (negative) the wanted range. Land has none to test. */
export function bedsOutside(home: HomeSize, bedsMin: number, bedsMax: number): number {
  if (home.type === 'land') return 0;
  return home.beds > bedsMax ? home.beds - bedsMax : Math.min(0, home.beds - bedsMin);
}

// A price range has 10% of leeway at each end. Multiplying first keeps that exact, which 0.9 and 1.1 would not.
export function lowestValueFor(priceMinAud: number): number {
  return Math.ceil((priceMinAud * 9) / 10);
}

export function highestValueFor(priceMaxAud: number): number {
  return Math.floor((priceMaxAud * 11) / 10);
}

export function homePoints(isTypeWanted: boolean, bedsAndPriceFit: boolean): number {
  return !isTypeWanted ? 0 : bedsAndPriceFit ? HOME_POINTS : TYPE_ONLY_POINTS;
}

export function isWithinArea(distanceKm: number): boolean {
  return distanceKm <= AREA_RADIUS_KM;
}

export function areaPoints(isInAnArea: boolean): number {
  return isInAnArea ? AREA_POINTS : 0;
}

// For whole numbers. `Math.min` branches, and a scan of dates guesses that branch wrong half the time.
const lesser = (a: number, b: number): number => (b + ((a - b) & ((a - b) >> 31))) | 0;
const greater = (a: number, b: number): number => (a - ((a - b) & ((a - b) >> 31))) | 0;

/** Takes day numbers, and counts both ends. */
export function sharedDays(firstA: number, lastA: number, firstB: number, lastB: number): number {
  return greater(0, (lesser(lastA, lastB) - greater(firstA, firstB) + 1) | 0);
}

/** Rounds half up. */
export function timePoints(firstA: number, lastA: number, firstB: number, lastB: number): number {
  const shorter = lesser(lastA - firstA, lastB - firstB) + 1;
  return ((2 * TIME_POINTS * sharedDays(firstA, lastA, firstB, lastB) + shorter) / (2 * shorter)) | 0;
}

/** Not negative exactly when `timePoints` is at least `points`. It does without the division, for counting a market. */
export function timeToSpare(firstA: number, lastA: number, firstB: number, lastB: number, points: number): number {
  const shorter = (lesser((lastA - firstA) | 0, (lastB - firstB) | 0) + 1) | 0;
  return (
    (Math.imul(2 * TIME_POINTS, sharedDays(firstA, lastA, firstB, lastB)) - Math.imul(2 * points - 1, shorter)) | 0
  );
}

export function isFinanceDecided(mode: FinanceMode): boolean {
  return mode !== 'undecided';
}

export function financePoints(bothDecided: boolean): number {
  return bothDecided ? FINANCE_POINTS : 0;
}

export function isTwoWay(myScore: number, theirScore: number): boolean {
  return myScore >= SUGGESTED_SCORE && theirScore >= SUGGESTED_SCORE;
}
