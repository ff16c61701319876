import { SUGGESTED_SCORE, type Match } from '@movematch/domain';

export type RequestKind = 'swap' | 'buyer' | 'seller' | 'asksAboutMine' | 'asksAboutTheirs';

/** Why a member who has asked to connect matters to me. */
export function requestKindOf({ isSwap, isBuyer, fitsMe, request }: Match): RequestKind {
  if (isSwap) return 'swap';
  if (isBuyer) return 'buyer';
  if (fitsMe) return 'seller';
  return request?.about === 'theirHome' ? 'asksAboutTheirs' : 'asksAboutMine';
}

/** Their own home is then beside the point, so they are shown as a person. */
export function isAboutMyHomeOnly({ fitsMe, isBuyer, theyConnected, score }: Match): boolean {
  return !fitsMe && (isBuyer || (theyConnected && score < SUGGESTED_SCORE));
}
