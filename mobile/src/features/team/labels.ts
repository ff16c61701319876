import { formatAud, formatDate, type AssistTopic, type Contact, type OfferOutline } from '@movematch/domain';
import { i18n } from '@/i18n';
import { homeTitle } from '@/ui';

export function nameAndFirm({ name, firm }: Pick<Contact, 'name' | 'firm'>): string {
  return i18n.t('team.contact.nameAndFirm', { name, firm });
}

export function topicList(topics: AssistTopic[]): string {
  return topics.map((topic) => i18n.t(`team.topic.${topic}`)).join(', ');
}

export function offerLines({ side, home, amountAud, settlementDate }: OfferOutline): { label: string; detail: string } {
  return {
    label: i18n.t(`team.offer.${side}`, { home: `${homeTitle(home)} ${home.state}` }),
    detail: i18n.t('team.offer.terms', { amount: formatAud(amountAud), date: formatDate(settlementDate) }),
  };
}
