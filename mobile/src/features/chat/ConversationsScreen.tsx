import type { Conversation } from '@movematch/domain';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslate } from '@/i18n';
import { Button, CentredMessage, PagedList, Screen } from '@/ui';
import { InboxEntry, RowSkeletons } from './InboxEntry';
import { useInbox, useIsVerified } from './useInbox';
import { VerifyPrompt } from './VerifyPrompt';

const idOf = ({ id }: Conversation): string => id;
const renderRow = ({ item }: { item: Conversation }): ReactElement => <InboxEntry conversation={item} />;

export function ConversationsScreen(): ReactNode {
  const t = useTranslate();
  const inbox = useInbox();
  const isVerified = useIsVerified();
  return (
    <Screen isTab scrolls={!isVerified} title={t('chat.title')}>
      {isVerified ? (
        <PagedList
          list={inbox}
          keyExtractor={idOf}
          renderItem={renderRow}
          skeleton={<RowSkeletons />}
          empty={
            <CentredMessage icon="chatbubbles-outline" title={t('chat.empty.title')} message={t('chat.empty.message')}>
              <Button label={t('chat.empty.action')} onPress={() => router.navigate('/matches')} />
            </CentredMessage>
          }
        />
      ) : (
        <VerifyPrompt />
      )}
    </Screen>
  );
}
