import { settlementNeeds, type MoveOutline } from '@movematch/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '@/i18n';
import { Icon, Text } from '@/ui';

/** Who settles a property in each state of this move. */
export function SettlementRoles({ move }: { move: MoveOutline }): ReactNode {
  const t = useTranslate();
  const needs = settlementNeeds(move);
  return (
    <View className="gap-2 rounded-md bg-field p-3">
      {needs.map(({ state, side, role }) => (
        <View key={state} className="flex-row gap-2">
          <Icon name="location-outline" size={20} />
          <View className="flex-1">
            <Text size="label">{t(`team.agent.side.${side}`, { state })}</Text>
            <Text size="detail" colour="second">
              {t(`team.agent.role.${role}`)}
            </Text>
          </View>
        </View>
      ))}
      <Text size="note" colour="second">
        {needs.length > 1 && `${t('team.agent.border')} `}
        {t('team.agent.notAdvice')}
      </Text>
    </View>
  );
}
