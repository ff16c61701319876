import type { MatchFilterInput, MoveDirection, PropertyType } from '@movematch/domain';

export interface Filters {
  types: PropertyType[];
  minScore?: number;
  near: boolean;
  mustHaves: boolean;
  direction?: MoveDirection;
  bestForMe: boolean;
}

export const NO_FILTERS: Filters = { types: [], near: false, mustHaves: false, bestForMe: false };

/** Leaves out whatever is not set, so that equal filters share one saved read. The order plays no part in a count. */
export function countQuery({ types, minScore, near, mustHaves, direction }: Filters): MatchFilterInput {
  return {
    type: types.join(',') || undefined,
    minScore,
    near: near || undefined,
    mustHaves: mustHaves || undefined,
    direction,
  };
}

/** The one read that Matches opens with. */
export function mainQuery(filters: Filters): MatchFilterInput & { overview: true } {
  return { ...countQuery(filters), sort: filters.bestForMe ? 'score' : undefined, overview: true };
}

/** How many of the filters leave homes out. */
export function narrowingCount(filters: Filters): number {
  return Object.values(countQuery(filters)).filter(Boolean).length;
}

/** The sizes that a move from this type of home can lead to. */
export function directionsFrom(type: PropertyType | undefined): MoveDirection[] {
  return type === 'land' ? ['landToHome', 'similar'] : ['downsizing', 'upsizing', 'similar', 'homeToLand'];
}
