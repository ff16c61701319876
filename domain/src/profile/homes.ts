import { z } from 'zod';
import { landSizeSchema } from '../values/area';
import { audAmount, formatAud, parseAud } from '../values/money';
import { readQuantity, wholeNumber } from '../values/numbers';
import { choice, exactText, lenient, paragraph } from '../values/text';
import { onceValid } from './crossChecks';
import { HOME_FEATURES, type FeatureAnswers } from './features';
import { tidyMustHaves } from './mustHaves';
import { placeSchema } from './places';
import { PROPERTY_TYPES } from './property';

export const MAX_ROOMS = 20;
export const MAX_DESCRIPTION_LENGTH = 1000;
const MAX_MUST_HAVES = 20;
const MAX_MUST_HAVE_LENGTH = 100;
const MAX_STRATA_AUD = 100_000;

const typeSchema = choice(PROPERTY_TYPES, `Choose a type of home: ${PROPERTY_TYPES.join(', ')}.`);
const roomsSchema = wholeNumber(0, MAX_ROOMS);

const NOT_BATHROOMS = `Enter a number from 0 to ${MAX_ROOMS}, in halves, like 2 or 2.5.`;
const bathroomsSchema = lenient(
  z.number(NOT_BATHROOMS).min(0, NOT_BATHROOMS).max(MAX_ROOMS, NOT_BATHROOMS).multipleOf(0.5, NOT_BATHROOMS),
  (text) => readQuantity(text) ?? text,
);

/** Null says "not stated", as leaving a feature out does. */
const featuresSchema = z
  .partialRecord(
    z.enum(HOME_FEATURES),
    z.boolean('Answer true, false or null.').nullish(),
    `Give answers for any of: ${HOME_FEATURES.join(', ')}.`,
  )
  .nullable()
  .transform((answers): FeatureAnswers =>
    Object.fromEntries(Object.entries(answers ?? {}).filter(([, answer]) => typeof answer === 'boolean')),
  );

const NOT_A_FEE = `Enter the fee for a quarter, up to ${formatAud(MAX_STRATA_AUD)}.`;
const FEE = /^\$? ?([\d, ]+(?:\.\d\d?)?) ?(?:dollars ?)?(?:(?:a|per|\/) ?(?:quarter|qtr)|p\.?\/?q\.?)?$/i;

/** Levy notices have cents, so unlike a price this is rounded to the dollar. */
const strataFeeSchema = lenient(
  z.number(NOT_A_FEE).min(0, NOT_A_FEE).max(MAX_STRATA_AUD, NOT_A_FEE).overwrite(Math.round).nullable(),
  (text) => {
    if (text === '') return null;
    const parsed = parseAud(text);
    return parsed.ok ? parsed.amountAud : (readQuantity(FEE.exec(text)?.[1] ?? '') ?? text);
  },
);

const isLand = (type: unknown): boolean => typeSchema.safeParse(type).data === 'land';

/** Someone who wants only land is not asked for bedrooms. */
export function wantsOnlyLand(types: unknown): boolean {
  return Array.isArray(types) && types.length > 0 && types.every(isLand);
}

/** Land has no rooms, so these counts become 0 whatever was sent, or left behind in a form's hidden fields. */
function withoutRooms<Schema extends z.ZodType>(
  schema: Schema,
  applies: (home: Record<string, unknown>) => boolean,
  counts: Partial<z.output<Schema>>,
): z.ZodType<z.output<Schema>, z.input<Schema>> {
  const clear = (home: unknown): unknown =>
    home instanceof Object && applies(home as Record<string, unknown>) ? { ...home, ...counts } : home;
  return z.preprocess(clear, schema) as unknown as z.ZodType<z.output<Schema>, z.input<Schema>>;
}

export const ownedPropertySchema = withoutRooms(
  z
    .object(
      {
        type: typeSchema,
        ...placeSchema.shape,
        beds: roomsSchema,
        baths: bathroomsSchema,
        cars: roomsSchema,
        landSqm: landSizeSchema,
        estValueAud: audAmount(),
        description: paragraph(MAX_DESCRIPTION_LENGTH)
          .nullish()
          .transform((text) => text ?? ''),
        // When either is left out, what was saved stands.
        features: featuresSchema.optional(),
        strataQuarterlyAud: strataFeeSchema.optional(),
      },
      'Describe the home you own.',
    )
    .refine((home) => home.type !== 'land' || home.landSqm !== null, {
      path: ['landSqm'],
      error: 'Enter the size of your land.',
      when: onceValid('type', 'landSqm'),
    }),
  (home) => isLand(home.type),
  { beds: 0, baths: 0, cars: 0 },
);

const NO_TYPES = 'Choose at least one type of home.';

export const wantedHomeSchema = withoutRooms(
  z
    .object(
      {
        types: z
          .array(typeSchema, NO_TYPES)
          .min(1, NO_TYPES)
          .transform((types) => [...new Set(types)]),
        bedsMin: roomsSchema,
        bedsMax: roomsSchema,
        priceMinAud: audAmount(0),
        priceMaxAud: audAmount(),
        mustHaves: z
          .array(exactText(MAX_MUST_HAVE_LENGTH), 'Give your must-haves as a list.')
          .max(MAX_MUST_HAVES, `List up to ${MAX_MUST_HAVES} must-haves.`)
          .nullish()
          .transform((mustHaves) => tidyMustHaves(mustHaves ?? [])),
      },
      'Describe the home you want.',
    )
    .refine((home) => home.bedsMin <= home.bedsMax, {
      path: ['bedsMax'],
      error: "The most bedrooms can't be less than the fewest.",
      when: onceValid('bedsMin', 'bedsMax'),
    })
    .refine((home) => home.priceMinAud <= home.priceMaxAud, {
      path: ['priceMaxAud'],
      error: "The highest price can't be less than the lowest.",
      when: onceValid('priceMinAud', 'priceMaxAud'),
    }),
  (home) => wantsOnlyLand(home.types),
  { bedsMin: 0, bedsMax: 0 },
);
