import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useUser } from '@/auth';
import { RemovedPhotoNotices } from '@/features/account';
import { useTranslate } from '@/i18n';
import { CentredMessage, Row, RowGroup, Screen, SupportRow } from '@/ui';

export function SuspendedScreen(): ReactNode {
  const t = useTranslate();
  if (useUser().status !== 'suspended') return <Redirect href="/" />;
  return (
    <Screen back={false}>
      <CentredMessage
        icon="hand-left-outline"
        title={t('welcome.suspended.title')}
        message={t('welcome.suspended.message')}
      />
      <RemovedPhotoNotices />
      <RowGroup>
        <SupportRow />
        <Row icon="settings-outline" label={t('welcome.suspended.settings')} onPress={() => router.push('/settings')} />
      </RowGroup>
    </Screen>
  );
}
