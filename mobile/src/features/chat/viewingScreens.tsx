import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ProposeViewingScreen, ViewingScreen } from '@/features/viewings';
import { ChatScreen } from './ChatScreen';
import { useOpenChat } from './useOpenChat';
import { useChatSummary } from './useThread';

/** Gives the viewing form the chat's saved conversation. Until there is one, the chat's own screen says why. */
export function ChatProposalScreen(): ReactNode {
  const { id, homeId } = useLocalSearchParams<{ id: string; homeId?: string }>();
  const conversation = useChatSummary(id);
  return conversation ? <ProposeViewingScreen conversation={conversation} homeId={homeId} /> : <ChatScreen />;
}

/** A viewing by itself, with the way to its chat. */
export function ChatViewingScreen(): ReactNode {
  return <ViewingScreen openChat={useOpenChat()} />;
}
