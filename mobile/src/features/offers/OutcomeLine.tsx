import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useUser } from '@/auth';
import { Text } from '@/ui';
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
