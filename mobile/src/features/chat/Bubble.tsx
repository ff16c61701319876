import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '@/i18n';
import { Button, Icon, Text, useAnnouncement, type IconName, type TextColour } from '@/ui';
import type { Delivery, Entry } from './entries';
import { splitLinks } from './links';
import { MessageLink } from './MessageLink';
import { useEngine } from './useThread';
import { clockTime } from './wording';

const TICKS = {
  sending: { icon: 'time-outline', colour: 'quiet' },
  sent: { icon: 'checkmark', colour: 'quiet' },
  read: { icon: 'checkmark-done', colour: 'action-ink' },
  notSent: { icon: 'alert-circle', colour: 'danger' },
} satisfies Record<Delivery, { icon: IconName; colour: TextColour }>;

interface BubbleProps extends Pick<Entry, 'id' | 'kind' | 'text' | 'sentAt' | 'delivery' | 'refusal'> {
  /** Null for a former member. */
  theirName: string | null;
}

export function Bubble({ id, kind, text, sentAt, delivery, refusal, theirName }: BubbleProps): ReactNode {
  const t = useTranslate();
  const isErased = kind === 'erased';
  const sender = delivery ? t('chat.me') : (theirName ?? t('common.formerMember'));
  const words = isErased ? t('chat.erased') : text;
  const parts = splitLinks(words ?? '');
  const time = delivery === 'sending' || delivery === 'notSent' ? null : clockTime(sentAt);
  const status = delivery && t(`chat.delivery.${delivery}`);
  const theirFill = isErased ? 'border border-outline' : 'bg-card';

  return (
    <>
      <View
        // A screen reader cannot reach a link inside something that is read as a whole.
        accessible={!parts.some(({ url }) => url)}
        role="article"
        aria-label={[t('chat.spoken', { name: sender, text: words }), time, status].filter(Boolean).join(', ')}
        className={`gap-0.5 ${delivery ? 'items-end' : 'items-start'}`}
      >
        <View
          className={`max-w-[80%] rounded-[22px] px-4 py-2.5 ${delivery ? 'rounded-br-xs bg-action' : `rounded-bl-xs ${theirFill}`}`}
        >
          <Text selectable colour={delivery ? 'on-action' : isErased ? 'second' : 'ink'}>
            {parts.map(({ text: part, url }, index) =>
              url ? (
                <MessageLink key={index} text={part} url={url} colour={delivery ? 'on-action' : 'action-ink'} />
              ) : (
                part
              ),
            )}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-center gap-x-1 px-1">
          {time && (
            <Text size="note" colour="quiet">
              {delivery || theirName ? time : `${sender} · ${time}`}
            </Text>
          )}
          {delivery && (
            <>
              <Icon name={TICKS[delivery].icon} size={16} colour={TICKS[delivery].colour} />
              <Text size="note" weight="medium" colour={TICKS[delivery].colour}>
                {status}
              </Text>
            </>
          )}
        </View>
      </View>
      {refusal && <Refusal clientId={id} reason={refusal} />}
    </>
  );
}

function Refusal({ clientId, reason }: { clientId: string; reason: string }): ReactNode {
  const t = useTranslate();
  const { outbox } = useEngine();
  useAnnouncement(`${t('chat.delivery.notSent')}. ${reason}`);
  return (
    <View className="items-end">
      <Text size="detail" colour="danger" role="alert" className="max-w-[80%] text-right">
        {reason}
      </Text>
      <View className="flex-row flex-wrap justify-end">
        <Button kind="plain" label={t('chat.remove')} onPress={() => outbox.remove(clientId)} />
        <Button kind="plain" label={t('common.retry')} onPress={() => outbox.retry(clientId)} />
      </View>
    </View>
  );
}
