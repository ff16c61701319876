import type { WaitingOffer } from '@movematch/domain';
import { router } from 'expo-router';
import { useSyncExternalStore, type ReactNode } from 'react';
import { useServerNow } from '@/api';
import { Icon, Text, Touchable } from '@/ui';
import type { Thread } from './engine';
import { offerWaitText } from './waits';

/** With fewer messages after it, an offer's card is still in sight when the chat opens. */
const MESSAGES_IN_SIGHT = 4;

/** Keeps an offer that waits for me in view once the talk has moved on. */
export function WaitingOfferBar({ thread, offer }: { thread: Thread; offer: WaitingOffer }): ReactNode {
  const now = useServerNow();
  const isInSight = useSyncExternalStore(thread.state.subscribe, () =>
    thread.state
      .get()
      .history.messages.slice(-MESSAGES_IN_SIGHT)
      .some(({ kind, offerId }) => kind === 'offer' && offerId === offer.id),
  );
  if (isInSight || !offer.isForMe || new Date(offer.expiresAt) <= now) return null;
  return (
    <Touchable
      onPress={() => router.push(`/chat/${thread.id}/offers`)}
      className="flex-row items-center gap-2 rounded-lg bg-action-tint px-4 py-2"
    >
      <Icon name="pricetag" size={18} colour="action-ink" />
      <Text size="label" weight="semibold" colour="action-ink" className="flex-1">
        {offerWaitText(offer)}
      </Text>
      <Icon name="chevron-forward" size={18} colour="action-ink" />
    </Touchable>
  );
}
