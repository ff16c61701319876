import {
  isOpenRequest,
  offersContact,
  teamRoutes,
  type MoveOutline,
  type MoveTeam,
  type SettlementAgent,
} from '@movematch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { request } from '@/api';
import { useTranslate } from '@/i18n';
import { ask, Button, Card, Row, RowGroup, Section, Tag, Text, toast } from '@/ui';
import { ContactDetails } from './ContactDetails';
import { LatestRequest } from './LatestRequest';
import { SettlementRoles } from './SettlementRoles';
import { changeTeam, useConfirmedSwitch, useTeamTask, type TeamTask } from './useTeamTask';

const enterOwnAgent = (): void => router.push('/team/agent');

function useFindAgent(): TeamTask<void> {
  const t = useTranslate();
  const confirmedSwitch = useConfirmedSwitch('toFind');
  return useTeamTask(async () => {
    const isSent = await confirmedSwitch((switchConfirmed) =>
      request(teamRoutes.submitRequest, { body: { kind: 'settlementFind', switchConfirmed } }),
    );
    if (isSent) toast(t('team.request.sent'));
  });
}

export function AgentSection({ team: { agent, move, latest } }: { team: MoveTeam }): ReactNode {
  const t = useTranslate();
  const search = latest.settlementFind;
  const choice = search && isOpenRequest(search) ? null : <OwnOrFind move={move} />;
  const hasContactWaiting = search !== null && offersContact(search);
  return (
    <Section title={t('team.kind.settlementFind')}>
      {agent ? (
        <MyAgent agent={agent} move={move} />
      ) : (
        <>
          {!hasContactWaiting && choice}
          <LatestRequest request={search}>
            <Row icon="person-outline" label={t('team.agent.ownInstead')} onPress={enterOwnAgent} />
          </LatestRequest>
          {hasContactWaiting && choice}
        </>
      )}
    </Section>
  );
}

function OwnOrFind({ move }: { move: MoveOutline | null }): ReactNode {
  const t = useTranslate();
  const find = useFindAgent();
  return (
    <Card>
      <Text>{t('team.agent.about')}</Text>
      {move && <SettlementRoles move={move} />}
      <Button kind="secondary" icon="person-outline" label={t('team.agent.own')} onPress={enterOwnAgent} />
      <Button icon="search-outline" label={t('team.agent.find')} busy={find.isBusy} onPress={find.run} />
    </Card>
  );
}

function MyAgent({ agent, move }: { agent: SettlementAgent; move: MoveOutline | null }): ReactNode {
  const t = useTranslate();
  const find = useFindAgent();
  const remove = useTeamTask(async () => {
    const question = t('team.agent.removeQuestion', { returnObjects: true, name: agent.name });
    if (!(await ask({ ...question, confirmLabel: t('team.agent.remove'), destructive: true }))) return;
    await changeTeam(() => request(teamRoutes.removeAgent));
    toast(t('team.agent.removed'));
  });
  return (
    <>
      <Card>
        <Tag tone="good" icon="checkmark" label={t(`team.agent.source.${agent.source}`)} />
        <ContactDetails contact={agent} />
        {move && <SettlementRoles move={move} />}
      </Card>
      <RowGroup>
        <Row icon="create-outline" label={t('team.agent.edit')} onPress={enterOwnAgent} />
        <Row isAction icon="search-outline" label={t('team.agent.findInstead')} onPress={find.run} />
      </RowGroup>
      <RowGroup>
        <Row isAction destructive icon="trash-outline" label={t('team.agent.remove')} onPress={remove.run} />
      </RowGroup>
    </>
  );
}
