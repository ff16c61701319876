import { MOVE_HALVES, nextMoveAction } from '@movematch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMove } from '@/features/offers';
import { useTranslate } from '@/i18n';
import { CARD_SHADOW } from '@/theme';
import { Icon, Text, Touchable } from '@/ui';
import { actionWording, halfStatus } from './wording';

/** The way into My move, saying how far it has come. */
export function MoveSummary(): ReactNode {
  const t = useTranslate();
  const move = useMove().data;
  const next = move && actionWording(nextMoveAction(move)).title;
  return (
    <Touchable
      style={CARD_SHADOW}
      onPress={() => router.push('/move')}
      className="flex-row items-center gap-3 rounded-lg bg-card p-4"
    >
      <View className="flex-1 gap-1">
        <Text size="heading">{t('move.title')}</Text>
        {move && !move.movedAt && (
          <View>
            {MOVE_HALVES.map((half) => (
              <Text key={half} size="detail" colour="second">
                {t(`move.summary.${half}`, { status: halfStatus(move[half]) })}
              </Text>
            ))}
          </View>
        )}
        {next && (
          <Text size="label" weight="semibold" colour="action-ink">
            {move.movedAt ? next : t('move.summary.next', { action: next })}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" size={18} colour="quiet" />
    </Touchable>
  );
}
