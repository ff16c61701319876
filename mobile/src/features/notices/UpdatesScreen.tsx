import { noticeRoutes, type Update } from '@movematch/domain';
import { useEffect, useState, type ReactNode } from 'react';
import { usePages, useServerNow } from '@/api';
import { useTranslate } from '@/i18n';
import { formatAge, useIsAppInFront } from '@/lib';
import { CentredMessage, PagedList, Row, RowGroup, Screen, Tag } from '@/ui';
import { useOpenScreen } from './useOpenScreen';
import { markSeen } from './useSeenNotices';

export function UpdatesScreen(): ReactNode {
  const t = useTranslate();
  const list = usePages(noticeRoutes.updates, {}, { staleTime: 0 });
  const unseen = list.items.filter(({ isSeen }) => !isSeen).map(({ id }) => id);

  // They count as seen at once, but say "New" for the rest of this visit.
  const [newIds, setNewIds] = useState<string[]>([]);
  const arrived = unseen.filter((id) => !newIds.includes(id));
  if (arrived.length > 0) setNewIds([...newIds, ...arrived]);

  const isInFront = useIsAppInFront();
  const ids = unseen.join();
  useEffect(() => {
    if (ids && isInFront) markSeen(ids.split(','));
  }, [ids, isInFront]);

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
        detail={formatAge(update.createdAt, now)}
        trailing={isNew && <Tag tone="info" label={t('notices.updates.new')} />}
        onPress={() => open(update.screen)}
      />
    </RowGroup>
  );
}
