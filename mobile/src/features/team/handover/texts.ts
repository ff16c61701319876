import {
  displayName,
  formatAud,
  formatDate,
  type Brief,
  type BriefSale,
  type Contact,
  type ShareableDetail,
} from '@movematch/domain';
import { i18n } from '@/i18n';
import { formatDay } from '@/lib';
import { homeTitle } from '@/ui';

type Fact = [label: string, value: string | null];

export function agentText({ name, firm, licence, phone, email }: Contact): string {
  return [name, firm, i18n.t('details.text.licence', { licence }), phone, email].filter(Boolean).join(', ');
}

function partyFacts(sale: BriefSale, role: BriefSale['role']): Fact[] {
  const { person, legalName, phone, agent } = sale[role];
  const labels = i18n.t(`details.text.${role}`, { returnObjects: true });
  return [
    [labels.name, legalName ?? displayName(person)],
    [labels.phone, phone],
    [labels.agent, agent && agentText(agent)],
  ];
}

function describeSale(sale: BriefSale): string {
  const { home, acceptedAt } = sale;
  const words = i18n.t('details.text', { returnObjects: true });
  const facts: Fact[] = [
    [words.home, `${homeTitle(home)} ${home.state} ${home.postcode}`],
    [words.address, sale.address],
    [words.amount, formatAud(sale.amountAud)],
    [words.date, formatDate(sale.settlementDate)],
    [words.conditions, sale.conditions],
    [words.swapNote, sale.swapNote],
    [words.accepted, acceptedAt && formatDay(acceptedAt)],
    ...partyFacts(sale, 'seller'),
    ...partyFacts(sale, 'buyer'),
  ];
  // Indenting keeps a line in someone's conditions from passing for one of the brief's own.
  const lines = facts.flatMap(([label, value]) => (value ? [`${label}: ${value.replaceAll('\n', '\n    ')}`] : []));
  return [words.side[sale.role], ...lines].join('\n');
}

/** A line for each member who has something left to share. */
export function missingLines({ missing }: Brief, name: string, fromMe: 'brief' | 'text'): string[] {
  const list = (details: ShareableDetail[]): string =>
    details.map((detail) => i18n.t(`details.label.${detail}`).toLowerCase()).join(', ');
  return [
    ...(missing.mine.length > 0 ? [i18n.t(`details.${fromMe}.fromMe`, { list: list(missing.mine) })] : []),
    ...(missing.theirs.length > 0 ? [i18n.t('details.brief.from', { name, list: list(missing.theirs) })] : []),
  ];
}

/** Plain text that says first and last that it binds nobody. */
export function briefText(brief: Brief, otherName: string): string {
  const missing = missingLines(brief, otherName, 'text');
  return [
    i18n.t('details.text.heading'),
    ...(brief.sales.length > 1 ? [i18n.t('details.text.swap')] : []),
    ...brief.sales.map(describeSale),
    ...(missing.length > 0 ? [[i18n.t('details.brief.missing'), ...missing].join('\n')] : []),
    i18n.t('details.text.caution'),
  ].join('\n\n');
}
