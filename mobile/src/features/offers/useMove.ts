import { saleRoutes, type Move } from '@movematch/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRead, type Problem } from '@/api';
import { useUser } from '@/auth';

/** My sale and my purchase, which decide what accepting an offer would do. */
export function useMove(isWanted = true): UseQueryResult<Move, Problem> {
  return useRead(saleRoutes.move, {}, { enabled: useUser().hasProfile && isWanted });
}
