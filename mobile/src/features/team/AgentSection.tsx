import {
  isOpenRequest,
  offersContact,
  settlementNeeds,
  teamRoutes,
  type AgentPurpose,
  type MoveTeam,
  type SettlementAgent,
} from '@movematch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { request } from '@/api';
import { useTranslate } from '@/i18n';
import { ask, Button, Card, Row, RowGroup, Section, Tag, Text, toast, useToastedTask, type Task } from '@/ui';
import { ContactDetails } from './ContactDetails';
import { LatestRequest } from './LatestRequest';
import { SettlementRoles } from './SettlementRoles';
import { changeTeam, useConfirmedSwitch } from './changeTeam';

const enterOwnAgent = (purpose: AgentPurpose): void =>
  router.push(purpose === 'main' ? '/team/agent' : { pathname: '/team/agent', params: { purpose } });

function useFindAgent(purpose: AgentPurpose): Task<void> {
  const t = useTranslate();
  const confirmedSwitch = useConfirmedSwitch('toFind');
  return useToastedTask(async () => {
    const isSent = await confirmedSwitch((switchConfirmed) =>
      request(teamRoutes.submitRequest, { body: { kind: 'settlementFind', purpose, switchConfirmed } }),
    );
    if (isSent) toast(t('team.request.sent'));
  });
}

type Search = MoveTeam['latest']['settlementFind'];

const isUnderWay = (search: Search): boolean => search !== null && isOpenRequest(search);

/** The main agent, and a second one when the move may cross a border or there is one already. */
export function AgentSections({ team }: { team: MoveTeam }): ReactNode {
  const t = useTranslate();
  const { agent, buyingAgent, move, latest } = team;
  const search = latest.buyingAgentFind;
  const states = move
    ? settlementNeeds(move)
        .slice(1)
        .map(({ state }) => state)
    : [];
  const showsSecond = states.length > 0 || buyingAgent || (search && (isOpenRequest(search) || offersContact(search)));
  const offersToFind =
    (!agent && !isUnderWay(latest.settlementFind)) || (showsSecond && !buyingAgent && !isUnderWay(search));
  return (
    <>
      <AgentSection purpose="main" title={t('team.kind.settlementFind')} agent={agent} search={latest.settlementFind}>
        {move && <SettlementRoles move={move} />}
      </AgentSection>
      {showsSecond && (
        <AgentSection
          purpose="buying"
          title={
            states.length > 0 ? t('team.agent.buyingIn', { states: states.join(' or ') }) : t('team.agent.buyingTitle')
          }
          agent={buyingAgent}
          search={search}
        />
      )}
      {/* "Find me one" sends it with one tap. */}
      {offersToFind && (
        <Text size="note" colour="second" className="-mt-3 px-1">
          {t('team.whatIsShared')}
        </Text>
      )}
    </>
  );
}

interface AgentSectionProps {
  purpose: AgentPurpose;
  title: string;
  agent: SettlementAgent | null;
  search: Search;
  /** Shown with the choice between one's own agent and a search. */
  children?: ReactNode;
}

function AgentSection({ purpose, title, agent, search, children }: AgentSectionProps): ReactNode {
  const t = useTranslate();
  const choice = isUnderWay(search) ? null : <OwnOrFind purpose={purpose}>{children}</OwnOrFind>;
  const hasContactWaiting = search !== null && offersContact(search);
  return (
    <Section title={title}>
      {agent ? (
        <MyAgent purpose={purpose} agent={agent} />
      ) : (
        <>
          {!hasContactWaiting && choice}
          <LatestRequest request={search}>
            <Row icon="person-outline" label={t('team.agent.ownInstead')} onPress={() => enterOwnAgent(purpose)} />
          </LatestRequest>
          {hasContactWaiting && choice}
        </>
      )}
    </Section>
  );
}

function OwnOrFind({ purpose, children }: Pick<AgentSectionProps, 'purpose' | 'children'>): ReactNode {
  const t = useTranslate();
  const find = useFindAgent(purpose);
  const words = t(`team.agent.${purpose}`, { returnObjects: true });
  return (
    <Card>
      <Text>{words.about}</Text>
      <Button
        kind={purpose === 'main' ? 'primary' : 'secondary'}
        icon="search-outline"
        label={words.find}
        busy={find.isBusy}
        onPress={find.run}
      />
      <Button kind="secondary" icon="person-outline" label={words.own} onPress={() => enterOwnAgent(purpose)} />
      {children}
    </Card>
  );
}

function MyAgent({ purpose, agent }: { purpose: AgentPurpose; agent: SettlementAgent }): ReactNode {
  const t = useTranslate();
  const find = useFindAgent(purpose);
  const remove = useToastedTask(async () => {
    const question = t('team.agent.removeQuestion', { returnObjects: true, name: agent.name });
    if (!(await ask({ ...question, confirmLabel: t('team.agent.remove'), destructive: true }))) return;
    await changeTeam(() => request(purpose === 'main' ? teamRoutes.removeAgent : teamRoutes.removeBuyingAgent));
    toast(t('team.agent.removed'));
  });
  return (
    <>
      <Card>
        <Tag tone="good" icon="checkmark" label={t(`team.agent.source.${agent.source}`)} />
        <ContactDetails contact={agent} />
      </Card>
      <RowGroup>
        <Row icon="create-outline" label={t('team.agent.edit')} onPress={() => enterOwnAgent(purpose)} />
        <Row isAction icon="search-outline" label={t('team.agent.findInstead')} onPress={find.run} />
      </RowGroup>
      <RowGroup>
        <Row isAction destructive icon="trash-outline" label={t('team.agent.remove')} onPress={remove.run} />
      </RowGroup>
    </>
  );
}
