import { formatAud, viewingStatusAt, type Conversation, type Viewing, type WaitingOffer } from '@movematch/domain';
import { i18n } from '@/i18n';
import type { IconName } from '@/ui';

/** Something in a chat that waits for an answer. */
export interface Wait {
  icon: IconName;
  text: string;
  isForMe: boolean;
  /** It is the chat's last message, whose preview would say no more. */
  isLatest: boolean;
}

export function offerWaitText({ isForMe, amountAud }: WaitingOffer): string {
  return i18n.t(isForMe ? 'chat.waits.theirOffer' : 'chat.waits.myOffer', { amount: formatAud(amountAud) });
}

export function waitsIn(
  { id, waitingOffer: offer, lastMessage }: Conversation,
  upcoming: Viewing[],
  now: Date,
): Wait[] {
  const waits: Wait[] = [];
  if (offer && new Date(offer.expiresAt) > now)
    waits.push({
      icon: offer.isForMe ? 'pricetag' : 'pricetag-outline',
      text: offerWaitText(offer),
      isForMe: offer.isForMe,
      isLatest: lastMessage?.kind === 'offer' && lastMessage.offerId === offer.id,
    });

  const viewing = upcoming.find(
    (each) => each.conversationId === id && each.proposedBy !== each.role && viewingStatusAt(each, now) === 'proposed',
  );
  if (viewing)
    waits.push({
      icon: 'calendar',
      text: i18n.t('chat.waits.viewing'),
      isForMe: true,
      isLatest: lastMessage?.viewingId === viewing.id,
    });
  return waits;
}
