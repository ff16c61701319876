import { z } from 'zod';
import { PROPERTY_TYPES } from '../profile/property';
import { STATES } from '../values/states';
import type { MovePlan } from './plan';

const areaSchema = z.object({
  suburb: z.string(),
  state: z.enum(STATES),
  postcode: z.string(),
  lat: z.number(),
  lng: z.number(),
});

/** One change to my profile. */
export const wideningSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('addArea'), area: areaSchema }),
  z.object({ kind: z.literal('addType'), type: z.enum(PROPERTY_TYPES) }),
  z.object({ kind: z.literal('widenBeds'), bedsMin: z.number(), bedsMax: z.number() }),
  z.object({ kind: z.literal('raiseBudget'), priceMaxAud: z.number() }),
  z.object({ kind: z.literal('extendTimeframe'), earliest: z.string(), latest: z.string() }),
]);
export type Widening = z.infer<typeof wideningSchema>;

export const MAX_SUGGESTIONS = 3;

/** At least one of the first two counts is above zero, and neither is below it. */
export const suggestionSchema = z.object({
  change: wideningSchema,
  moreFits: z.number(),
  /** Only longer dates can bring buyers: the rest of what I want is nothing to them. */
  moreBuyers: z.number(),
  /** What it does to the whole list, fitting or not. Longer dates can lower a score, so these can be negative. */
  moreMatches: z.number(),
  moreInMyAreas: z.number(),
});
export type Suggestion = z.infer<typeof suggestionSchema>;

/** The profile with the change made: the server counts with it, and the app saves it. */
export function widened<Plan extends MovePlan>(plan: Plan, change: Widening): Plan {
  const wanting = (wanted: Partial<MovePlan['wantedHome']>): Plan => ({
    ...plan,
    wantedHome: { ...plan.wantedHome, ...wanted },
  });
  switch (change.kind) {
    case 'addArea':
      return { ...plan, wantedAreas: [...plan.wantedAreas, change.area] };
    case 'addType':
      return wanting({ types: [...plan.wantedHome.types, change.type] });
    case 'widenBeds':
      return wanting({ bedsMin: change.bedsMin, bedsMax: change.bedsMax });
    case 'raiseBudget':
      return wanting({ priceMaxAud: change.priceMaxAud });
    case 'extendTimeframe':
      return { ...plan, timeframe: { earliest: change.earliest, latest: change.latest } };
  }
}
