import {
  moveDirection,
  scoreParts,
  SUGGESTED_SCORE,
  totalOf,
  type HomeSize,
  type MatchFilter,
  type MatchView,
  type ScoreParts,
} from '@movematch/domain';
import type { MemberPlan } from './market/market';
import { isLapsed } from './market/today';
import { NO_TIE, type Tie } from './ties';
import type { Viewer } from './viewer';

/** Me and one other member, scored in both directions. */
export interface Pairing {
  them: MemberPlan;
  tie: Tie;
  myParts: ScoreParts;
  theirParts: ScoreParts;
  myScore: number;
  theirScore: number;
}

export function pairWith(viewer: Viewer, them: MemberPlan): Pairing {
  const [myParts, theirParts] = [scoreParts(viewer.plan, them), scoreParts(them, viewer.plan)];
  const tie = viewer.ties.get(them.id) ?? NO_TIE;
  return { them, tie, myParts, theirParts, myScore: totalOf(myParts), theirScore: totalOf(theirParts) };
}

/** Whether I may see them at all, given that we both take part. */
export function isIntroduced(viewer: Viewer, { them, tie, myScore }: Pairing): boolean {
  if (tie.blocked || isLapsed(them, viewer.today)) return false;
  return myScore >= SUGGESTED_SCORE || tie.iConnected || tie.theyConnected;
}

/** Whether the view can hold a member with this tie. */
export const VIEW_HOLDS: Record<MatchView, (tie: Tie) => boolean> = {
  all: (tie) => !tie.hidden,
  incoming: (tie) => !tie.hidden && tie.theyConnected && !tie.iConnected,
  waiting: (tie) => !tie.hidden && tie.iConnected && !tie.theyConnected,
  hidden: (tie) => tie.hidden,
};

export function passesHomeFilter({ plan }: Viewer, { type, direction }: MatchFilter, home: HomeSize): boolean {
  return (!type || type.includes(home.type)) && (!direction || moveDirection(plan.ownedProperty, home) === direction);
}

/** The whole rule for being on a list. The scan is a fast way to the same answer for members with no tie. */
export function isListed(viewer: Viewer, filter: MatchFilter, pairing: Pairing): boolean {
  const { them, tie, myParts, myScore } = pairing;
  const isOnlyIncoming = myScore < SUGGESTED_SCORE && !tie.iConnected;
  return (
    isIntroduced(viewer, pairing) &&
    VIEW_HOLDS[filter.view](tie) &&
    !(filter.view === 'all' && isOnlyIncoming) &&
    myScore >= filter.minScore &&
    (!filter.near || myParts.area.points > 0) &&
    passesHomeFilter(viewer, filter, them.ownedProperty)
  );
}
