import {
  homeSchemasAfter,
  placeLabel,
  placeSchema,
  profileInputSchema,
  timeframeSchemaOn,
  todayIn,
  type CalendarDate,
  type Profile,
  type ProfileInput,
} from '@movematch/domain';
import { findSuburb } from '@movematch/domain/suburbs';
import { useEffect } from 'react';
import { useFormState, useWatch, type FieldPath, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { serverNow } from '@/api';
import { i18n } from '@/i18n';

export const STEPS = ['home', 'wanted', 'areas', 'timeframe'] as const;
export type Step = (typeof STEPS)[number];

/** `areaSearch` is the text in the suburb search, which must not be left behind as if it had been added. */
export type StepValues = ProfileInput & { areaSearch: string };

/** A step's form holds the whole profile as typed, and checks and submits only its own parts. */
type StepForm = UseFormReturn<StepValues, unknown, Partial<ProfileInput>>;

export interface StepProps {
  form: StepForm;
  /** Absent during onboarding. */
  saved?: Profile;
}

export const BLANK_PROFILE: StepValues = {
  ownedProperty: {
    type: '',
    suburb: '',
    state: '',
    postcode: '',
    beds: '',
    baths: '',
    cars: '',
    landSqm: '',
    estValueAud: '',
    description: '',
    features: {},
    strataQuarterlyAud: '',
  },
  wantedHome: { types: [], bedsMin: '', bedsMax: '', priceMinAud: '', priceMaxAud: '', mustHaves: [] },
  wantedAreas: [],
  areaSearch: '',
  timeframe: { earliest: '', latest: '' },
  finance: { mode: 'undecided' },
};

/** The saved suburb counts even if it has since left the bundled file, and spares a screen from indexing that file. */
export function isKnownSuburb(typed: unknown, saved?: Profile): boolean {
  const place = placeSchema.safeParse(typed).data;
  if (!place) return false;
  return (
    (saved !== undefined && placeLabel(saved.ownedProperty) === placeLabel(place)) || findSuburb(place) !== undefined
  );
}

export function todayAtHome({ ownedProperty }: ProfileInput, now: Date): CalendarDate {
  return todayIn(placeSchema.safeParse(ownedProperty).data?.state ?? 'NSW', now);
}

const PARTS = {
  home: { ownedProperty: true },
  wanted: { wantedHome: true },
  areas: { wantedAreas: true, areaSearch: true },
  timeframe: { timeframe: true, finance: true },
} as const;

export function stepSchema(
  step: Step,
  values: ProfileInput,
  saved?: Profile,
): z.ZodType<Partial<ProfileInput>, StepValues> {
  const knownSuburb = placeSchema.refine((place) => isKnownSuburb(place, saved), {
    path: ['suburb'],
    error: i18n.t('profile.home.unknownSuburb'),
    when: ({ issues }) => issues.length === 0,
  });
  const { ownedProperty, wantedHome } = homeSchemasAfter(saved);
  const schema = profileInputSchema.extend({
    wantedHome,
    // Checked beside the other fields, not after them, so that every error shows at once.
    ownedProperty: ownedProperty.and(knownSuburb),
    areaSearch: z.string().refine((text) => text.trim() === '', i18n.t('profile.areas.notAdded')),
    // The server lets a lapsed date stand, so that it blocks no other edit. On this step it is the thing to put right.
    timeframe: timeframeSchemaOn(todayAtHome(values, serverNow()), saved && { ...saved.timeframe, latest: '' }),
  });
  return schema.pick(PARTS[step]) as unknown as z.ZodType<Partial<ProfileInput>, StepValues>;
}

/** The first step that holds one of these fields, named by their dotted paths. */
export function stepHolding(paths: string[]): Step | undefined {
  return STEPS.find((step) => paths.some((path) => (path.split('.')[0] ?? '') in PARTS[step]));
}

/** The form checks only the field that changed, which would leave the fields that it is judged with out of date. */
export function useJointCheck(
  { control, getFieldState, trigger }: StepForm,
  names: readonly FieldPath<StepValues>[],
): void {
  const typed = JSON.stringify(useWatch({ control, name: names }));
  const { isSubmitted } = useFormState({ control });
  useEffect(() => {
    const due = names.filter((name) => isSubmitted || getFieldState(name).invalid);
    if (due.length > 0) void trigger(due);
  }, [typed, isSubmitted, names, getFieldState, trigger]);
}
