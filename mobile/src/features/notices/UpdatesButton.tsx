import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '@/i18n';
import { Button, CountDot } from '@/ui';
import { useWaiting } from './useWaiting';

export function UpdatesButton(): ReactNode {
  const t = useTranslate();
  const count = useWaiting().unseen.filter(({ isUpdate }) => isUpdate).length;
  return (
    <View className="ml-2">
      <Button
        kind="plain"
        size="header"
        label={t('notices.updates.title')}
        aria-label={count > 0 ? t('notices.updates.withNew', { count }) : undefined}
        onPress={() => router.push('/updates')}
      />
      <View pointerEvents="none" className="absolute -right-1 -top-2">
        <CountDot count={count} />
      </View>
    </View>
  );
}
