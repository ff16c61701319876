import { displayName } from '@movematch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useUser } from '@/auth';
import { useTranslate } from '@/i18n';
import { Row } from '@/ui';
import { useIsEmailToConfirm } from './useIsEmailToConfirm';

export function NameRow(): ReactNode {
  const t = useTranslate();
  return (
    <Row
      icon="person-outline"
      label={t('account.name.title')}
      detail={displayName(useUser())}
      onPress={() => router.push('/settings/name')}
    />
  );
}

export function EmailRow(): ReactNode {
  const t = useTranslate();
  const { email } = useUser();
  const isToConfirm = useIsEmailToConfirm();
  return (
    <Row
      icon="mail-outline"
      label={t(isToConfirm ? 'account.email.unconfirmed' : 'account.email.label')}
      detail={email}
      onPress={() => router.push(isToConfirm ? '/settings/confirm-email' : '/settings/email')}
    />
  );
}
