import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useUser } from '@/auth';
import { config } from '@/config';
import { EmailRow, NameRow } from '@/features/account';
import { CirclesSetting } from '@/features/circles';
import { useTranslate } from '@/i18n';
import { Row, RowGroup, Screen, SupportRow } from '@/ui';
import { NotificationRows } from './NotificationRows';
import { useSignOut } from './useSignOut';

export function SettingsScreen(): ReactNode {
  const t = useTranslate();
  const user = useUser();
  const signOut = useSignOut();
  const isSuspended = user.status === 'suspended';
  return (
    <Screen title={t('settings.title')}>
      {!isSuspended && <NotificationRows />}
      {!isSuspended && user.hasProfile && <CirclesSetting />}
      <RowGroup title={t('settings.account')}>
        {!isSuspended && <NameRow />}
        <EmailRow />
        <Row
          icon="key-outline"
          label={t('settings.password.title')}
          onPress={() => router.push('/settings/password')}
        />
        {!isSuspended && user.verificationStatus === 'verified' && (
          <Row
            icon="people-outline"
            label={t('settings.pastConnections')}
            detail={t('settings.pastConnectionsDetail')}
            onPress={() => router.push('/past-connections')}
          />
        )}
      </RowGroup>
      <RowGroup>
        <Row isAction icon="log-out-outline" label={t('common.signOut')} onPress={signOut} />
      </RowGroup>
      <RowGroup title={t('settings.about')}>
        <SupportRow />
        <Row icon="lock-closed-outline" label={t('privacy.notice.title')} onPress={() => router.push('/privacy')} />
        <Row icon="document-text-outline" label={t('privacy.terms.title')} onPress={() => router.push('/terms')} />
        <Row icon="ribbon-outline" label={t('privacy.credits.title')} onPress={() => router.push('/credits')} />
      </RowGroup>
      <RowGroup note={t('settings.version', { version: config.version })}>
        <Row
          destructive
          icon="trash-outline"
          label={t('privacy.deletion.title')}
          onPress={() => router.push('/delete-account')}
        />
      </RowGroup>
    </Screen>
  );
}
