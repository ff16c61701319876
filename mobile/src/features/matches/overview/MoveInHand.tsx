import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslate } from '@/i18n';
import { Button, CentredMessage } from '@/ui';

/** Takes the place of a list that the member no longer needs. */
export function MoveInHand({ stage }: { stage: 'foundHome' | 'foundBuyer' | 'done' | 'moved' }): ReactNode {
  const t = useTranslate();
  return (
    <CentredMessage
      icon="key-outline"
      title={t(`matches.inHand.${stage}.title`)}
      message={t(`matches.inHand.${stage}.message`)}
    >
      <Button label={t('matches.inHand.open')} onPress={() => router.push('/move')} />
    </CentredMessage>
  );
}
