import type { HomeFacts, Match } from '@movematch/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { WorksheetButton } from '@/features/worksheet';
import { useTranslate } from '@/i18n';
import { Callout, Card, Icon, Section, Text } from '@/ui';
import { SIZE_FACTS, sizeFactOf } from './HomeSummary';
import { moneyGapText } from './reasons';

export function BesideMyHome({ match, myHome }: { match: Match; myHome: HomeFacts | undefined }): ReactNode {
  const t = useTranslate();
  const { moves, moneyGap } = match;
  return (
    <Section title={t('matches.move.title')}>
      {moves.areOpposite && moves.mine !== 'similar' && (
        <Callout
          tone="good"
          icon="swap-horizontal"
          title={t(`matches.move.opposite.${moves.mine}`)}
          message={t('matches.move.oppositeHelp')}
        />
      )}
      {myHome && <Comparison mine={myHome} theirs={match.property} />}
      <Card className="flex-row">
        <Icon name="wallet-outline" colour="action-ink" />
        <View className="flex-1">
          <Text weight="semibold">{moneyGapText(moneyGap)}</Text>
          <Text size="detail" colour="second">
            {t('matches.move.gap.caveat')}
          </Text>
        </View>
      </Card>
      <WorksheetButton home={match.property} />
    </Section>
  );
}

const FACTS = ['type', ...SIZE_FACTS] as const;

function Comparison({ mine, theirs }: { mine: HomeFacts; theirs: HomeFacts }): ReactNode {
  const t = useTranslate();
  const valueOf = (home: HomeFacts, fact: (typeof FACTS)[number]): string =>
    fact === 'type'
      ? t(`common.home.type.${home.type}`)
      : (sizeFactOf(home, fact) ?? t(fact === 'land' ? 'matches.move.notGiven' : 'matches.move.none'));
  return (
    <Card>
      <View aria-hidden className="flex-row gap-2">
        <View className="flex-[2]" />
        {(['yours', 'theirs'] as const).map((side) => (
          <Text key={side} size="detail" weight="semibold" colour="second" className="flex-[3]">
            {t(`matches.move.${side}`)}
          </Text>
        ))}
      </View>
      {FACTS.map((fact) => {
        const row = {
          label: t(`matches.property.facts.${fact}`),
          mine: valueOf(mine, fact),
          theirs: valueOf(theirs, fact),
        };
        return (
          <View
            key={fact}
            accessible
            role="group"
            aria-label={t('matches.move.compared', row)}
            className="flex-row gap-2 border-t border-hairline pt-3"
          >
            <Text size="label" weight="regular" colour="second" className="flex-[2]">
              {row.label}
            </Text>
            <Text size="label" weight="regular" className="flex-[3]">
              {row.mine}
            </Text>
            <Text size="label" weight="semibold" className="flex-[3]">
              {row.theirs}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}
