import type { Conversation } from '@movematch/domain';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { useTranslate } from '@/i18n';
import { whenIdle } from '@/lib';
import { BlankState, Button, PagedList, Screen } from '@/ui';
import { InboxEntry, RowSkeletons } from './InboxEntry';
import { useInbox, useIsVerified } from './useInbox';
import { VerifyPrompt } from './VerifyPrompt';

const idOf = ({ id }: Conversation): string => id;
const renderRow = ({ item }: { item: Conversation }): ReactElement => <InboxEntry conversation={item} />;

/** The newest chat is the likeliest to be opened. Any other takes over its screen, and so opens sooner too. */
function usePreloadedChat(id: string | undefined): void {
  useFocusEffect(useCallback(() => (id ? whenIdle(() => router.prefetch(`/chat/${id}`)) : undefined), [id]));
}

export function ConversationsScreen(): ReactNode {
  const t = useTranslate();
  const inbox = useInbox();
  const isVerified = useIsVerified();
  usePreloadedChat(inbox.items[0]?.id);
  return (
    <Screen isTab scrolls={!isVerified} title={t('chat.title')}>
      {isVerified ? (
        <PagedList
          list={inbox}
          keyExtractor={idOf}
          renderItem={renderRow}
          skeleton={<RowSkeletons />}
          empty={
            <BlankState icon="chatbubbles-outline" title={t('chat.empty.title')} message={t('chat.empty.message')}>
              <Button label={t('chat.empty.action')} onPress={() => router.navigate('/matches')} />
            </BlankState>
          }
        />
      ) : (
        <VerifyPrompt />
      )}
    </Screen>
  );
}
