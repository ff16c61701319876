import { dialNumber, type Contact } from '@movematch/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '@/i18n';
import { Avatar, Button, Detail, openAddress, Text } from '@/ui';

/** Someone's phone number and email, each written out and with a button that opens it. */
export function WaysToReach({ name, phone, email }: Pick<Contact, 'name' | 'phone' | 'email'>): ReactNode {
  const t = useTranslate();
  if (!phone && !email) return null;
  return (
    <>
      {phone && <Detail label={t('team.contact.phone')} value={phone} />}
      {email && <Detail label={t('team.contact.email')} value={email} />}
      <View className="flex-row flex-wrap gap-2">
        {phone && (
          <Button
            kind="secondary"
            icon="call-outline"
            label={t('team.contact.call')}
            aria-label={t('team.contact.callName', { name })}
            onPress={() => openAddress(`tel:${dialNumber(phone)}`, phone)}
            className="grow"
          />
        )}
        {email && (
          <Button
            kind="secondary"
            icon="mail-outline"
            label={t('team.contact.email')}
            aria-label={t('team.contact.emailName', { name })}
            onPress={() => openAddress(`mailto:${email}`, email)}
            className="grow"
          />
        )}
      </View>
    </>
  );
}

export function ContactDetails({ contact }: { contact: Contact }): ReactNode {
  const t = useTranslate();
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={contact.name} />
        <View className="flex-1">
          <Text size="heading" selectable>
            {contact.name}
          </Text>
          <Text colour="second" selectable>
            {contact.firm}
          </Text>
        </View>
      </View>
      <View className="gap-1">
        <Detail label={t('team.contact.licence')} value={contact.licence} />
        <Text size="note" colour="quiet">
          {t('team.contact.unchecked')}
        </Text>
      </View>
      <WaysToReach name={contact.name} phone={contact.phone} email={contact.email} />
    </View>
  );
}
