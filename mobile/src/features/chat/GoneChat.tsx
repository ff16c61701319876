import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslate } from '@/i18n';
import { useObserved } from '@/lib';
import { Button, CentredMessage, useAnnouncement } from '@/ui';
import { Bubble } from './Bubble';
import { useEngine } from './useThread';

/** A blocked chat. It never says who blocked whom, and shows only what was typed here and not delivered. */
export function GoneChat({ conversationId }: { conversationId: string }): ReactNode {
  const t = useTranslate();
  const unsent = useObserved(useEngine().outbox.unsent).filter((entry) => entry.conversationId === conversationId);
  useAnnouncement(t('chat.gone.title'));
  return (
    <>
      <CentredMessage icon="chatbubbles-outline" title={t('chat.gone.title')}>
        <Button label={t('chat.gone.back')} onPress={() => router.dismissTo('/chats')} />
        <Button kind="plain" label={t('chat.gone.report')} onPress={() => router.push('/past-connections')} />
      </CentredMessage>
      {unsent.map(({ clientId, text, queuedAt }) => (
        <Bubble
          key={clientId}
          id={clientId}
          kind="text"
          text={text}
          sentAt={queuedAt}
          delivery="notSent"
          theirName={null}
        />
      ))}
    </>
  );
}
