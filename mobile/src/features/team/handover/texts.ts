import { displayName, formatAud, formatDate, termsOf, type Contact, type Offer } from '@movematch/domain';
import { i18n } from '@/i18n';
import { formatDay } from '@/lib';
import { homeTitle } from '@/ui';

const labelled = (lines: [label: string, value: string | null][]): string[] =>
  lines.flatMap(([label, value]) => (value ? [`${label}: ${value}`] : []));

export function agentDetailsText({ name, firm, licence, phone, email }: Contact): string {
  const ways = labelled([
    [i18n.t('team.contact.phone'), phone],
    [i18n.t('team.contact.email'), email],
  ]);
  return [i18n.t('team.handover.details', { name, firm, licence }), ...ways].join('\n');
}

function describeOffer(offer: Offer, memberId: string): string[] {
  const { buyer, seller, home, swapNote, closedAt } = offer;
  const terms = termsOf(offer);
  if (offer.status !== 'accepted' || !terms || !buyer || !seller || !home) return [];
  const words = i18n.t('team.handover.summary', { returnObjects: true });
  const facts = labelled([
    [words.home, `${homeTitle(home)} ${home.state} ${home.postcode}`],
    [words.buyer, displayName(buyer)],
    [words.seller, displayName(seller)],
    [words.amount, formatAud(terms.amountAud)],
    [words.date, formatDate(terms.settlementDate)],
    [words.conditions, terms.conditions],
    [words.swapNote, swapNote],
    [words.accepted, closedAt && formatDay(closedAt)],
  ]);
  return [[buyer.id === memberId ? words.buying : words.selling, ...facts].join('\n')];
}

/** The accepted ones among these offers, as plain text that says first and last that it binds nobody. */
export function offerSummaryText(offers: Offer[], memberId: string): string | null {
  const described = offers.flatMap((offer) => describeOffer(offer, memberId));
  if (described.length === 0) return null;
  return [i18n.t('team.handover.summary.heading'), ...described, i18n.t('team.handover.summary.caution')].join('\n\n');
}
