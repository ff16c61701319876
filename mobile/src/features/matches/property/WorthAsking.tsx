import { questionsToAsk, readMustHaves, type Match } from '@movematch/domain';
import type { ReactNode } from 'react';
import { useTranslate } from '@/i18n';
import { Card, IconLine, Section, Text, type IconName } from '@/ui';

export function WorthAsking({ match, mustHaves }: { match: Match; mustHaves: string[] }): ReactNode {
  const t = useTranslate();
  const questions = questionsToAsk(match.direction, match.property.type).map((topic) =>
    t(`matches.ask.topics.${topic}`),
  );
  return (
    <Section title={t('matches.ask.title')}>
      <Checklist title={t('matches.ask.mustHaves')} icon="star-outline" lines={readMustHaves(mustHaves).questions} />
      <Checklist title={t('matches.ask.questions')} icon="help-circle-outline" lines={questions} />
    </Section>
  );
}

function Checklist({ title, icon, lines }: { title: string; icon: IconName; lines: string[] }): ReactNode {
  if (lines.length === 0) return null;
  return (
    <Card>
      <Text weight="semibold">{title}</Text>
      {lines.map((line) => (
        <IconLine key={line} icon={icon} text={line} />
      ))}
    </Card>
  );
}
