import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { OfferFormScreen } from '@/features/offers';
import { ChatScreen } from './ChatScreen';
import { useChatSummary } from './useThread';

/** Gives the offer form the chat's saved conversation. Until there is one, the chat's own screen says why. */
export function ChatOfferScreen(): ReactNode {
  const { id, counter } = useLocalSearchParams<{ id: string; counter?: string }>();
  const conversation = useChatSummary(id);
  if (!conversation) return <ChatScreen />;
  return <OfferFormScreen key={counter ?? id} conversation={conversation} parentId={counter} />;
}
