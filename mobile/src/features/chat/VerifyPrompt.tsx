import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useUser } from '@/auth';
import { useTranslate } from '@/i18n';
import { Button, CentredMessage } from '@/ui';

export function VerifyPrompt(): ReactNode {
  const t = useTranslate();
  const { verificationStatus } = useUser();
  if (verificationStatus === 'verified') return null;
  return (
    <CentredMessage
      icon="lock-closed-outline"
      title={t('chat.locked.title')}
      message={t(`chat.locked.${verificationStatus}`)}
    >
      <Button
        label={t(verificationStatus === 'none' ? 'chat.locked.start' : 'chat.locked.status')}
        onPress={() => router.push('/verify')}
      />
    </CentredMessage>
  );
}
