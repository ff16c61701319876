import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useUser } from '@/auth';
import { useSetPaused } from '@/features/profile';
import { useTranslate } from '@/i18n';
import { ask, Row, RowGroup, toast } from '@/ui';

/** Where an accepted offer leads. */
export function NextSteps({ conversationId }: { conversationId: string }): ReactNode {
  const t = useTranslate();
  const isMatching = useUser().status === 'active';
  const pause = useSetPaused(() => toast(t('offers.next.paused')));

  const askToPause = async (): Promise<void> => {
    const isConfirmed = await ask({
      title: t('offers.next.pauseTitle'),
      message: t('offers.next.pauseMessage'),
      confirmLabel: t('offers.next.pause'),
    });
    if (isConfirmed) pause.mutate({ body: { paused: true } });
  };

  return (
    <RowGroup>
      <Row icon="briefcase-outline" label={t('offers.next.agent')} onPress={() => router.dismissTo('/team')} />
      <Row
        icon="share-outline"
        label={t('offers.next.share')}
        onPress={() => router.push(`/chat/${conversationId}/agent`)}
      />
      {isMatching && <Row isAction icon="pause-circle-outline" label={t('offers.next.pause')} onPress={askToPause} />}
    </RowGroup>
  );
}
