import { idSchema } from '@movematch/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { toProblem } from '@/api';
import { SwapBanner } from '@/features/offers';
import { useTranslate } from '@/i18n';
import { useIsOnline } from '@/lib';
import { Box, Callout, NotLoaded, Screen, StaleBanner } from '@/ui';
import { ChatMenu } from './ChatMenu';
import { Composer } from './Composer';
import type { Thread } from './engine';
import { GoneChat } from './GoneChat';
import { OtherHomeLink, PinnedHome } from './PinnedHome';
import { chatStandIn } from './standIn';
import { Timeline } from './Timeline';
import { useIsVerified } from './useInbox';
import { useThread, useThreadField } from './useThread';
import { VerifyPrompt } from './VerifyPrompt';
import { nameOf } from './wording';

export function ChatScreen(): ReactNode {
  const shown = chatStandIn.useShown(useLocalSearchParams<{ id: string }>().id);
  const id = idSchema.safeParse(shown.id).data;
  if (!useIsVerified())
    return (
      <PlainChat>
        <VerifyPrompt />
      </PlainChat>
    );
  return id ? <OpenChat id={id} /> : <Redirect href="/chats" />;
}

function PlainChat({ children }: { children: ReactNode }): ReactNode {
  const t = useTranslate();
  return (
    <Screen title={t('chat.untitled')} back="/chats">
      {children}
    </Screen>
  );
}

/** Apart from the chat itself, which need not be drawn again when its screen comes to the front. */
function OpenChat({ id }: { id: string }): ReactNode {
  return <Chat thread={useThread(id)} />;
}

const Chat = memo(function Chat({ thread }: { thread: Thread }): ReactNode {
  const t = useTranslate();
  const { id } = thread;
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
      readsUpwards
      actions={
        <>
          <OtherHomeLink conversation={conversation} />
          <ChatMenu key={id} conversation={conversation} />
        </>
      }
      footer={
        readOnlyReason ? (
          <Callout tone="neutral" icon="lock-closed-outline" message={t(`chat.readOnly.${readOnlyReason}`)} />
        ) : (
          <Composer key={id} thread={thread} />
        )
      }
    >
      <Box className="gap-2 px-4 pb-1">
        <PinnedHome conversation={conversation} />
        <SwapBanner key={id} conversationId={id} />
        <StaleBanner query={read} />
      </Box>
      <Timeline key={id} thread={thread} theirName={conversation.other?.firstName ?? null} />
    </Screen>
  );
});
