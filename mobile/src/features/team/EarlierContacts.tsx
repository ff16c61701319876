import { contactKey, offersContact, teamRoutes, type Contact, type MoveTeam } from '@movematch/domain';
import type { ReactNode } from 'react';
import { usePages } from '@/api';
import { useTranslate } from '@/i18n';
import { Card, Section, Text } from '@/ui';
import { WaysToReach } from './ContactDetails';

function contactsInSight({ agent, buyingAgent, latest }: MoveTeam): Contact[] {
  const offered = Object.values(latest).map((request) => request && offersContact(request) && request.contact);
  return [agent, buyingAgent, ...offered].flatMap((contact) => contact || []);
}

/** A request that closes, or gives way to a newer one, does not end the acquaintance. */
export function EarlierContacts({ team }: { team: MoveTeam }): ReactNode {
  const t = useTranslate();
  const { items: requests } = usePages(teamRoutes.requests);
  const known = contactsInSight(team).map(contactKey);
  const introductions = requests.flatMap(({ kind, contact }) =>
    contact ? { kind, contact, key: contactKey(contact) } : [],
  );
  const earlier = introductions.filter(
    ({ key }, index) => !known.includes(key) && introductions.findIndex((other) => other.key === key) === index,
  );
  if (earlier.length === 0) return null;
  return (
    <Section title={t('team.contact.earlier')}>
      {earlier.map(({ kind, contact, key }) => (
        <Card key={key}>
          <Text size="heading">{t('team.contact.nameAndFirm', contact)}</Text>
          <Text colour="second">{t(`team.kind.${kind}`)}</Text>
          <WaysToReach {...contact} />
        </Card>
      ))}
    </Section>
  );
}
