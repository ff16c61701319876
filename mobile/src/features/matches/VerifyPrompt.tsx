import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useUser } from '@/auth';
import { VERIFICATION_LOOKS } from '@/features/verification';
import { useTranslate } from '@/i18n';
import { Button, Callout } from '@/ui';

/** Draws nothing for a verified member. */
export function VerifyPrompt(): ReactNode {
  const t = useTranslate();
  const status = useUser().verificationStatus;
  if (status === 'verified') return null;
  return (
    <Callout
      {...VERIFICATION_LOOKS[status]}
      title={t(`matches.verify.${status}.title`)}
      message={t(`matches.verify.${status}.message`)}
    >
      <Button
        kind={status === 'pending' ? 'neutral' : 'primary'}
        label={t(`matches.verify.${status}.action`)}
        onPress={() => router.push('/verify')}
      />
    </Callout>
  );
}
