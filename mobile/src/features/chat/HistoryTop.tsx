import { router } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '@/i18n';
import { useIsOnline, useObserved } from '@/lib';
import { Button, Callout, Skeleton, SkeletonBlock } from '@/ui';
import { hasGap, hasOlder, type Thread } from './engine';
import { TimelineNote } from './TimelineRow';

/** Above the oldest message held: the start of the chat, or the state of the page before. */
export function HistoryTop({ thread }: { thread: Thread }): ReactNode {
  const t = useTranslate();
  const { history, olderPage, conversation } = useObserved(thread.state);
  const isOnline = useIsOnline();
  const retryFailedPage = useEffectEvent(() => olderPage === 'failed' && thread.loadOlder());
  useEffect(() => void (isOnline && retryFailedPage()), [isOnline]);

  if (!hasOlder(history)) {
    if (conversation?.readOnlyReason || (history.marker === 0 && hasGap(history))) return null;
    return (
      <View className="px-4 pt-4">
        <Callout icon="people-outline" title={t('chat.beginning.title')} message={t('chat.beginning.message')}>
          <Button
            kind="neutral"
            icon="calendar-outline"
            label={t('viewings.arrange')}
            onPress={() => router.push(`/chat/${thread.id}/viewing`)}
          />
        </Callout>
      </View>
    );
  }
  if (!isOnline) return <TimelineNote text={t('chat.older.offline')} />;
  return (
    <View className="px-4 pt-4">
      {olderPage === 'loading' ? (
        <Skeleton>
          <SkeletonBlock className="h-12 w-3/5 rounded-lg" />
        </Skeleton>
      ) : (
        <Button kind="plain" label={t('chat.older.retry')} onPress={() => thread.loadOlder()} />
      )}
    </View>
  );
}
