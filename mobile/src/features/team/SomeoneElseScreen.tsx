import { someoneElseSchema, teamRoutes, type TeamRequest } from '@movematch/domain';
import { useState, type ReactNode } from 'react';
import { request as call, useRead } from '@/api';
import { DraftNotice, TextField, useSchemaForm, useSubmission } from '@/forms';
import { useTranslate } from '@/i18n';
import { Card, Text } from '@/ui';
import { FormScreen, useFinishForm, WithOpenRequest } from './FormScreen';
import { changeTeam } from './changeTeam';

const reasonSchema = someoneElseSchema.pick({ reason: true });

export function SomeoneElseScreen(): ReactNode {
  const t = useTranslate();
  return (
    <WithOpenRequest title={t('team.request.someoneElse')} needsContact>
      {(request) => <ReasonForm request={request} />}
    </WithOpenRequest>
  );
}

/** The request as last seen with a contact. The server takes only the version that the member has been shown. */
function useShownRequest(opened: TeamRequest): TeamRequest {
  const [shown, setShown] = useState(opened);
  const newest = useRead(teamRoutes.overview).data?.latest[opened.kind];
  if (newest?.id === shown.id && newest.contact && newest.version > shown.version) setShown(newest);
  return shown;
}

function ReasonForm({ request }: { request: TeamRequest }): ReactNode {
  const t = useTranslate();
  const { id, version, contactName } = useShownRequest(request);
  const draftKey = `team.reason.${id}`;
  const form = useSchemaForm(reasonSchema, { reason: '' }, draftKey);
  const finish = useFinishForm(draftKey);
  const submission = useSubmission(form, async ({ reason }) => {
    await changeTeam(() => call(teamRoutes.askForSomeoneElse, { params: { id }, body: { version, reason } }));
    finish(t('team.request.lookingAgain'));
  });
  return (
    <FormScreen title={t('team.request.someoneElse')} submitLabel={t('team.assist.send')} submission={submission}>
      <DraftNotice form={form} />
      <Card>
        <Text>{t('team.request.someoneElseAbout', { name: contactName })}</Text>
        <TextField control={form.control} name="reason" label={t('team.request.reason')} optional multiline />
      </Card>
    </FormScreen>
  );
}
