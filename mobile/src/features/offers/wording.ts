import {
  changeInTerms,
  formatAud,
  formatDate,
  offerExpiry,
  termsOf,
  MINUTE_MS,
  type HomeFacts,
  type Offer,
  type OfferStatus,
  type Person,
  type Swap,
} from '@movematch/domain';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { i18n } from '@/i18n';
import { memberName } from '@/lib';
import { type IconName, type Tone } from '@/ui';

const STATUS_LOOKS: Record<OfferStatus, { tone: Tone; icon: IconName }> = {
  open: { tone: 'info', icon: 'pricetag' },
  accepted: { tone: 'good', icon: 'checkmark-circle' },
  declined: { tone: 'neutral', icon: 'close-circle' },
  countered: { tone: 'neutral', icon: 'repeat' },
  withdrawn: { tone: 'neutral', icon: 'arrow-undo' },
  expired: { tone: 'neutral', icon: 'time' },
};

/** An offer stays accepted for good, so its look also says what has become of its sale. */
export function lookOf({ sale }: Offer, status: OfferStatus): { tone: Tone; icon: IconName; label: string } {
  const look = { ...STATUS_LOOKS[status], label: i18n.t(`offers.status.${status}`) };
  const since = status === 'accepted' && (sale?.status ?? 'replaced');
  if (!since || since === 'active') return look;
  const label = i18n.t(`offers.since.${since}`);
  return since === 'settled' ? { ...look, label } : { ...STATUS_LOOKS.withdrawn, label };
}

export function nameOf(person: Person | null, myId?: string): string {
  return person && person.id === myId ? i18n.t('offers.you') : memberName(person);
}

export function senderOf(offer: Offer): Person | null {
  return [offer.buyer, offer.seller].find((party) => party?.id === offer.fromUserId) ?? null;
}

/** "Your offer" or "Counter-offer from Margaret T." */
export function offerTitle(offer: Offer, myId: string): string {
  const kind = offer.parentOfferId ? 'counter' : 'offer';
  const whose = offer.fromUserId === myId ? 'mine' : 'theirs';
  return i18n.t(`offers.card.${kind}.${whose}`, { name: nameOf(senderOf(offer)) });
}

/** "villa in Cottesloe" */
export function homeInSentence({ type, suburb }: HomeFacts): string {
  return i18n.t('offers.homeInSentence', { type: i18n.t(`common.home.type.${type}`).toLowerCase(), suburb });
}

/** "Your offer: $850,000 for the villa in Cottesloe" */
export function offerName(offer: Offer, myId: string): string {
  const title = offerTitle(offer, myId);
  if (offer.amountAud === null || !offer.home) return title;
  return i18n.t('offers.named', { title, amount: formatAud(offer.amountAud), home: homeInSentence(offer.home) });
}

/** The other party, who tells offers apart: two homes can both be a "House in Cottesloe". */
export function otherPartyName({ buyer, seller }: Offer, myId: string): string {
  return memberName(seller?.id === myId ? buyer : seller);
}

/** "$850,000 for the villa in Cottesloe, settling on 6 Apr 2027" */
export function offerSummary(offer: Offer): string {
  const terms = termsOf(offer);
  if (!terms || !offer.home) return i18n.t('offers.card.termsGone');
  const [amount, date] = [formatAud(terms.amountAud), formatDate(terms.settlementDate)];
  return i18n.t('offers.summary', { amount, home: homeInSentence(offer.home), date });
}

/** A device whose clock is slow never shows more time than an offer can have. */
export function timeLeft(offer: Offer, now: Date): string {
  const leftMs = Math.min(Date.parse(offer.expiresAt), offerExpiry(now).getTime()) - now.getTime();
  return i18n.t('offers.card.timeLeft', { time: formatDistanceStrict(Math.max(leftMs, MINUTE_MS), 0) });
}

/** How a counter differs from the offer that it answers. */
export function changeLines(offer: Offer): { icon: IconName; text: string }[] {
  const terms = termsOf(offer);
  if (!terms || !offer.parentTerms) return [];
  const { amountAud, settlementDays, hasNewConditions } = changeInTerms(offer.parentTerms, terms);
  const amounts = { amount: formatAud(Math.abs(amountAud)), previous: formatAud(offer.parentTerms.amountAud) };

  const lines: { icon: IconName; text: string }[] = [];
  if (amountAud > 0) lines.push({ icon: 'arrow-up', text: i18n.t('offers.change.higher', amounts) });
  if (amountAud < 0) lines.push({ icon: 'arrow-down', text: i18n.t('offers.change.lower', amounts) });
  if (amountAud === 0) lines.push({ icon: 'reorder-two', text: i18n.t('offers.change.sameAmount') });
  if (settlementDays !== 0) {
    const text = i18n.t(`offers.change.${settlementDays > 0 ? 'later' : 'earlier'}`, {
      count: Math.abs(settlementDays),
    });
    lines.push({ icon: 'calendar-outline', text });
  }
  if (hasNewConditions) lines.push({ icon: 'create-outline', text: i18n.t('offers.change.conditions') });
  return lines;
}

export function swapWording(swap: Swap): { difference: string; dates: string; datesHelp?: string } {
  const name = nameOf(swap.buying.offer.seller);
  const difference = i18n.t(`offers.swap.payer.${swap.payer}`, { amount: formatAud(swap.differenceAud), name });
  const days = swap.daysFromSaleToPurchase;
  if (days === 0) return { difference, dates: i18n.t('offers.swap.sameDay') };
  const order = days > 0 ? 'saleFirst' : 'purchaseFirst';
  return {
    difference,
    dates: i18n.t(`offers.swap.${order}`, { count: Math.abs(days) }),
    datesHelp: i18n.t(`offers.swap.${order}Help`),
  };
}
