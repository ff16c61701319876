import { settlementNeeds, type MoveOutline } from '@movematch/domain';
import type { ReactNode } from 'react';
import { useTranslate } from '@/i18n';
import { Box, Icon, Text } from '@/ui';

/** Who settles a property in each state of this move. */
export function SettlementRoles({ move }: { move: MoveOutline }): ReactNode {
  const t = useTranslate();
  const needs = settlementNeeds(move);
  return (
    <Box className="gap-2 rounded-md bg-field p-3">
      {needs.map(({ state, side, role }) => (
        <Box key={state} className="flex-row gap-2">
          <Icon name="location-outline" size={20} />
          <Box className="flex-1">
            <Text size="label">{t(`team.agent.side.${side}`, { state })}</Text>
            <Text size="detail" colour="second">
              {t(`team.agent.role.${role}`)}
            </Text>
          </Box>
        </Box>
      ))}
      <Text size="note" colour="second">
        {needs.length > 1 && `${t('team.agent.border')} `}
        {t('team.agent.notAdvice')}
      </Text>
    </Box>
  );
}
