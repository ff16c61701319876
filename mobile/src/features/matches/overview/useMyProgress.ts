import { isHalfDone, saleRoutes, type MoveHalf } from '@movematch/domain';
import { useRead } from '@/api';

interface MyProgress {
  hasFoundHome: boolean;
  hasFoundBuyer: boolean;
  /** Both halves are done, whether or not the member has said that they have moved. */
  isDone: boolean;
  hasMoved: boolean;
}

const isTaken = (half: MoveHalf | undefined): boolean =>
  half !== undefined && (half.sales.length > 0 || half.doneElsewhereAt !== null);

/** Tells a count that is nil because that half of my move is in hand from a thin market. It asks only if `isNeeded`. */
export function useMyProgress(isNeeded = true): MyProgress {
  const move = useRead(saleRoutes.move, {}, { enabled: isNeeded }).data;
  const current = isNeeded ? move : undefined;
  return {
    hasFoundHome: isTaken(current?.buying),
    hasFoundBuyer: isTaken(current?.selling),
    isDone: current !== undefined && isHalfDone(current.selling) && isHalfDone(current.buying),
    hasMoved: Boolean(current?.movedAt),
  };
}
