import { safetyRoutes, type PastConnection } from '@movematch/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePages } from '@/api';
import { useTranslate } from '@/i18n';
import { formatDay, memberName } from '@/lib';
import { Avatar, Button, Card, CentredMessage, PagedList, Screen, Text } from '@/ui';
import { openReport } from './openReport';

export function PastConnectionsScreen(): ReactNode {
  const t = useTranslate();
  // No notice is sent when this list changes, so it is checked on every visit.
  const list = usePages(safetyRoutes.pastConnections, {}, { staleTime: 0 });
  return (
    <Screen title={t('safety.pastConnections.title')} scrolls={false}>
      <PagedList
        list={list}
        header={<Text colour="second">{t('safety.pastConnections.note')}</Text>}
        keyExtractor={(connection) => connection.conversationId}
        renderItem={({ item }) => <ConnectionCard connection={item} />}
        empty={
          <CentredMessage
            icon="people-outline"
            title={t('safety.pastConnections.empty.title')}
            message={t('safety.pastConnections.empty.message')}
          />
        }
      />
    </Screen>
  );
}

function ConnectionCard({ connection: { member, memberId, connectedAt } }: { connection: PastConnection }): ReactNode {
  const t = useTranslate();
  const name = memberName(member);
  return (
    <Card className="flex-row flex-wrap items-center">
      <Avatar name={member?.firstName} />
      <View className="min-w-36 flex-1">
        <Text weight="semibold">{name}</Text>
        <Text size="detail" colour="second">
          {t('safety.pastConnections.connected', { date: formatDay(connectedAt) })}
        </Text>
      </View>
      <Button
        kind="secondary"
        label={t('safety.report.action')}
        aria-label={t('safety.report.title', { name })}
        onPress={() => openReport({ id: memberId, firstName: member?.firstName })}
      />
    </Card>
  );
}
