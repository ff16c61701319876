import { chatRoutes, type Conversation } from '@movematch/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/api';
import { NotLoaded, Screen } from '@/ui';
import { OfferForm } from './OfferForm';
import { useOffer } from './useOffers';

export function OfferFormScreen(): ReactNode {
  const { id, counter } = useLocalSearchParams<{ id: string; counter?: string }>();
  const read = useRead(chatRoutes.conversation, { params: { id } });
  const isGone = read.error?.code === 'conversation_blocked' || read.error?.code === 'not_found';
  if (!read.data || isGone) return <Waiting conversationId={id} query={read} />;
  return counter ? (
    <CounterForm key={counter} conversation={read.data} parentId={counter} />
  ) : (
    <OfferForm conversation={read.data} />
  );
}

function CounterForm({ conversation, parentId }: { conversation: Conversation; parentId: string }): ReactNode {
  const parent = useOffer(conversation.id, parentId);
  if (!parent.data) return <Waiting conversationId={conversation.id} query={parent} />;
  return <OfferForm conversation={conversation} parent={parent.data} />;
}

function Waiting({ conversationId, query }: { conversationId: string } & ComponentProps<typeof NotLoaded>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('offers.form.title')} back={`/chat/${conversationId}`}>
      <NotLoaded query={query} />
    </Screen>
  );
}
