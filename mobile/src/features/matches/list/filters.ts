import type { MatchFilterInput, MoveDirection, PropertyType } from '@movematch/domain';

export interface Filters {
  types: PropertyType[];
  minScore?: number;
  near: boolean;
  direction?: MoveDirection;
  bestForMe: boolean;
}

export const NO_FILTERS: Filters = { types: [], near: false, bestForMe: false };

/** Leaves out whatever is not set, so that equal filters share one saved read. The order plays no part in a count. */
export function countQuery({ types, minScore, near, direction }: Filters): MatchFilterInput {
  return { type: types.join(',') || undefined, minScore, near: near || undefined, direction };
}

export function listQuery(filters: Filters): MatchFilterInput {
  return { ...countQuery(filters), sort: filters.bestForMe ? 'score' : undefined };
}

/** How many of the filters leave homes out. */
export function narrowingCount(filters: Filters): number {
  return Object.values(countQuery(filters)).filter(Boolean).length;
}

/** The sizes that a move from this type of home can lead to. */
export function directionsFrom(type: PropertyType | undefined): MoveDirection[] {
  return type === 'land' ? ['landToHome', 'similar'] : ['downsizing', 'upsizing', 'similar', 'homeToLand'];
}
