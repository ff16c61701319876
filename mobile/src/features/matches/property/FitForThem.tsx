import type { FitTest, Match } from '@movematch/domain';
import type { ReactNode } from 'react';
import { i18n, useTranslate } from '@/i18n';
import { Card, IconLine, Section, Tag, Text } from '@/ui';
import { wantsText } from '../wording';

const LEVEL_TONES = { strong: 'good', fair: 'info', weak: 'neutral' } as const;

function missText(miss: FitTest, bedsOutside: number): string {
  if (miss !== 'beds') return i18n.t(`matches.fit.misses.${miss}`);
  return i18n.t(bedsOutside > 0 ? 'matches.fit.moreBeds' : 'matches.fit.fewerBeds', { count: Math.abs(bedsOutside) });
}

/** The verdict is the number of misses, and the lines below it are those misses, so the two cannot disagree. */
export function FitForThem({
  match,
  saysWhatTheyWant = true,
}: {
  match: Match;
  saysWhatTheyWant?: boolean;
}): ReactNode {
  const t = useTranslate();
  const { level, misses, bedsOutside } = match.fitForThem;
  const { isLooking } = match.theirProgress;
  return (
    <Section title={t('matches.fit.title', { name: match.owner.firstName })}>
      <Card>
        <Tag tone={LEVEL_TONES[level]} label={t(`matches.fit.level.${level}`)} />
        {saysWhatTheyWant && <Text>{wantsText(match)}</Text>}
        {misses.length === 0 && <IconLine icon="checkmark-circle-outline" text={t('matches.fit.noMiss')} />}
        {misses.map((miss) => (
          <IconLine key={miss} icon="close-circle-outline" text={missText(miss, bedsOutside)} />
        ))}
        {!isLooking && <IconLine icon="information-circle-outline" text={t('matches.fit.notLooking')} />}
        {!match.fitForThem.isSuggested && !match.iConnected && !match.theyConnected && (
          <IconLine icon="information-circle-outline" text={t('matches.fit.stillAsk')} />
        )}
      </Card>
    </Section>
  );
}
