import { answerTo, HOME_FEATURES, type Match, type PublicProperty } from '@movematch/domain';
import type { ReactNode } from 'react';
import { useTranslate } from '@/i18n';
import { Card, IconLine, Section, Text } from '@/ui';
import { MustHaveAnswers } from '../MustHaves';
import { strataText } from '../wording';

interface HomeFeaturesProps {
  property: PublicProperty;
  mustHaves?: Match['mustHaves'];
}

/** The owner's answers: first to each of my must-haves, given or not, and then whatever else they have said. */
export function HomeFeatures({ property, mustHaves = [] }: HomeFeaturesProps): ReactNode {
  const t = useTranslate();
  const others = HOME_FEATURES.filter((feature) => !mustHaves.some((mine) => mine.feature === feature))
    .map((feature) => ({ feature, answer: answerTo(feature, property.features) }))
    .filter(({ answer }) => answer !== 'notStated');
  const strata = property.strataQuarterlyAud;
  const hasOthers = others.length > 0 || strata !== null;
  if (mustHaves.length === 0 && !hasOthers) return null;
  return (
    <Section title={t('matches.features.ownerSays')}>
      <Card>
        {mustHaves.length > 0 && <Text weight="semibold">{t('matches.features.mustHaves')}</Text>}
        <MustHaveAnswers answers={mustHaves} />
        {mustHaves.length > 0 && hasOthers && <Text weight="semibold">{t('matches.features.others')}</Text>}
        <MustHaveAnswers answers={others} />
        {strata !== null && <IconLine icon="receipt-outline" text={strataText(strata)} />}
      </Card>
    </Section>
  );
}
