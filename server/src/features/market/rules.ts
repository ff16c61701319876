import {
  bedsOutside,
  financePoints,
  highestValueFor,
  homePoints,
  isFit,
  lowestValueFor,
  MAX_POINTS,
  sharedDays,
  timePoints,
} from '@movematch/domain';
import type { Entry } from './entry';

// The domain's formula and its definition of a fit, applied to two entries.

export function homePointsFor(buyer: Entry, seller: Entry): number {
  const isTypeWanted = (buyer.wantedTypes & seller.typeBit) !== 0;
  return homePoints(
    isTypeWanted,
    isTypeWanted &&
      seller.value >= lowestValueFor(buyer.priceMin) &&
      seller.value <= highestValueFor(buyer.priceMax) &&
      bedsOutside(seller, buyer.bedsMin, buyer.bedsMax) === 0,
  );
}

/** The points for time and finance, which are the same in both directions. */
export function sharedPoints(one: Entry, other: Entry): number {
  return (
    timePoints(one.firstDay, one.lastDay, other.firstDay, other.lastDay) +
    financePoints(one.isFinanceDecided && other.isFinanceDecided)
  );
}

/** Whether the seller's home fits the buyer. The caller knows whether it is in the buyer's areas. */
export function fits(buyer: Entry, seller: Entry, isInArea: boolean): boolean {
  const days = sharedDays(buyer.firstDay, buyer.lastDay, seller.firstDay, seller.lastDay);
  return isFit(homePointsFor(buyer, seller), isInArea, days, seller.homeState, buyer.isLooking);
}

/** The buyer's score for a home that is known to fit. */
export function scoreOfFit(buyer: Entry, seller: Entry): number {
  return MAX_POINTS.home + MAX_POINTS.area + sharedPoints(buyer, seller);
}
