import { formatAud, type WaitingOffer } from '@movematch/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useUser } from '@/auth';
import { i18n } from '@/i18n';
import { Icon, Text } from '@/ui';
import { useOffer } from './useOffers';
import { offerName } from './wording';

interface OutcomeLineProps {
  conversationId: string;
  offerId: string;
  text: string;
}

/** What became of an offer. It says which, since the card just above may be another's. */
export function OutcomeLine({ conversationId, offerId, text }: OutcomeLineProps): ReactNode {
  const myId = useUser().id;
  const offer = useOffer(conversationId, offerId).data;
  return (
    <View className="px-4 py-2">
      <Text size="detail" weight="semibold" colour="second" className="text-center">
        {text}
      </Text>
      {offer && (
        <Text size="note" colour="second" className="text-center">
          {offerName(offer, myId)}
        </Text>
      )}
    </View>
  );
}

export function waitingOfferText({ isForMe, amountAud }: WaitingOffer): string {
  return i18n.t(isForMe ? 'offers.waiting.forMe' : 'offers.waiting.forThem', { amount: formatAud(amountAud) });
}

/** For a row in the list of chats. */
export function WaitingOfferLine({ offer }: { offer: WaitingOffer }): ReactNode {
  const colour = offer.isForMe ? 'action-ink' : 'second';
  return (
    <View className="shrink grow flex-row items-center gap-1">
      <Icon name={offer.isForMe ? 'pricetag' : 'pricetag-outline'} size={14} colour={colour} />
      <Text size="detail" weight={offer.isForMe ? 'semibold' : 'regular'} colour={colour} className="shrink">
        {waitingOfferText(offer)}
      </Text>
    </View>
  );
}
