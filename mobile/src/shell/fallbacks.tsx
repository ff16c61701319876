import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslate } from '@/i18n';
import { BlankState, Box, Button, Screen } from '@/ui';

export function NotFoundScreen(): ReactNode {
  const t = useTranslate();
  return (
    <Screen>
      <BlankState icon="compass-outline" title={t('common.notFound.title')}>
        <Button label={t('common.notFound.home')} onPress={() => router.replace('/')} />
      </BlankState>
    </Screen>
  );
}

/** Drawn in place of the root layout, so it can rely on none of its providers. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const t = useTranslate();
  return (
    <Box className="flex-1 justify-center bg-page">
      <BlankState
        icon="alert-circle-outline"
        title={t('common.errors.crashed')}
        message={t('common.errors.crashedHelp')}
      >
        <Button label={t('common.retry')} onPress={retry} />
      </BlankState>
    </Box>
  );
}
