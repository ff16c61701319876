import { z } from 'zod';
import { valueBandSchema } from '../values/money';
import { STATES } from '../values/states';
import { featureAnswersSchema } from './features';

export const PROPERTY_TYPES = ['house', 'townhouse', 'unit', 'apartment', 'villa', 'land'] as const;
export type PropertyType = (typeof PROPERTY_TYPES)[number];

export const FINANCE_MODES = ['undecided', 'broker', 'cash'] as const;
export type FinanceMode = (typeof FINANCE_MODES)[number];

/** The addresses are paths on the server, with an expiring signature. */
export const photoSchema = z.object({ id: z.string(), url: z.string(), thumbUrl: z.string() });
export type Photo = z.infer<typeof photoSchema>;

export const homeFactsSchema = z.object({
  type: z.enum(PROPERTY_TYPES),
  suburb: z.string(),
  state: z.enum(STATES),
  postcode: z.string(),
  beds: z.number(),
  baths: z.number(),
  cars: z.number(),
  landSqm: z.number().nullable(),
});
export type HomeFacts = z.infer<typeof homeFactsSchema>;

/** A home as other members see it. Its position is the centre of its suburb. */
export const publicPropertySchema = homeFactsSchema.extend({
  id: z.string(),
  lat: z.number(),
  lng: z.number(),
  valueBand: valueBandSchema,
  description: z.string(),
  features: featureAnswersSchema,
  /** Null when it is not stated. 0 says that there is none. */
  strataQuarterlyAud: z.number().nullable(),
  photos: z.array(photoSchema),
});
export type PublicProperty = z.infer<typeof publicPropertySchema>;
