import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useUser } from '@/auth';
import { useTranslate } from '@/i18n';
import { Row, RowGroup } from '@/ui';
import { useIsEmailToConfirm } from './useIsEmailToConfirm';

/** Shows the address itself, which is how a member notices a typo. */
export function ConfirmEmailPrompt(): ReactNode {
  const t = useTranslate();
  const { email } = useUser();
  if (!useIsEmailToConfirm()) return null;
  return (
    <RowGroup>
      <Row
        icon="mail-unread-outline"
        label={t('account.confirm.title')}
        detail={email}
        onPress={() => router.push('/settings/confirm-email')}
      />
    </RowGroup>
  );
}
