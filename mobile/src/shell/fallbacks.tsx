import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '@/i18n';
import { Button, CentredMessage, Screen } from '@/ui';

export function NotFoundScreen(): ReactNode {
  const t = useTranslate();
  return (
    <Screen>
      <CentredMessage icon="compass-outline" title={t('common.notFound.title')}>
        <Button label={t('common.notFound.home')} onPress={() => router.replace('/')} />
      </CentredMessage>
    </Screen>
  );
}

/** Drawn in place of the root layout, so it can rely on none of its providers. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const t = useTranslate();
  return (
    <View className="flex-1 justify-center bg-page">
      <CentredMessage
        icon="alert-circle-outline"
        title={t('common.errors.crashed')}
        message={t('common.errors.crashedHelp')}
      >
        <Button label={t('common.retry')} onPress={retry} />
      </CentredMessage>
    </View>
  );
}
