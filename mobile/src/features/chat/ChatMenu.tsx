import type { Conversation } from '@movematch/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { openReport, useBlockMember } from '@/features/safety';
import { useTranslate } from '@/i18n';
import { IconButton, Row, RowGroup, Sheet } from '@/ui';
import { nameOf } from './wording';

export function ChatMenu({ conversation }: { conversation: Conversation }): ReactNode {
  const t = useTranslate();
  const [isOpen, setIsOpen] = useState(false);
  const block = useBlockMember({ leaveFor: '/chats' });
  const { id, other, readOnlyReason } = conversation;

  const closeThen = (action: () => unknown) => (): void => {
    setIsOpen(false);
    action();
  };

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('chat.menu.open')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={nameOf(conversation)} onClose={() => setIsOpen(false)}>
          <View className="-mx-4">
            <RowGroup>
              {!readOnlyReason && (
                <Row
                  icon="calendar-outline"
                  label={t('viewings.arrange')}
                  onPress={closeThen(() => router.push(`/chat/${id}/viewing`))}
                />
              )}
              <Row
                icon="time-outline"
                label={t('chat.menu.offers')}
                onPress={closeThen(() => router.push(`/chat/${id}/offers`))}
              />
              {!readOnlyReason && (
                <Row
                  icon="briefcase-outline"
                  label={t('details.title')}
                  onPress={closeThen(() => router.push(`/chat/${id}/agent`))}
                />
              )}
              <Row
                icon="flag-outline"
                label={t('chat.menu.report')}
                onPress={closeThen(() => (other ? openReport(other) : router.push('/past-connections')))}
              />
              {other && (
                <Row
                  isAction
                  destructive
                  icon="ban-outline"
                  label={t('chat.menu.block')}
                  onPress={closeThen(() => block(other))}
                />
              )}
            </RowGroup>
          </View>
        </Sheet>
      )}
    </>
  );
}
