import { useCallback, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, Platform, View } from 'react-native';
import { useUser } from '@/auth';
import { useTranslate } from '@/i18n';
import { useObserved } from '@/lib';
import { FLOATING_SHADOW } from '@/theme';
import { Button } from '@/ui';
import { ArrivalAnnouncer } from './ArrivalAnnouncer';
import type { Thread } from './engine';
import { HistoryTop } from './HistoryTop';
import { toTimeline, type Entry } from './entries';
import { TimelineRow } from './TimelineRow';
import { useIsInFront } from './useIsInFront';
import { useEngine, useThreadField } from './useThread';

/** Within this distance of the end, the list follows new messages. Further back it stays where it is. */
const NEAR_END = 120;
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: NEAR_END };
// The list is upside down, so this leaves a short chat at the top.
const CONTENT = { flexGrow: 1, justifyContent: 'flex-end', paddingTop: 8 } as const;
// Only iOS can drag the keyboard down.
const KEYBOARD_DISMISS_MODE = Platform.OS === 'ios' ? 'interactive' : 'on-drag';

const idOf = ({ id }: Entry): string => id;

interface TimelineProps {
  thread: Thread;
  /** Null for a former member. */
  theirName: string | null;
}

export function Timeline({ thread, theirName }: TimelineProps): ReactNode {
  const t = useTranslate();
  const myId = useUser().id;
  const history = useThreadField(thread, 'history');
  const otherReadSeq = useThreadField(thread, 'otherReadSeq');
  const allUnsent = useObserved(useEngine().outbox.unsent);
  const unsent = allUnsent.filter(({ conversationId }) => conversationId === thread.id);
  const entries = toTimeline({ history, otherReadSeq }, unsent, myId);

  const list = useRef<FlatList<Entry>>(null);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const goToEnd = useCallback(() => list.current?.scrollToOffset({ offset: 0, animated: false }), []);
  const newestUnsentId = unsent.at(-1)?.clientId;
  useEffect(() => void (newestUnsentId && goToEnd()), [newestUnsentId, goToEnd]);

  const renderRow = ({ item }: { item: Entry }): ReactElement => (
    <TimelineRow {...item} conversationId={thread.id} theirName={theirName} />
  );
  const seenSeq = useThreadField(thread, 'seenSeq');
  const hasUnseen = !isAtEnd && history.messages.some(({ seq, senderId }) => seq > seenSeq && senderId !== myId);

  return (
    <View className="flex-1">
      <FlatList
        ref={list}
        inverted
        role="region"
        aria-label={t('chat.messages')}
        tabIndex={0}
        data={entries}
        keyExtractor={idOf}
        renderItem={renderRow}
        ListFooterComponent={<HistoryTop thread={thread} />}
        contentContainerStyle={CONTENT}
        initialNumToRender={8}
        windowSize={7}
        maintainVisibleContentPosition={KEEP_PLACE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setIsAtEnd(nativeEvent.contentOffset.y <= NEAR_END)}
        onEndReached={() => void (thread.state.get().olderPage === 'idle' && thread.loadOlder())}
        onEndReachedThreshold={2}
      />
      {!isAtEnd && (
        <View style={FLOATING_SHADOW} className="absolute bottom-3 max-w-[90%] self-center rounded-md">
          <Button
            kind={hasUnseen ? 'primary' : 'secondary'}
            icon="arrow-down"
            label={t(hasUnseen ? 'chat.latestUnseen' : 'chat.latest')}
            onPress={goToEnd}
          />
        </View>
      )}
      <WhileInFront thread={thread} theirName={theirName} isAtEnd={isAtEnd} />
    </View>
  );
}

/** While the chat is in front, marks what can be seen as read and announces what arrives. */
function WhileInFront({ thread, theirName, isAtEnd }: TimelineProps & { isAtEnd: boolean }): ReactNode {
  const isInFront = useIsInFront();
  useEffect(() => (isInFront && isAtEnd ? thread.watch() : undefined), [thread, isInFront, isAtEnd]);
  return isInFront && theirName && <ArrivalAnnouncer thread={thread} name={theirName} />;
}
