import {
  formatAud,
  formatDate,
  type AssistTopic,
  type Contact,
  type OfferOutline,
  type TeamRequest,
} from '@movematch/domain';
import { i18n } from '@/i18n';
import { homeTitle } from '@/ui';

export function nameAndFirm({ name, firm }: Pick<Contact, 'name' | 'firm'>): string {
  return i18n.t('team.contact.nameAndFirm', { name, firm });
}

export function requestTitle({ kind, purpose }: Pick<TeamRequest, 'kind' | 'purpose'>): string {
  return purpose === 'buying' ? i18n.t('team.agent.buyingTitle') : i18n.t(`team.kind.${kind}`);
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
