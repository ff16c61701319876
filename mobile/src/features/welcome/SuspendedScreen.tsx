import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '@/auth';
import { BlankState, Row, RowGroup, Screen, SupportRow } from '@/ui';

export function SuspendedScreen(): ReactNode {
  const { t } = useTranslation();
  if (useUser().status !== 'suspended') return <Redirect href="/" />;
  return (
    <Screen back={false}>
      <BlankState
        icon="hand-left-outline"
        title={t('welcome.suspended.title')}
        message={t('welcome.suspended.message')}
      />
      <RowGroup>
        <SupportRow />
        <Row icon="settings-outline" label={t('welcome.suspended.settings')} onPress={() => router.push('/settings')} />
      </RowGroup>
    </Screen>
  );
}
