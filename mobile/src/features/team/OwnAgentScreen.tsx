import {
  contactInputSchema,
  teamRoutes,
  type AgentPurpose,
  type MoveTeam,
  type SettlementAgent,
} from '@movematch/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { request } from '@/api';
import { DraftNotice, useSchemaForm, useSubmission } from '@/forms';
import { useTranslate } from '@/i18n';
import { Text } from '@/ui';
import { ContactFields, contactValues } from './ContactFields';
import { FormScreen, useFinishForm, WithTeam } from './FormScreen';
import { useConfirmedSwitch } from './changeTeam';

const agentOf = (team: MoveTeam, purpose: AgentPurpose): SettlementAgent | null =>
  purpose === 'main' ? team.agent : team.buyingAgent;

export function OwnAgentScreen(): ReactNode {
  const t = useTranslate();
  const purpose = useLocalSearchParams().purpose === 'buying' ? 'buying' : 'main';
  return (
    <WithTeam title={t(`team.agent.${purpose}.formTitle`)}>
      {(team) => <OwnAgentForm purpose={purpose} agent={agentOf(team, purpose)} />}
    </WithTeam>
  );
}

function OwnAgentForm({ purpose, agent }: { purpose: AgentPurpose; agent: SettlementAgent | null }): ReactNode {
  const t = useTranslate();
  // An unfinished edit of one agent must not reopen over the details of the next.
  const [licence = ''] = useState(agent?.licence);
  const draftKey = `team.${purpose === 'main' ? 'agent' : 'buyingAgent'}.${licence}`;
  const form = useSchemaForm(contactInputSchema, contactValues(agent), draftKey);
  const finish = useFinishForm(draftKey);
  const confirmedSwitch = useConfirmedSwitch('toOwn');
  const submission = useSubmission(form, async (typed) => {
    // Edits made on two devices are both kept, as long as they are about the same person.
    const newest = agentOf(await request(teamRoutes.overview), purpose);
    const isSameAgent = newest?.licence === licence && typed.licence === licence;
    const contact = isSameAgent ? form.mergedInto(contactValues(newest)) : typed;
    const isSaved = await confirmedSwitch((switchConfirmed) =>
      request(purpose === 'main' ? teamRoutes.saveAgent : teamRoutes.saveBuyingAgent, {
        body: { ...contact, switchConfirmed },
      }),
    );
    if (isSaved) finish(t('team.agent.saved'));
  });
  return (
    <FormScreen title={t(`team.agent.${purpose}.formTitle`)} submitLabel={t('team.agent.save')} submission={submission}>
      <DraftNotice form={form} />
      <Text colour="second">{t('team.agent.formAbout')}</Text>
      <ContactFields form={form} />
    </FormScreen>
  );
}
