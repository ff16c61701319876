import { questionsToAsk, readMustHaves, type Match } from '@movematch/domain';
import type { ReactNode } from 'react';
import { useTranslate } from '@/i18n';
import { Card, IconLine, Section } from '@/ui';

export function WorthAsking({ match, mustHaves }: { match: Match; mustHaves: string[] }): ReactNode {
  const t = useTranslate();
  const questions = questionsToAsk(match.direction, match.property.type).map((topic) =>
    t(`matches.ask.topics.${topic}`),
  );
  return (
    <Section title={t('matches.ask.title')}>
      <Card>
        {readMustHaves(mustHaves).questions.map((mustHave) => (
          <IconLine key={mustHave} icon="star-outline" text={t('matches.ask.mustHave', { mustHave })} />
        ))}
        {questions.map((question) => (
          <IconLine key={question} icon="help-circle-outline" text={question} />
        ))}
      </Card>
    </Section>
  );
}
