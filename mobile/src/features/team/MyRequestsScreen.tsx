import { teamRoutes, type TeamRequest } from '@movematch/domain';
import type { ReactNode } from 'react';
import { usePages } from '@/api';
import { useTranslate } from '@/i18n';
import { goBack } from '@/lib';
import { Button, Card, CentredMessage, PagedList, Screen, Text } from '@/ui';
import { WaysToReach } from './ContactDetails';
import { requestTitle, topicList } from './labels';
import { TitleAndStatus } from './StatusTag';
import { Timeline } from './Timeline';

export function MyRequestsScreen(): ReactNode {
  const t = useTranslate();
  return (
    <Screen title={t('team.request.all')} back="/team" scrolls={false}>
      <PagedList
        list={usePages(teamRoutes.requests)}
        keyExtractor={(request) => request.id}
        renderItem={({ item }) => <RequestHistory request={item} />}
        empty={
          <CentredMessage icon="list-outline" title={t('team.request.none')} message={t('team.request.noneHelp')}>
            <Button label={t('team.backToTeam')} onPress={() => goBack('/team')} />
          </CentredMessage>
        }
      />
    </Screen>
  );
}

function RequestHistory({ request }: { request: TeamRequest }): ReactNode {
  return (
    <Card>
      <TitleAndStatus title={requestTitle(request)} status={request.status} />
      {request.topics.length > 0 && <Text>{topicList(request.topics)}</Text>}
      {request.note && <Text colour="second">{request.note}</Text>}
      {request.contact && <WaysToReach {...request.contact} />}
      <Timeline request={request} />
    </Card>
  );
}
