import {
  featureBits,
  moveDirection,
  SUGGESTED_SCORE,
  type HomeSize,
  type MatchFilter,
  type MatchView,
} from '@movematch/domain';
import type { Comparison, Entry } from '../market';
import { NO_TIE, type Tie } from './ties';
import type { Viewer } from './viewer';

/** Me and one other member: how we compare, and what has passed between us. */
export interface Pairing extends Comparison {
  tie: Tie;
}

export function pairWith({ outlook, tiesBySlot }: Viewer, them: Entry, tie = tiesBySlot.get(them.slot)): Pairing {
  const { myScore, theirScore, isInMyAreas, fitsMe, isBuyer } = outlook.compare(them);
  return { them, myScore, theirScore, isInMyAreas, fitsMe, isBuyer, tie: tie ?? NO_TIE };
}

export const isSwap = ({ fitsMe, isBuyer }: Comparison): boolean => fitsMe && isBuyer;

/** Whether their home is on my list by its score. */
export const isSuggested = ({ them, myScore }: Comparison): boolean =>
  myScore >= SUGGESTED_SCORE && them.homeState !== 'sold';

/** Whether I may see them at all, given that we both take part. */
export function isIntroduced(pairing: Pairing): boolean {
  const { tie, isBuyer } = pairing;
  return !tie.blocked && (isSuggested(pairing) || isBuyer || tie.iConnected || tie.theyConnected);
}

const VIEW_HOLDS: Record<MatchView, (pairing: Pairing) => boolean> = {
  all: (pairing) => isSuggested(pairing) || (pairing.tie.iConnected && pairing.them.homeState !== 'sold'),
  incoming: ({ tie }) => tie.theyConnected && !tie.iConnected,
  waiting: ({ tie }) => tie.iConnected && !tie.theyConnected,
  hidden: () => true,
  buyers: ({ isBuyer }) => isBuyer,
};

export function passesHomeFilter({ plan }: Viewer, { type, direction }: MatchFilter, home: HomeSize): boolean {
  return (!type || type.includes(home.type)) && (!direction || moveDirection(plan.ownedProperty, home) === direction);
}

/** The bits of the features that the filter demands. */
export const featuresNeeded = ({ mustHaves }: Viewer, filter: MatchFilter): number =>
  filter.mustHaves ? featureBits(mustHaves) : 0;

/** The whole rule for a member who takes part being on a list. The scan is a fast way to it for those with no tie. */
export function isListed(viewer: Viewer, filter: MatchFilter, pairing: Pairing): boolean {
  const { them, tie, myScore } = pairing;
  const needed = featuresNeeded(viewer, filter);
  return (
    tie.hidden === (filter.view === 'hidden') &&
    VIEW_HOLDS[filter.view](pairing) &&
    isIntroduced(pairing) &&
    myScore >= filter.minScore &&
    (!filter.near || pairing.isInMyAreas) &&
    (!filter.fit || pairing.fitsMe) &&
    (!filter.swap || isSwap(pairing)) &&
    (them.features & needed) === needed &&
    passesHomeFilter(viewer, filter, them)
  );
}
