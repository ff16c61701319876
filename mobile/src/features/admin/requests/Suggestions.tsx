import { contactKey, teamStaffRoutes, type SuggestedContact } from '@movematch/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { request } from '@/api';
import { changeTeam, nameAndFirm } from '@/features/team';
import { useTranslate } from '@/i18n';
import { ask, IconButton, RowGroup, Text, Touchable, useToastedTask } from '@/ui';

const MOST_SHOWN = 3;

interface SuggestionsProps {
  contacts: SuggestedContact[];
  /** Contacts that match it come first. The number of rows never changes, so the form below stays still. */
  typedName: string;
  onChoose: (contact: SuggestedContact) => void;
}

export function Suggestions({ contacts, typedName, onChoose }: SuggestionsProps): ReactNode {
  const t = useTranslate();
  const forget = useToastedTask(async ({ id, name }: SuggestedContact) => {
    if (!(await ask({ ...t('admin.requests.forgetQuestion', { returnObjects: true, name }), destructive: true })))
      return;
    await changeTeam(() => request(teamStaffRoutes.forgetTeamContact, { params: { id } }));
  });
  if (contacts.length === 0) return null;

  const matches = (contact: SuggestedContact): number =>
    Number(contactKey(contact).includes(typedName.trim().toLowerCase()));
  const shown = [...contacts].sort((a, b) => matches(b) - matches(a)).slice(0, MOST_SHOWN);
  return (
    <RowGroup
      title={t('admin.requests.suggestions')}
      note={contacts.length > MOST_SHOWN ? t('admin.requests.moreSuggestions') : undefined}
    >
      {shown.map((contact) => (
        <View key={contact.id} className="flex-row items-center pr-1">
          <Touchable
            aria-label={t('admin.requests.fillIn', { contact: nameAndFirm(contact) })}
            onPress={() => onChoose(contact)}
            className="flex-1 px-4 py-3"
          >
            <Text weight="medium" colour="action-ink">
              {contact.name}
            </Text>
            <Text size="detail" colour="second">
              {contact.firm}
            </Text>
          </Touchable>
          <IconButton
            icon="close"
            colour="second"
            label={t('admin.requests.forget', { name: contact.name })}
            onPress={() => forget.run(contact)}
          />
        </View>
      ))}
    </RowGroup>
  );
}
