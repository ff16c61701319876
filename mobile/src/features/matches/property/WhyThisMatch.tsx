import {
  dayNumber,
  formatDate,
  MAX_POINTS,
  MAX_SCORE,
  type Match,
  type ScoreParts,
  type Timeframe,
} from '@movematch/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useServerNow } from '@/api';
import { useTranslate } from '@/i18n';
import { Card, FoldToggle, Icon, IconLine, Section, Text } from '@/ui';
import { reasonsFor } from './reasons';

const PARTS = ['home', 'area', 'time', 'finance'] as const;

const MARKS = {
  all: { name: 'checkmark-circle', colour: 'good' },
  some: { name: 'contrast', colour: 'caution' },
  none: { name: 'close-circle-outline', colour: 'quiet' },
} as const;

function markOf(part: keyof ScoreParts, points: number): (typeof MARKS)[keyof typeof MARKS] {
  return MARKS[points === MAX_POINTS[part] ? 'all' : points > 0 ? 'some' : 'none'];
}

/** Folded, it says only where the home falls short. */
export function WhyThisMatch({ match, timeframe }: { match: Match; timeframe: Timeframe | undefined }): ReactNode {
  const t = useTranslate();
  const [isOpen, setIsOpen] = useState(false);
  const reasons = reasonsFor(match, useServerNow());
  const { shared } = match.why.time;
  return (
    <Section title={t('matches.why.title')}>
      <Card>
        <View>
          <Text size="title">{t('matches.why.total', { score: match.score, most: MAX_SCORE })}</Text>
          {match.twoWay && (
            <Text size="detail" colour="second">
              {t('matches.why.twoWay', { name: match.owner.firstName })}
            </Text>
          )}
        </View>
        {PARTS.map((part) => {
          const { points } = match.why[part];
          if (isOpen)
            return (
              <ScorePart key={part} part={part} points={points} reasons={reasons[part]}>
                {part === 'time' && shared && timeframe && <SharedDates shared={shared} timeframe={timeframe} />}
              </ScorePart>
            );
          const isInLeeway = part === 'home' && match.why.home.mayBeAboveTopPrice;
          return (
            (points < MAX_POINTS[part] || isInLeeway) && (
              <IconLine key={part} icon={markOf(part, points).name} text={reasons[part].join('. ')} />
            )
          );
        })}
        <FoldToggle
          label={t(isOpen ? 'matches.why.hideParts' : 'matches.why.showParts')}
          isOpen={isOpen}
          onChange={setIsOpen}
        />
      </Card>
    </Section>
  );
}

interface ScorePartProps {
  part: keyof ScoreParts;
  points: number;
  reasons: string[];
  children: ReactNode;
}

function ScorePart({ part, points, reasons, children }: ScorePartProps): ReactNode {
  const t = useTranslate();
  const most = MAX_POINTS[part];
  return (
    <View accessible className="flex-row gap-3 border-t border-hairline pt-3">
      <Icon {...markOf(part, points)} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text weight="semibold">{t(`matches.why.parts.${part}`)}</Text>
          <Text size="label" colour="second">
            {t('matches.why.points', { points, most })}
          </Text>
        </View>
        {reasons.map((reason) => (
          <Text key={reason} size="label" weight="regular" colour="second">
            {reason}
          </Text>
        ))}
        {children}
      </View>
    </View>
  );
}

function SharedDates({ shared, timeframe }: { shared: { from: string; to: string }; timeframe: Timeframe }): ReactNode {
  const t = useTranslate();
  const daysFrom = (first: string, last: string): number => Math.max(0, dayNumber(last) - dayNumber(first));
  return (
    <View className="mt-2 gap-1">
      <View className="h-3 flex-row overflow-hidden rounded-full border border-outline bg-field">
        <View style={{ flexGrow: daysFrom(timeframe.earliest, shared.from) }} />
        <View className="min-w-1 bg-action" style={{ flexGrow: daysFrom(shared.from, shared.to) + 1 }} />
        <View style={{ flexGrow: daysFrom(shared.to, timeframe.latest) }} />
      </View>
      <View className="flex-row justify-between gap-3">
        <Text size="note" weight="medium" className="shrink">
          {formatDate(timeframe.earliest)}
        </Text>
        <Text size="note" weight="medium" className="shrink text-right">
          {formatDate(timeframe.latest)}
        </Text>
      </View>
      <Text size="note" colour="quiet">
        {t('matches.why.timeline')}
      </Text>
    </View>
  );
}
