import { groupDigits, type HomeFacts, type PublicProperty } from '@movematch/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { i18n, useTranslate } from '@/i18n';
import { bandText, Card, homeTitle, Icon, Text, type IconName } from '@/ui';

export const SIZE_FACTS = ['beds', 'baths', 'cars', 'land'] as const;
type SizeFact = (typeof SIZE_FACTS)[number];

const ICONS: Record<SizeFact, IconName> = {
  beds: 'bed-outline',
  baths: 'water-outline',
  cars: 'car-outline',
  land: 'resize-outline',
};

/** Undefined for the rooms of bare land, and for a land size that was not given. */
function sizeFactOf(home: HomeFacts, fact: SizeFact): string | undefined {
  if (fact !== 'land') return home.type === 'land' ? undefined : String(home[fact]);
  return home.landSqm ? i18n.t('common.home.land', { size: groupDigits(home.landSqm) }) : undefined;
}

/** For a table, which has no gaps. */
export function comparedFactOf(home: HomeFacts, fact: SizeFact): string {
  return sizeFactOf(home, fact) ?? i18n.t(fact === 'land' ? 'matches.move.notGiven' : 'matches.move.none');
}

interface HomeSummaryProps {
  property: PublicProperty;
  tags?: ReactNode;
  /** Notes that follow the facts. */
  children: ReactNode;
}

export function HomeSummary({ property, tags, children }: HomeSummaryProps): ReactNode {
  const t = useTranslate();
  const facts = SIZE_FACTS.filter((fact) => sizeFactOf(property, fact) !== undefined);
  return (
    <View className="gap-4">
      <View className="gap-1">
        {tags && <View className="mb-1 flex-row flex-wrap gap-2">{tags}</View>}
        <Text size="display">{bandText(property.valueBand)}</Text>
        <Text size="heading" weight="medium" role="heading" aria-level={1}>
          {`${homeTitle(property)}, ${property.state}`}
        </Text>
        <Text size="note" colour="second">
          {t('matches.property.bandNote')}
        </Text>
      </View>
      <Card flush className="flex-row flex-wrap gap-y-3 py-4">
        {facts.map((fact) => (
          <View key={fact} accessible className="-ml-px grow items-center border-l border-hairline px-2">
            <Icon name={ICONS[fact]} size={20} />
            <Text size="heading" className="mt-1">
              {sizeFactOf(property, fact)}
            </Text>
            <Text size="note" colour="second">
              {t(`matches.property.facts.${fact}`, { count: fact === 'land' ? 0 : property[fact] })}
            </Text>
          </View>
        ))}
      </Card>
      {children}
    </View>
  );
}
