import { nextMoveAction, teamRoutes } from '@movematch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useRead } from '@/api';
import { useMove } from '@/features/offers';
import { useTranslate } from '@/i18n';
import { CARD_SHADOW } from '@/theme';
import { Icon, Text, Touchable } from '@/ui';
import { actionWording } from './wording';

/** The way into My move, saying what comes next. */
export function MoveSummary(): ReactNode {
  const t = useTranslate();
  const move = useMove().data;
  const team = useRead(teamRoutes.overview).data;
  const next = move && actionWording(nextMoveAction(move), team).title;
  return (
    <Touchable
      style={CARD_SHADOW}
      onPress={() => router.push('/move')}
      className="flex-row items-center gap-3 rounded-lg bg-card p-4"
    >
      <View className="flex-1 gap-1">
        <Text size="heading">{t('move.title')}</Text>
        {next && (
          <Text size="label" weight="semibold" colour="action-ink">
            {move.movedAt ? next : t('move.summary', { action: next })}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" size={18} colour="quiet" />
    </Touchable>
  );
}
