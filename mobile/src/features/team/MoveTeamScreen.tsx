import { isOpenRequest, teamRoutes, type TeamRequest } from '@movematch/domain';
import { router, useFocusEffect } from 'expo-router';
import type { ReactNode } from 'react';
import { refreshTopics, useRead } from '@/api';
import { MoveSummary } from '@/features/move';
import { useTranslate } from '@/i18n';
import { Loaded, Row, RowGroup, Screen, Section } from '@/ui';
import { AgentSections } from './AgentSection';
import { EarlierContacts } from './EarlierContacts';
import { FinanceSection } from './FinanceSection';
import { LatestRequest } from './LatestRequest';

const refresh = (): void => void refreshTopics('team', 'sales');

export function MoveTeamScreen(): ReactNode {
  const t = useTranslate();
  // The tab stays mounted while the profile and offers that it shows are changed elsewhere.
  useFocusEffect(refresh);
  return (
    <Screen isTab title={t('team.title')}>
      <MoveSummary />
      <Loaded query={useRead(teamRoutes.overview)}>
        {(team) => (
          <>
            <AgentSections team={team} />
            <FinanceSection team={team} />
            <AssistanceSection request={team.latest.agentAssist} />
            <EarlierContacts team={team} />
            {Object.values(team.latest).some(Boolean) && (
              <RowGroup>
                <Row icon="list-outline" label={t('team.request.all')} onPress={() => router.push('/team/requests')} />
              </RowGroup>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function AssistanceSection({ request }: { request: TeamRequest | null }): ReactNode {
  const t = useTranslate();
  return (
    <Section title={t('team.kind.agentAssist')}>
      {!(request && isOpenRequest(request)) && (
        <RowGroup>
          <Row
            icon="chatbubbles-outline"
            label={t('team.assist.ask')}
            detail={t('team.assist.about')}
            onPress={() => router.push('/team/assistance')}
          />
        </RowGroup>
      )}
      <LatestRequest request={request} />
    </Section>
  );
}
