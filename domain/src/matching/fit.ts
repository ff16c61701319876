import type { HomeState } from '../profile/homeSummary';
import { MAX_POINTS } from './score';

/** The one definition of a fit. Finance and must-haves play no part in it, and it never changes a score. */
export function isFit(
  homePoints: number,
  isInArea: boolean,
  sharedDays: number,
  homeState: HomeState,
  isBuyerLooking: boolean,
): boolean {
  return homePoints === MAX_POINTS.home && isInArea && sharedDays > 0 && homeState === 'forSale' && isBuyerLooking;
}

/** Threes come before fours. */
export const CIRCLE_SIZES = [3, 4] as const;
export const MAX_CIRCLES = 20;
