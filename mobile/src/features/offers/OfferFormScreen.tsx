import type { Conversation } from '@movematch/domain';
import type { ReactNode } from 'react';
import { useTranslate } from '@/i18n';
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
  const t = useTranslate();
  const parent = useOffer(conversation.id, parentId);
  // A purge erases the parent's terms, and the form must let go of its copy of them.
  if (parent.data) return <OfferForm key={parent.data.amountAud} conversation={conversation} parent={parent.data} />;
  return (
    <Screen title={t('offers.form.counterTitle')} back={`/chat/${conversation.id}`}>
      <NotLoaded query={parent} />
    </Screen>
  );
}
