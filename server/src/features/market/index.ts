import type { AppContext } from '../../context';
import type { Feature } from '../../feature';
import { liveMarketOf } from './liveMarket';

export { brokenCirclesOf, circleAmong, countCircles, findCircles, type CircleSeeker } from './circles';
export type { Entry, MemberPlan } from './entry';
export { Leaders, type Position } from './leaders';
export { liveMarketOf, type MarketChange } from './liveMarket';
export { loadMarket } from './loadMarket';
export type { Market } from './market';
export { findNewFits, indexedPlanRow, type NewFits, type PlanChange } from './newFits';
export { Outlook, type Comparison } from './outlook';
export type { Place } from './places';
export { amongMembers, learnPlacesOf, planColumns, readPlanRows, toPlan } from './plans';
export { Scan, type Visit } from './scan';
export { isLapsed, standingOf, todayAt } from './takingPart';
export { inTurns, Turns, type Steps } from './turns';

/** Subscribes before loading, so that no change falls between the two. */
async function followMarket(ctx: AppContext): Promise<() => Promise<void>> {
  const market = liveMarketOf(ctx);
  ctx.bus.subscribe('memberChanged', ({ memberId }) => market.refresh(ctx, memberId));
  ctx.bus.subscribe('gap', () => market.reload(ctx));
  await market.reload(ctx).catch(async (error: unknown) => {
    await market.stop();
    throw error;
  });
  return () => market.stop();
}

export const marketFeature: Feature = { endpoints: [], start: followMarket };
