import { noticeRoutes, type Update } from '@movematch/domain';
import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { usePages, useServerNow } from '@/api';
import { useTranslate } from '@/i18n';
import { formatAge } from '@/lib';
import { CentredMessage, PagedList, Row, RowGroup, Screen, Tag, Text } from '@/ui';
import { useOpenScreen } from './useOpenScreen';
import { useMarkSeen } from './useSeenNotices';

export function UpdatesScreen(): ReactNode {
  const t = useTranslate();
  const list = usePages(noticeRoutes.updates, {}, { staleTime: 0 });
  const unseen = list.items.filter(({ isSeen }) => !isSeen);
  // This screen stays mounted under those that it opens, and what arrives meanwhile has not been seen.
  useMarkSeen(useIsFocused() ? unseen : []);

  // They count as seen at once, but say "New" for the rest of this visit.
  const [newIds, setNewIds] = useState<string[]>([]);
  const arrived = unseen.map(({ id }) => id).filter((id) => !newIds.includes(id));
  if (arrived.length > 0) setNewIds([...newIds, ...arrived]);

  return (
    <Screen title={t('notices.updates.title')} scrolls={false}>
      <PagedList
        list={list}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <UpdateRow update={item} isNew={newIds.includes(item.id)} />}
        empty={
          <CentredMessage
            icon="notifications-outline"
            title={t('notices.updates.empty.title')}
            message={t('notices.updates.empty.message')}
          />
        }
      />
    </Screen>
  );
}

function UpdateRow({ update, isNew }: { update: Update; isNew: boolean }): ReactNode {
  const t = useTranslate();
  const open = useOpenScreen();
  const now = useServerNow();
  return (
    <RowGroup>
      <Row
        label={update.headline}
        below={
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text size="detail" colour="second">
              {formatAge(update.createdAt, now)}
            </Text>
            {isNew && <Tag tone="info" label={t('notices.updates.new')} />}
          </View>
        }
        onPress={() => open(update.screen)}
      />
    </RowGroup>
  );
}
