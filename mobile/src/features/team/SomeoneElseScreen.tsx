import { someoneElseSchema, teamRoutes, type TeamRequest } from '@movematch/domain';
import type { ReactNode } from 'react';
import { request as call } from '@/api';
import { TextField, useSchemaForm, useSubmission } from '@/forms';
import { useTranslate } from '@/i18n';
import { Card, Text } from '@/ui';
import { FormScreen, useFinishForm, WithOpenRequest } from './FormScreen';
import { changeTeam } from './useTeamTask';

const reasonSchema = someoneElseSchema.pick({ reason: true });

export function SomeoneElseScreen(): ReactNode {
  const t = useTranslate();
  return (
    <WithOpenRequest title={t('team.request.someoneElse')} needsContact>
      {(request) => <ReasonForm request={request} />}
    </WithOpenRequest>
  );
}

function ReasonForm({ request: { id, version, contactName } }: { request: TeamRequest }): ReactNode {
  const t = useTranslate();
  const draftKey = `team.reason.${id}`;
  const form = useSchemaForm(reasonSchema, { reason: '' }, draftKey);
  const finish = useFinishForm(draftKey);
  const submission = useSubmission(form, async ({ reason }) => {
    await changeTeam(() => call(teamRoutes.askForSomeoneElse, { params: { id }, body: { version, reason } }));
    finish(t('team.request.lookingAgain'));
  });
  return (
    <FormScreen title={t('team.request.someoneElse')} submitLabel={t('team.assist.send')} submission={submission}>
      <Card>
        <Text>{t('team.request.someoneElseAbout', { name: contactName })}</Text>
        <TextField control={form.control} name="reason" label={t('team.request.reason')} optional multiline />
      </Card>
    </FormScreen>
  );
}
