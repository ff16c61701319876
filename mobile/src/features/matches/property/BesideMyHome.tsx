import type { HomeFacts, Match } from '@movematch/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { WorksheetButton } from '@/features/worksheet';
import { useTranslate } from '@/i18n';
import { Callout, Card, Icon, IconLine, Section, Text } from '@/ui';
import { comparedFactOf, SIZE_FACTS } from './HomeSummary';
import { moneyGapText } from './reasons';

export function BesideMyHome({ match, myHome }: { match: Match; myHome: HomeFacts | undefined }): ReactNode {
  const t = useTranslate();
  const { moves, moneyGap } = match;
  const opposite = moves.areOpposite && moves.mine !== 'similar' ? t(`matches.move.opposite.${moves.mine}`) : undefined;
  return (
    <Section title={t('matches.move.title')}>
      {match.isSwap ? (
        <Callout tone="good" icon="repeat" title={opposite} message={t('matches.move.swapHelp')} />
      ) : (
        opposite && <IconLine icon="resize-outline" text={opposite} />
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
  const facts = theirs.type === 'land' ? (['type', 'land'] as const) : FACTS;
  const valueOf = (home: HomeFacts, fact: (typeof FACTS)[number]): string =>
    fact === 'type' ? t(`common.home.type.${home.type}`) : comparedFactOf(home, fact);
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
      {facts.map((fact) => {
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
