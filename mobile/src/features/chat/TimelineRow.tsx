import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useServerNow } from '@/api';
import { OfferCard, OutcomeLine } from '@/features/offers';
import { ViewingInChat } from '@/features/viewings';
import { useTranslate } from '@/i18n';
import { Text } from '@/ui';
import { Bubble } from './Bubble';
import type { Entry } from './entries';
import { dayHeading } from './wording';

interface TimelineRowProps extends Entry {
  conversationId: string;
  theirName: string | null;
}

/** A day's heading is part of its first row, so that an older page adds rows only above. */
export const TimelineRow = memo(function TimelineRow({ startsDay, followsGap, ...entry }: TimelineRowProps): ReactNode {
  const t = useTranslate();
  return (
    <View className="gap-2 px-4 py-1">
      {followsGap && <TimelineNote text={t('chat.gap')} />}
      {startsDay && <DayHeading instant={entry.sentAt} />}
      <Content {...entry} />
    </View>
  );
});

function DayHeading({ instant }: { instant: string }): ReactNode {
  const now = useServerNow();
  return (
    <Text size="note" weight="semibold" colour="second" role="heading" aria-level={2} className="pt-3 text-center">
      {dayHeading(instant, now)}
    </Text>
  );
}

function Content({
  conversationId,
  offerId,
  viewingId,
  ...entry
}: Omit<TimelineRowProps, 'startsDay' | 'followsGap'>): ReactNode {
  if (viewingId) return <ViewingInChat id={viewingId} line={<TimelineNote text={entry.text ?? ''} />} />;
  if (entry.kind === 'system' && offerId)
    return <OutcomeLine conversationId={conversationId} offerId={offerId} text={entry.text ?? ''} />;
  if (entry.kind === 'system') return <TimelineNote text={entry.text ?? ''} />;
  if (entry.kind === 'offer') return offerId && <OfferCard conversationId={conversationId} offerId={offerId} />;
  return <Bubble {...entry} />;
}

export function TimelineNote({ text }: { text: string }): ReactNode {
  return (
    <Text size="detail" colour="second" className="px-4 py-2 text-center">
      {text}
    </Text>
  );
}
