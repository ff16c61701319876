import { requestDetailsSchema, teamRoutes, type TeamRequest } from '@movematch/domain';
import type { ReactNode } from 'react';
import { request as call } from '@/api';
import { useSchemaForm, useSubmission } from '@/forms';
import { useTranslate } from '@/i18n';
import { Callout, Card } from '@/ui';
import { FormScreen, useFinishForm, WithOpenRequest } from './FormScreen';
import { NoteFields } from './NoteFields';
import { changeTeam } from './useTeamTask';

export function RequestNoteScreen(): ReactNode {
  const t = useTranslate();
  return (
    <WithOpenRequest title={t('team.request.noteTitle')}>{(request) => <NoteForm request={request} />}</WithOpenRequest>
  );
}

function NoteForm({ request: { id, note, phone } }: { request: TeamRequest }): ReactNode {
  const t = useTranslate();
  const draftKey = `team.note.${id}`;
  const form = useSchemaForm(requestDetailsSchema, { note: note ?? '', phone: phone ?? '' }, draftKey);
  const finish = useFinishForm(draftKey);
  const submission = useSubmission(form, async (body) => {
    await changeTeam(() => call(teamRoutes.editRequest, { params: { id }, body }));
    finish(t('team.request.noteSaved'));
  });
  return (
    <FormScreen title={t('team.request.noteTitle')} submitLabel={t('common.save')} submission={submission}>
      <Card>
        <NoteFields control={form.control} />
      </Card>
      <Callout icon="eye-outline" message={t('team.whatIsShared')} />
    </FormScreen>
  );
}
