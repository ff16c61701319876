import { hasSettlementDatePassed, type CalendarDate, type Move, type Offer } from '@movematch/domain';
import { i18n } from '@/i18n';
import { memberName } from '@/lib';

/** What accepting an offer would do beyond starting a sale, or why it cannot be accepted. */
export interface AcceptanceOutlook {
  canAccept: boolean;
  warning?: string;
  /** The sale that accepting would call off. */
  replaceSaleId?: string;
}

const refused = (warning: string): AcceptanceOutlook => ({ canAccept: false, warning });

/** The server has the last word. A sale is replaced only when the member has been shown whose it is. */
export function outlookFor(
  offer: Offer,
  myId: string,
  move: Move | undefined,
  today: CalendarDate | undefined,
): AcceptanceOutlook {
  if (today && hasSettlementDatePassed(offer, today)) return refused(i18n.t('offers.outlook.datePassed'));
  const isSelling = offer.seller?.id === myId;
  if (offer.isBackUp && !isSelling) return refused(i18n.t('offers.outlook.underOffer'));

  const sales = move?.[isSelling ? 'selling' : 'buying'].sales ?? [];
  const [other, ...more] = sales.filter((sale) => sale.conversationId !== offer.conversationId);
  if (!other) return { canAccept: true, warning: sales[0] && i18n.t('offers.outlook.newTerms') };
  if (!isSelling) return { canAccept: true, warning: i18n.t('offers.outlook.secondPurchase') };
  if (more.length > 0) return refused(i18n.t('offers.outlook.chooseFirst'));
  const warning = i18n.t('offers.outlook.replaces', { name: memberName(other.other) });
  return { canAccept: true, warning, replaceSaleId: other.id };
}
