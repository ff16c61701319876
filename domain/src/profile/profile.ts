import { z } from 'zod';
import { instantSchema } from '../api/shapes';
import { STATES } from '../values/states';
import { choice } from '../values/text';
import { ownedPropertySchema, wantedHomeSchema } from './homes';
import { wantedAreasSchema } from './places';
import { FINANCE_MODES, PROPERTY_TYPES, publicPropertySchema } from './property';
import { timeframeSchema } from './timeframe';

const financeInputSchema = z.object({ mode: choice(FINANCE_MODES).nullish() }, 'Give finance as { mode }.');

export const profileInputSchema = z.object({
  ownedProperty: ownedPropertySchema,
  wantedHome: wantedHomeSchema,
  wantedAreas: wantedAreasSchema,
  timeframe: timeframeSchema,
  /** When left out, the saved choice stands. A new profile is undecided. */
  finance: financeInputSchema.nullish(),
});

/** A profile as a client may send it. A saved `Profile` is valid input too. */
export type ProfileInput = z.input<typeof profileInputSchema>;
export type ValidProfileInput = z.output<typeof profileInputSchema>;

/** A member's own profile. Others get only a `PublicProperty`. */
export const profileSchema = z.object({
  ownedProperty: publicPropertySchema.extend({ userId: z.string(), estValueAud: z.number(), updatedAt: instantSchema }),
  wantedHome: z.object({
    types: z.array(z.enum(PROPERTY_TYPES)),
    bedsMin: z.number(),
    bedsMax: z.number(),
    priceMinAud: z.number(),
    priceMaxAud: z.number(),
    mustHaves: z.array(z.string()),
  }),
  wantedAreas: z.array(
    z.object({
      id: z.string(),
      suburb: z.string(),
      state: z.enum(STATES),
      postcode: z.string(),
      lat: z.number(),
      lng: z.number(),
    }),
  ),
  timeframe: z.object({ earliest: z.string(), latest: z.string() }),
  finance: z.object({ mode: z.enum(FINANCE_MODES) }),
});

export type Profile = z.infer<typeof profileSchema>;
export type OwnedProperty = Profile['ownedProperty'];
export type WantedHome = Profile['wantedHome'];
export type WantedArea = Profile['wantedAreas'][number];
