import { z } from 'zod';
import type { PropertyType } from './property';

/** What owners answer and buyers choose must-haves from. Answers are stored by position, so add only at the end. */
export const HOME_FEATURES = [
  'singleLevel',
  'lift',
  'garden',
  'garage',
  'pets',
  'study',
  'pool',
  'shops',
  'transport',
  'schools',
] as const;
export type HomeFeature = (typeof HOME_FEATURES)[number];

const LAND_FEATURES: readonly HomeFeature[] = ['shops', 'transport', 'schools'];

/** Land has no building, so its owner is asked only what is near. */
export function featuresAskedOf(type: PropertyType): readonly HomeFeature[] {
  return type === 'land' ? LAND_FEATURES : HOME_FEATURES;
}

/** True is yes and false is no. A feature that is left out is not stated, which never means no. */
export const featureAnswersSchema = z.partialRecord(z.enum(HOME_FEATURES), z.boolean());
export type FeatureAnswers = z.infer<typeof featureAnswersSchema>;

/** One bit a feature, so that a home has all of `wanted` when `(present & wanted) === wanted`. */
export function featureBits(features: readonly HomeFeature[]): number {
  return features.reduce((bits, feature) => bits | (1 << HOME_FEATURES.indexOf(feature)), 0);
}

export interface PackedFeatures {
  featuresPresent: number;
  featuresAbsent: number;
}

/** Leaves out answers that do not apply to this type of home. */
export function packFeatures(type: PropertyType, answers: FeatureAnswers): PackedFeatures {
  const answered = (answer: boolean): number =>
    featureBits(featuresAskedOf(type).filter((feature) => answers[feature] === answer));
  return { featuresPresent: answered(true), featuresAbsent: answered(false) };
}

export function unpackFeatures({ featuresPresent, featuresAbsent }: PackedFeatures): FeatureAnswers {
  const answers: FeatureAnswers = {};
  HOME_FEATURES.forEach((feature, position) => {
    const bit = 1 << position;
    if ((featuresPresent | featuresAbsent) & bit) answers[feature] = (featuresPresent & bit) !== 0;
  });
  return answers;
}
