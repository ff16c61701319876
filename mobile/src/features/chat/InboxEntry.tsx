import type { Conversation } from '@movematch/domain';
import { router } from 'expo-router';
import { memo, useSyncExternalStore, type ReactNode } from 'react';
import { View } from 'react-native';
import { useServerNow } from '@/api';
import { useUser } from '@/auth';
import { useUpcomingViewings } from '@/features/viewings';
import { useTranslate } from '@/i18n';
import { CARD_SHADOW } from '@/theme';
import { Avatar, CountDot, homeTitle, Icon, SkeletonBlock, Text, Touchable } from '@/ui';
import { HomeThumb } from './HomeThumb';
import { useEngine } from './useThread';
import { waitsIn, type Wait } from './waits';
import { nameOf, previewOf, shortAge } from './wording';

const ROW = 'flex-row items-center gap-3 rounded-lg bg-card p-3';

export const InboxEntry = memo(function InboxEntry({ conversation }: { conversation: Conversation }): ReactNode {
  const t = useTranslate();
  const engine = useEngine();
  const me = useUser();
  const { id, other, pinnedProperty, unreadCount, lastMessage } = conversation;
  const unsent = useSyncExternalStore(engine.outbox.unsent.subscribe, () => {
    const entries = engine.outbox.inConversation(id);
    return entries.find(({ refusal }) => refusal) ?? entries.at(-1);
  });

  const isUnread = unreadCount > 0;
  const name = nameOf(conversation);
  const now = useServerNow();
  const age = shortAge(conversation.lastMessageAt, now);
  const home = pinnedProperty && (pinnedProperty.ownerId === me.id ? t('chat.myHome') : homeTitle(pinnedProperty));
  const preview = unsent
    ? t(unsent.refusal ? 'chat.preview.notSent' : 'chat.preview.sending', { text: unsent.text })
    : previewOf(lastMessage, me.id);
  const waits = waitsIn(conversation, useUpcomingViewings(), now);
  const latestWait = unsent ? undefined : waits.find(({ isLatest }) => isLatest);
  const unread = isUnread && t('chat.unread', { count: unreadCount });
  const label = [name, unread, home, !latestWait && preview, ...waits.map(({ text }) => text), age];

  const open = (): void => {
    // The row has enough to draw the chat's header without waiting.
    if (!engine.thread(id).state.get().conversation) engine.thread(id).describe(conversation);
    router.push(`/chat/${id}`);
  };

  return (
    <Touchable aria-label={label.filter(Boolean).join(', ')} onPress={open} style={CARD_SHADOW} className={ROW}>
      <Avatar name={other?.firstName} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text weight={isUnread ? 'bold' : 'medium'} numberOfLines={1} className="shrink">
            {name}
          </Text>
          <Text size="note" colour={isUnread ? 'action-ink' : 'quiet'}>
            {age}
          </Text>
        </View>
        {home && (
          <Text size="note" colour="quiet" numberOfLines={1}>
            {home}
          </Text>
        )}
        <View className="flex-row items-center gap-2">
          {latestWait ? (
            <WaitLine wait={latestWait} />
          ) : (
            <Text
              size="detail"
              weight={isUnread ? 'medium' : 'regular'}
              colour={unsent?.refusal ? 'danger' : isUnread ? 'ink' : 'second'}
              numberOfLines={1}
              className="flex-1"
            >
              {preview}
            </Text>
          )}
          <CountDot count={unreadCount} />
        </View>
        {waits.map((wait) => wait !== latestWait && <WaitLine key={wait.icon} wait={wait} />)}
      </View>
      {pinnedProperty && <HomeThumb home={pinnedProperty} />}
    </Touchable>
  );
});

function WaitLine({ wait: { icon, text, isForMe } }: { wait: Wait }): ReactNode {
  const colour = isForMe ? 'action-ink' : 'second';
  return (
    <View className="shrink grow flex-row items-center gap-1">
      <Icon name={icon} size={14} colour={colour} />
      <Text size="detail" weight={isForMe ? 'semibold' : 'regular'} colour={colour} className="shrink">
        {text}
      </Text>
    </View>
  );
}

export function RowSkeletons(): ReactNode {
  return [0, 1, 2].map((row) => (
    <View key={row} className={ROW}>
      <SkeletonBlock className="h-11 w-11 rounded-full" />
      <View className="flex-1 gap-2 py-2">
        <SkeletonBlock className="h-5 w-1/2 rounded-xs" />
        <SkeletonBlock className="h-4 w-4/5 rounded-xs" />
      </View>
      <SkeletonBlock className="h-11 w-11 rounded-sm" />
    </View>
  ));
}
