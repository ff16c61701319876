import type { Conversation } from '@movematch/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotLoaded, Screen } from '@/ui';
import { OfferForm } from './OfferForm';
import { useOffer } from './useOffers';

interface OfferFormScreenProps {
  conversation: Conversation;
  /** The offer to counter. */
  parentId?: string;
}

export function OfferFormScreen({ conversation, parentId }: OfferFormScreenProps): ReactNode {
  return parentId ? (
    <CounterForm conversation={conversation} parentId={parentId} />
  ) : (
    <OfferForm conversation={conversation} />
  );
}

function CounterForm({ conversation, parentId }: Required<OfferFormScreenProps>): ReactNode {
  const { t } = useTranslation();
  const parent = useOffer(conversation.id, parentId);
  if (parent.data) return <OfferForm conversation={conversation} parent={parent.data} />;
  return (
    <Screen title={t('offers.form.counterTitle')} back={`/chat/${conversation.id}`}>
      <NotLoaded query={parent} />
    </Screen>
  );
}
