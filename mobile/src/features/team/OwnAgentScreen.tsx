import { contactInputSchema, teamRoutes, type SettlementAgent } from '@movematch/domain';
import { useState, type ReactNode } from 'react';
import { request } from '@/api';
import { DraftNotice, useSchemaForm, useSubmission } from '@/forms';
import { useTranslate } from '@/i18n';
import { Text } from '@/ui';
import { ContactFields, contactValues } from './ContactFields';
import { FormScreen, useFinishForm, WithTeam } from './FormScreen';
import { useConfirmedSwitch } from './useTeamTask';

export function OwnAgentScreen(): ReactNode {
  const t = useTranslate();
  return <WithTeam title={t('team.agent.formTitle')}>{({ agent }) => <OwnAgentForm agent={agent} />}</WithTeam>;
}

function OwnAgentForm({ agent }: { agent: SettlementAgent | null }): ReactNode {
  const t = useTranslate();
  // An unfinished edit of one agent must not reopen over the details of the next.
  const [licence = ''] = useState(agent?.licence);
  const draftKey = `team.agent.${licence}`;
  const form = useSchemaForm(contactInputSchema, contactValues(agent), draftKey);
  const finish = useFinishForm(draftKey);
  const confirmedSwitch = useConfirmedSwitch('toOwn');
  const submission = useSubmission(form, async (typed) => {
    // Edits made on two devices are both kept, as long as they are about the same person.
    const newest = await request(teamRoutes.agent);
    const isSameAgent = newest?.licence === licence && typed.licence === licence;
    const contact = isSameAgent ? form.mergedInto(contactValues(newest)) : typed;
    const isSaved = await confirmedSwitch((switchConfirmed) =>
      request(teamRoutes.saveAgent, { body: { ...contact, switchConfirmed } }),
    );
    if (isSaved) finish(t('team.agent.saved'));
  });
  return (
    <FormScreen title={t('team.agent.formTitle')} submitLabel={t('team.agent.save')} submission={submission}>
      <DraftNotice form={form} />
      <Text colour="second">{t('team.agent.formAbout')}</Text>
      <ContactFields form={form} />
    </FormScreen>
  );
}
