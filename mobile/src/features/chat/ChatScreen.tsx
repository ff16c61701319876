import { idSchema } from '@movematch/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';
import { View } from 'react-native';
import { toProblem } from '@/api';
import { SwapBanner } from '@/features/offers';
import { useTranslate } from '@/i18n';
import { useIsOnline } from '@/lib';
import { Callout, NotLoaded, Screen, StaleBanner } from '@/ui';
import { ChatMenu } from './ChatMenu';
import { Composer } from './Composer';
import { GoneChat } from './GoneChat';
import { OtherHomeLink, PinnedHome } from './PinnedHome';
import { Timeline } from './Timeline';
import { useIsVerified } from './useInbox';
import { useThread, useThreadField } from './useThread';
import { VerifyPrompt } from './VerifyPrompt';
import { WaitingOfferBar } from './WaitingOfferBar';
import { nameOf } from './wording';

export function ChatScreen(): ReactNode {
  const id = idSchema.safeParse(useLocalSearchParams().id).data;
  if (!useIsVerified())
    return (
      <PlainChat>
        <VerifyPrompt />
      </PlainChat>
    );
  return id ? <Chat key={id} id={id} /> : <Redirect href="/chats" />;
}

function PlainChat({ children }: { children: ReactNode }): ReactNode {
  const t = useTranslate();
  return (
    <Screen title={t('chat.untitled')} back="/chats">
      {children}
    </Screen>
  );
}

function Chat({ id }: { id: string }): ReactNode {
  const t = useTranslate();
  const thread = useThread(id);
  const conversation = useThreadField(thread, 'conversation');
  const isGone = useThreadField(thread, 'isGone');
  const failure = useThreadField(thread, 'failure');
  const read = { error: failure && toProblem(failure), isPaused: !useIsOnline(), refetch: () => thread.refresh() };

  if (!conversation)
    return <PlainChat>{isGone ? <GoneChat conversationId={id} /> : <NotLoaded query={read} />}</PlainChat>;
  const { readOnlyReason } = conversation;
  return (
    <Screen
      title={nameOf(conversation)}
      back="/chats"
      scrolls={false}
      pinned={
        <View className="gap-2 px-4 pb-1">
          <PinnedHome conversation={conversation} />
          {conversation.waitingOffer && <WaitingOfferBar thread={thread} offer={conversation.waitingOffer} />}
          <SwapBanner conversationId={id} />
          <StaleBanner query={read} />
        </View>
      }
      actions={
        <>
          <OtherHomeLink conversation={conversation} />
          <ChatMenu conversation={conversation} />
        </>
      }
      footer={
        readOnlyReason ? (
          <Callout tone="neutral" icon="lock-closed-outline" message={t(`chat.readOnly.${readOnlyReason}`)} />
        ) : (
          <Composer thread={thread} />
        )
      }
    >
      <Timeline thread={thread} theirName={conversation.other?.firstName ?? null} />
    </Screen>
  );
}
