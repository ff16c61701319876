import {
  answerTo,
  formatAud,
  HOME_FEATURES,
  type FeatureAnswer,
  type HomeFeature,
  type Match,
  type Profile,
  type PublicProperty,
} from '@movematch/domain';
import { i18n } from '@/i18n';
import { bandText } from '@/ui';
import { comparedFactOf, SIZE_FACTS } from '../property/HomeSummary';
import { moneyGapText } from '../property/reasons';
import { distanceText, sharedDatesText } from '../wording';

export interface Cell {
  text: string;
  answer?: FeatureAnswer;
}

export interface ComparedRow {
  label: string;
  /** Mine comes first, and is null where the row is about how another home compares with it. */
  cells: (Cell | null)[];
}

type MyHome = Profile['ownedProperty'];

/** My must-haves, and then the other features that any of these owners has answered. */
function featuresWorthARow(homes: PublicProperty[], mustHaves: HomeFeature[]): HomeFeature[] {
  const answered = HOME_FEATURES.filter((feature) => homes.some(({ features }) => features[feature] !== undefined));
  return [...new Set([...mustHaves, ...answered])];
}

function strataCell({ strataQuarterlyAud: fee }: PublicProperty): Cell {
  if (fee === null) return { text: i18n.t('matches.features.answer.notStated') };
  return { text: fee === 0 ? i18n.t('matches.move.none') : formatAud(fee) };
}

export function compareHomes(mine: MyHome, matches: Match[], mustHaves: HomeFeature[], now: Date): ComparedRow[] {
  const theirs = matches.map(({ property }) => property);
  const ofHomes = (label: string, cellOf: (home: PublicProperty) => Cell): ComparedRow => ({
    label,
    cells: [mine, ...theirs].map(cellOf),
  });
  const ofMatches = (label: string, textOf: (match: Match) => string, myText?: string): ComparedRow => ({
    label,
    cells: [myText ? { text: myText } : null, ...matches.map((match) => ({ text: textOf(match) }))],
  });
  const featureRow = (feature: HomeFeature): ComparedRow => {
    const name = i18n.t(`common.home.feature.${feature}`);
    const label = mustHaves.includes(feature) ? i18n.t('matches.compare.mustHave', { name }) : name;
    return ofHomes(label, ({ features }) => {
      const answer = answerTo(feature, features);
      return { answer, text: i18n.t(`matches.features.answer.${answer}`) };
    });
  };
  const sizeFacts = theirs.every(({ type }) => type === 'land') ? (['land'] as const) : SIZE_FACTS;

  return [
    ofMatches(
      i18n.t('matches.compare.value'),
      ({ property }) => bandText(property.valueBand),
      formatAud(mine.estValueAud),
    ),
    ofMatches(i18n.t('matches.compare.gap'), ({ moneyGap }) => moneyGapText(moneyGap)),
    ...sizeFacts.map((fact) =>
      ofHomes(i18n.t(`matches.property.facts.${fact}`), (home) => ({ text: comparedFactOf(home, fact) })),
    ),
    ...featuresWorthARow(theirs, mustHaves).map(featureRow),
    ofHomes(i18n.t('matches.compare.strata'), strataCell),
    ofMatches(i18n.t('matches.property.location'), distanceText),
    ofMatches(i18n.t('matches.compare.dates'), (match) => sharedDatesText(match, now)),
    ofMatches(i18n.t('matches.compare.note'), ({ saved }) => saved?.note || i18n.t('matches.move.none')),
  ];
}
