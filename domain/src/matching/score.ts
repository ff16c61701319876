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

// Whole numbers keep "exactly 10% off" exact, which multiplying by 0.9 and 1.1 would not.
export function isUnderBudget(valueAud: number, priceMinAud: number): boolean {
  return valueAud * 10 < priceMinAud * 9;
}

export function isOverBudget(valueAud: number, priceMaxAud: number): boolean {
  return valueAud * 10 > priceMaxAud * 11;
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

/** Takes day numbers, counts both ends and rounds half up. */
export function timePoints(firstA: number, lastA: number, firstB: number, lastB: number): number {
  const shared = Math.min(lastA, lastB) - Math.max(firstA, firstB) + 1;
  if (shared <= 0) return 0;
  const shorter = Math.min(lastA - firstA, lastB - firstB) + 1;
  return ((2 * TIME_POINTS * shared + shorter) / (2 * shorter)) | 0;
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
