import { tidyLine } from '../values/text';
import { HOME_FEATURES, type FeatureAnswers, type HomeFeature } from './features';

/** The text that is stored when a feature is chosen as a must-have. */
export const MUST_HAVE_TEXT: Record<HomeFeature, string> = {
  singleLevel: 'Single level',
  lift: 'Lift',
  garden: 'Garden',
  garage: 'Garage',
  pets: 'Pets allowed',
  study: 'Study',
  pool: 'Pool',
  shops: 'Near shops',
  transport: 'Near transport',
  schools: 'Near schools',
};

const NEAR = '(near|close to|walk to|walking distance to|handy to)( the| a)?';

/** Whole phrases only. "Double garage" and "no pool" ask for something that a yes would not answer. */
const PHRASES: Record<HomeFeature, string> = {
  singleLevel: '(all on )?(single|one|1) ?(level|storey|story|floor)( home| living)?|no (stairs|steps)|low ?set',
  lift: '(lift|elevator)s?( access)?',
  garden: 'gardens?|(back ?)?yard',
  garage: 'garage',
  pets: 'pets?( allowed| friendly| ok| okay| welcome)?|allows pets',
  study: 'study|(home )?office',
  pool: '(swimming )?pool',
  shops: `(${NEAR} )?shops|shops nearby`,
  transport: `(${NEAR} )?(public )?transport|(public )?transport nearby`,
  schools: `(${NEAR} )?schools?|schools? nearby`,
};

const PATTERNS = HOME_FEATURES.map(
  (feature) => [feature, new RegExp(`^(must have |must be |has )?(an? )?(${PHRASES[feature]})$`)] as const,
);

/** The listed feature that a must-have names, or null when it is free text. */
export function featureNamedBy(mustHave: string): HomeFeature | null {
  const phrase = mustHave
    .toLowerCase()
    .replace(/[\s.!\p{Pd}]+/gu, ' ')
    .trim();
  return PATTERNS.find(([, pattern]) => pattern.test(phrase))?.[0] ?? null;
}

export interface MustHaves {
  features: HomeFeature[];
  /** Free text, which stays something to ask the owner. */
  questions: string[];
}

export function readMustHaves(mustHaves: readonly string[]): MustHaves {
  const named = mustHaves.map(featureNamedBy);
  return {
    features: [...new Set(named.filter((feature) => feature !== null))],
    questions: mustHaves.filter((_, index) => named[index] === null),
  };
}

export type FeatureAnswer = 'yes' | 'no' | 'notStated';

export function answerTo(feature: HomeFeature, answers: FeatureAnswers): FeatureAnswer {
  const answer = answers[feature];
  return answer === undefined ? 'notStated' : answer ? 'yes' : 'no';
}

/** Drops blanks and repeats, keeping the first spelling. */
export function tidyMustHaves(mustHaves: string[]): string[] {
  const tidied = mustHaves.map(tidyLine);
  const keys = tidied.map((text) => text.toLowerCase());
  return tidied.filter((text, index) => text !== '' && keys.indexOf(text.toLowerCase()) === index);
}

/** Splits a typed list at commas, semicolons and line breaks, but not inside a number such as $1,500 or brackets. */
export function splitMustHaves(typed: string): string[] {
  return tidyMustHaves(typed.match(/(?:\([^()\n]*\)|\d(?:,\d{3})+(?!\d)|[^,;\n])+/g) ?? []);
}
